export const account = {
  title: 'Account',
  details: 'Your details',
  name: 'Your name',
  nameMissing: 'Enter your name.',
  saveName: 'Save name',
  nameSaved: 'Your name is saved.',
  signedInAs: 'Signed in with +91 {{phone}}',
  addresses: 'Addresses',
  addressCount_one: '{{count}} saved',
  addressCount_other: '{{count}} saved',
  noAddresses: 'None saved yet',
  callShop: 'Call the shop',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutShopper:
    'Your cart and wish list will be cleared from this device. Your orders and visits stay in your account.',
  signOutStaff: 'Your visits will be cleared from this device.',
  signOutUnsent_one:
    '1 step has not reached the shop. It stays on this phone, and is sent only when you sign in here again. It is better to find signal first.',
  signOutUnsent_other:
    '{{count}} steps have not reached the shop. They stay on this phone, and are sent only when you sign in here again. It is better to find signal first.',
  staySignedIn: 'Stay signed in',
  credits: 'PIN code place names and states are from GeoNames (geonames.org), under CC BY 4.0.',
} as const;
