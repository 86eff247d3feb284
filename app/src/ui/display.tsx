import { useMemo, type ReactNode } from 'react';
import { useColorScheme, useWindowDimensions } from 'react-native';
import { ThemeContext } from './theme';
import { themes } from './tokens';
import { LayoutContext, layoutOf } from './use-layout';

/** Listens for the colour scheme and the window's width once, in place of every word and icon on the screen. */
export function Display({ children }: { children: ReactNode }) {
  const theme = useColorScheme() === 'dark' ? themes.dark : themes.light;
  const { width, fontScale } = useWindowDimensions();
  const layout = useMemo(() => layoutOf({ width, fontScale }), [width, fontScale]);
  return (
    <ThemeContext value={theme}>
      <LayoutContext value={layout}>{children}</LayoutContext>
    </ThemeContext>
  );
}
