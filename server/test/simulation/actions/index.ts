import { balanceActions } from './balances';
import { bookingActions } from './bookings';
import { catalogueActions } from './catalogue';
import { clockActions } from './clock';
import { counterActions } from './counter';
import { custodyActions } from './custody';
import { importActions } from './imports';
import { orderActions } from './orders';
import { paymentActions } from './payments';
import { peopleActions } from './people';
import { refundActions } from './refunds';
import { resultActions } from './results';
import { retryActions } from './retries';
import { slotActions } from './slots';
import { tripActions } from './trips';

/** Each has a `weight`, which is how often it is wished for, and a `plan`. */
export const actions = {
  ...orderActions,
  ...counterActions,
  ...bookingActions,
  ...tripActions,
  ...balanceActions,
  ...paymentActions,
  ...resultActions,
  ...refundActions,
  ...custodyActions,
  ...catalogueActions,
  ...importActions,
  ...slotActions,
  ...peopleActions,
  ...clockActions,
  ...retryActions,
};
