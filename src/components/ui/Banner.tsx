import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Layout';
import { Text } from './Text';

interface Props {
  tone: Tone;
  title: string;
  message?: string;
  icon?: IconName;
  /** Its actions: `secondary` buttons. */
  children?: ReactNode;
}

const ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle',
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'alert-circle',
  danger: 'alert-circle',
};

/** A tinted note: an outcome, a warning or an offer. */
export function Banner({ tone, title, message, icon, children }: Props): ReactNode {
  const { colors, sizes } = useTheme();
  const { text, tint } = TONES[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={{
        gap: 12,
        padding: sizes.cardPadding,
        borderRadius: sizes.cardRadius,
        backgroundColor: colors[tint],
      }}
    >
      <Inline gap={10} align="flex-start">
        <Icon name={icon ?? ICONS[tone]} size={21} color={text} />
        <Stack gap={3} grow>
          <Text variant="label">{title}</Text>
          {message ? <Text>{message}</Text> : null}
        </Stack>
      </Inline>
      {children ? (
        <Inline gap={8} wrap>
          {children}
        </Inline>
      ) : null}
    </View>
  );
}
