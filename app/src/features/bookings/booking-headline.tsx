import type { Booking } from '@home-saree/domain/contract';
import { isStale } from '@home-saree/domain/rules/eta';
import { secondsBetween, type Instant } from '@home-saree/domain/rules/india-time';
import { formatRupees } from '@home-saree/domain/rules/money';
import { formatSlot, t } from '@home-saree/domain/text';
import { useNow } from '@/lib/clock';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

// Further out than this, a count of minutes at city speed tells her nothing.
const farMinutes = 120;

function wordsFor(booking: Booking, now: Instant): { headline: string; detail: string } {
  const { status, positionAt, etaMin, cancelReason } = booking;
  const values = { stylist: booking.stylistName ?? '', amount: formatRupees(booking.duePaise) };
  const words = { headline: t(`bookings.headline.${status}`, values), detail: formatSlot(booking.slot) };

  if (
    cancelReason === 'expired' ||
    cancelReason === 'late_request' ||
    cancelReason === 'not_started' ||
    cancelReason === 'shop'
  ) {
    return { ...words, detail: t(`bookings.why.${cancelReason}`) };
  }
  if (!positionAt) return words;
  if (isStale(positionAt, now)) {
    return {
      ...words,
      detail: t('bookings.lastSeen', { minutes: Math.floor(secondsBetween(positionAt, now) / 60) }),
    };
  }
  if (!etaMin) return words;
  if (etaMin > farMinutes) return { ...words, headline: t('bookings.onHerWayFar', values) };
  return { ...words, headline: t('bookings.onHerWayIn', { ...values, minutes: etaMin }) };
}

export function BookingHeadline({ booking }: { booking: Booking }) {
  const { headline, detail } = wordsFor(booking, useNow());
  return (
    <Stack gap="xs" aria-live="polite">
      <Text variant="title" level={2}>
        {headline}
      </Text>
      <Text tone="muted">{detail}</Text>
    </Stack>
  );
}
