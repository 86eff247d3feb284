import { useState } from 'react';

/** Props for pull to refresh. The spinner shows for a pull only, never for a background refetch. */
export function useRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  async function onRefresh() {
    setRefreshing(true);
    try {
      await refresh?.();
    } finally {
      setRefreshing(false);
    }
  }
  return { refreshing, onRefresh: refresh && onRefresh };
}
