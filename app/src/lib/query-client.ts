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

const deepScrollPages = 6;

function isDeeplyScrolled(query: Query): boolean {
  const data = query.state.data as { pages?: unknown[] } | undefined;
  return (data?.pages?.length ?? 0) > deepScrollPages;
}

async function refetch(client: QueryClient, query: Query): Promise<void> {
  // A fetch under way may have read the old state. Cancelling it instead would starve a slow connection.
  if (query.state.fetchStatus === 'fetching') await query.promise?.catch(() => undefined);
  await client.refetchQueries({ queryKey: query.queryKey, exact: true }, { cancelRefetch: false });
}

/** Refetches what is on screen and marks the rest stale. With no topics, everything. */
export async function refetchTopics(client: QueryClient, topics?: readonly string[]): Promise<void> {
  // The desk's own views sum up everything else.
  const predicate = ({ queryKey: [topic] }: Query) =>
    !topics || topic === 'desk' || topics.includes(String(topic));
  void client.invalidateQueries({ predicate, refetchType: 'none' });
  // Refetching a long list costs a request a page, so that waits for a pull to refresh or the next visit.
  const shown = client.getQueryCache().findAll({ predicate, type: 'active' });
  await Promise.all(shown.filter((query) => !isDeeplyScrolled(query)).map((query) => refetch(client, query)));
}
