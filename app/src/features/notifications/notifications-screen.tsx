import { t } from '@home-saree/domain/text';
import { FlashList } from '@shopify/flash-list';
import { useInfiniteQuery } from '@tanstack/react-query';
import Bell from 'lucide-react-native/icons/bell';
import { useNow } from '@/lib/clock';
import { apiPages } from '@/lib/queries';
import { useUser } from '@/lib/session-state';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Panel } from '@/ui/panel';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space, touchTarget } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { useRefresh } from '@/ui/use-refresh';
import { NotificationRow } from './notification-row';
import { OffersSwitch } from './offers-switch';
import { useOpenNotification } from './use-open-notification';
import { useUnreadCount } from './use-unread-count';

function UnreadLine() {
  const count = useUnreadCount();
  const markAll = useAction('POST /notifications/read');
  return (
    <Row justify="space-between" wrap style={{ minHeight: touchTarget }}>
      <Text variant="small" tone="muted">
        {count > 0 ? t('notifications.unreadCount', { count }) : t('notifications.allRead')}
      </Text>
      {count > 0 && (
        <Button
          variant="quiet"
          label={t('notifications.markAllRead')}
          busy={markAll.isPending}
          onPress={() => markAll.mutate({ body: {} })}
          style={{ marginRight: -space.sm }}
        />
      )}
    </Row>
  );
}

export function NotificationsScreen() {
  const { gutter } = useLayout();
  const isShopper = useUser()?.role === 'shopper';
  const now = useNow(60);
  const open = useOpenNotification();
  const query = useInfiniteQuery(apiPages('GET /notifications'));
  const refresh = useRefresh(query.refetch);
  const empty = (
    <EmptyState
      icon={Bell}
      title={t('notifications.emptyTitle')}
      message={t(isShopper ? 'notifications.emptyShopper' : 'notifications.emptyStaff')}
      action={isShopper ? { label: t('notifications.browse'), href: '/catalog' } : undefined}
    />
  );
  return (
    <Screen title={t('notifications.title')} back scroll={false}>
      <FlashList
        {...refresh}
        data={query.data}
        extraData={now}
        keyExtractor={({ id }) => id}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: space.xxl }}
        // A new arrival should show at the top, not be held above the fold.
        maintainVisibleContentPosition={{ disabled: true }}
        onEndReached={() => query.hasNextPage && void query.fetchNextPage({ cancelRefetch: false })}
        ListHeaderComponent={
          <Stack gap="xs" style={{ paddingTop: space.lg }}>
            {isShopper && (
              <Panel tone="sunken" padding="md">
                <OffersSwitch />
              </Panel>
            )}
            {query.data?.length ? <UnreadLine /> : null}
          </Stack>
        }
        ListEmptyComponent={<QueryView query={query}>{() => empty}</QueryView>}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item}
            now={now}
            onPress={() => open({ notificationId: item.id, path: item.path })}
          />
        )}
      />
    </Screen>
  );
}
