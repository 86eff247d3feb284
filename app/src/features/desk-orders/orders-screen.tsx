import type { Order } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { activeOrderStatuses } from '@home-saree/domain/rules/order-status';
import { formatMoment, formatSlot, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Package from 'lucide-react-native/icons/package';
import { CompactRow, DeskPage, shopperName, useRecordFilter, useSelection } from '@/features/desk';
import { OrderBadge } from '@/features/records';
import { apiPages, apiQuery } from '@/lib/queries';
import type { Column } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { OrderDetail } from './order-detail';

const when = ({ slot, createdAt }: Order) =>
  slot ? formatSlot(slot) : `${td('orders.channels.counter')} · ${formatMoment(createdAt)}`;

const columns: Column<Order>[] = [
  { title: td('records.number'), cell: (order) => order.number, width: 56 },
  { title: t('orders.slot'), cell: when, flex: 1.4 },
  { title: t('words.role.shopper'), cell: shopperName },
  {
    title: t('orders.sarees'),
    cell: (order) => order.lines.map((line) => line.name).join(', '),
    flex: 2,
    optional: true,
  },
  {
    title: t('cart.total'),
    cell: (order) => formatRupees(order.totalPaise),
    width: 88,
    align: 'right',
    optional: true,
  },
  { title: td('records.status'), cell: (order) => <OrderBadge status={order.status} />, width: 140 },
];

export function OrdersScreen() {
  const [id = ''] = useSelection();
  const filter = useRecordFilter(activeOrderStatuses, (status) => t(`words.orderStatus.${status}`));
  const open = useQuery({ ...apiQuery('GET /orders/:id', { params: { id } }), enabled: id !== '' });
  return (
    <DeskPage
      title={td('shell.sections.orders')}
      action={{ label: td('counter.sale'), href: '/desk/sale' }}
      tools={filter.chips}
      query={useInfiniteQuery(apiPages('GET /orders', { query: filter.query }))}
      empty={<EmptyState icon={Package} title={td('orders.none')} message={td('records.noneHelp')} />}
      columns={columns}
      compactRow={(order) => (
        <CompactRow
          title={`${order.number} · ${shopperName(order)}`}
          detail={when(order)}
          trailing={<OrderBadge status={order.status} />}
        />
      )}
      detailTitle={open.data ? t('words.orderNumber', { number: open.data.number }) : t('orders.title')}
      detail={
        id && <QueryView query={open}>{(order) => <OrderDetail key={order.id} order={order} />}</QueryView>
      }
    />
  );
}
