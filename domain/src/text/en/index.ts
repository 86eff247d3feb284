import { account } from './account';
import { addresses } from './addresses';
import { auth } from './auth';
import { bookings } from './bookings';
import { cart } from './cart';
import { catalog } from './catalog';
import { checkout } from './checkout';
import { demo } from './demo';
import { notices } from './notices';
import { notifications } from './notifications';
import { orders } from './orders';
import { pages } from './pages';
import { papers } from './papers';
import { platform } from './platform';
import { refusals } from './refusals';
import { shell } from './shell';
import { shortlist } from './shortlist';
import { ui } from './ui';
import { visits } from './visits';
import { words } from './words';

export const en = {
  account,
  addresses,
  auth,
  bookings,
  cart,
  catalog,
  checkout,
  demo,
  notices,
  notifications,
  orders,
  pages,
  papers,
  platform,
  refusals,
  shell,
  shortlist,
  ui,
  visits,
  words,
};
