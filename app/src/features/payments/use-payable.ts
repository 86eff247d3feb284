import type { Booking, Order } from '@home-saree/domain/contract';
import { isOnline, ownerTypes, type OwnerType } from '@home-saree/domain/rules/payments';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { apiQuery } from '@/lib/queries';

export interface Owner {
  ownerType: OwnerType;
  ownerId: string;
}

const payableStatus = {
  order: 'awaiting_payment',
  booking_deposit: 'awaiting_deposit',
  booking_balance: 'awaiting_balance',
};

function stageOf(ownerType: OwnerType, { status, cancelReason }: Order | Booking) {
  if (cancelReason) return 'ended';
  if (status === payableStatus[ownerType]) return 'payable';
  return ownerType === 'booking_balance' && status !== 'completed' ? 'not_yet' : 'paid';
}

function toPayable(ownerType: OwnerType, record: Order | Booking) {
  const { id, number } = record;
  const attempt = record.payments
    .filter((each) => each.ownerType === ownerType && isOnline(each.method) && !each.isByLink)
    .at(-1);
  const common = {
    owner: { ownerType, ownerId: id },
    record,
    stage: stageOf(ownerType, record),
    /** Her latest try, and the refund of it if it came too late. */
    attempt,
    attemptRefund: record.refunds.find((refund) => refund.paymentId === attempt?.id),
  } as const;
  if ('lines' in record) {
    const name = t('words.orderNumber', { number });
    return { ...common, name, amountPaise: record.totalPaise, path: screenPaths.order(id) };
  }
  const amountPaise = ownerType === 'booking_deposit' ? record.depositPaise : record.duePaise;
  return { ...common, name: t('words.visitNumber', { number }), amountPaise, path: screenPaths.booking(id) };
}

export type Payable = ReturnType<typeof toPayable>;

/** A query for QueryView: the order, deposit or balance that the route names. */
export function usePayable() {
  const params = useLocalSearchParams<{ ownerType: string; ownerId: string }>();
  const ownerType = ownerTypes.find((type) => type === params.ownerType) ?? 'order';
  const input = { params: { id: params.ownerId } };
  const isOrder = ownerType === 'order';
  const order = useQuery({ ...apiQuery('GET /orders/:id', input), enabled: isOrder, staleTime: 0 });
  const booking = useQuery({ ...apiQuery('GET /bookings/:id', input), enabled: !isOrder, staleTime: 0 });
  const { data, error, fetchStatus, refetch, isFetchedAfterMount } = isOrder ? order : booking;
  return {
    data: data && toPayable(ownerType, data),
    /** A cached copy may be from before she paid. */
    isFresh: isFetchedAfterMount && !error,
    error,
    fetchStatus,
    refetch,
  };
}

export const topicOfOwner = ({ ownerType }: Owner) => (ownerType === 'order' ? 'orders' : 'bookings');
