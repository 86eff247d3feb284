import type { ListedSaree } from '@home-saree/domain/contract';
import { apiList, apiPages, type Page } from '@/lib/queries';
import { budgetRange, type Filters } from './filters';

export const categoriesQuery = apiList('GET /categories');

/** Refetching costs a request a page, so past three pages only the cards in view follow changes. */
export const isLong = (sarees: readonly ListedSaree[]) => sarees.length > 72;

/** A saree that sells out moves to the end, where a later page would bring it a second time. */
function distinctSarees({ pages }: { pages: Page<ListedSaree>[] }): ListedSaree[] {
  return [...new Map(pages.flatMap((page) => page.items).map((saree) => [saree.id, saree])).values()];
}

const meta = { refreshesItself: (data: { pages: Page<ListedSaree>[] }) => isLong(distinctSarees(data)) };

export function catalogQuery({ budget, sort, ...filters }: Filters = {}) {
  const query = { ...filters, ...(budget && budgetRange(budget)), sort: sort ?? 'newest' };
  return { ...apiPages('GET /sarees', { query }), select: distinctSarees, meta };
}
