import { useQuery } from '@tanstack/react-query';
import { useAtom, useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { useCart } from '@/features/cart';
import { deviceAtom } from '@/lib/device-state';
import { apiQuery } from '@/lib/queries';

/** The order that was made from this cart and is not yet paid. */
export const placedOrderIdAtom = deviceAtom<string | null>('placed-order', null);

export function usePlacedOrder() {
  const id = useAtomValue(placedOrderIdAtom);
  return useQuery({ ...apiQuery('GET /orders/:id', { params: { id: id ?? '' } }), enabled: id !== null })
    .data;
}

/** Takes bought sarees out of the cart, even when the order was paid while the app was closed. */
export function useEmptyCartOncePaid(): void {
  const [id, setId] = useAtom(placedOrderIdAtom);
  const order = usePlacedOrder();
  const { remove } = useCart();
  useEffect(() => {
    if (order?.id !== id || order.status === 'awaiting_payment') return;
    if (!order.cancelReason) remove(order.lines.map((line) => line.sareeId));
    setId(null);
  }, [id, order, remove, setId]);
}
