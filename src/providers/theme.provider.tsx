import { StatusBar } from 'expo-status-bar';
import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { paperTheme } from '@/theme/library-themes';
import { createTheme, layoutFor } from '@/theme/theme';
import { ThemeContext } from '@/theme/use-theme';

interface Props {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: Props): ReactNode {
  const system = useColorScheme();
  const dark = (appearance === 'system' ? system : appearance) === 'dark';
  const layout = layoutFor(useWindowDimensions().width);
  const theme = useMemo(() => createTheme(dark, layout), [dark, layout]);
  return (
    <ThemeContext value={theme}>
      <StatusBar style={dark ? 'light' : 'dark'} />
      <PaperProvider theme={paperTheme(theme)}>{children}</PaperProvider>
    </ThemeContext>
  );
}
