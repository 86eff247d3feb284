import type { Booking, Order } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { deskPaths } from '@home-saree/domain/rules/screen-paths';
import { formatMoment, formatSlot, t } from '@home-saree/domain/text';
import { shopperName } from '@/features/desk';
import { BookingBadge, OrderBadge } from '@/features/records';
import { ListRow } from '@/ui/list-row';

export function RecordRow({ record }: { record: Order | Booking }) {
  const isOrder = 'lines' in record;
  const paise = isOrder ? record.totalPaise : record.keptPaise;
  const when = record.slot ? formatSlot(record.slot) : formatMoment(record.createdAt);
  return (
    <ListRow
      href={deskPaths[isOrder ? 'order' : 'booking'](record.id)}
      title={t(isOrder ? 'words.orderNumber' : 'words.visitNumber', { number: record.number })}
      detail={[shopperName(record), when, paise && formatRupees(paise)].filter(Boolean).join(' · ')}
      trailing={isOrder ? <OrderBadge status={record.status} /> : <BookingBadge status={record.status} />}
    />
  );
}
