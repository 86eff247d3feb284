import type { ListedSaree } from '@home-saree/domain/contract';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { cachedSarees } from '@/features/sarees';
import { hasCode } from '@/lib/api-error';
import { apiQuery } from '@/lib/queries';

/** Lists leave the description out, so it arrives a moment after the rest. */
export type ShownSaree = ListedSaree & { description?: string };

export function useSaree(id: string) {
  const client = useQueryClient();
  const { data, error, fetchStatus, refetch } = useQuery(apiQuery('GET /sarees/:id', { params: { id } }));
  const saree: ShownSaree | undefined = data ?? cachedSarees(client, [id])[id] ?? undefined;
  return { data: saree, isWithdrawn: hasCode(error, 'not_found'), error, fetchStatus, refetch };
}
