import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Ledger } from '@/features/days/types/day.types';
import { recordOn } from '@/features/days/utils/ledger';
import { useServices } from '@/providers/services.context';
import { useTheme } from '@/theme/use-theme';
import type { DayRange } from '@/utils/day';
import { weeksOf } from '@/utils/month';
import type { ColorOf } from '../utils/color-countries';

/** Shapes for a 10 × 10 cell, drawn from its top left corner. */
const SQUARE =
  'm3 .7h4a2.3 2.3 0 0 1 2.3 2.3v4a2.3 2.3 0 0 1 -2.3 2.3h-4a2.3 2.3 0 0 1 -2.3 -2.3v-4a2.3 2.3 0 0 1 2.3 -2.3z';
const STRIPES = 'm1.2 5l3.8 -3.8m-3.3 7.1l6.6 -6.6m-3.3 7.1l3.8 -3.8';
const RING = 'm2 5a3 3 0 0 1 6 0a3 3 0 0 1 -6 0';

/** A month as small squares, each in the colour of the country where the day ended. */
export function MonthHeatmap({
  ledger,
  month,
  colorOf,
}: {
  ledger: Ledger;
  month: DayRange;
  colorOf: ColorOf;
}): ReactNode {
  const { colors } = useTheme();
  const { device } = useServices();
  // One path for each colour keeps a year to a few dozen views.
  const fills = new Map<string, string>();
  const strokes = new Map<string, string>();
  weeksOf(month, device.weekStart())
    .flat()
    .forEach((day, cell) => {
      if (day === null) return;
      const draw = (paths: Map<string, string>, color: string, shape: string): unknown =>
        paths.set(color, `${paths.get(color) ?? ''}M${(cell % 7) * 10} ${Math.floor(cell / 7) * 10}${shape}`);
      const record = recordOn(ledger, day);
      if (!record) draw(fills, colors.inset, SQUARE);
      else if (record.primaryCountry) draw(fills, colorOf(record.primaryCountry), SQUARE);
      else if (record.isGap) draw(strokes, colors.warning, STRIPES);
      else draw(strokes, colors.body, RING);
      if (day === ledger.today) draw(strokes, colors.heading, SQUARE);
    });

  return (
    <View aria-hidden style={{ aspectRatio: 7 / 6 }}>
      <Svg width="100%" height="100%" viewBox="0 0 70 60">
        {[...fills].map(([color, path]) => (
          <Path key={color} d={path} fill={color} />
        ))}
        {[...strokes].map(([color, path]) => (
          <Path key={color} d={path} fill="none" stroke={color} strokeWidth={1.2} strokeLinecap="round" />
        ))}
      </Svg>
    </View>
  );
}
