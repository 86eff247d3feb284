import type { ListedSaree } from '@home-saree/domain/contract';
import { memo } from 'react';
import { useFollowedSaree } from '@/features/sarees';
import { WishableCard } from '@/features/wish-list';
import { isLong } from './queries';

const batchSize = 24;

interface CatalogCardProps {
  saree: ListedSaree;
  /** Its place in `list`, which is all that catalogQuery has loaded. */
  index: number;
  list: readonly ListedSaree[];
}

/** Keeps its price and stock fresh even when the list has grown too long to refetch. */
export function CatalogCard({ saree, index, list }: CatalogCardProps) {
  const from = index - (index % batchSize);
  const batch = isLong(list) ? list.slice(from, from + batchSize) : [];
  return <FollowedCard saree={saree} batchIds={batch.map(({ id }) => id).join()} />;
}

/** The ids come as text, so that a change to one saree does not redraw its neighbours. */
const FollowedCard = memo(function FollowedCard({
  saree,
  batchIds,
}: {
  saree: ListedSaree;
  batchIds: string;
}) {
  return <WishableCard saree={useFollowedSaree(saree, batchIds ? batchIds.split(',') : [])} />;
});
