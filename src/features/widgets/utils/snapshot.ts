import { LINK_PREFIX } from '@/constants/links';
import type { Ledger } from '@/features/days/types/day.types';
import { ledgerOn } from '@/features/days/utils/ledger';
import { findLastLocatedDay } from '@/features/trips/utils/trips';
import type { VisaRule } from '@/features/visas/types/rule.types';
import { activeStatuses } from '@/features/visas/utils/rule-status';
import { EMPTY_SNAPSHOT } from '@/services/widgets/empty-snapshot';
import type { WidgetEntry, WidgetMessage, WidgetSnapshot } from '@/services/widgets/widgets.types';
import type { Day } from '@/utils/day';
import { buildCountPane, buildVisaPane, NO_RULE_PANE } from './panes';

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

function buildEntry(ledger: Ledger, rules: readonly VisaRule[]): WidgetEntry {
  const [mostUrgent] = activeStatuses(ledger, rules);
  return {
    day: ledger.today,
    count: buildCountPane(ledger),
    visa: mostUrgent ? buildVisaPane(mostUrgent) : NO_RULE_PANE,
  };
}

/**
 * Builds one entry per date with what Home would show if nothing more were recorded by then.
 * No entry is later than `lastPaidDay`.
 */
export function buildSnapshot(ledger: Ledger, rules: readonly VisaRule[], lastPaidDay: Day): WidgetSnapshot {
  if (!findLastLocatedDay(ledger)) return EMPTY_SNAPSHOT;
  const lastDay = Math.min(ledger.today + PROJECTED_DAYS, lastPaidDay);
  const entries = [buildEntry(ledger, rules)];
  for (let day = ledger.today + 1; day <= lastDay; day += 1) {
    entries.push(buildEntry(ledgerOn(ledger, day), rules));
  }
  return { entries, message: EXPIRED_MESSAGE };
}
