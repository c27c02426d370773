import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { getMapColors } from '@/theme/map-colors';
import { FONTS } from '@/theme/typography';
import { makeStyles } from '@/theme/use-theme';
import type { Label } from '../types/map.types';
import { LABEL_METRICS } from '../utils/label-layout';

/** Added to the estimated width, so that an underestimate never truncates the text. */
const EXTRA_WIDTH = 60;
const DOT_SIZE = 4;

const ALIGNMENTS = {
  left: { alignItems: 'flex-start', marginLeft: 0 },
  center: { alignItems: 'center', marginLeft: -EXTRA_WIDTH / 2 },
  right: { alignItems: 'flex-end', marginLeft: -EXTRA_WIDTH },
} as const;

export function MapLabel({ label: { kind, text, box, align, dot } }: { label: Label }): ReactNode {
  const styles = useStyles();
  const position = {
    left: box.left,
    top: box.top,
    width: box.right - box.left + EXTRA_WIDTH,
    height: box.bottom - box.top,
  };
  return (
    <>
      {dot && <View style={[styles.dot, { left: dot.x - DOT_SIZE / 2, top: dot.y - DOT_SIZE / 2 }]} />}
      <View style={[styles.label, position, ALIGNMENTS[align]]}>
        <View style={[kind === 'date' && styles.pill, kind === 'today' && [styles.pill, styles.todayPill]]}>
          <Text variant="tab" allowFontScaling={false} numberOfLines={1} style={styles[kind]}>
            {text}
          </Text>
        </View>
      </View>
    </>
  );
}

const useStyles = makeStyles((theme) => ({
  label: { position: 'absolute', justifyContent: 'center' },
  dot: {
    position: 'absolute',
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: DOT_SIZE / 2,
    backgroundColor: theme.colors.secondary,
  },
  pill: {
    height: LABEL_METRICS.date.height,
    justifyContent: 'center',
    paddingHorizontal: LABEL_METRICS.date.horizontalPadding,
    borderRadius: LABEL_METRICS.date.height / 2,
    backgroundColor: theme.colors.thumb,
    boxShadow: theme.shadows.card,
  },
  todayPill: { backgroundColor: theme.colors.heading },
  today: { fontFamily: FONTS.bold, color: theme.colors.page },
  date: { fontFamily: FONTS.bold, color: theme.colors.heading },
  city: { color: theme.colors.body },
  country: { fontFamily: FONTS.bold, fontSize: 10, letterSpacing: 1.6, textTransform: 'uppercase' },
  sea: { fontFamily: FONTS.medium, letterSpacing: 0.4, color: getMapColors(theme).seaLabel },
}));
