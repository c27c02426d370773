import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { Card, Flag, Inline } from '@/components/ui';
import { BRAND } from '@/theme/colors';
import { makeStyles, useTheme } from '@/theme/use-theme';

const PICTURES = [
  {
    country: 'VN',
    background: 'successTint',
    foreground: 'success',
    path: 'M0 64V46Q8 18 17 30Q22 37 25 48Q33 26 41 36Q45 41 48 50Q56 38 64 46V64Z',
    transform: [{ translateY: 6 }, { rotate: '-8deg' }],
  },
  {
    country: 'JP',
    background: 'accentTint',
    foreground: 'chart',
    path: 'M0 64V54Q16 44 24 24H33Q43 46 64 55V64Z',
    transform: [{ translateY: -2 }],
  },
  {
    country: 'PT',
    background: 'warningTint',
    foreground: 'warningFill',
    path: 'M0 64V46L7 40L14 46V26L20 16L26 26V44H33V38L41 31L49 38V48L56 42L64 48V64Z',
    transform: [{ translateY: 6 }, { rotate: '8deg' }],
  },
] as const;

/** Three photos, each with the flag of the country where it was taken. */
export function BackfillIllustration(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Inline aria-hidden gap={10} style={styles.row}>
      {PICTURES.map(({ country, background, foreground, path, transform }) => (
        <Card key={country} style={[styles.frame, { transform }]}>
          <View style={styles.picture}>
            <Svg width={64} height={64}>
              <Rect width={64} height={64} fill={colors[background]} />
              <Circle cx={49} cy={15} r={6} fill={BRAND.gold} />
              <Path d={path} fill={colors[foreground]} />
            </Svg>
          </View>
          <View style={styles.badge}>
            <Flag code={country} size={24} />
          </View>
        </Card>
      ))}
    </Inline>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: { marginBottom: 18 },
  frame: { padding: 5, borderRadius: 14 },
  picture: { overflow: 'hidden', borderRadius: 9 },
  badge: {
    position: 'absolute',
    bottom: -12,
    alignSelf: 'center',
    padding: 3,
    borderRadius: 15,
    backgroundColor: colors.card,
  },
}));
