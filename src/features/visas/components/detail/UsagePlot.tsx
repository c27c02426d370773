import { useId, type ReactNode } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { TONES } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';
import type { RuleStatus } from '../../types/status.types';
import type { ChartData } from '../../utils/chart-data';
import { buildLinePath, listCountTicks, type ChartScale } from '../../utils/chart-layout';

interface Props {
  data: ChartData;
  scale: ChartScale;
  status: RuleStatus;
}

const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const DOTTED_LINE = { ...LINE, strokeWidth: 2, strokeDasharray: '2 5' } as const;
const MIN_BAND_WIDTH = 3;

/** Draws the chart's shapes. `UsageChart` overlays the labels as native text. */
export function UsagePlot({ data, scale, status }: Props): ReactNode {
  const { colors } = useTheme();
  const gradientId = useId();
  const { plot, getX, getY } = scale;
  const { rule, today, used, lastSafeDay } = status;
  const recordedPath = buildLinePath(scale, data.range.start, data.recorded);
  const deadlineCount = data.untilDeadline.at(-1);
  const hasDeadline = lastSafeDay !== null && deadlineCount !== undefined;
  return (
    <Svg aria-hidden width="100%" height="100%">
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.chart} stopOpacity={0.3} />
          <Stop offset="1" stopColor={colors.chart} stopOpacity={0.02} />
        </LinearGradient>
      </Defs>
      {data.bands.map(({ start, end, tone }, index) => (
        <Rect
          key={index}
          x={getX(start)}
          y={plot.top}
          width={Math.max(MIN_BAND_WIDTH, getX(end) - getX(start))}
          height={plot.height}
          rx={3}
          fill={colors[TONES[tone].fill]}
          fillOpacity={0.15}
        />
      ))}
      {listCountTicks(scale, rule.maxDays).map((count) => (
        <Line
          key={count}
          x1={plot.left}
          x2={plot.left + plot.width}
          y1={getY(count)}
          y2={getY(count)}
          stroke={count === rule.maxDays ? colors.danger : colors.border}
        />
      ))}
      <Path d={`${recordedPath}V${getY(0)}H${plot.left}Z`} fill={`url(#${gradientId})`} />
      {hasDeadline && (
        <Path
          {...DOTTED_LINE}
          d={buildLinePath(scale, today, data.untilDeadline)}
          stroke={colors.warningFill}
          strokeWidth={1.5}
        />
      )}
      <Path {...DOTTED_LINE} d={buildLinePath(scale, today, data.projected)} stroke={colors.chart} />
      <Path {...LINE} d={recordedPath} stroke={colors.chart} strokeWidth={2.5} />
      {hasDeadline && (
        <Circle
          cx={getX(lastSafeDay)}
          cy={getY(deadlineCount)}
          r={4}
          fill={colors.card}
          stroke={colors.warning}
          strokeWidth={2}
        />
      )}
      <Circle
        cx={getX(today)}
        cy={getY(used)}
        r={5.5}
        fill={colors.accent}
        stroke={colors.card}
        strokeWidth={2}
      />
    </Svg>
  );
}
