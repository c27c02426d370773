import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui';
import { TONES, type Tone } from '@/theme/colors';
import { useTheme } from '@/theme/use-theme';

const FORMAT_TONES: Record<string, Tone | undefined> = { pdf: 'accent', csv: 'success' };

/** Shows a file extension on a tile of the same size as an `IconTile`. */
export function FormatTile({ extension }: { extension: string }): ReactNode {
  const { text, tint } = TONES[FORMAT_TONES[extension] ?? 'neutral'];
  return (
    <View style={[styles.tile, { backgroundColor: useTheme().colors[tint] }]}>
      <Text variant="smallStrong" color={text} maxFontSizeMultiplier={1.1}>
        {extension.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, borderRadius: 12, alignItems: 'center', justifyContent: 'center' },
});
