import { QueryClient, type Query } from '@tanstack/react-query';
import { ApiError } from './api-error';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        // Live events say when something has changed; this only bounds the harm of a missed one.
        staleTime: 60_000,
        gcTime: Infinity,
        retry: (failures, error) => failures < 2 && error instanceof ApiError && error.isUnanswered,
        // Both are followed by a resync, which refetches everything.
        refetchOnReconnect: false,
        refetchOnWindowFocus: false,
      },
      // A paused write would be sent later, when she no longer expects it.
      mutations: { networkMode: 'always', gcTime: 0 },
    },
  });
}

/** A list that is too long to refetch says so in its `meta`, and then keeps the rows in view fresh by itself. */
function refreshesItself({ meta, state }: Query): boolean {
  const isLong = meta?.refreshesItself as ((data: unknown) => boolean) | undefined;
  return state.data !== undefined && Boolean(isLong?.(state.data));
}

/** A sale cannot bring a saree into one of a shopper's lists, so it matters only to those that hold it. */
function isUntouchedBy(soldIds: readonly string[], { queryKey, state }: Query): boolean {
  if (queryKey[0] !== 'sarees' || state.status !== 'success') return false;
  const held = JSON.stringify(state.data);
  return !soldIds.some((id) => held.includes(id));
}

async function refetch(client: QueryClient, query: Query, soldIds?: readonly string[]): Promise<void> {
  // A fetch under way may have read the old state. Cancelling it instead would starve a slow connection.
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
  if (refreshesItself(query) || (soldIds && isUntouchedBy(soldIds, query))) return;
  await client.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
}

/** Refetches what is on screen and marks the rest stale. With no topics, everything. */
export async function refetchTopics(
  client: QueryClient,
  topics?: readonly string[],
  soldIds?: readonly string[],
): Promise<void> {
  // The desk's own views sum up everything else.
  const predicate = ({ queryKey: [topic] }: Query) =>
    !topics || topic === 'desk' || topics.includes(String(topic));
  void client.invalidateQueries({ predicate, refetchType: 'none' });
  const shown = client.getQueryCache().findAll({ predicate, type: 'active' });
  await Promise.all(shown.map((query) => refetch(client, query, soldIds)));
}
