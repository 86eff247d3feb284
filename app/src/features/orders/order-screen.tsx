import type { Order } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { activeOrderStatuses } from '@home-saree/domain/rules/order-status';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatMoment, formatSlot, t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { AddressSummary } from '@/features/addresses';
import { Complaints, GetHelp } from '@/features/help';
import { Papers } from '@/features/papers';
import { MoneyHistory, OrderAmounts, OrderLines, OrderTimeline } from '@/features/records';
import { apiQuery } from '@/lib/queries';
import { Button } from '@/ui/button';
import { Facts } from '@/ui/facts';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonRows } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { CancelOrder } from './cancel-order';

function Progress({ order }: { order: Order }) {
  const { cancelReason: why, status, slot } = order;
  const isComing = status !== 'awaiting_payment' && activeOrderStatuses.includes(status);
  return (
    <>
      <Stack gap="xs" aria-live="polite">
        <Text variant="title" level={2}>
          {t(`orders.headline.${status}`)}
        </Text>
        {isComing && slot && <Text tone="muted">{t('orders.expected', { slot: formatSlot(slot) })}</Text>}
        {(why === 'expired' || why === 'out_of_stock' || why === 'shop') && (
          <Text tone="muted">{t(`orders.why.${why}`)}</Text>
        )}
      </Stack>
      <Complaints ownerId={order.id} />
      <OrderTimeline order={order} />
      <Section title={t('orders.sarees')}>
        <OrderLines lines={order.lines} linked />
        <OrderAmounts totals={order} isDelivered={order.slot !== null} />
      </Section>
    </>
  );
}

function Particulars({ order }: { order: Order }) {
  return (
    <>
      <Section title={t(order.slot ? 'orders.delivery' : 'orders.atCounter')}>
        {order.addressSnapshot && <AddressSummary address={order.addressSnapshot} />}
        <Facts
          rows={[
            { label: t('orders.slot'), value: order.slot && formatSlot(order.slot) },
            { label: t('orders.courier'), value: order.courier },
            { label: t('orders.trackingNumber'), value: order.trackingNumber },
            { label: t('orders.paymentRef'), value: order.paymentRef },
          ]}
        />
      </Section>
      <MoneyHistory payments={order.payments} refunds={order.refunds} />
      <Papers ownerId={order.id} />
      {activeOrderStatuses.includes(order.status) && <CancelOrder order={order} />}
      <GetHelp ownerId={order.id} />
    </>
  );
}

export function OrderScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(apiQuery('GET /orders/:id', { params: { id } }));
  const order = query.data;
  return (
    <Screen
      title={order ? t('words.orderNumber', { number: order.number }) : t('orders.title')}
      subtitle={order && t('orders.placed', { moment: formatMoment(order.createdAt) })}
      back
      width="wide"
      onRefresh={query.refetch}
      aside={order && <Particulars order={order} />}
      footer={
        order?.status === 'awaiting_payment' && (
          <Button
            label={t('checkout.pay.action', { amount: formatRupees(order.totalPaise) })}
            href={screenPaths.pay('order', id)}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows photo />}>
        {(loaded) => <Progress order={loaded} />}
      </QueryView>
    </Screen>
  );
}
