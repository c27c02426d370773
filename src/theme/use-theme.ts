import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { memoize } from '@/utils/memoize';
import { createTheme, type Theme } from './theme';

export const ThemeContext = createContext(createTheme(false, 'phone'));

export function useTheme(): Theme {
  return use(ThemeContext);
}

/** Makes a hook that gives a style sheet, built once for each theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles,
): () => Styles {
  const stylesFor = memoize((theme: Theme) => StyleSheet.create(build(theme)));
  return function useStyles() {
    return stylesFor(useTheme());
  };
}
