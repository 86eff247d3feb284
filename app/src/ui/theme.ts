import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { themes, type Theme } from './tokens';

export const ThemeContext = createContext<Theme>(themes.light);

export const useTheme = () => use(ThemeContext);

/** Returns the hook for a style sheet, which is built when it is first drawn in a colour scheme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (theme: Theme) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => Styles {
  const sheets: Partial<Record<Theme['scheme'], Styles>> = {};
  const sheetOf = (theme: Theme) => (sheets[theme.scheme] ??= StyleSheet.create(build(theme)));
  return function useStyles() {
    return sheetOf(useTheme());
  };
}
