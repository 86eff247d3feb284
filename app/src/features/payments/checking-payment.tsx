import type { Payment } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect } from 'react';
import { apiQuery } from '@/lib/queries';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { QrCode } from '@/ui/qr-code';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { DemoPaySheet } from './demo-pay-sheet';
import { PayFrame } from './pay-frame';
import { checkingAtom } from './resume-payment';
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
    refetchInterval: 3_000,
  });
  const isSettled = data !== undefined && data.state !== 'pending';
  useEffect(() => {
    if (isSettled) onSettled();
  }, [isSettled, onSettled]);

  const amount = formatRupees(payment.amountPaise);
  const hasUpiApp = useWaysToPay().ways.some((way) => way.app);
  const qr = data?.checkout?.upiLink && !hasUpiApp && (
    <Stack align="center" gap="sm">
      <QrCode text={data.checkout.upiLink} label={t('checkout.pay.qrLabel', { amount })} />
      <Text variant="small" tone="muted" align="center">
        {t('checkout.pay.scan', { amount })}
      </Text>
    </Stack>
  );

  return (
    <PayFrame
      payable={payable}
      footer={<Button label={t('checkout.pay.anotherWay')} variant="quiet" onPress={onAnotherWay} />}
    >
      <Notice icon={Hourglass} title={t('checkout.pay.checking')} message={t('checkout.pay.checkingHelp')} />
      {data?.checkout?.simulated ? <DemoPaySheet payment={payment}>{qr}</DemoPaySheet> : qr}
    </PayFrame>
  );
}
