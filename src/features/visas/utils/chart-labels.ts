import { TONES, type ColorName } from '@/theme/colors';
import { formatDay, formatNumber } from '@/utils/format';
import type { RuleStatus } from '../types/status.types';
import type { ChartData } from './chart-data';
import { listCountTicks, listMonthTicks, removeOverlaps, type Box, type ChartScale } from './chart-layout';
import { unitOf } from './describe-rule';

interface ChartLabel {
  kind: 'tick' | 'annotation' | 'badge';
  text: string;
  color: ColorName;
  box: Box;
}

/** An upper estimate of the mean glyph width of the 12-point label font. */
const GLYPH_WIDTH = 7.4;
const LINE_HEIGHT = 16;
const BADGE_PADDING = { x: 7, y: 3 };
const MARKER_CLEARANCE = 10;

/** Centres a label on (`x`, `y`), then shifts it horizontally to stay inside the chart. */
function positionLabel(
  { plot }: ChartScale,
  label: Omit<ChartLabel, 'box'>,
  x: number,
  y: number,
): ChartLabel {
  const padding = label.kind === 'badge' ? BADGE_PADDING : { x: 2, y: 0 };
  const width = label.text.length * GLYPH_WIDTH + 2 * padding.x;
  const height = LINE_HEIGHT + 2 * padding.y;
  const left = Math.max(0, Math.min(x - width / 2, plot.left + plot.width - width));
  return { ...label, box: { left, top: y - height / 2, width, height } };
}

/** Positions the badge clear of the line: left of a rising line, otherwise above or below today's point. */
function createTodayBadge(scale: ChartScale, { today, used, inArea }: RuleStatus): ChartLabel {
  const { plot } = scale;
  const label = { kind: 'badge', text: `Today ${formatNumber(used)}`, color: 'card' } as const;
  const x = scale.getX(today);
  const y = scale.getY(used);
  const { width, height } = positionLabel(scale, label, x, y).box;
  const offsetX = width / 2 + MARKER_CLEARANCE;
  const offsetY = height / 2 + MARKER_CLEARANCE;
  const minX = plot.left + width / 2;
  if (inArea && x - offsetX >= minX) {
    return positionLabel(
      scale,
      label,
      x - offsetX,
      Math.min(Math.max(y, plot.top + 4), plot.top + plot.height - offsetY),
    );
  }
  if (y - plot.top > height + MARKER_CLEARANCE)
    return positionLabel(scale, label, Math.max(x, minX), y - offsetY);
  const belowX = inArea ? x + width / 2 : x - width / 2;
  return positionLabel(scale, label, Math.max(belowX, minX), y + offsetY);
}

/** Lists labels in priority order, without those that would overlap an earlier one. */
export function listChartLabels(scale: ChartScale, data: ChartData, status: RuleStatus): ChartLabel[] {
  const { plot, getX, getY } = scale;
  const { rule, lastSafeDay } = status;
  const annotate = (text: string, color: ColorName, x: number, y: number): ChartLabel =>
    positionLabel(scale, { kind: 'annotation', text, color }, x, y - LINE_HEIGHT);
  const createTick = (text: string, x: number, y: number): ChartLabel =>
    positionLabel(scale, { kind: 'tick', text, color: 'secondary' }, x, y);
  const limitText = `${formatNumber(rule.maxDays)}-${unitOf(rule)} limit`;
  const limitY = getY(rule.maxDays);
  const hasDeadline = lastSafeDay !== null && data.untilDeadline.length > 0;

  return removeOverlaps([
    createTodayBadge(scale, status),
    ...(hasDeadline
      ? [annotate(formatDay(lastSafeDay, lastSafeDay), 'warning', getX(lastSafeDay), limitY)]
      : []),
    annotate(limitText, 'danger', plot.left + (limitText.length * GLYPH_WIDTH) / 2 - 8, limitY),
    ...data.bands.map(({ label, tone, start, end }) =>
      annotate(label, TONES[tone].text, getX((start + end) / 2), plot.top),
    ),
    ...listCountTicks(scale, rule.maxDays).map((count) =>
      createTick(String(count), plot.left / 2 - 3, getY(count)),
    ),
    ...listMonthTicks(scale, data.range).map(({ day, label }) =>
      createTick(label, getX(day), getY(0) + LINE_HEIGHT),
    ),
  ]);
}
