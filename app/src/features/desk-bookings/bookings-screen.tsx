import type { Booking } from '@home-saree/domain/contract';
import { activeBookingStatuses, bookingAllows } from '@home-saree/domain/rules/booking-status';
import { stylistPoint } from '@home-saree/domain/rules/eta';
import { formatSlot, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Briefcase from 'lucide-react-native/icons/briefcase';
import { AddressMap } from '@/features/addresses';
import { BookingBill, BookingBrief, bookingTitle, isFinished, SuitcaseContents } from '@/features/bookings';
import {
  CompactRow,
  DeskComplaints,
  DeskPage,
  MoneyAndLog,
  shopperName,
  ShopperSection,
  useRecordFilter,
  useSelection,
} from '@/features/desk';
import { RecordWarnings } from '@/features/desk-custody';
import { BookingBadge } from '@/features/records';
import { apiPages, apiQuery } from '@/lib/queries';
import type { Column } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Facts } from '@/ui/facts';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { BookingSteps } from './booking-steps';
import { Challan } from './challan';
import { PackSuitcase } from './pack-suitcase';

const columns: Column<Booking>[] = [
  { title: td('records.number'), cell: (booking) => booking.number, width: 56 },
  { title: t('orders.slot'), cell: (booking) => formatSlot(booking.slot), flex: 1.4 },
  { title: t('words.role.shopper'), cell: shopperName },
  { title: td('bookings.pin'), cell: (booking) => booking.addressSnapshot?.pin, width: 72, optional: true },
  { title: t('words.role.stylist'), cell: (booking) => booking.stylistName ?? '—', optional: true },
  {
    title: td('bookings.packed'),
    cell: (booking) => booking.pieces.length,
    width: 72,
    align: 'right',
    optional: true,
  },
  { title: td('records.status'), cell: (booking) => <BookingBadge status={booking.status} />, width: 140 },
];

function Suitcase({ booking }: { booking: Booking }) {
  if (bookingAllows(booking.status, 'pack')) return <PackSuitcase booking={booking} />;
  if (isFinished(booking)) return <BookingBill booking={booking} />;
  if (booking.status === 'cancelled') return null;
  return (
    <>
      <SuitcaseContents booking={booking} forStaff />
      <Challan booking={booking} />
    </>
  );
}

function BookingDetail({ booking }: { booking: Booking }) {
  const stylist = stylistPoint(booking);
  return (
    <>
      <Row>
        <BookingBadge status={booking.status} />
      </Row>
      <Facts
        rows={[
          { label: t('orders.slot'), value: formatSlot(booking.slot) },
          { label: t('words.role.stylist'), value: booking.stylistName },
        ]}
      />
      <RecordWarnings id={booking.id} />
      <DeskComplaints ownerId={booking.id} />
      <BookingSteps booking={booking} />
      {stylist && booking.addressSnapshot && (
        <AddressMap address={booking.addressSnapshot} stylist={stylist} />
      )}
      <BookingBrief booking={booking} />
      <Suitcase booking={booking} />
      <ShopperSection record={booking} />
      <MoneyAndLog record={booking} />
    </>
  );
}

export function BookingsScreen() {
  const [id = ''] = useSelection();
  const filter = useRecordFilter(activeBookingStatuses, (status) => t(`words.bookingStatus.${status}`));
  const open = useQuery({ ...apiQuery('GET /bookings/:id', { params: { id } }), enabled: id !== '' });
  return (
    <DeskPage
      title={td('shell.sections.visits')}
      action={{ label: td('bookings.forCaller'), href: '/desk/book' }}
      tools={filter.chips}
      query={useInfiniteQuery(apiPages('GET /bookings', { query: filter.query }))}
      empty={<EmptyState icon={Briefcase} title={td('bookings.none')} message={td('records.noneHelp')} />}
      columns={columns}
      compactRow={(booking) => (
        <CompactRow
          title={`${booking.number} · ${shopperName(booking)}`}
          detail={formatSlot(booking.slot)}
          trailing={<BookingBadge status={booking.status} />}
        />
      )}
      detailTitle={bookingTitle(open.data)}
      detail={
        id && (
          <QueryView query={open}>
            {(booking) => <BookingDetail key={booking.id} booking={booking} />}
          </QueryView>
        )
      }
    />
  );
}
