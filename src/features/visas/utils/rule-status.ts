import type { Ledger } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import type { Day } from '@/utils/day';
import { memoize } from '@/utils/memoize';
import type { VisaRule } from '../types/rule.types';
import type { RuleStatus, Urgency } from '../types/status.types';
import { areaTest } from './area';
import { findEarliestEntry, firstDayOverFrom, spentBy } from './stay-limit';
import { standingOf, usageIn } from './usage';
import { nextCountable, windowOn } from './window';

/** A deadline this many days away, or fewer, is close. */
const CLOSE_DAYS = 14;

function urgencyOf(isOver: boolean, inArea: boolean, daysLeft: number): Urgency {
  if (isOver) return 'over';
  if (!inArea || daysLeft > CLOSE_DAYS) return 'fine';
  return daysLeft === 0 ? 'last-day' : 'close';
}

/** Where a rule stands on the ledger's today. It reads the rule's window and no more of the history. */
export function ruleStatus(ledger: Ledger, rule: VisaRule): RuleStatus {
  const { today } = ledger;
  const window = windowOn(ledger, rule, today);
  const usage = usageIn(ledger, rule, window);
  const used = usage.used.length;
  const overBy = Math.max(0, used - rule.maxDays);
  const standing = standingOf(recordOn(ledger, today), areaTest(rule));
  const inArea = standing === 'there' || standing === 'presumed';
  const exempt = nextCountable(rule, today) > today;
  const isOver = overBy > 0 && !exempt;

  const overFrom = (withUnknown: boolean): Day =>
    isOver ? today : firstDayOverFrom(rule, spentBy(ledger, rule, today, usage, withUnknown), today);
  const dayBefore = (over: Day): Day | null => (over > today ? over - 1 : null);
  const firstDayOver = overFrom(false);
  const daysLeft = Math.max(0, firstDayOver - 1 - today);
  // A per-visit limit resets on leaving, so it has no waiting period.
  const mustWait = !inArea && firstDayOver === today && rule.kind !== 'visit';

  return {
    rule,
    today,
    windowStart: rule.kind === 'visit' ? (usage.used[0] ?? null) : window.start,
    used,
    remaining: Math.max(0, rule.maxDays - used),
    overBy,
    presumedDays: usage.presumed.length,
    unknownDays: usage.unknown.length,
    inArea,
    exempt,
    lastSafeDay: dayBefore(firstDayOver),
    firstDayOver,
    daysLeft,
    worstCaseDay: dayBefore(usage.unknown.length > 0 ? overFrom(true) : firstDayOver),
    earliestReturnDay: mustWait ? findEarliestEntry(ledger, rule, today + 1, 1) : null,
    overAtMidnight: isOver && inArea && rule.counting === 'midnight' && wasWithinYesterday(ledger, rule),
    urgency: urgencyOf(isOver, inArea, daysLeft),
  };
}

function wasWithinYesterday(ledger: Ledger, rule: VisaRule): boolean {
  return usageIn(ledger, rule, windowOn(ledger, rule, ledger.today - 1)).used.length <= rule.maxDays;
}

/** A deadline that is running comes before a limit that was passed in a place the user has left. */
function rank({ urgency, inArea }: RuleStatus): number {
  if (inArea) return { over: 0, 'last-day': 1, close: 2, fine: 4 }[urgency];
  return urgency === 'over' ? 3 : 5;
}

const statusesOn = memoize((ledger: Ledger) =>
  memoize((rules: readonly VisaRule[]): readonly RuleStatus[] =>
    rules
      .filter((rule) => rule.active)
      .map((rule) => ruleStatus(ledger, rule))
      .sort((a, b) => rank(a) - rank(b) || a.firstDayOver - b.firstDayOver || a.remaining - b.remaining),
  ),
);

/** The status of each active rule, most urgent first. Memoized on both arguments. */
export function activeStatuses(ledger: Ledger, rules: readonly VisaRule[]): readonly RuleStatus[] {
  return statusesOn(ledger)(rules);
}
