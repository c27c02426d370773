import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TONES, type ColorName, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'secondary',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  return <Ionicons aria-hidden name={name} size={size} color={useTheme().colors[color]} />;
}

/** An icon on a tinted square. */
export function IconTile({
  name,
  size = 40,
  tone = 'accent',
}: {
  name: IconName;
  size?: number;
  tone?: Tone;
}): ReactNode {
  const backgroundColor = useTheme().colors[TONES[tone].tint];
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.53)} color={TONES[tone].text} />
    </View>
  );
}
