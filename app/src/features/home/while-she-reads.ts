import { useIsFocused, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useUser } from '@/lib/session-state';
import { answerEarlyTap, keepHomePicture } from '@/platform/home-picture';

const afterMs = 1_000;

/**
 * Readies her next tap and her next visit, once Home has drawn `sarees`. It is a component because the router's
 * hooks redraw their caller whenever she comes or goes.
 */
export function WhileSheReads({ sarees }: { sarees: unknown }) {
  const tabs = useNavigation<NavigationProp<ParamListBase>>();
  const isFocused = useIsFocused();
  const userId = useUser()?.id;

  // No sooner: the router has only now put Home in the browser's history, for Back to return to.
  useEffect(() => answerEarlyTap(), []);

  useEffect(() => {
    if (!isFocused || !userId || !sarees) return;
    const timer = setTimeout(() => {
      keepHomePicture(userId);
      // Loading a tab again would clear its filters.
      const { routes, index } = tabs.getState();
      for (const route of routes) if (route !== routes[index] && !route.params) tabs.preload(route.name);
    }, afterMs);
    return () => clearTimeout(timer);
  }, [isFocused, sarees, tabs, userId]);
  return null;
}
