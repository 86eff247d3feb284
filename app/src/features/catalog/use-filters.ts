import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { budgetLabel, readFilters, type Filters } from './filters';
import { categoriesQuery } from './queries';

/** The filters live in the address, so a reload, a shared link and Back all keep them. */
export function useFilters() {
  const router = useRouter();
  const filters = readFilters(useLocalSearchParams());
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
