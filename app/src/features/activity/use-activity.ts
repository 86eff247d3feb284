import type { Booking, Order } from '@home-saree/domain/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { apiPages } from '@/lib/queries';

/** A query for QueryView: orders and bookings as one list, newest first. */
export function useActivity(active: boolean) {
  const lists = [
    useInfiniteQuery(apiPages('GET /orders', { query: { active } })),
    useInfiniteQuery(apiPages('GET /bookings', { query: { active } })),
  ];
  // Below the last row of a list that has more, its missing rows could belong in between.
  const floor = Math.max(
    0,
    ...lists.map((list) => (list.hasNextPage ? (list.data?.at(-1)?.number ?? 0) : 0)),
  );
  const rows = lists
    .flatMap((list): (Order | Booking)[] => list.data ?? [])
    .filter((row) => row.number >= floor);
  const waiting = lists.find((list) => list.data === undefined);

  return {
    data: waiting ? undefined : rows.sort((a, b) => b.number - a.number),
    error: waiting?.error ?? null,
    fetchStatus: waiting?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
    loadMore: () =>
      lists.forEach((list) => list.hasNextPage && void list.fetchNextPage({ cancelRefetch: false })),
  };
}
