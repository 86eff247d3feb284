import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { budgetLabel, readFilters, type Filters } from './filters';
import { categoriesQuery } from './queries';

const FiltersContext = createContext<Filters>({});

/** The filters live in the address, so a reload, a shared link and Back all keep them. */
export function FiltersFromAddress({ children }: { children: ReactNode }) {
  // The router hands out new params at each visit, even when nothing in them has changed.
  const asked = JSON.stringify(readFilters(useLocalSearchParams()));
  const filters = useMemo(() => JSON.parse(asked) as Filters, [asked]);
  return <FiltersContext value={filters}>{children}</FiltersContext>;
}

export function useFilters() {
  const filters = use(FiltersContext);
  const { data: categories } = useQuery(categoriesQuery);
  const { category, fabric, occasion, budget, colour, inStock } = filters;

  const labels = [
    [
      'category',
      category && (categories?.find(({ id }) => id === category)?.name ?? t('catalog.filters.category')),
    ],
    ['fabric', fabric && t(`words.fabric.${fabric}`)],
    ['occasion', occasion && t(`words.occasion.${occasion}`)],
    ['budget', budget && budgetLabel(budget)],
    ['colour', colour && t(`catalog.colour.${colour}`)],
    ['inStock', inStock && t('catalog.filters.inStock')],
  ] as const;
  const active = labels.flatMap(([name, label]) => (label ? [{ name, label }] : []));

  const change = (changes: Filters) => router.setParams(changes);
  const clear = () => change({ ...readFilters({}), sort: filters.sort });

  return { filters, active, isNarrowed: active.length > 0 || Boolean(filters.q), change, clear };
}
