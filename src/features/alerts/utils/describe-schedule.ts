import { HOUR_MS } from '@/utils/day';
import { formatList, formatTime } from '@/utils/format';

/** Formats `hour` (0 to 23) as "9:00 AM". */
export function formatHour(hour: number): string {
  return formatTime(hour * HOUR_MS, 0);
}

/** Formats `alertLeadDays` as "14, 7, 3 and 1 days before your last safe day, and on it". */
export function describeLeadDays(alertLeadDays: readonly number[]): string {
  const advanceDays = alertLeadDays.filter((leadDays) => leadDays > 0).sort((a, b) => b - a);
  const includesLastDay = alertLeadDays.includes(0);
  if (advanceDays.length === 0) return includesLastDay ? 'On your last safe day' : 'No countdown reminders';
  const unit = advanceDays[0] === 1 ? 'day' : 'days';
  const advanceText = `${formatList(advanceDays.map(String))} ${unit} before your last safe day`;
  return includesLastDay ? `${advanceText}, and on it` : advanceText;
}
