import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import type { Tone } from '@/theme/colors';
import { IconTile, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  /** What to do next. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, or where loading failed. */
export function EmptyState({ icon, tone, title, message, children }: Props): ReactNode {
  return (
    <View style={styles.state}>
      <IconTile name={icon} size={56} tone={tone} />
      <Text variant="subtitle" role="heading" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="secondary" align="center">
        {message}
      </Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function Loading({ label }: { label: string }): ReactNode {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} />
      <Text variant="detail">{label}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    alignItems: 'center',
    alignSelf: 'center',
    gap: 8,
    width: '100%',
    maxWidth: 360,
    paddingVertical: 32,
    paddingHorizontal: 12,
  },
  title: { marginTop: 8 },
  actions: { alignSelf: 'stretch', gap: 10, marginTop: 14 },
});
