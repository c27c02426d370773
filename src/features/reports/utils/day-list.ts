import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { explainDay } from '@/features/days/utils/explain-day';
import { isCounted, recordOn } from '@/features/days/utils/ledger';
import { countryName } from '@/utils/countries';
import { rangeLength, type Day } from '@/utils/day';
import type { Filing } from '../types/filing.types';

interface DayListRow {
  day: Day;
  countries: string;
  counts: boolean;
  explanation: string;
  /** Empty for a day with no data. */
  source: string;
}

const SOURCE_NAMES: Record<NonNullable<DayRecord['source']>, string> = {
  background: 'Recorded',
  import: 'Imported',
  photo: 'Photo',
  assumed: 'Assumed',
  manual: 'Manual',
};

function getSourceName({ reason, source }: DayRecord): string {
  if (reason === 'claimed') return 'Claimed';
  return source === null ? '' : SOURCE_NAMES[source];
}

function buildRow(ledger: Ledger, day: Day): DayListRow {
  const record = recordOn(ledger, day);
  if (!record) {
    return { day, countries: '', counts: false, explanation: 'Your record had not begun.', source: '' };
  }
  const counts = isCounted(ledger, record);
  // For an ordinary day, `explainDay` would only repeat the countries column.
  const isOrdinaryDay = counts && record.reason === 'abroad' && record.source !== 'assumed';
  return {
    day,
    countries: record.countries.map(countryName).join(', '),
    counts,
    explanation: isOrdinaryDay ? 'You were abroad from midnight to midnight.' : explainDay(ledger, record),
    source: getSourceName(record),
  };
}

/** Returns one row per date of the filing's range, through today. */
export function buildDayList({ ledger, range }: Filing): DayListRow[] {
  const length = rangeLength({ start: range.start, end: Math.min(range.end, ledger.today) });
  return Array.from({ length }, (_, index) => buildRow(ledger, range.start + index));
}
