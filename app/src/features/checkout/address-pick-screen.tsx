import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { AddressPicker } from '@/features/addresses';
import { CheckoutFrame } from './checkout-frame';

export function AddressPickScreen() {
  const [addressId, setAddressId] = useState<string>();
  return (
    <CheckoutFrame
      title={t('checkout.addressTitle')}
      step={1}
      next={() => ({
        label: t('checkout.toSlot'),
        href: `/checkout/slot?address=${addressId}`,
        disabledReason: addressId ? undefined : t('checkout.needAddress'),
      })}
    >
      <AddressPicker purpose="delivery" value={addressId} onChange={setAddressId} />
    </CheckoutFrame>
  );
}
