export const platform = {
  bookingsChannel: 'Visits and orders',
  offersChannel: 'Offers',
  tripTitle: 'Sharing your location',
  tripBody: 'The shopper can see you on your way until you tap Arrived.',
  openInMaps: 'Open in Maps',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  pickWithKeyboard: 'Move the map with the arrow keys, then press Enter to put the pin in the middle.',
  cannotCall: 'This device cannot make calls. The number is {{phone}}.',
  cannotOpenMaps: 'Maps did not open on this device.',
  dismiss: 'Dismiss',
} as const;
