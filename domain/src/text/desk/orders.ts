export const orders = {
  none: 'No orders here',
  pack: 'Mark packed',
  ship: 'Mark shipped',
  shipHelp: 'Both are optional. She sees them on her order, and can no longer cancel it.',
  ewayNeeded:
    'This parcel is worth more than {{amount}}. Make an e-way bill from its invoice before it leaves.',
  deliver: 'Mark delivered',
  cancelRefund: 'She is refunded {{amount}}, and the sarees go back on sale.',
  channels: { app: 'App', phone: 'Phone', counter: 'Counter', visit: 'Visit' },
  channel: 'Channel',
  slip: { title: 'Packing slip', to: 'Deliver to', saree: 'Saree', qty: 'Pieces' },
} as const;
