import type { Slot } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { SlotPicker } from '@/features/slots';
import { hasCode } from '@/lib/api-error';
import { Notice } from '@/ui/notice';
import { CheckoutFrame } from './checkout-frame';
import { usePlaceOrder } from './use-place-order';

const addressPick = '/checkout/address';

export function SlotPickScreen() {
  const { address: addressId } = useLocalSearchParams<{ address?: string }>();
  const [slot, setSlot] = useState<Slot>();
  const { submit, busy, error } = usePlaceOrder();
  if (!addressId) return <Redirect href={addressPick} />;

  const changeAddress = { label: t('checkout.changeAddress'), onPress: () => router.dismissTo(addressPick) };
  return (
    <CheckoutFrame
      title={t('checkout.slotTitle')}
      step={2}
      next={({ lines, totals }) => ({
        label: t('checkout.toPayment'),
        busy,
        disabledReason: slot ? undefined : t('checkout.needSlot'),
        onPress: () =>
          slot &&
          submit({
            addressId,
            slotId: slot.id,
            lines: lines.map(({ sareeId, qty }) => ({ sareeId, qty })),
            expectedTotalPaise: totals.totalPaise,
          }),
      })}
    >
      {error && (
        <Notice
          tone="danger"
          message={error.message}
          action={
            hasCode(error, 'pin_not_served', 'pin_no_deliveries', 'not_found') ? changeAddress : undefined
          }
        />
      )}
      <SlotPicker kind="delivery" value={slot?.id} onChange={setSlot} />
    </CheckoutFrame>
  );
}
