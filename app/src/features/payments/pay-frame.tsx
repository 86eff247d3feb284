import { formatRupees } from '@home-saree/domain/rules/money';
import { addressLine, formatSlot, t } from '@home-saree/domain/text';
import type { ReactNode } from 'react';
import { Panel } from '@/ui/panel';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import type { Payable } from './use-payable';

interface PayFrameProps {
  payable: Payable;
  children: ReactNode;
  footer?: ReactNode;
}

/** Keeps what she is paying for in sight at every stage. */
export function PayFrame({ payable: { owner, name, amountPaise, record }, children, footer }: PayFrameProps) {
  return (
    <Screen title={t('checkout.pay.title')} subtitle={name} back footer={footer}>
      <Panel tone="sunken" gap="xxs">
        <Text variant="eyebrow" tone="muted">
          {t(`checkout.pay.heading.${owner.ownerType}`)}
        </Text>
        <Text variant="figure">{formatRupees(amountPaise)}</Text>
        {record.slot && (
          <Text variant="small" tone="muted">
            {formatSlot(record.slot)}
          </Text>
        )}
        {record.addressSnapshot && owner.ownerType !== 'booking_balance' && (
          <Text variant="small" tone="muted">
            {addressLine(record.addressSnapshot)}
          </Text>
        )}
      </Panel>
      {children}
    </Screen>
  );
}
