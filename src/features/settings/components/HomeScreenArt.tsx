import type { ReactNode } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useTheme } from '@/theme/use-theme';

const APP_ICONS = [
  [136, 104],
  [190, 104],
  [136, 152],
  [190, 152],
] as const;

/** A home screen with the medium and the small widget on it. */
export function HomeScreenArt(): ReactNode {
  const { colors } = useTheme();
  return (
    <Svg aria-hidden width={248} height={208} viewBox="0 0 248 208">
      <Rect width={248} height={208} rx={30} fill={colors.accentTint} />
      <G fill={colors.card}>
        <Rect x={16} y={16} width={216} height={76} rx={16} />
        <Rect x={16} y={104} width={102} height={88} rx={16} />
        {APP_ICONS.map(([x, y]) => (
          <Rect key={`${x} ${y}`} x={x} y={y} width={40} height={40} rx={12} opacity={0.55} />
        ))}
      </G>
      <G fill="none" strokeLinecap="round" strokeWidth={6}>
        <Circle cx={60} cy={54} r={22} stroke={colors.accentTint} />
        <Path d="M60 32a22 22 0 1 1-15.6 6.4" stroke={colors.chart} />
        <Path d="M54 54h12M54 124h36" stroke={colors.heading} />
        <Path d="M108 53h78M108 72h106M31 176h72" stroke={colors.border} />
        <Path d="M108 36h54M108 72h84" stroke={colors.warningFill} />
        <Path d="M31 176h58" stroke={colors.chart} />
        <Path d="M36 152h28" stroke={colors.heading} strokeWidth={16} />
      </G>
      <Circle cx={36} cy={124} r={8} fill={colors.success} />
    </Svg>
  );
}
