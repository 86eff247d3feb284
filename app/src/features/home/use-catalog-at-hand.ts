import { useFocusEffect, useNavigation } from 'expo-router';
import type { NavigationProp, ParamListBase } from 'expo-router/react-navigation';
import { startTransition, useCallback } from 'react';

const afterMs = 1_000;

/** Most taps on Home lead to the catalogue, whose grid is slow to lay out, so that is done while she reads. */
export function useCatalogAtHand(): void {
  const tabs = useNavigation<NavigationProp<ParamListBase>>();
  useFocusEffect(
    useCallback(() => {
      const timer = setTimeout(() => {
        const { routes } = tabs.getState();
        const catalog = routes.find(({ name }) => name === 'catalog');
        // Preloading a tab that she has opened would clear its filters.
        if (!catalog?.params) startTransition(() => tabs.preload('catalog'));
      }, afterMs);
      return () => clearTimeout(timer);
    }, [tabs]),
  );
}
