import { apiList, apiPages } from '@/lib/queries';
import { budgetRange, type Filters } from './filters';

export const categoriesQuery = apiList('GET /categories');

export function catalogQuery({ budget, sort, ...filters }: Filters = {}) {
  return apiPages('GET /sarees', {
    query: { ...filters, ...(budget && budgetRange(budget)), sort: sort ?? 'newest' },
  });
}
