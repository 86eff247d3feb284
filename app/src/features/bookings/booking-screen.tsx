import type { Booking } from '@home-saree/domain/contract';
import { stylistPoint } from '@home-saree/domain/rules/eta';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatSlot, t } from '@home-saree/domain/text';
import { AddressMap, AddressSummary } from '@/features/addresses';
import { Complaints, GetHelp } from '@/features/help';
import { Papers } from '@/features/papers';
import { BookingTimeline, MoneyHistory } from '@/features/records';
import { Button } from '@/ui/button';
import { Facts } from '@/ui/facts';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { BookingBill, isFinished, ShareBill } from './booking-bill';
import { BookingBrief } from './booking-brief';
import { BookingHeadline } from './booking-headline';
import { ChangeBooking } from './change-booking';
import { SuitcaseContents } from './suitcase-contents';
import { bookingTitle, useBooking } from './use-booking';

function Story({ booking }: { booking: Booking }) {
  const { status, addressSnapshot } = booking;
  const isAhead = !isFinished(booking) && status !== 'cancelled';
  return (
    <>
      <BookingHeadline booking={booking} />
      <Complaints ownerId={booking.id} />
      {status === 'on_the_way' && addressSnapshot && (
        <AddressMap address={addressSnapshot} stylist={stylistPoint(booking)} />
      )}
      {isAhead && status !== 'in_progress' && <ChangeBooking booking={booking} />}
      {isAhead && <SuitcaseContents booking={booking} />}
      {isFinished(booking) && <BookingBill booking={booking} />}
      {booking.payPath && (
        <Section title={t('bookings.bill.share')} detail={t('bookings.bill.shareHelp')}>
          <ShareBill booking={booking} />
        </Section>
      )}
      <MoneyHistory payments={booking.payments} refunds={booking.refunds} />
      <BookingBrief booking={booking} />
    </>
  );
}

function Particulars({ booking }: { booking: Booking }) {
  return (
    <>
      <Section title={t('orders.progress')}>
        <BookingTimeline booking={booking} />
      </Section>
      <Section title={t('bookings.whereAndWhen')}>
        {booking.addressSnapshot && <AddressSummary address={booking.addressSnapshot} />}
        <Facts
          rows={[
            { label: t('orders.slot'), value: formatSlot(booking.slot) },
            { label: t('words.role.stylist'), value: booking.stylistName },
          ]}
        />
      </Section>
      <Papers ownerId={booking.id} />
      <GetHelp ownerId={booking.id} />
    </>
  );
}

function payButton({ id, status, depositPaise, duePaise }: Booking) {
  if (status === 'awaiting_deposit') {
    const label = t('bookings.payDeposit', { amount: formatRupees(depositPaise) });
    return <Button label={label} href={screenPaths.pay('booking_deposit', id)} />;
  }
  const label = t('bookings.payBalance', { amount: formatRupees(duePaise) });
  return duePaise > 0 && <Button label={label} href={screenPaths.pay('booking_balance', id)} />;
}

export function BookingScreen() {
  const query = useBooking();
  const booking = query.data;
  return (
    <Screen
      title={bookingTitle(booking)}
      back
      width="wide"
      onRefresh={query.refetch}
      aside={booking && <Particulars booking={booking} />}
      footer={booking && payButton(booking)}
    >
      <QueryView query={query}>{(loaded) => <Story booking={loaded} />}</QueryView>
    </Screen>
  );
}
