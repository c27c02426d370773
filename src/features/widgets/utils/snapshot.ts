import { LINK_PREFIX } from '@/constants/links';
import type { Ledger } from '@/features/days/types/day.types';
import { ledgerOn } from '@/features/days/utils/ledger';
import { findLastLocatedDay } from '@/features/trips/utils/trips';
import type { VisaRule } from '@/features/visas/types/rule.types';
import { EMPTY_SNAPSHOT } from '@/services/widgets/empty-snapshot';
import type { WidgetEntry, WidgetMessage, WidgetSnapshot } from '@/services/widgets/widgets.types';
import type { Day } from '@/utils/day';
import { buildCountPane, buildVisaPane } from './panes';

/** The number of dates after today that get an entry. */
const PROJECTED_DAYS = 14;

export const LOCKED_SNAPSHOT: WidgetSnapshot = {
  entries: [],
  message: {
    title: 'Your days at a glance',
    body: 'Unlock with Plus or Premium',
    locked: true,
    link: `${LINK_PREFIX}plans`,
  },
};

const EXPIRED_MESSAGE: WidgetMessage = {
  title: 'Your count is out of date',
  body: 'Open Daymark to refresh',
  locked: false,
  link: LINK_PREFIX,
};

/**
 * Builds one entry per date with what Home would show if nothing more were recorded by then.
 * No entry is later than `lastPaidDay`.
 */
export function buildSnapshot(ledger: Ledger, rules: readonly VisaRule[], lastPaidDay: Day): WidgetSnapshot {
  if (!findLastLocatedDay(ledger)) return EMPTY_SNAPSHOT;
  const lastDay = Math.min(ledger.today + PROJECTED_DAYS, lastPaidDay);
  const lastResolvedDay = ledger.resolved.at(-1)?.day ?? ledger.today;
  const entries: WidgetEntry[] = [];
  let countedLedger = ledger;
  for (let day = ledger.today; day <= lastDay; day += 1) {
    const projectedLedger = day === ledger.today ? ledger : ledgerOn(ledger, day);
    // Counting scans the whole history, and its result cannot change after `lastResolvedDay`.
    if (day <= lastResolvedDay) countedLedger = projectedLedger;
    entries.push({
      day,
      count: buildCountPane(countedLedger, day),
      visa: buildVisaPane(projectedLedger, rules),
    });
  }
  return { entries, message: EXPIRED_MESSAGE };
}
