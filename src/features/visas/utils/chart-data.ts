import type { Ledger } from '@/features/days/types/day.types';
import type { Tone } from '@/theme/colors';
import type { DayRange } from '@/utils/day';
import type { RuleStatus } from '../types/status.types';
import { projectCurrentStay, projectItinerary, type ProjectedStay } from './projection';
import { dailyCounts } from './usage';

/** A highlighted range of the chart. */
interface ChartBand extends DayRange {
  label: string;
  tone: Tone;
}

/** The future that the chart draws: the stays to count, and the ranges to highlight. */
export interface Forecast {
  stays: readonly ProjectedStay[];
  bands: readonly ChartBand[];
}

/** Each series holds the days used, one value per day. */
export interface ChartData {
  range: DayRange;
  /** From `range.start` through today. */
  recorded: number[];
  /** From today through `range.end`. */
  projected: number[];
  /** From today through the last safe day, if the user stays. Empty if that day is not on the chart. */
  untilDeadline: number[];
  bands: readonly ChartBand[];
}

const MIN_PAST_DAYS = 90;
const MIN_FUTURE_DAYS = 90;
const MAX_DEADLINE_DAYS = 730;
const END_PADDING_DAYS = 21;

/** Without a `forecast`, the user is projected to stay through the last safe day and then leave. */
export function buildChartData(ledger: Ledger, status: RuleStatus, forecast?: Forecast): ChartData {
  const { rule, today, inArea, lastSafeDay, windowStart } = status;
  const departure = inArea ? Math.min(lastSafeDay ?? today, today + MAX_DEADLINE_DAYS) : today;
  const currentStay = projectCurrentStay(ledger, status, departure);
  const { stays, bands } = forecast ?? { stays: currentStay, bands: [] };
  const lastEvent = Math.max(departure, ...bands.map((band) => band.end));
  const range = {
    start: Math.min(windowStart ?? today, today - MIN_PAST_DAYS),
    end: Math.max(lastEvent + END_PADDING_DAYS, today + MIN_FUTURE_DAYS),
  };
  const projectCounts = (projectedStays: readonly ProjectedStay[], end: number): number[] => [
    status.used,
    ...dailyCounts(projectItinerary(ledger, rule, projectedStays, { start: -Infinity, end }), rule, {
      start: today + 1,
      end,
    }),
  ];
  // The extra day keeps the last safe night in the area, for rules that count midnights.
  const stayPastDeadline = projectCurrentStay(ledger, status, departure + 1);
  return {
    range,
    recorded: dailyCounts(ledger, rule, { start: range.start, end: today }),
    projected: projectCounts(stays, range.end),
    untilDeadline: inArea && departure === lastSafeDay ? projectCounts(stayPastDeadline, departure) : [],
    bands,
  };
}
