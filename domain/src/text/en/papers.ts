export const papers = {
  title: 'Papers',
  kinds: {
    invoice: 'Invoice',
    credit_note: 'Credit note',
    challan: 'Delivery challan',
    receipt: 'Deposit receipt',
  },
  open: 'Open',
  print: 'Open {{name}}, to print or save it',
  share: 'Share {{name}}',
  depositLine: 'Deposit, in advance, toward sarees to be chosen at home',
} as const;
