import { useIsFocused, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { useUser } from '@/lib/session-state';
import { keepHomePicture } from '@/platform/home-picture';

const afterMs = 1_000;

/**
 * Readies her next tap and her next visit, once Home has drawn `sarees`. It is a component because the router's
 * hooks redraw their caller whenever she comes or goes.
 */
export function WhileSheReads({ sarees }: { sarees: unknown }) {
  const tabs = useNavigation<NavigationProp<ParamListBase>>();
  const isFocused = useIsFocused();
  const userId = useUser()?.id;

  useEffect(() => {
    if (!isFocused || !userId || !sarees) return;
    const timer = setTimeout(() => {
      keepHomePicture(userId);
      // Most taps lead to the catalogue, whose grid is slow to lay out. Loading it again would clear its filters.
      if (!tabs.getState().routes.find(({ name }) => name === 'catalog')?.params) tabs.preload('catalog');
    }, afterMs);
    return () => clearTimeout(timer);
  }, [isFocused, sarees, tabs, userId]);
  return null;
}
