import type { Payment } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { apiQuery } from '@/lib/queries';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { DemoPaySheet } from './demo-pay-sheet';
import { openCheckout } from './open-checkout';
import { PayFrame } from './pay-frame';
import { checkingAtom } from './resume-payment';
import { UpiQr } from './upi-qr';
import type { Payable } from './use-payable';
import { useWaysToPay } from './use-ways-to-pay';

interface CheckingPaymentProps {
  payable: Payable;
  payment: Payment;
  onSettled: () => unknown;
  onAnotherWay: () => void;
}

export function CheckingPayment({ payable, payment, onSettled, onAnotherWay }: CheckingPaymentProps) {
  const { ownerType, ownerId } = payment;
  const setChecking = useSetAtom(checkingAtom);
  useEffect(() => {
    setChecking({ ownerType, ownerId });
    return () => setChecking(null);
  }, [ownerId, ownerType, setChecking]);

  // Each call has the server ask the provider, so a lost result heals while she waits.
  const { data } = useQuery({
    ...apiQuery('GET /payments/:id', { params: { id: payment.id } }),
    refetchInterval: 5_000,
  });
  const isSettled = data !== undefined && data.state !== 'pending';
  useEffect(() => {
    if (isSettled) onSettled();
  }, [isSettled, onSettled]);

  const checkout = data?.checkout;
  const hasUpiApp = useWaysToPay().ways.some((way) => way.app);
  const qr = checkout && !hasUpiApp && <UpiQr checkout={checkout} amountPaise={payment.amountPaise} />;

  return (
    <PayFrame
      payable={payable}
      footer={<Button label={t('checkout.pay.anotherWay')} variant="quiet" onPress={onAnotherWay} />}
    >
      <Notice icon={Hourglass} title={t('checkout.pay.checking')} message={t('checkout.pay.checkingHelp')} />
      {checkout?.simulated ? <DemoPaySheet payment={payment}>{qr}</DemoPaySheet> : qr}
      {/* She may have left before paying, and a browser may open an app only straight after a tap. */}
      {checkout && !checkout.simulated && !checkout.upiQr && (
        <Button
          label={t(checkout.pageUrl ? 'checkout.pay.openPage' : 'checkout.pay.openApp')}
          variant="secondary"
          onPress={() => void openCheckout(checkout)}
        />
      )}
    </PayFrame>
  );
}
