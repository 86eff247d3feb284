import type { Booking } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { ReturnedBadge } from '@/features/records';
import { SareeRow } from '@/features/sarees';
import { ShareButtons } from '@/features/sharing';
import { AmountRows } from '@/ui/amount-rows';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export const isFinished = ({ status }: Booking) => status === 'awaiting_balance' || status === 'completed';

/** What she kept, and how that comes to what is due. */
export function BookingBill({ booking }: { booking: Booking }) {
  const { keptPaise, discountPaise, balancePaise, duePaise, writtenOffPaise } = booking;
  const kept = booking.pieces.filter((piece) => piece.kept);
  if (kept.length === 0) return <Text tone="muted">{t('bookings.bill.nothingKept')}</Text>;
  return (
    <Section title={t('bookings.bill.title')}>
      <Stack gap="none">
        {kept.map((piece) => (
          <SareeRow key={piece.sareeId} line={piece}>
            {piece.returned && <ReturnedBadge count={1} />}
          </SareeRow>
        ))}
      </Stack>
      <AmountRows
        rows={[
          { label: t('bookings.bill.kept'), paise: keptPaise },
          { label: t('orders.discount'), paise: -discountPaise },
          { label: t('bookings.bill.deposit'), paise: balancePaise - keptPaise + discountPaise },
          { label: t('bookings.bill.paid'), paise: duePaise + writtenOffPaise - balancePaise },
          { label: t('bookings.bill.waived'), paise: -writtenOffPaise },
        ].filter((row) => row.paise !== 0)}
        total={{ label: t('bookings.bill.due'), paise: duePaise }}
      />
    </Section>
  );
}

export function ShareBill({ booking: { payPath, number } }: { booking: Booking }) {
  return payPath && <ShareButtons message={t('bookings.bill.askToPay', { number })} path={payPath} />;
}
