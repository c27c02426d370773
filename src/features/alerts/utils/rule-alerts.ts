import { getRulePath } from '@/constants/links';
import type { Ledger } from '@/features/days/types/day.types';
import { ledgerOn, recordOn, recordsIn } from '@/features/days/utils/ledger';
import type { VisaRule } from '@/features/visas/types/rule.types';
import type { RuleStatus } from '@/features/visas/types/status.types';
import { areaInSentence, areaTest } from '@/features/visas/utils/area';
import { describeDeadline, describeUnknown, describeUse } from '@/features/visas/utils/describe-rule';
import { describeWorstCase } from '@/features/visas/utils/describe-status';
import { isTaxRule } from '@/features/visas/utils/preset-matching';
import { ruleStatus } from '@/features/visas/utils/rule-status';
import { dailyCounts } from '@/features/visas/utils/usage';
import { windowOn } from '@/features/visas/utils/window';
import type { Day } from '@/utils/day';
import { formatDay, formatNumber, plural } from '@/utils/format';
import type { Alert } from '../types/alert.types';

const WORST_CASE_LEAD_DAYS = 3;

/** Returns the first recorded date of the current visit to the area of `rule`. */
function findEntryDay(ledger: Ledger, rule: VisaRule): Day {
  const visit = windowOn(ledger, { ...rule, kind: 'visit' }, ledger.today);
  const isInArea = areaTest(rule);
  const entry = recordsIn(ledger, visit).find(({ primaryCountry, day }) => isInArea(primaryCountry, day));
  return entry?.day ?? visit.start;
}

/** Returns whether today is the last date of a manual stay that the user has marked as finished. */
function hasStayEndedToday(ledger: Ledger, rule: VisaRule): boolean {
  const record = recordOn(ledger, ledger.today);
  if (record?.source !== 'manual' || record.overrideCountry !== null) return false;
  return !ruleStatus(ledgerOn(ledger, ledger.today + 1), rule).inArea;
}

/** Appends the unknown-day count and the worst-case deadline, worded for delivery on `dueDay`. */
function appendUnknownDays(body: string, status: RuleStatus, dueDay: Day): string {
  const { worstCaseDay, lastSafeDay } = status;
  const unknownDays = describeUnknown(status);
  if (unknownDays === null) return body;
  if (worstCaseDay === lastSafeDay) return `${body} ${unknownDays} won’t change the date.`;
  if (worstCaseDay === null || worstCaseDay < dueDay)
    return `${body} With ${unknownDays}, you may be over already.`;
  return `${body} With ${unknownDays}, leave by ${formatDay(worstCaseDay, dueDay)} to be sure.`;
}

function createEntryAlert(status: RuleStatus, lastSafeDay: Day, entryDay: Day): Alert {
  const { rule, today } = status;
  const allowance = isTaxRule(rule) ? 'within the limit' : 'you can stay';
  const caveat = isTaxRule(rule) ? ' Your visa has its own limit.' : '';
  const headline =
    lastSafeDay === today
      ? 'today is your last safe day'
      : `${allowance} until ${formatDay(lastSafeDay, today)}`;
  return {
    id: `entry:${rule.id}`,
    title: `${rule.name}: ${headline}`,
    body: appendUnknownDays(`${describeUse(status)}.`, status, today) + caveat,
    path: getRulePath(rule.id),
    dueDay: today,
    eventStartDay: entryDay,
    isImmediate: true,
  };
}

function createDeadlineAlert(status: RuleStatus, lastSafeDay: Day, leadDays: number): Alert {
  const { rule } = status;
  const dueDay = lastSafeDay - leadDays;
  const headline = leadDays === 0 ? 'today is your last safe day' : `${plural(leadDays, 'day')} left`;
  return {
    id: `deadline-${leadDays}:${rule.id}`,
    title: `${rule.name}: ${headline}`,
    body: appendUnknownDays(describeDeadline({ ...status, today: dueDay }), status, dueDay),
    path: getRulePath(rule.id),
    dueDay,
    eventStartDay: dueDay,
    isImmediate: false,
  };
}

/** Warns ahead of `worstCaseDay` if unknown days move it so far that every reminder would come too late. */
function planWorstCaseAlerts(
  status: RuleStatus,
  lastSafeDay: Day,
  alertLeadDays: readonly number[],
): Alert[] {
  const { rule, worstCaseDay } = status;
  if (worstCaseDay === null || worstCaseDay === lastSafeDay || alertLeadDays.length === 0) return [];
  if (alertLeadDays.some((leadDays) => lastSafeDay - leadDays < worstCaseDay)) return [];
  const dueDay = worstCaseDay - WORST_CASE_LEAD_DAYS;
  return [
    {
      id: `worst-case:${rule.id}`,
      title: `${rule.name}: maybe only ${plural(WORST_CASE_LEAD_DAYS, 'day')} left`,
      body: `You have ${describeUnknown(status)}. ${describeWorstCase({ ...status, today: dueDay })}`,
      path: getRulePath(rule.id),
      dueDay,
      eventStartDay: dueDay,
      isImmediate: false,
    },
  ];
}

/** The wording is conditional because the user may have left without the app recording it. */
function createProjectedOverstayAlert({ rule, firstDayOver }: RuleStatus): Alert {
  const subject = rule.counting === 'midnight' ? 'tonight is night' : 'today is day';
  const count = `${formatNumber(rule.maxDays + 1)} of ${formatNumber(rule.maxDays)}`;
  return {
    id: `overstay:${rule.id}`,
    title: `${rule.name}: ${rule.counting === 'midnight' ? 'leave today' : 'over the limit'}`,
    body: `If you’re still in ${areaInSentence(rule)}, ${subject} ${count}.`,
    path: getRulePath(rule.id),
    dueDay: firstDayOver,
    eventStartDay: firstDayOver,
    isImmediate: false,
  };
}

/** Shares its `id` with the projected alert, so one overstay produces one notification. */
function createOverstayAlert(ledger: Ledger, status: RuleStatus, entryDay: Day): Alert {
  const { rule, today } = status;
  const usedCounts = dailyCounts(ledger, rule, { start: entryDay, end: today });
  const lastCompliantIndex = usedCounts.findLastIndex((usedCount) => usedCount <= rule.maxDays);
  return {
    id: `overstay:${rule.id}`,
    title: `${rule.name}: ${status.overAtMidnight ? 'leave today' : 'over the limit'}`,
    body: describeDeadline(status),
    path: getRulePath(rule.id),
    dueDay: today,
    eventStartDay: entryDay + lastCompliantIndex + 1,
    isImmediate: entryDay === today,
  };
}

/** Returns the alerts for one rule from today on, assuming the user stays. Empty outside the rule's area. */
export function planRuleAlerts(
  ledger: Ledger,
  status: RuleStatus,
  alertLeadDays: readonly number[],
): Alert[] {
  if (!status.inArea || hasStayEndedToday(ledger, status.rule)) return [];
  const { lastSafeDay, today } = status;
  const entryDay = findEntryDay(ledger, status.rule);
  if (status.urgency === 'over') return [createOverstayAlert(ledger, status, entryDay)];
  if (lastSafeDay === null) return [createProjectedOverstayAlert(status)];

  // A fix from late yesterday can arrive after midnight. The first recorded day is not a border crossing.
  const hasEntryAlert = entryDay >= today - 1 && entryDay > ledger.firstDay && !status.exempt;
  // The entry alert already states the deadline, so it replaces a reminder due on the same date.
  const firstReminderDay = hasEntryAlert ? entryDay + 1 : today;
  const reminders = [
    ...planWorstCaseAlerts(status, lastSafeDay, alertLeadDays),
    ...[...new Set(alertLeadDays)].map((leadDays) => createDeadlineAlert(status, lastSafeDay, leadDays)),
  ];
  return [
    ...(hasEntryAlert ? [createEntryAlert(status, lastSafeDay, entryDay)] : []),
    ...reminders.filter(({ dueDay }) => dueDay >= firstReminderDay),
    createProjectedOverstayAlert(status),
  ];
}
