import { Stack } from 'expo-router';
import type { ComponentProps } from 'react';
import { useTheme } from '@/ui/theme';
import { useReducedMotion } from '@/ui/use-reduced-motion';

/** Screens draw their own headers. */
export function StackLayout({
  children,
  screenLayout,
}: Pick<ComponentProps<typeof Stack>, 'children' | 'screenLayout'>) {
  const { colours } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'default';
  return (
    <Stack
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: colours.ground } }}
    >
      {children}
    </Stack>
  );
}
