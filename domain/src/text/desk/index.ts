import { translator } from '../translator';
import { bookings } from './bookings';
import { categories } from './categories';
import { counter } from './counter';
import { custody } from './custody';
import { month } from './month';
import { imports } from './imports';
import { offers } from './offers';
import { orders } from './orders';
import { printed } from './printed';
import { records } from './records';
import { sarees } from './sarees';
import { setUp } from './set-up';
import { shell } from './shell';
import { slots } from './slots';
import { tags } from './tags';
import { today } from './today';

/** The desk's sentences are apart from the shop's, so that shoppers never download them. */
export const td = translator({
  bookings,
  categories,
  counter,
  custody,
  imports,
  month,
  offers,
  orders,
  printed,
  records,
  sarees,
  setUp,
  shell,
  slots,
  tags,
  today,
});
