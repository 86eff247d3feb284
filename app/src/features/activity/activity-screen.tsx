import { t } from '@home-saree/domain/text';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import { View } from 'react-native';
import { ShopActions } from '@/features/shell';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SegmentedTabs } from '@/ui/segmented-tabs';
import { SkeletonRows } from '@/ui/skeleton';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { useRefresh } from '@/ui/use-refresh';
import { ActivityRow } from './activity-row';
import { useActivity } from './use-activity';

export function ActivityScreen() {
  const { gutter } = useLayout();
  const tab = useLocalSearchParams().tab === 'history' ? 'history' : 'active';
  const query = useActivity(tab === 'active');
  const refresh = useRefresh(query.refetch);
  const empty = (
    <EmptyState
      icon={ClipboardList}
      title={t(tab === 'active' ? 'orders.activity.noneActive' : 'orders.activity.noHistory')}
      message={t(tab === 'active' ? 'orders.activity.noneActiveHelp' : 'orders.activity.noHistoryHelp')}
      action={{ label: t('orders.activity.book'), href: '/suitcase' }}
    />
  );
  return (
    <Screen title={t('orders.activity.title')} actions={<ShopActions />} scroll={false} aboveTabs>
      <View style={{ paddingHorizontal: gutter }}>
        <SegmentedTabs
          label={t('orders.activity.title')}
          options={(['active', 'history'] as const).map((value) => ({
            value,
            label: t(`orders.activity.${value}`),
          }))}
          value={tab}
          onChange={(next) => router.setParams({ tab: next })}
        />
      </View>
      <FlashList
        {...refresh}
        key={tab}
        data={query.data}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: space.xxl }}
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={query.loadMore}
        ListEmptyComponent={
          <QueryView query={query} skeleton={<SkeletonRows photo />}>
            {() => empty}
          </QueryView>
        }
        renderItem={({ item }) => <ActivityRow record={item} />}
      />
    </Screen>
  );
}
