import { StyleSheet, useColorScheme } from 'react-native';
import { themes, type Theme } from './tokens';

export function useTheme(): Theme {
  return useColorScheme() === 'dark' ? themes.dark : themes.light;
}

/** Builds a style sheet for each colour scheme, once, and returns the hook that picks between them. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets = {
    light: StyleSheet.create(build(themes.light)),
    dark: StyleSheet.create(build(themes.dark)),
  };
  return function useStyles() {
    return sheets[useTheme().scheme];
  };
}
