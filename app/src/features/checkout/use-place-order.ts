import type { Address, NewOrder, Order } from '@home-saree/domain/contract';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { addressLine } from '@home-saree/domain/text';
import { addressesQuery } from '@/features/addresses';
import { noToast, useAction } from '@/lib/use-action';
import { placedOrderIdAtom, usePlacedOrder } from './placed-order';

const contents = (lines: NewOrder['lines']) => lines.map(({ sareeId, qty }) => `${sareeId}×${qty}`).join();
const destination = (to: Address) =>
  JSON.stringify([to.recipient, to.phone, addressLine(to), to.lat, to.lng]);
const goToPayment = ({ id }: Order) => router.push(screenPaths.pay('order', id));

/** Going back from Payment and forward again leaves one unpaid order, not a pile. */
export function usePlaceOrder() {
  const client = useQueryClient();
  const placed = usePlacedOrder();
  const setPlacedId = useSetAtom(placedOrderIdAtom);
  const withdraw = useAction('POST /orders/:id/cancel', { onError: noToast });
  const place = useAction('POST /orders', {
    alsoRefetch: ['sarees', 'slots', 'shop'],
    onError: noToast,
    onSuccess(order) {
      setPlacedId(order.id);
      goToPayment(order);
    },
  });

  function isSame(order: Order, asked: NewOrder): boolean {
    const address = client.getQueryData(addressesQuery.queryKey)?.find(({ id }) => id === asked.addressId);
    const sentTo = order.addressSnapshot;
    return (
      Boolean(address && sentTo && destination(address) === destination(sentTo)) &&
      order.slotId === asked.slotId &&
      order.totalPaise === asked.expectedTotalPaise &&
      contents(order.lines) === contents(asked.lines)
    );
  }

  function submit(asked: NewOrder) {
    const unpaid = placed?.status === 'awaiting_payment' ? placed : undefined;
    if (unpaid && isSame(unpaid, asked)) return goToPayment(unpaid);
    // One with a payment under way is left to finish or expire.
    if (unpaid && !unpaid.payments.some((payment) => payment.state === 'pending')) {
      withdraw.mutate({ params: { id: unpaid.id } });
    }
    place.mutate({ body: asked });
  }

  return { submit, busy: place.isPending, error: place.error };
}
