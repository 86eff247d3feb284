import type { ListedSaree } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import type { FlashListRef } from '@shopify/flash-list';
import { keepPreviousData, useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import SearchX from 'lucide-react-native/icons/search-x';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import { SareeGrid, useGrid } from '@/features/sarees';
import { EmptyState } from '@/ui/empty-state';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { SkeletonCards } from '@/ui/skeleton';
import { space } from '@/ui/tokens';
import { CatalogCard } from './catalog-card';
import { catalogQuery } from './queries';
import { useFilters } from './use-filters';

export function CatalogResults({ header }: { header?: ReactElement }) {
  const { filters, isNarrowed, clear } = useFilters();
  const { columns } = useGrid({ besidePanel: true });
  const query = useInfiniteQuery({ ...catalogQuery(filters), placeholderData: keepPreviousData });
  const { isPlaceholderData, hasNextPage, fetchNextPage } = query;

  const grid = useRef<FlashListRef<ListedSaree>>(null);
  useEffect(() => grid.current?.scrollToOffset({ offset: 0, animated: false }), [filters]);

  async function loadMore() {
    if (!hasNextPage || query.isFetchingNextPage) return;
    // The list reports its end only once, so a refetch under way is waited for, not taken as a reason to skip.
    if (query.fetchStatus !== 'idle') await query.refetch({ cancelRefetch: false });
    await fetchNextPage({ cancelRefetch: false });
  }

  const clearAction = { label: t('catalog.filters.clear'), onPress: clear };
  // The last results stay while new ones load, but must not pass for an answer that is not coming.
  if (isPlaceholderData && query.isPaused) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('ui.offlineTitle')}
        message={t('catalog.notSaved')}
        action={isNarrowed ? clearAction : undefined}
      />
    );
  }

  const empty = isNarrowed ? (
    <EmptyState
      icon={SearchX}
      title={t('catalog.noMatch')}
      message={t('catalog.noMatchHelp')}
      action={clearAction}
    />
  ) : (
    <EmptyState title={t('catalog.noSarees')} message={t('catalog.noSareesHelp')} />
  );

  return (
    <QueryView query={query} skeleton={<SkeletonCards columns={columns} />} inset empty={empty}>
      {(sarees) => (
        <SareeGrid
          ref={grid}
          sarees={sarees}
          card={(saree, index) => <CatalogCard saree={saree} index={index} list={sarees} />}
          header={header}
          footer={hasNextPage ? <MoreSarees query={query} columns={columns} /> : undefined}
          onEndReached={loadMore}
          onRefresh={query.refetch}
        />
      )}
    </QueryView>
  );
}

function MoreSarees({ query, columns }: { query: UseInfiniteQueryResult; columns: number }) {
  const retry = { label: t('ui.retry'), onPress: query.fetchNextPage };
  return (
    <View style={{ paddingBottom: space.xl }}>
      {query.isPaused ? (
        <Notice icon={WifiOff} message={t('catalog.moreOffline')} />
      ) : query.isError && !query.isFetching ? (
        <Notice tone="warning" message={t('catalog.moreFailed')} action={retry} />
      ) : (
        <SkeletonCards columns={columns} rows={1} still={!query.isFetching} />
      )}
    </View>
  );
}
