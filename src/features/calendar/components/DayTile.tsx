import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { Hatch, Icon, Inline, Text, type IconName } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';
import { LOOK_NAMES, type DayLook } from '../utils/day-look';

export const LOOK_ICONS: Partial<Record<DayLook, IconName>> = {
  transit: 'boat',
  home: 'home',
  uncounted: 'remove-circle',
};

/** The ground of a calendar day. */
export function DayTile({
  look,
  style,
  children,
}: {
  look: DayLook;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.tile, styles[look], style]}>
      {look === 'gap' && <Hatch />}
      {children}
    </View>
  );
}

export function Legend({ looks }: { looks: ReadonlySet<DayLook> }): ReactNode {
  const styles = useStyles();
  const shown = (Object.keys(LOOK_NAMES) as DayLook[]).filter((look) => look !== 'blank' && looks.has(look));
  if (shown.length === 0) return null;
  return (
    <View aria-hidden style={styles.legend}>
      {shown.map((look) => {
        const icon = LOOK_ICONS[look];
        return (
          <Inline key={look} gap={5}>
            {icon ? (
              <Icon name={icon} size={14} color="body" />
            ) : (
              <DayTile look={look} style={styles.swatch} />
            )}
            <Text variant="small">{LOOK_NAMES[look]}</Text>
          </Inline>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => {
  const muted = { backgroundColor: colors.inset };
  return {
    tile: { alignItems: 'center', overflow: 'hidden', borderWidth: 1.5, borderColor: 'transparent' },
    counted: { backgroundColor: colors.selected },
    assumed: { borderColor: colors.chart, borderStyle: 'dashed' },
    gap: { borderColor: colors.hatch },
    transit: muted,
    home: muted,
    uncounted: muted,
    blank: {},
    legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 14, rowGap: 6, paddingHorizontal: 2 },
    swatch: { width: 15, height: 15, borderRadius: 5 },
  };
});
