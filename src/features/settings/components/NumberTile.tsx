import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '@/components/ui';
import { makeStyles } from '@/theme/use-theme';

export function NumberTile({ number }: { number: number }): ReactNode {
  return (
    <View style={useStyles().tile}>
      <Text variant="bodyStrong" color="accent" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  tile: {
    width: 32,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 10,
    backgroundColor: colors.accentTint,
  },
}));
