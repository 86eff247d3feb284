import type { Booking } from '@home-saree/domain/contract';
import { whyBookingRefuses, whyShopperCannotCancel } from '@home-saree/domain/rules/booking-status';
import { changeCutoff } from '@home-saree/domain/rules/cutoffs';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatMoment, t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import { useState } from 'react';
import { unpaidWords } from '@/features/records';
import { useNow } from '@/lib/clock';
import { useOfflineReason } from '@/lib/connection';
import { shopQuery } from '@/lib/queries';
import { noToast, useAction } from '@/lib/use-action';
import { callPhone } from '@/platform/links';
import { Button } from '@/ui/button';
import { ConfirmDialog } from '@/ui/confirm-dialog';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

/** Why she cannot reschedule or cancel just now, ready to show. */
export function useChangeRules(booking: Booking) {
  const now = useNow(5);
  const offline = useOfflineReason();
  const noReschedule = whyBookingRefuses(
    booking,
    booking.status === 'awaiting_deposit' ? 'change_slot' : 'reschedule',
    now,
  );
  const noCancel = whyShopperCannotCancel(booking, now);
  return {
    noReschedule: noReschedule ? t(`refusals.${noReschedule}`) : offline,
    noCancel: noCancel ? t(`refusals.${noCancel}`) : offline,
  };
}

export function ChangeBooking({ booking }: { booking: Booking }) {
  const { id, number, status } = booking;
  const { noReschedule, noCancel } = useChangeRules(booking);
  const phone = useQuery(shopQuery).data?.phone;
  const [asking, setAsking] = useState(false);
  const cancel = useAction('POST /bookings/:id/cancel', {
    onSuccess: () => setAsking(false),
    onError: noToast,
  });
  const isPaid = status !== 'awaiting_deposit';
  // Whatever bars cancelling bars rescheduling too, so one reason covers both buttons.
  const reason = noCancel ?? noReschedule;

  return (
    <Stack gap="sm">
      <Row wrap>
        <Button
          grow
          variant="secondary"
          label={t('bookings.reschedule.action')}
          disabled={Boolean(noReschedule)}
          href={`${screenPaths.booking(id)}/reschedule`}
        />
        <Button
          grow
          variant="secondary"
          label={t('bookings.cancel.action')}
          disabled={Boolean(noCancel)}
          onPress={() => setAsking(true)}
        />
      </Row>
      {reason && (
        <Notice
          message={reason}
          action={
            phone
              ? { label: t('bookings.callShop'), icon: Phone, onPress: () => callPhone(phone) }
              : undefined
          }
        />
      )}
      {!reason && isPaid && (
        <Text variant="small" tone="muted">
          {t('bookings.changeUntil', { cutoff: formatMoment(changeCutoff(booking.startsAt)) })}
        </Text>
      )}
      <ConfirmDialog
        open={asking}
        onClose={() => setAsking(false)}
        title={t('bookings.cancel.title', { number })}
        message={
          isPaid
            ? t('bookings.cancel.refund', { amount: formatRupees(booking.depositPaise) })
            : unpaidWords(booking)
        }
        confirmLabel={t('orders.cancel.confirm')}
        cancelLabel={t('bookings.cancel.keep')}
        destructive
        busy={cancel.isPending}
        error={cancel.error?.message}
        disabledReason={noCancel}
        onConfirm={() => cancel.mutate({ params: { id } })}
      />
    </Stack>
  );
}
