export { withUpiQueries } from './with-upi-queries';
export { withoutBackgroundFetch } from './without-background-fetch';
