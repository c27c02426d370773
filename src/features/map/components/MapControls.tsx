import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Divider, Flag, IconButton, Text } from '@/components/ui';
import { TOUCH_SIZE } from '@/theme/theme';
import { makeStyles } from '@/theme/use-theme';
import { countryName, type CountryCode } from '@/utils/countries';
import type { Box, Size } from '../types/geometry.types';

const INSET = 10;
const BADGE_HEIGHT = 30;
const BADGE_CHARACTER_WIDTH = 7;
/** The badge's flag, gap and padding. */
const BADGE_BASE_WIDTH = 42;

interface Props {
  country: CountryCode;
  /** A zoom button without a handler is disabled. Any other button without one is hidden. */
  onZoomIn?: () => void;
  onZoomOut?: () => void;
  onReset?: () => void;
  onEdit?: () => void;
}

/** Returns the viewport areas that the permanent controls cover. */
export function getControlBoxes(
  { width, height }: Size,
  country: CountryCode,
  hasEditButton: boolean,
): Box[] {
  const badgeWidth = BADGE_BASE_WIDTH + BADGE_CHARACTER_WIDTH * countryName(country).length;
  const boxes = [
    { left: width - INSET - badgeWidth, top: 0, right: width, bottom: INSET + BADGE_HEIGHT },
    { left: width - INSET - TOUCH_SIZE, top: height - INSET - 2 * TOUCH_SIZE, right: width, bottom: height },
  ];
  if (hasEditButton) boxes.push({ left: 0, top: 0, right: INSET + TOUCH_SIZE, bottom: INSET + TOUCH_SIZE });
  return boxes;
}

export function MapControls({ country, onZoomIn, onZoomOut, onReset, onEdit }: Props): ReactNode {
  const styles = useStyles();
  return (
    <>
      <View aria-hidden style={[styles.surface, styles.badge]}>
        <Flag code={country} size={18} />
        <Text variant="smallStrong" numberOfLines={1} maxFontSizeMultiplier={1.3} style={styles.name}>
          {countryName(country)}
        </Text>
      </View>
      <View style={[styles.surface, styles.zoom]}>
        <IconButton plain icon="add" label="Zoom in" disabled={!onZoomIn} onPress={onZoomIn} />
        <Divider inset={8} />
        <IconButton plain icon="remove" label="Zoom out" disabled={!onZoomOut} onPress={onZoomOut} />
      </View>
      {onEdit && (
        <IconButton
          plain
          icon="create-outline"
          color="accent"
          label="Edit this stay"
          style={[styles.surface, styles.edit]}
          onPress={onEdit}
        />
      )}
      {onReset && (
        <IconButton
          plain
          icon="scan-outline"
          label="Show the whole trip"
          style={[styles.surface, styles.reset]}
          onPress={onReset}
        />
      )}
    </>
  );
}

const useStyles = makeStyles(({ colors, shadows }) => ({
  surface: {
    position: 'absolute',
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.card,
  },
  badge: {
    top: INSET,
    right: INSET,
    maxWidth: '70%',
    minHeight: BADGE_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: 6,
    paddingRight: 10,
    borderRadius: BADGE_HEIGHT / 2,
    pointerEvents: 'none',
  },
  name: { flexShrink: 1 },
  zoom: { right: INSET, bottom: INSET },
  edit: { left: INSET, top: INSET },
  reset: { left: INSET, bottom: INSET },
}));
