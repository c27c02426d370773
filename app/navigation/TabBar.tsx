import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Logo, Text, Touchable, type IconName } from '@/components/ui';
import { makeStyles, useTheme } from '@/theme/use-theme';

const ICONS: Record<string, [active: IconName, idle: IconName]> = {
  Home: ['home', 'home-outline'],
  Timeline: ['map', 'map-outline'],
  Calendar: ['calendar', 'calendar-outline'],
  Visas: ['id-card', 'id-card-outline'],
  Reports: ['document-text', 'document-text-outline'],
};

/** A bar along the bottom of a phone, and a rail down the left of a tablet. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { isTablet, layout } = useTheme();
  const isWide = layout === 'wide';
  const railTabStyle = isWide ? styles.railTab : styles.compactRailTab;
  return (
    <View
      style={
        isTablet
          ? [styles.rail, { paddingTop: insets.top + 24 }]
          : [styles.bar, { paddingBottom: Math.max(insets.bottom, 8) }]
      }
    >
      {isTablet && (
        <View style={styles.brand}>
          <Logo size={38} />
          {isWide && <Text variant="headline">Daymark</Text>}
        </View>
      )}
      <View role="tablist" style={isTablet ? styles.railTabs : styles.barTabs}>
        {state.routes.map(({ key, name }, index) => {
          const active = index === state.index;
          const color = active ? 'accent' : 'secondary';
          const icon = ICONS[name]?.[active ? 0 : 1];
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={active}
              style={isTablet ? [railTabStyle, active && styles.activeRailTab] : styles.barTab}
              onPress={() => navigation.navigate(name)}
            >
              {icon && <Icon name={icon} size={24} color={color} />}
              <Text variant={isWide ? 'label' : 'tab'} color={color} maxFontSizeMultiplier={1.2}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors, shadows, layout }) => ({
  bar: {
    paddingTop: 8,
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.bar,
  },
  barTabs: { flexDirection: 'row' },
  barTab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 48 },
  rail: {
    width: layout === 'wide' ? 230 : 88,
    gap: 24,
    paddingHorizontal: layout === 'wide' ? 14 : 8,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  brand: {
    flexDirection: 'row',
    justifyContent: layout === 'wide' ? 'flex-start' : 'center',
    alignItems: 'center',
    gap: 10,
    minHeight: 44,
    paddingHorizontal: 10,
  },
  railTabs: { gap: 4 },
  railTab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    minHeight: 56,
    paddingHorizontal: 16,
    borderRadius: 14,
  },
  compactRailTab: { alignItems: 'center', justifyContent: 'center', gap: 2, minHeight: 62, borderRadius: 14 },
  activeRailTab: { backgroundColor: colors.selected },
}));
