import type { Reply, RouteKey } from '@home-saree/domain/contract';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { api, type ApiArgs, type ApiInput } from './api';

type GetKey = Extract<RouteKey, `GET ${string}`>;
type ListKey = { [Key in GetKey]: Reply<Key> extends { items: unknown[] } ? Key : never }[GetKey];
type Item<Key extends ListKey> = Reply<Key> extends { items: (infer Row)[] } ? Row : never;

export interface Page<Row> {
  items: Row[];
  nextCursor: string | null;
}

/** Every query key starts with its live topic, so that a change on the server refetches it. */
export function topicOf(key: RouteKey): string {
  const segment = key.split('/')[1] ?? '';
  return segment === 'visits' ? 'bookings' : segment;
}

export function apiQuery<Key extends GetKey>(key: Key, ...args: ApiArgs<Key>) {
  return queryOptions({
    queryKey: [topicOf(key), key, args[0] ?? {}] as const,
    queryFn: (): Promise<Reply<Key>> => api(key, ...args),
  });
}

function fetchPage<Key extends ListKey>(key: Key, input: ApiInput<Key> | undefined, cursor?: string) {
  const args = [{ ...input, query: { ...(input?.query as object | undefined), cursor } }] as ApiArgs<Key>;
  return api(key, ...args) as Promise<Page<Item<Key>>>;
}

const flatten = <Row>(data: { pages: Page<Row>[] }) => data.pages.flatMap((page) => page.items);

/** For useInfiniteQuery. Its data is the rows of all pages so far. */
export function apiPages<Key extends ListKey>(key: Key, ...[input]: ApiArgs<Key>) {
  return infiniteQueryOptions({
    queryKey: [topicOf(key), key, input ?? {}, 'pages'] as const,
    queryFn: ({ pageParam }) => fetchPage(key, input, pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
    select: flatten<Item<Key>>,
  });
}

/** For a short list that a screen needs whole, such as slots or categories. Its data is the rows. */
export function apiList<Key extends ListKey>(key: Key, ...[input]: ApiArgs<Key>) {
  return queryOptions({
    queryKey: [topicOf(key), key, input ?? {}, 'whole'] as const,
    queryFn: async () => {
      const rows: Item<Key>[] = [];
      let cursor: string | undefined;
      do {
        const page = await fetchPage(key, input, cursor);
        rows.push(...page.items);
        cursor = page.nextCursor ?? undefined;
      } while (cursor);
      return rows;
    },
  });
}

export const shopQuery = apiQuery('GET /shop');
