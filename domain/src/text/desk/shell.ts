export const shell = {
  title: 'Operator Desk',
  sections: {
    visits: 'Visits',
    orders: 'Orders',
    sarees: 'Sarees',
    categories: 'Categories',
    slots: 'Slots',
    offers: 'Offers',
    myVisits: 'My visits',
    account: 'Account',
  },
  save: 'Save',
  saved: 'Saved',
  required: 'Please fill this in.',
  wholeNumber: 'Type a whole number from {{min}} to {{max}}.',
} as const;
