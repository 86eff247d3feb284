import type { NewSale, Slot } from '@home-saree/domain/contract';
import { noDelivery, orderTotals, parseRupees } from '@home-saree/domain/rules/money';
import { deskPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { OrderAmounts } from '@/features/records';
import { SlotPicker } from '@/features/slots';
import { useOfflineReason } from '@/lib/connection';
import { shopQuery } from '@/lib/queries';
import { noToast, useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SegmentedTabs } from '@/ui/segmented-tabs';
import { useBillTo } from './bill-to';
import { CallerAddress, useCallerAddress } from './caller-address';
import { CallerPicker, useCaller } from './caller-picker';
import { useMoneyInHand } from './money-in-hand';
import { SaleLines, type SaleLine } from './sale-lines';

export function SaleScreen() {
  const [channel, setChannel] = useState<NewSale['channel']>('counter');
  const [lines, setLines] = useState<SaleLine[]>([]);
  const [slot, setSlot] = useState<Slot>();
  const [discount, setDiscount] = useState('');
  const caller = useCaller();
  const address = useCallerAddress(caller);
  const money = useMoneyInHand(td('counter.payment'), ['cash', 'external']);
  const shop = useQuery(shopQuery).data;
  const offline = useOfflineReason();
  const record = useAction('POST /desk/sales', {
    alsoRefetch: ['orders', 'sarees'],
    onSuccess: ({ id }) => router.replace(deskPaths.order(id)),
    onError: noToast,
  });

  const isDelivered = channel === 'phone';
  const discountPaise = discount.trim() ? parseRupees(discount) : 0;
  const totals = orderTotals(lines, isDelivered && shop ? shop : noDelivery, discountPaise);
  const billTo = useBillTo(caller, totals.totalPaise);

  /** The sale, or what it still lacks. */
  function ready(): NewSale | string {
    if (lines.length === 0) return td('counter.needLines');
    if (discountPaise === undefined || discountPaise >= totals.subtotalPaise)
      return td('counter.badDiscount');
    if (isDelivered && !caller) return td('counter.needShopper');
    if (!isDelivered && billTo.missing) return billTo.missing;
    if (!money.body) return money.missing;
    const sale = { ...money.body, lines, discountPaise, expectedTotalPaise: totals.totalPaise };
    if (!isDelivered || !caller)
      return { ...sale, channel: 'counter', userId: caller?.id, billTo: billTo.body };
    if (!address.addressId) return td('counter.needAddress');
    if (!slot) return t('checkout.needSlot');
    return { ...sale, channel, userId: caller.id, addressId: address.addressId, slotId: slot.id };
  }
  const body = ready();

  return (
    <Screen
      title={td('counter.sale')}
      back
      aside={
        <>
          <Field
            label={td('counter.discount')}
            prefix="₹"
            inputMode="decimal"
            value={discount}
            onChangeText={setDiscount}
          />
          <OrderAmounts totals={totals} isDelivered={isDelivered} />
          {money.fields}
        </>
      }
      footer={
        <>
          {record.error && <Notice tone="danger" message={record.error.message} />}
          <Button
            label={td('counter.record')}
            busy={record.isPending}
            disabledReason={typeof body === 'string' ? body : offline}
            onPress={() => typeof body !== 'string' && record.mutate({ body })}
          />
        </>
      }
    >
      <SegmentedTabs
        label={td('counter.where')}
        options={(['counter', 'phone'] as const).map((value) => ({
          value,
          label: td(`counter.kinds.${value}`),
        }))}
        value={channel}
        onChange={setChannel}
      />
      <SaleLines lines={lines} setLines={setLines} />
      <CallerPicker caller={caller} optional={!isDelivered} />
      {!isDelivered && billTo.fields}
      {isDelivered && caller && <CallerAddress caller={caller} {...address} />}
      {isDelivered && (
        <Section title={t('orders.slot')}>
          <SlotPicker kind="delivery" by="staff" value={slot?.id} onChange={setSlot} />
        </Section>
      )}
    </Screen>
  );
}
