import type { Booking, Slot } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { formatSlot, t } from '@home-saree/domain/text';
import { router } from 'expo-router';
import { useState } from 'react';
import { SlotPicker } from '@/features/slots';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { useChangeRules } from './change-booking';
import { bookingTitle, useBooking } from './use-booking';

function MoveButton({ booking, slot }: { booking: Booking; slot?: Slot }) {
  const { noReschedule } = useChangeRules(booking);
  const move = useAction('POST /bookings/:id/reschedule', {
    alsoRefetch: ['slots'],
    onSuccess: () => router.dismissTo(screenPaths.booking(booking.id)),
  });
  return (
    <Button
      label={t('bookings.reschedule.confirm')}
      busy={move.isPending}
      disabledReason={noReschedule ?? (slot ? undefined : t('checkout.needSlot'))}
      onPress={() => slot && move.mutate({ params: { id: booking.id }, body: { slotId: slot.id } })}
    />
  );
}

export function RescheduleScreen() {
  const query = useBooking();
  const [slot, setSlot] = useState<Slot>();
  return (
    <Screen
      title={t('bookings.reschedule.action')}
      subtitle={bookingTitle(query.data)}
      back
      footer={query.data && <MoveButton booking={query.data} slot={slot} />}
    >
      <QueryView query={query}>
        {(booking) => (
          <>
            <Notice
              title={t('bookings.reschedule.now', { slot: formatSlot(booking.slot) })}
              message={t('bookings.reschedule.left', { count: limits.reschedules - booking.rescheduleCount })}
            />
            <SlotPicker kind="visit" value={slot?.id} onChange={setSlot} excludeId={booking.slotId} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
