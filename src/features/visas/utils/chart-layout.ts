import { partsOf, type Day, type DayRange } from '@/utils/day';
import { monthName } from '@/utils/format';
import { monthOf } from '@/utils/month';

export interface Box {
  left: number;
  top: number;
  width: number;
  height: number;
}

/** Maps days and counts to coordinates inside `plot`. */
export interface ChartScale {
  plot: Box;
  getX(day: Day): number;
  getY(count: number): number;
}

const MIN_TICK_SPACING = 28;
const MONTH_STEPS = [1, 2, 3, 4, 6, 12];
const MAX_MONTH_STEP = 24;
const DAYS_PER_MONTH = 30.4;

export function createScale(plot: Box, { start, end }: DayRange, maxCount: number): ChartScale {
  return {
    plot,
    getX: (day) => plot.left + ((day - start) / (end - start)) * plot.width,
    getY: (count) => plot.top + (1 - count / maxCount) * plot.height,
  };
}

/** Builds SVG path data for `counts`, whose first value is on `firstDay`. Collinear points are dropped. */
export function buildLinePath({ getX, getY }: ChartScale, firstDay: Day, counts: readonly number[]): string {
  const points: string[] = [];
  counts.forEach((count, index) => {
    const isCollinear = (counts[index - 1] ?? NaN) + (counts[index + 1] ?? NaN) === 2 * count;
    if (!isCollinear) points.push(`${getX(firstDay + index).toFixed(1)} ${getY(count).toFixed(1)}`);
  });
  return `M${points.join('L')}`;
}

/** Returns evenly spaced counts from 0 to `limit`. Intermediate ticks are omitted if their labels would touch. */
export function listCountTicks({ getY }: ChartScale, limit: number): number[] {
  const intervalCount = Math.max(
    1,
    Math.min(limit % 3 === 0 ? 3 : 2, Math.floor((getY(0) - getY(limit)) / MIN_TICK_SPACING)),
  );
  const ticks = Array.from({ length: intervalCount + 1 }, (_, index) =>
    Math.round((limit * index) / intervalCount),
  );
  return [...new Set(ticks)];
}

/** Returns mid-month ticks. On a range of over two years, January is labelled with its year. */
export function listMonthTicks({ getX }: ChartScale, range: DayRange): { day: Day; label: string }[] {
  const monthWidth = getX(DAYS_PER_MONTH) - getX(0);
  const step =
    MONTH_STEPS.find((months) => months * monthWidth >= MIN_TICK_SPACING * (months === 1 ? 1 : 1.3)) ??
    MAX_MONTH_STEP;
  const showsYears = range.end - range.start > 2 * 365;
  const ticks = [];
  for (let start = monthOf(range.start).start; start <= range.end; start = monthOf(start, 1).start) {
    const { year, month } = partsOf(start);
    const day = start + 14;
    const isInPlot = day >= range.start && getX(day) + MIN_TICK_SPACING / 2 <= getX(range.end);
    if (!isInPlot || (year * 12 + month - 1) % step !== 0) continue;
    ticks.push({ day, label: month === 1 && showsYears ? String(year) : monthName(month).slice(0, 3) });
  }
  return ticks;
}

function doBoxesOverlap(a: Box, b: Box): boolean {
  return (
    a.left < b.left + b.width &&
    b.left < a.left + a.width &&
    a.top < b.top + b.height &&
    b.top < a.top + a.height
  );
}

/** Drops each item whose box overlaps that of an earlier, retained item. */
export function removeOverlaps<Item extends { box: Box }>(items: readonly Item[]): Item[] {
  const retained: Item[] = [];
  for (const item of items)
    if (!retained.some(({ box }) => doBoxesOverlap(box, item.box))) retained.push(item);
  return retained;
}
