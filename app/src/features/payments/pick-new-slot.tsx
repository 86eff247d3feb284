import type { Slot } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { SlotPicker } from '@/features/slots';
import { useOfflineReason } from '@/lib/connection';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { PayFrame } from './pay-frame';
import type { Payable } from './use-payable';

export function PickNewSlot({ payable }: { payable: Payable }) {
  const { owner, attemptRefund } = payable;
  const offline = useOfflineReason();
  const [slot, setSlot] = useState<Slot>();
  const isOrder = owner.ownerType === 'order';
  const change = useAction(isOrder ? 'POST /orders/:id/change-slot' : 'POST /bookings/:id/reschedule');
  const message = attemptRefund
    ? t('checkout.pay.slotLostRefund', { amount: formatRupees(attemptRefund.amountPaise) })
    : t('checkout.pay.slotLostHelp');
  return (
    <PayFrame
      payable={payable}
      footer={
        <Button
          label={t('checkout.pay.useSlot')}
          busy={change.isPending}
          disabledReason={offline ?? (slot ? undefined : t('checkout.needSlot'))}
          onPress={() => slot && change.mutate({ params: { id: owner.ownerId }, body: { slotId: slot.id } })}
        />
      }
    >
      <Notice tone="warning" title={t('checkout.pay.slotLost')} message={message} />
      <SlotPicker kind={isOrder ? 'delivery' : 'visit'} value={slot?.id} onChange={setSlot} />
    </PayFrame>
  );
}
