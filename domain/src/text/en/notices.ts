/**
 * Notifications and pushes. They show on a locked phone, so they never carry an address.
 * The database holds their keys and blanks, so renaming either takes a migration.
 */
export const notices = {
  orderPaid: {
    title: 'Order {{number}} is confirmed',
    body: 'We received {{amount}}. It reaches you {{slot}}.',
  },
  orderBought: { title: 'Thank you for order {{number}}', body: 'We received {{amount}} at the shop.' },
  returned: { title: 'We have your return for {{number}}', body: 'We are refunding {{amount}}.' },
  orderPacked: { title: 'Order {{number}} is packed', body: 'It is wrapped and ready to leave the shop.' },
  orderShipped: { title: 'Order {{number}} is on its way', body: 'Expect it {{slot}}.' },
  orderDelivered: { title: 'Order {{number}} is delivered', body: 'We hope you love it.' },
  orderCancelled: {
    title: 'Order {{number}} is cancelled',
    body: 'If any money left your account, it will be refunded.',
  },
  orderRefunding: { title: 'Order {{number}} is cancelled', body: 'We are refunding {{amount}}.' },
  orderExpired: { title: 'Order {{number}} is cancelled', body: 'It was not paid within 30 minutes.' },
  orderSoldOut: {
    title: 'Sorry, order {{number}} sold out',
    body: 'Someone bought the last piece just before you. We are refunding {{amount}}.',
  },
  slotFilled: {
    title: 'Please pick a new slot',
    body: 'Your slot was taken while you were paying. We are refunding {{amount}}.',
  },
  paymentNotDue: {
    title: 'We are refunding {{amount}}',
    body: 'Your payment arrived when it was no longer due.',
  },
  refunded: { title: '{{amount}} is refunded', body: 'It can take a few days to show at your bank.' },
  refundedByHand: { title: '{{amount}} is refunded', body: 'The shop has paid it to you directly.' },

  visitConfirmed: { title: 'Visit {{number}} is confirmed', body: 'Your suitcase comes {{slot}}.' },
  visitAssigned: { title: '{{stylist}} is your stylist', body: 'She brings your suitcase {{slot}}.' },
  visitUnassigned: { title: 'Your stylist is changing', body: 'Your visit is still {{slot}}.' },
  visitPacked: { title: 'Your suitcase is packed', body: 'See what we chose for {{slot}}.' },
  visitMoved: { title: 'Visit {{number}} has a new time', body: 'Your suitcase now comes {{slot}}.' },
  visitReminder: {
    title: 'Your suitcase comes {{slot}}',
    body: 'Plans changed? You can change or cancel until {{cutoff}}.',
  },
  wishSold: { title: '{{saree}} has sold', body: 'We will pack something close to it for visit {{number}}.' },
  visitCancelled: {
    title: 'Visit {{number}} is cancelled',
    body: 'If any money left your account, it will be refunded.',
  },
  visitRefunding: {
    title: 'Visit {{number}} is cancelled',
    body: 'We are refunding your {{amount}} deposit.',
  },
  visitForfeited: {
    title: 'Visit {{number}} is cancelled',
    body: 'It was less than 6 hours away, so the deposit is not refunded.',
  },
  visitExpired: {
    title: 'Visit {{number}} is cancelled',
    body: 'The deposit was not paid within 30 minutes.',
  },
  tripStarted: { title: '{{stylist}} is on her way', body: 'Your suitcase has left the shop.' },
  tripRecalled: {
    title: '{{stylist}} has been held up',
    body: 'The shop will call you about visit {{number}}.',
  },
  arrived: { title: '{{stylist}} has arrived', body: 'Take your time, and keep only what you love.' },
  balanceDue: { title: '{{amount}} to pay for visit {{number}}', body: 'Your deposit is already counted.' },
  billChanged: { title: 'Your bill for visit {{number}} has changed', body: '{{due}} is now due.' },
  billRefunding: {
    title: 'Your bill for visit {{number}} has changed',
    body: 'We are refunding {{amount}}.',
  },
  balancePartPaid: { title: 'We received {{amount}}', body: '{{due}} is still due for visit {{number}}.' },
  visitCompleted: { title: 'Visit {{number}} is complete', body: 'There is nothing more to pay. Thank you.' },
  complaintTaken: {
    title: 'We have your complaint, number {{number}}',
    body: 'We will reply here in the app.',
  },
  complaintAnswered: { title: 'We have replied to complaint {{number}}', body: 'Open it to read the reply.' },

  stylistAssigned: { title: 'Visit {{number}} is yours', body: '{{slot}}.' },
  stylistReleased: { title: 'Visit {{number}} is off your list', body: 'It was {{slot}}.' },
  stylistMoved: { title: 'Visit {{number}} has a new time', body: 'It is now {{slot}}.' },
  stylistRecalled: { title: 'The desk recalled visit {{number}}', body: 'Please call the shop.' },
  stylistPaid: { title: 'Visit {{number}} is paid', body: 'You can hand over the sarees.' },
  amountMismatch: {
    title: 'Check a payment for {{number}}',
    body: 'The payment service reports {{reported}}, but {{amount}} was asked for. It has not been counted.',
  },
} as const;
