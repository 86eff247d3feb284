import type { ListedSaree } from '@home-saree/domain/contract';
import type { QueryClient } from '@tanstack/react-query';
import type { Page } from '@/lib/queries';

/** Null for a saree that is no longer on sale. */
export type SareesById = Record<string, ListedSaree | null>;

export const sareesByIdKey = (ids: readonly string[]) => ['sarees', 'by id', [...ids].sort()] as const;

type Answer = { pages: Page<ListedSaree>[] } | Page<ListedSaree> | ListedSaree;

function sareesIn(answer: Answer): ListedSaree[] {
  if ('pages' in answer) return answer.pages.flatMap((page) => page.items);
  return 'items' in answer ? answer.items : [answer];
}

/** The latest that any list or page has said of these sarees. Those never seen are left out. */
export function cachedSarees(client: QueryClient, ids: readonly string[]): SareesById {
  const missing = new Set(ids);
  const found: SareesById = {};
  const newestFirst = client
    .getQueryCache()
    .findAll({ queryKey: ['sarees'], predicate: (query) => query.state.data !== undefined })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);

  for (const { queryKey, state } of newestFirst) {
    if (missing.size === 0) break;
    const entries =
      queryKey[1] === 'by id'
        ? Object.entries(state.data as SareesById)
        : sareesIn(state.data as Answer).map((saree) => [saree.id, saree] as const);
    for (const [id, saree] of entries) if (missing.delete(id)) found[id] = saree;
  }
  return found;
}
