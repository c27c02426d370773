import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TOUCH_SIZE } from '@/theme/theme';
import { FONTS } from '@/theme/typography';
import { useTheme } from '@/theme/use-theme';
import { IconButton } from './Button';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** Icon buttons on the right. */
  children?: ReactNode;
}

/** A tab's large title, with the gear that opens Settings. */
export function TabHeader({ title, subtitle, children }: Props): ReactNode {
  const navigation = useNavigation();
  const variant = useTheme().isTablet ? 'hero' : 'title';
  return (
    <View style={styles.header}>
      <Text variant={variant} role="heading" style={styles.words}>
        {title}
        {subtitle ? (
          <Text variant={variant} color="secondary" style={styles.light}>{` ${subtitle}`}</Text>
        ) : null}
      </Text>
      {children}
      <IconButton icon="settings-outline" label="Settings" onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}

/** The centred title of a screen that is opened from another, with the way back. */
export function BackHeader({ title, subtitle, children }: Props): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <IconButton icon="chevron-back" label="Back" onPress={() => navigation.goBack()} />
      <View style={styles.words}>
        <Text variant="subtitle" role="heading" align="center" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="detail" align="center">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  words: { flex: 1 },
  light: { fontFamily: FONTS.medium },
  actions: { flexDirection: 'row', gap: 8, minWidth: TOUCH_SIZE },
});
