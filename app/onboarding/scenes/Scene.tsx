import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Stack, Text } from '@/components/ui';
import { SCENE_COLORS } from '@/theme/scene-colors';
import { makeStyles, useTheme } from '@/theme/use-theme';

interface SceneProps {
  /** The layout size of `children`, which are then scaled to fit the panel. */
  width: number;
  height: number;
  children: ReactNode;
}

const MIN_SCALE = 0.55;
const MAX_SCALE = 1.6;

/** A decorative illustration on a gradient panel, hidden from screen readers. */
export function Scene({ width, height, children }: SceneProps): ReactNode {
  const styles = useStyles();
  const { dark } = useTheme();
  const [scale, setScale] = useState<number>();
  return (
    <View
      aria-hidden
      style={[styles.panel, { minHeight: height * MIN_SCALE }]}
      onLayout={({ nativeEvent: { layout: panel } }) =>
        setScale(Math.min(panel.width / width, panel.height / height, MAX_SCALE))
      }
    >
      <LinearGradient
        colors={SCENE_COLORS.background[dark ? 'dark' : 'light']}
        style={StyleSheet.absoluteFill}
      />
      {scale ? (
        <View style={{ position: 'absolute', width, height, transform: [{ scale }] }}>{children}</View>
      ) : null}
    </View>
  );
}

/** An absolutely positioned card inside a `Scene`. */
export function SceneCard({ style, children }: { style: ViewStyle; children: ReactNode }): ReactNode {
  return <View style={[useStyles().card, style]}>{children}</View>;
}

interface NoteProps {
  leading: ReactNode;
  title: string;
  detail: string;
  style: ViewStyle;
}

export function SceneNote({ leading, title, detail, style }: NoteProps): ReactNode {
  return (
    <SceneCard style={{ flexDirection: 'row', alignItems: 'center', paddingRight: 16, ...style }}>
      {leading}
      <Stack gap={0} style={{ flexShrink: 1 }}>
        <Text variant="label" allowFontScaling={false} numberOfLines={1}>
          {title}
        </Text>
        <Text variant="small" allowFontScaling={false}>
          {detail}
        </Text>
      </Stack>
    </SceneCard>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  panel: {
    flexGrow: 1,
    flexBasis: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 26,
    overflow: 'hidden',
  },
  card: {
    position: 'absolute',
    gap: 10,
    padding: 10,
    borderRadius: 16,
    backgroundColor: colors.card,
    boxShadow: SCENE_COLORS.shadow,
  },
}));
