/**
 * Each is a check or a step in the server, as its file, its exact text, and what to put in its place.
 * Those marked `needsPostgres` are row locks, which SQLite does without.
 */
export const guards = [
  {
    name: 'a repeated success changes nothing',
    file: 'features/checkout/apply-result.ts',
    text: "if (payment.state === 'authorised' || payment.state === 'refunded') return;",
  },
  {
    name: 'a success for the wrong amount moves nothing',
    file: 'features/checkout/apply-result.ts',
    text: 'result.amountPaise !== payment.amountPaise',
    without: 'false',
  },
  { name: 'a lost result is polled for', file: 'app.ts', text: 'await pollPayments(shop);' },
  {
    name: 'a retried request gets its first answer',
    file: 'core/http/idempotency.ts',
    text: 'if (!isFirst) return (await firstReply(tx, userId, key, fingerprint)) as Result;',
  },
  {
    name: 'a late success revives no order',
    file: 'features/orders/order-bill.ts',
    text: '(await expireIfLate(tx, order)) || ',
  },
  {
    name: 'a deposit takes its place in the slot',
    file: 'features/bookings/booking-bills.ts',
    text: 'if (!(await takePlace(tx, booking.slotId))) return false;',
  },
  {
    name: 'a balance is never overpaid',
    file: 'features/bookings/booking-bills.ts',
    text: "if (amountPaise > duePaise) return 'not_due';",
  },
  {
    name: 'a cancelled order frees its place',
    file: 'features/orders/cancel-order.ts',
    text: 'if (order.slotId) await freePlace(tx, order.slotId);',
  },
  {
    name: 'rescheduling unpacks the suitcase',
    file: 'features/bookings/reschedule-booking.ts',
    text: 'await unpackSuitcase(tx, booking);',
  },
  {
    name: 'a shopper cannot cancel under 6 hours',
    file: 'features/bookings/cancel-booking.ts',
    text: 'refuseIf(whyShopperCannotCancel(booking, tx.now));',
  },
  {
    name: 'a kept piece is returned only once',
    file: 'features/bookings/return-pieces.ts',
    text: ' && !returned',
  },
  {
    name: 'a return does not refund what was written off',
    file: 'features/bookings/return-pieces.ts',
    text: ' - piece.writtenOffPaise',
  },
  {
    name: 'a refund at the gateway cannot be paid by hand',
    file: 'features/checkout/settle-refund.ts',
    text: " || (state === 'pending' && !byHand)",
  },
  {
    name: 'a stylist’s discounts stop at the cap',
    file: 'features/visits/rebill.ts',
    text: "by === 'stylist' && amountPaise > leftPaise",
    without: 'false',
  },
  {
    name: 'unsold pieces stay in the stylist’s custody',
    file: 'features/visits/finish-visit.ts',
    text: 'await markOut(tx, booking, otherIds);',
  },
  {
    name: 'an import brings back no sold piece',
    file: 'features/imports/planning/stock-after.ts',
    text: 'inFile - gone',
    without: 'inFile',
  },
  {
    name: 'a visit is locked while it changes',
    file: 'features/bookings/booking-steps.ts',
    text: '.forNoKeyUpdate()',
    needsPostgres: true,
  },
];
