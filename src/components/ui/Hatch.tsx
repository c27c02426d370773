import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from '@/theme/use-theme';
import { Icon } from './Icon';

const SIDE = 160;
const STRIPES = Array.from({ length: 45 }, (_, index) => `M${index * 7} -2l-${SIDE} ${SIDE}`).join('');

/** The stripes that mark a gap. They fill a parent that hides its overflow, up to 160 points a side. */
export function Hatch(): ReactNode {
  return (
    <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
      <Path d={STRIPES} stroke={useTheme().colors.hatch} strokeWidth={1.6} />
    </Svg>
  );
}

/** Stands for a gap where a flag or an icon tile would be. */
export function GapTile({ size = 40 }: { size?: number }): ReactNode {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Hatch />
      <Icon name="help" size={size * 0.55} color="warning" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
