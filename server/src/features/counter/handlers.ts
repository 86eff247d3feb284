import type { counterRoutes } from '@home-saree/domain/contract';
import type { Handlers } from '../../core/http/handlers';
import { addAddress, withState } from '../addresses';
import { bookingById, createBooking, waiveDeposit } from '../bookings';
import { takePayment } from '../checkout';
import { orderById, placeOrder } from '../orders';
import { billingAddress } from './billing-address';
import { find } from './find';
import { ensureShopper, lockShopper, shopperById, unlockSignIn } from './shoppers';

export const counterHandlers: Handlers<typeof counterRoutes> = {
  'GET /desk/find': ({ shop, db, caller, query }) => find(db, query.q, caller, shop.clock.now()),
  'GET /desk/shoppers/:id': ({ shop, db, params }) => shopperById(shop, db, params.id),
  'POST /desk/shoppers': ({ shop, write, body }) =>
    write(async (tx) => shopperById(shop, tx, await ensureShopper(tx, body))),

  async 'POST /desk/shoppers/:id/addresses'({ shop, write, params, body }) {
    const fields = await withState(shop.geocoder, body);
    return write(async (tx) => addAddress(tx, (await lockShopper(tx, params.id)).id, fields));
  },

  'POST /desk/shoppers/:id/unlock': ({ shop, write, params }) =>
    write(async (tx) => {
      await unlockSignIn(tx, params.id);
      return shopperById(shop, tx, params.id);
    }),

  async 'POST /desk/sales'({ shop, write, caller, body: { method, reference, ...sale } }) {
    const billTo = sale.channel === 'counter' && sale.billTo && (await withState(shop.geocoder, sale.billTo));
    return write(async (tx) => {
      const shopper = sale.userId ? await lockShopper(tx, sale.userId) : undefined;
      const { id } = await placeOrder(tx, {
        ...sale,
        billedAt: billTo ? billingAddress(billTo, shopper) : undefined,
      });
      await takePayment(tx, { ownerType: 'order', ownerId: id, method, reference });
      return orderById(tx, id, caller);
    });
  },

  'POST /desk/bookings': ({ write, caller, body: { userId, method, reference, ...asked } }) =>
    write(async (tx) => {
      await lockShopper(tx, userId);
      const booking = await createBooking(tx, userId, asked, 'staff');
      if (method === 'waived') await waiveDeposit(tx, booking);
      else await takePayment(tx, { ownerType: 'booking_deposit', ownerId: booking.id, method, reference });
      return bookingById(tx, booking.id, caller, tx.now);
    }),
};
