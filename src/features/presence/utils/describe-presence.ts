import type { Ledger } from '@/features/days/types/day.types';
import { homeDayName } from '@/features/days/utils/home-words';
import type { Day } from '@/utils/day';
import { formatWeekday, plural } from '@/utils/format';
import { countFullDays, earliestStart, REQUIRED_DAYS } from './period';
import { isTodaySpoiled, presenceOf } from './presence';

export type PresenceStage = 'not-started' | 'in-progress' | 'qualified' | 'closed';

interface PresenceWords {
  stage: PresenceStage;
  headline: string;
  /** A sentence that `date`, when there is one, completes. */
  outlook: string;
  date: string | null;
  /** Said while the trailing year allows no home day but the best period still does. */
  allowance: string | null;
}

function outlookOf(ledger: Ledger): Pick<PresenceWords, 'outlook' | 'date'> {
  const { qualifiesOn, qualified, bestHasClosed, best } = presenceOf(ledger);
  if (qualifiesOn === null)
    return { outlook: `You have ${REQUIRED_DAYS} full days in 12 months that include today.`, date: null };
  if (qualifiesOn === ledger.today) return { outlook: 'Stay abroad and you qualify', date: 'at midnight' };
  const date = formatWeekday(qualifiesOn, ledger.today);
  if (qualified || bestHasClosed) return { outlook: 'A new period can qualify on', date };
  return {
    outlook:
      !best || isTodaySpoiled(ledger) ? 'The earliest you can qualify is' : 'Stay abroad and you qualify on',
    date,
  };
}

function allowanceOf(ledger: Ledger): string | null {
  const { spareDays, homeDaysLeft } = presenceOf(ledger);
  if (spareDays === null || homeDaysLeft > 0) return null;
  const name = homeDayName(ledger.home);
  if (spareDays === 0) return `No more ${name}s fit in these 12 months.`;
  return `${plural(spareDays, `more ${name}`)} still ${spareDays === 1 ? 'fits' : 'fit'} in these 12 months, travel days included.`;
}

/** Returns the stage on `day`, which is `ledger.today` or later, from the days that `ledger` has counted. */
export function getPresenceStage(ledger: Ledger, day: Day): PresenceStage {
  if (countFullDays(ledger, { start: earliestStart(day), end: day }) >= REQUIRED_DAYS) return 'qualified';
  const { best } = presenceOf(ledger);
  if (!best) return 'not-started';
  return best.end < day ? 'closed' : 'in-progress';
}

export function describePresence(ledger: Ledger): PresenceWords {
  const { qualified, daysToGo } = presenceOf(ledger);
  return {
    stage: getPresenceStage(ledger, ledger.today),
    headline: qualified ? 'Qualified' : `${plural(daysToGo, 'day')} to go`,
    ...outlookOf(ledger),
    allowance: allowanceOf(ledger),
  };
}
