import type { Booking, Order } from '@home-saree/domain/contract';
import { useInfiniteQuery } from '@tanstack/react-query';
import { apiPages } from '@/lib/queries';

type Row = Order | Booking;

const startOf = ({ slot }: Row) => (slot ? slot.date + slot.start : '');
const newestFirst = (a: Row, b: Row) => b.number - a.number;
const soonestFirst = (a: Row, b: Row) => startOf(a).localeCompare(startOf(b)) || newestFirst(a, b);

/** A query for QueryView: orders and bookings as one list. Active ones come soonest first, once all have loaded. */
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
  const rows = lists.flatMap((list): Row[] => list.data ?? []).filter((row) => row.number >= floor);
  const waiting = lists.find((list) => list.data === undefined);

  return {
    data: waiting ? undefined : rows.sort(active && floor === 0 ? soonestFirst : newestFirst),
    error: waiting?.error ?? null,
    fetchStatus: waiting?.fetchStatus ?? 'idle',
    refetch: () => Promise.all(lists.map((list) => list.refetch())),
    loadMore: () =>
      lists.forEach((list) => list.hasNextPage && void list.fetchNextPage({ cancelRefetch: false })),
  };
}
