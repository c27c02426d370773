import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { COUNTRY_COLORS } from '@/theme/country-colors';
import { useTheme } from '@/theme/use-theme';

const TRIP_ROW_WIDTHS = [22, 16, 25, 18];

function TripLines(): ReactNode {
  const { colors } = useTheme();
  return TRIP_ROW_WIDTHS.map((width, index) => (
    <G key={index} transform={`translate(0 ${index * 13})`}>
      <Circle cx={21} cy={37} r={4} fill={COUNTRY_COLORS[index]} />
      <Rect x={29} y={35} width={width} height={4} rx={2} fill={colors.outline} opacity={0.45} />
      <Rect x={58} y={35} width={6} height={4} rx={2} fill={colors.body} />
    </G>
  ));
}

function FormFields(): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      {[32, 46, 60].map((y) => (
        <G key={y}>
          <Rect x={17} y={y + 2.5} width={15} height={4} rx={2} fill={colors.outline} opacity={0.45} />
          <Rect x={36} y={y} width={28} height={9} rx={3} fill={colors.accentTint} />
          <Rect x={46} y={y + 3} width={14} height={3} rx={1.5} fill={colors.chart} />
        </G>
      ))}
      <Circle cx={68} cy={84} r={11} fill={colors.success} stroke={colors.card} strokeWidth={3} />
      <Path
        d="M63.5 84l3 3 6-6"
        fill="none"
        stroke={colors.card}
        strokeWidth={2.4}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </>
  );
}

/** A decorative illustration of a report's first page. */
export function ReportThumbnail({ kind }: { kind: 'trips' | 'form' }): ReactNode {
  const { colors } = useTheme();
  const page = { x: 8, y: 7, width: 65, height: 83, rx: 9 };
  return (
    <Svg aria-hidden width={84} height={98}>
      <Rect {...page} fill={colors.accentTint} transform="rotate(8 34 74)" />
      <Rect {...page} fill={colors.page} stroke={colors.border} strokeWidth={1.5} />
      <Rect x={17} y={17} width={28} height={6} rx={3} fill={colors.heading} />
      {kind === 'trips' ? <TripLines /> : <FormFields />}
    </Svg>
  );
}
