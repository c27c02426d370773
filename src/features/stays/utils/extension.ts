import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import type { Stay } from '@/features/days/types/edit.types';
import type { Day } from '@/utils/day';
import type { StayFields } from './stay-schema';

/** The unrecorded days from the end of the current stay through today. */
export interface Extension extends StayFields {
  /** The stay whose end moves to today. Without one, the days become a stay of their own. */
  stay: Stay | null;
}

interface Circumstances {
  trackingOn: boolean;
  /** The phone's date at an instant. */
  dateAt: (instant: number) => Day;
}

/** The most days that one tap adds: more when the user's last word was "still here". */
const MAX_DAYS = { ongoing: 90, other: 14 };

/** Moving a stay's end turns its last day into an inner one, which must leave every earlier day as it is. */
function canGrow(stay: Stay, lastDay: DayRecord): boolean {
  if (stay.replaces || stay.transitDays.includes(stay.end) || stay.batchId !== null) return false;
  return (
    stay.start === stay.end ||
    (lastDay.countries.length === 1 && lastDay.pointCount === 0 && !lastDay.inTransit)
  );
}

/** What "I'm still here" would add, or null when that is not a fair guess. */
export function extensionOf(
  ledger: Ledger,
  stays: readonly Stay[],
  { trackingOn, dateAt }: Circumstances,
): Extension | null {
  const { today } = ledger;
  const lastDay = ledger.days.findLast((record) => !record.isGap);
  if (!lastDay?.primaryCountry || lastDay.day === today) return null;

  const { day, primaryCountry: country } = lastDay;
  const [stay] = stays
    .filter((other) => other.end === day && other.country === country)
    .sort((a, b) => b.sequence - a.sequence);
  const saidLeft = stay !== undefined && dateAt(stay.savedAt) <= day;
  const hasLeft = !stay?.ongoing && (saidLeft || lastDay.inTransit);
  const awaitsFix = trackingOn && !stay && lastDay.source === 'background' && day === today - 1;
  if (hasLeft || awaitsFix || today - day > MAX_DAYS[stay?.ongoing ? 'ongoing' : 'other']) return null;
  return { country, start: day + 1, end: today, stay: stay && canGrow(stay, lastDay) ? stay : null };
}
