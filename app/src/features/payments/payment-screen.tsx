import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { Redirect, router, useFocusEffect } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useCallback, useState } from 'react';
import { unpaidWords } from '@/features/records';
import { closePaymentPage } from '@/platform/payment-page';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { CheckingPayment } from './checking-payment';
import { ChooseWay } from './choose-way';
import { PickNewSlot } from './pick-new-slot';
import { usePayable, type Owner, type Payable } from './use-payable';

function GoToConfirmation({ ownerType, ownerId }: Owner) {
  useFocusEffect(
    useCallback(() => {
      closePaymentPage();
      // Back from the confirmation must not lead into checkout again.
      if (router.canDismiss()) router.dismissAll();
      router.replace('/activity');
      router.push(screenPaths.confirmation(ownerType, ownerId));
    }, [ownerId, ownerType]),
  );
  return null;
}

function Ended({ payable: { record, name } }: { payable: Payable }) {
  const { cancelReason, refunds } = record;
  const cause = cancelReason === 'out_of_stock' || cancelReason === 'expired' ? cancelReason : 'other';
  const amount = formatRupees(sumOf(refunds, (refund) => refund.amountPaise));
  const wasCharged = record.payments.some((payment) => payment.state === 'authorised');
  const noRefund = wasCharged ? undefined : unpaidWords(record);
  return (
    <Screen title={t('checkout.pay.title')} subtitle={name} back>
      <EmptyState
        icon={CircleAlert}
        title={t(`checkout.pay.ended.${cause}`)}
        message={refunds.length > 0 ? t('checkout.pay.endedRefund', { amount }) : noRefund}
        action={{ label: t('checkout.done.keepBrowsing'), href: screenPaths.catalog() }}
      />
    </Screen>
  );
}

/** Every stage follows from the record on the server, so it is right after the app has been closed too. */
export function PaymentScreen() {
  const query = usePayable();
  const [givenUpId, setGivenUpId] = useState<string>();
  const [wasFresh, setWasFresh] = useState(false);
  if (query.isFresh && !wasFresh) setWasFresh(true);
  const payable = wasFresh ? query.data : undefined;

  if (!payable) {
    return (
      <Screen title={t('checkout.pay.title')} back>
        <QueryView query={{ ...query, data: undefined }}>{() => null}</QueryView>
      </Screen>
    );
  }
  const { stage, attempt } = payable;
  if (stage === 'paid') return <GoToConfirmation {...payable.owner} />;
  if (stage === 'not_yet') return <Redirect href={payable.path} />;
  if (stage === 'ended') return <Ended payable={payable} />;
  if (attempt?.state === 'pending' && attempt.id !== givenUpId) {
    return (
      <CheckingPayment
        key={attempt.id}
        payable={payable}
        payment={attempt}
        onSettled={query.refetch}
        onAnotherWay={() => setGivenUpId(attempt.id)}
      />
    );
  }
  return payable.record.needsNewSlot ? <PickNewSlot payable={payable} /> : <ChooseWay payable={payable} />;
}
