import type { orderRoutes } from '@home-saree/domain/contract';
import type { Handlers } from '../../core/http/handlers';
import { shopSettings } from '../shop';
import { actOnOrder } from './act-on-order';
import { cancelOrder } from './cancel-order';
import { stepOrder, tellBuyer } from './order-steps';
import { packingSlip } from './packing-slip';
import { changeOrderSlot, placeOrder } from './place-order';
import { listOrders, orderById, toOrder } from './read-orders';
import { returnLines } from './return-lines';

export const orderHandlers: Handlers<typeof orderRoutes> = {
  'GET /orders': ({ db, caller, query }) => listOrders(db, query, caller),
  'GET /orders/:id': ({ db, caller, params }) => orderById(db, params.id, caller),

  'POST /orders': ({ write, caller, body }) =>
    write(async (tx) =>
      toOrder(tx, await placeOrder(tx, { ...body, channel: 'app', userId: caller.id }), caller),
    ),

  'POST /orders/:id/change-slot': (call) =>
    actOnOrder(call, (tx, order) => changeOrderSlot(tx, order, call.body.slotId)),

  'POST /orders/:id/cancel': (call) =>
    actOnOrder(call, (tx, order) =>
      cancelOrder(tx, order, call.caller.role === 'shopper' ? 'shopper' : 'shop', call.body.reason),
    ),

  'POST /orders/:id/pack': (call) =>
    actOnOrder(call, async (tx, order) => tellBuyer(tx, await stepOrder(tx, order, 'pack'), 'orderPacked')),

  'POST /orders/:id/ship': (call) =>
    actOnOrder(call, async (tx, order) => {
      const shipment = {
        courier: call.body.courier || null,
        trackingNumber: call.body.trackingNumber || null,
      };
      await tellBuyer(tx, await stepOrder(tx, order, 'ship', shipment), 'orderShipped');
    }),

  'POST /orders/:id/deliver': (call) =>
    actOnOrder(call, async (tx, order) =>
      tellBuyer(tx, await stepOrder(tx, order, 'deliver'), 'orderDelivered'),
    ),

  'POST /orders/:id/return': (call) => actOnOrder(call, (tx, order) => returnLines(tx, order, call.body)),

  'GET /orders/:id/packing-slip': async ({ db, caller, params }) => ({
    html: packingSlip(await orderById(db, params.id, caller), await shopSettings.read(db)),
  }),
};
