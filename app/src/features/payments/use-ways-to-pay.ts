import type { OnlineMethod } from '@home-saree/domain/rules/payments';
import type { UpiChoices, UpiTarget } from '@home-saree/domain/rules/upi-apps';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import CreditCard from 'lucide-react-native/icons/credit-card';
import QrCode from 'lucide-react-native/icons/qr-code';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { upiChoices } from '@/platform/upi-apps';
import type { IconComponent } from '@/ui/icon';

export interface WayToPay {
  name: string;
  detail?: string;
  icon: IconComponent;
  method: OnlineMethod;
  app?: UpiTarget;
}

function waysOf({ apps, other }: UpiChoices): WayToPay[] {
  const inApp = { icon: Smartphone, method: 'upi' } as const;
  const ways: WayToPay[] = apps.map(({ id, name }) => ({
    ...inApp,
    name,
    detail: t('checkout.pay.upiApp'),
    app: id,
  }));
  if (other) ways.push({ ...inApp, name: t('checkout.pay.otherUpi'), app: 'other' });
  // With no UPI app here, she can still scan from another phone.
  if (ways.length === 0)
    ways.push({ name: t('checkout.pay.upi'), detail: t('checkout.pay.upiQr'), icon: QrCode, method: 'upi' });
  return [
    ...ways,
    { name: t('checkout.pay.card'), detail: t('checkout.pay.cardDetail'), icon: CreditCard, method: 'card' },
  ];
}

/** The UPI apps on this device come first. */
export function useWaysToPay() {
  const { data } = useQuery({
    queryKey: ['upi-apps'],
    queryFn: upiChoices,
    networkMode: 'always',
    staleTime: 0,
  });
  return { ways: data ? waysOf(data) : [], areInstalled: data?.mode === 'installed' };
}
