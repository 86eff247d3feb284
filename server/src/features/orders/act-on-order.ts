import type { Order } from '@home-saree/domain/contract';
import type { Tx } from '../../core/db/transact';
import type { RecordCall } from '../../core/http/handlers';
import { lockOrder, type OrderRow } from './order-steps';
import { orderById } from './read-orders';

/** Locks the order in the path, if the caller may see it, acts, and answers with the changed order. */
export function actOnOrder(
  { write, caller, params }: RecordCall,
  act: (tx: Tx, order: OrderRow) => Promise<unknown>,
): Promise<Order> {
  return write(async (tx) => {
    await act(tx, await lockOrder(tx, params.id, caller));
    return orderById(tx, params.id, caller);
  });
}
