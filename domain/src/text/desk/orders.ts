export const orders = {
  none: 'No orders here',
  pack: 'Mark packed',
  ship: 'Mark shipped',
  shipHelp: 'Both are optional. She sees them on her order, and can no longer cancel it.',
  deliver: 'Mark delivered',
  cancelRefund: 'She is refunded {{amount}}, and the sarees go back on sale.',
} as const;
