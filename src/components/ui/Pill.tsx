import type { ReactNode } from 'react';
import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';
import { Icon, type IconName } from './Icon';
import { Inline } from './Layout';
import { Text } from './Text';

export interface PillProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** A status in a word or two. */
export function Pill({ label, tone = 'neutral', icon }: PillProps): ReactNode {
  const { text, tint } = TONES[tone];
  const backgroundColor = useTheme().colors[tint];
  return (
    <Inline
      gap={4}
      style={{
        maxWidth: '100%',
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: 99,
        backgroundColor,
      }}
    >
      {icon && <Icon name={icon} size={14} color={text} />}
      <Text variant="smallStrong" color={text} maxFontSizeMultiplier={1.4} style={{ flexShrink: 1 }}>
        {label}
      </Text>
    </Inline>
  );
}
