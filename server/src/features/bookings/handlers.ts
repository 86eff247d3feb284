import type { bookingRoutes } from '@home-saree/domain/contract';
import type { Handlers } from '../../core/http/handlers';
import { actOnBooking } from './act-on-booking';
import { assignStylist, unassignStylist } from './assign-stylist';
import { writeOffBalance } from './booking-bills';
import { stepBooking } from './booking-steps';
import { cancelAsOperator, cancelAsShopper } from './cancel-booking';
import { changeWishes, createBooking } from './create-booking';
import { packSuitcase, prepareChallan } from './pack-suitcase';
import { bookingById, listBookings } from './read-bookings';
import { moveBooking, rescheduleBooking } from './reschedule-booking';
import { returnPieces } from './return-pieces';

export const bookingHandlers: Handlers<typeof bookingRoutes> = {
  'GET /bookings': ({ shop, db, caller, query }) => listBookings(db, query, caller, shop.clock.now()),
  'GET /bookings/:id': ({ shop, db, caller, params }) => bookingById(db, params.id, caller, shop.clock.now()),

  'POST /bookings': ({ write, caller, body }) =>
    write(async (tx) =>
      bookingById(tx, (await createBooking(tx, caller.id, body, 'shopper')).id, caller, tx.now),
    ),

  'POST /bookings/:id/reschedule': (call) =>
    actOnBooking(call, (tx, booking) => rescheduleBooking(tx, booking, call.body.slotId)),

  'POST /bookings/:id/wishes': (call) =>
    actOnBooking(call, (tx, booking) => changeWishes(tx, booking, call.body.sareeIds)),

  'POST /bookings/:id/cancel': (call) =>
    actOnBooking(call, (tx, booking) =>
      (call.caller.role === 'operator' ? cancelAsOperator : cancelAsShopper)(tx, booking, call.body),
    ),

  'POST /bookings/:id/assign': (call) =>
    actOnBooking(call, (tx, booking) =>
      assignStylist(tx, booking, call.body.stylistId, call.body.confirmClash),
    ),

  'POST /bookings/:id/unassign': (call) => actOnBooking(call, unassignStylist),

  'POST /bookings/:id/pack': (call) =>
    actOnBooking(call, (tx, booking) => packSuitcase(tx, booking, call.body)),

  'POST /bookings/:id/challan': (call) => actOnBooking(call, prepareChallan),

  'POST /bookings/:id/eway-bill': (call) =>
    actOnBooking(call, (tx, booking) =>
      stepBooking(tx, booking, 'eway_bill', { ewayBill: call.body.number }, call.body.number),
    ),

  'POST /bookings/:id/move': (call) =>
    actOnBooking(call, (tx, booking) => moveBooking(tx, booking, call.body.slotId, call.body.confirmClash)),

  'POST /bookings/:id/write-off': (call) =>
    actOnBooking(call, (tx, booking) => writeOffBalance(tx, booking, call.body.reason)),

  'POST /bookings/:id/return': (call) =>
    actOnBooking(call, (tx, booking) => returnPieces(tx, booking, call.body)),
};
