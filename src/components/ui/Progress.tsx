import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';

interface Props {
  value: number;
  max: number;
  tone?: Tone;
}

function shareOf(value: number, max: number): number {
  return max > 0 ? Math.min(1, Math.max(0, value / max)) : 0;
}

/** Give a `label` unless the text beside the bar already says what it shows. */
export function ProgressBar({ value, max, tone = 'accent', label }: Props & { label?: string }): ReactNode {
  const { colors } = useTheme();
  const percent = shareOf(value, max) * 100;
  return (
    <View
      role="progressbar"
      aria-hidden={!label}
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={[styles.bar, { backgroundColor: colors.border }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors[TONES[tone].fill] }]} />
    </View>
  );
}

export function ProgressRing({
  value,
  max,
  tone = 'accent',
  size,
  children,
}: Props & { size: number; children: ReactNode }): ReactNode {
  const { colors } = useTheme();
  const centre = size / 2;
  const ring = { cx: centre, cy: centre, r: centre * 0.9, strokeWidth: size * 0.095, fill: 'none' };
  const length = 2 * Math.PI * ring.r;
  return (
    <View style={{ width: size, height: size }}>
      <Svg aria-hidden width={size} height={size}>
        <Circle {...ring} stroke={colors[TONES[tone].tint]} />
        {value > 0 && (
          <Circle
            {...ring}
            stroke={colors[TONES[tone].fill]}
            strokeLinecap="round"
            strokeDasharray={`${length * shareOf(value, max)} ${length}`}
            transform={`rotate(-90 ${centre} ${centre})`}
          />
        )}
      </Svg>
      <View style={[StyleSheet.absoluteFill, styles.centre]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 7, borderRadius: 4, overflow: 'hidden' },
  centre: { alignItems: 'center', justifyContent: 'center' },
});
