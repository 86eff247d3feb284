import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { api } from '@/lib/api';
import { cachedSarees, sareesByIdKey, type SareesById } from './cached-sarees';

async function fetchSarees(ids: readonly string[]): Promise<SareesById> {
  const found: SareesById = Object.fromEntries(ids.map((id) => [id, null]));
  for (let from = 0; from < ids.length; from += limits.pageRows) {
    const query = { ids: ids.slice(from, from + limits.pageRows).join(','), limit: limits.pageRows };
    for (const saree of (await api('GET /sarees', { query })).items) found[saree.id] = saree;
  }
  return found;
}

/** Until the shop answers, the cache does, so a change of ids draws at once and works offline. */
function useKnownSarees(ids: readonly string[]) {
  const client = useQueryClient();
  const { data, error, fetchStatus, refetch } = useQuery({
    queryKey: sareesByIdKey(ids),
    queryFn: () => fetchSarees(ids),
  });
  return { known: data ?? cachedSarees(client, ids), error, fetchStatus, refetch };
}

/** A query for QueryView. Its data is those of the sarees that are still on sale, in the order asked for. */
export function useSareesByIds(ids: readonly string[]) {
  const { known, ...query } = useKnownSarees(ids);
  const complete = ids.every((id) => id in known);
  return { ...query, data: complete ? ids.flatMap((id) => known[id] ?? []) : undefined };
}

function latestOf(copy: ListedSaree, known: SareesById): ListedSaree {
  return known[copy.id] === null ? { ...copy, active: false, stock: 0 } : (known[copy.id] ?? copy);
}

/** Brings copies kept on the device up to date. A withdrawn saree keeps its name and picture. */
export function useSavedSarees(copies: readonly ListedSaree[]) {
  const { known, refetch } = useKnownSarees(copies.map((copy) => copy.id));
  return { latest: (copy: ListedSaree) => latestOf(copy, known), refetch };
}

/** Follows one saree while it is drawn. Those in the same `batch` share a request; an empty one makes none. */
export function useFollowedSaree(saree: ListedSaree, batch: readonly string[]): ListedSaree {
  const { data = {} } = useQuery({
    queryKey: sareesByIdKey(batch),
    queryFn: () => fetchSarees(batch),
    enabled: batch.length > 0,
    subscribed: batch.length > 0,
    gcTime: 30_000,
  });
  return latestOf(saree, data);
}

/** Enough of a saree to draw it in a list after the cache has forgotten it. */
export function copyToSave({ description, ...saree }: ListedSaree & { description?: string }): ListedSaree {
  return { ...saree, images: [], photos: saree.photos.slice(0, 1) };
}
