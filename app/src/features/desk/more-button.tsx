import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import { Button } from '@/ui/button';

/** Beneath a list in a page, for as long as it has more rows. */
export function MoreButton({ label, query }: { label: string; query: UseInfiniteQueryResult }) {
  return (
    query.hasNextPage && (
      <Button
        variant="quiet"
        label={label}
        busy={query.isFetchingNextPage}
        onPress={() => void query.fetchNextPage()}
      />
    )
  );
}
