import type { Ledger } from '@/features/days/types/day.types';
import { formatDay, formatNumber, formatWeekday, plural } from '@/utils/format';
import type { RuleStatus } from '../types/status.types';
import { isWindowIncomplete } from './counted-trips';
import { describeDeadline, describeUnknown, shortStatus, unitOf } from './describe-rule';

interface RuleCardText {
  badge: string;
  /** Caveats on the count. Empty when the record is complete. */
  notes: string[];
  /** `label` is a whole sentence when `date` is null. */
  deadline: { label: string; date: string | null };
}

/** Shows `remaining` unless it would contradict the last safe day. */
function describeBadge(status: RuleStatus): string {
  const { remaining, daysLeft, inArea, exempt, firstDayOver, today } = status;
  const agreesWithDeadline = inArea ? daysLeft === remaining : firstDayOver - today >= remaining;
  const showsRemaining = remaining > 0 && !exempt && agreesWithDeadline;
  return showsRemaining ? `${formatNumber(remaining)} remaining` : shortStatus(status);
}

function listNotes(ledger: Ledger, status: RuleStatus): string[] {
  const { rule, today, remaining, daysLeft, inArea, exempt, presumedDays } = status;
  const regainsDays = inArea && !exempt && daysLeft > remaining;
  return [
    regainsDays ? `${formatNumber(remaining)} remaining now, more as you stay` : null,
    presumedDays > 0 ? plural(presumedDays, `presumed ${unitOf(rule)}`) : null,
    describeUnknown(status),
    isWindowIncomplete(ledger, rule) ? `No record before ${formatDay(ledger.firstDay, today)}` : null,
  ].filter((note) => note !== null);
}

function getDeadline(status: RuleStatus): RuleCardText['deadline'] {
  const { lastSafeDay, earliestReturnDay, inArea, today } = status;
  if (earliestReturnDay !== null)
    return { label: 'Next available day', date: formatWeekday(earliestReturnDay, today) };
  if (lastSafeDay === null) return { label: describeDeadline(status), date: null };
  return {
    label: inArea ? 'Last safe day' : 'Enter today, leave by',
    date: formatWeekday(lastSafeDay, today),
  };
}

export function describeCard(ledger: Ledger, status: RuleStatus): RuleCardText {
  return { badge: describeBadge(status), notes: listNotes(ledger, status), deadline: getDeadline(status) };
}
