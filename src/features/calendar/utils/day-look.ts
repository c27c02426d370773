import type { DayRecord, Ledger } from '@/features/days/types/day.types';
import { standingOf } from '@/features/days/utils/explain-day';
import { recordOn } from '@/features/days/utils/ledger';
import { countryName } from '@/utils/countries';
import type { Day } from '@/utils/day';
import { formatList, formatLongDay, weekdayName } from '@/utils/format';

/** How a day is drawn. Each has a pattern or a symbol, so none depends on colour. */
export type DayLook = 'counted' | 'assumed' | 'gap' | 'transit' | 'home' | 'uncounted' | 'blank';

export const LOOK_NAMES: Record<DayLook, string> = {
  counted: 'Counted',
  assumed: 'Assumed',
  gap: 'Gap',
  transit: 'In transit',
  home: 'Home',
  uncounted: 'Not counted',
  blank: 'No record',
};

export function lookOf(ledger: Ledger, record: DayRecord | undefined): DayLook {
  if (!record) return 'blank';
  if (record.isGap) return 'gap';
  if (standingOf(ledger, record) !== 'not-counted')
    return record.source === 'assumed' ? 'assumed' : 'counted';
  if (record.inTransit || record.reason === 'at-sea' || record.countries.length === 0) return 'transit';
  return record.reason === 'home' ? 'home' : 'uncounted';
}

/** What a screen reader says for a calendar day: its date, its countries and its status. */
export function describeDay(ledger: Ledger, day: Day): string {
  const record = recordOn(ledger, day);
  const status =
    record && standingOf(ledger, record) === 'on-track' ? 'On track' : LOOK_NAMES[lookOf(ledger, record)];
  const countries = formatList(record?.countries.map(countryName) ?? []);
  return [`${weekdayName(day)}, ${formatLongDay(day)}`, countries, status].filter(Boolean).join('. ');
}
