import type { visitRoutes } from '@home-saree/domain/contract';
import { activeBookingStatuses } from '@home-saree/domain/rules/booking-status';
import { indiaDate, indiaInstant } from '@home-saree/domain/rules/india-time';
import { paged } from '../../core/db/paged';
import type { Handlers } from '../../core/http/handlers';
import { actOnBooking, toBookings, visibleBookings } from '../bookings';
import { recordOrdering } from '../records';
import { finishVisit } from './finish-visit';
import { giveDiscount, takeBack } from './rebill';
import { arrive, markNoShow, recallTrip, reportPosition, startTrip } from './trip';

export const visitHandlers: Handlers<typeof visitRoutes> = {
  async 'GET /visits'({ shop, db, caller, query }) {
    const now = shop.clock.now();
    // Two look-ups, since with an `or` the database would read every visit that she ever made.
    const hers = db.selectFrom('bookings').select('id').where('stylistId', '=', caller.id);
    const doneToday = hers
      .where('status', '=', 'completed')
      .where('startsAt', '>=', indiaInstant(indiaDate(now)));
    const own = visibleBookings(db).where(
      'id',
      'in',
      hers.where('status', 'in', activeBookingStatuses).unionAll(doneToday),
    );
    const page = await paged(own, recordOrdering('bookings', 'slot'), query);
    return { ...page, items: await toBookings(db, page.items, caller, now) };
  },

  'POST /bookings/:id/start-trip': (call) => actOnBooking(call, startTrip),
  'POST /bookings/:id/position': (call) =>
    actOnBooking(call, (tx, booking) => reportPosition(tx, booking, call.body)),
  'POST /bookings/:id/recall': (call) =>
    actOnBooking(call, (tx, booking) => recallTrip(tx, booking, call.body.reason)),
  'POST /bookings/:id/arrive': (call) => actOnBooking(call, arrive),
  'POST /bookings/:id/no-show': (call) => actOnBooking(call, markNoShow),
  'POST /bookings/:id/finish': (call) =>
    actOnBooking(call, (tx, booking) => finishVisit(tx, booking, call.body.keptSareeIds)),
  'POST /bookings/:id/take-back': (call) =>
    actOnBooking(call, (tx, booking) => takeBack(tx, booking, call.body.sareeId)),
  'POST /bookings/:id/discount': (call) =>
    actOnBooking(call, (tx, booking) => giveDiscount(tx, booking, call.caller.role, call.body)),
};
