import type { Booking, Slot } from '@home-saree/domain/contract';
import { isPastCutoff } from '@home-saree/domain/rules/cutoffs';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StepDialog } from '@/features/desk';
import { SlotPicker } from '@/features/slots';
import { unpaidWords } from '@/features/records';
import { useNow } from '@/lib/clock';
import { apiList } from '@/lib/queries';
import { ChoiceRow } from '@/ui/choice-row';
import { QueryView } from '@/ui/query-view';
import { Stack } from '@/ui/stack';

export function Assign({ booking }: { booking: Booking }) {
  const staff = useQuery(apiList('GET /staff'));
  const [stylistId, setStylistId] = useState('');
  return (
    <StepDialog
      variant={booking.stylistId ? 'secondary' : 'primary'}
      label={td(booking.stylistId ? 'bookings.reassign' : 'bookings.assign')}
      route="POST /bookings/:id/assign"
      input={({ confirmClash }) => ({ params: { id: booking.id }, body: { stylistId, confirmClash } })}
      disabledReason={stylistId ? undefined : td('bookings.needStylist')}
    >
      <Stack gap="sm" role="radiogroup" aria-label={t('words.role.stylist')}>
        <QueryView query={staff}>
          {(members) =>
            members.map(({ id, name, role }) => (
              <ChoiceRow
                key={id}
                title={name}
                detail={t(`words.role.${role}`)}
                selected={id === stylistId}
                onPress={() => setStylistId(id)}
              />
            ))
          }
        </QueryView>
      </Stack>
    </StepDialog>
  );
}

export function Move({ booking }: { booking: Booking }) {
  const [slot, setSlot] = useState<Slot>();
  return (
    <StepDialog
      label={td('bookings.move')}
      message={td('bookings.moveHelp')}
      route="POST /bookings/:id/move"
      input={({ confirmClash }) => ({
        params: { id: booking.id },
        body: { slotId: slot?.id ?? '', confirmClash },
      })}
      disabledReason={slot ? undefined : t('checkout.needSlot')}
    >
      <SlotPicker kind="visit" by="staff" value={slot?.id} onChange={setSlot} excludeId={booking.slotId} />
    </StepDialog>
  );
}

export function Cancel({ booking: { id, status, startsAt, depositPaise, payments } }: { booking: Booking }) {
  const isLate = isPastCutoff(startsAt, useNow());
  const ways = isLate ? (['shop', 'refund', 'forfeit'] as const) : (['shop', 'refund'] as const);
  const [way, setWay] = useState<'shop' | 'refund' | 'forfeit'>();
  const isUnpaid = status === 'awaiting_deposit';
  return (
    <StepDialog
      variant="quiet"
      destructive
      label={t('bookings.cancel.action')}
      message={isUnpaid ? unpaidWords({ payments }) : undefined}
      reason="optional"
      route="POST /bookings/:id/cancel"
      input={({ reason }) => ({
        params: { id },
        body: { reason, byShop: way === 'shop', grantRefund: way === 'refund' },
      })}
      disabledReason={way || isUnpaid ? undefined : td('bookings.needWay')}
    >
      {!isUnpaid && (
        <Stack gap="sm" role="radiogroup" aria-label={td('bookings.needWay')}>
          {ways.map((each) => (
            <ChoiceRow
              key={each}
              title={td(`bookings.cancel.${each}`, { deposit: formatRupees(depositPaise) })}
              selected={each === way}
              onPress={() => setWay(each)}
            />
          ))}
        </Stack>
      )}
    </StepDialog>
  );
}
