import { expiresAt, unpaidMinutes } from '@home-saree/domain/rules/cutoffs';
import { secondsBetween } from '@home-saree/domain/rules/india-time';
import { formatRupees, parseRupees, typedRupees } from '@home-saree/domain/rules/money';
import { upiLimitPaise } from '@home-saree/domain/rules/payments';
import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { useNow } from '@/lib/clock';
import { useOfflineReason } from '@/lib/connection';
import { noToast, useAction } from '@/lib/use-action';
import { payerDevice } from '@/platform/upi-apps';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice-row';
import { Field } from '@/ui/field';
import { Icon } from '@/ui/icon';
import { Notice } from '@/ui/notice';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { openCheckout } from './open-checkout';
import { PayFrame } from './pay-frame';
import { topicOfOwner, type Payable } from './use-payable';
import { useWaysToPay, type WayToPay } from './use-ways-to-pay';

function Terms({ payable: { owner, record } }: { payable: Payable }) {
  const count = Math.min(
    unpaidMinutes,
    Math.ceil(secondsBetween(useNow(), expiresAt(record.createdAt)) / 60),
  );
  const expires = owner.ownerType !== 'booking_balance' && count > 0;
  return (
    <Text variant="small" tone="muted">
      {t(`checkout.pay.terms.${owner.ownerType}`)} {expires && t('checkout.pay.minutesLeft', { count })}
    </Text>
  );
}

export function ChooseWay({ payable }: { payable: Payable }) {
  const offline = useOfflineReason();
  const { ways: allWays, areInstalled } = useWaysToPay();
  const [chosenName, setChosenName] = useState<string>();
  const [typed, setTyped] = useState<string>();
  const isBalance = payable.owner.ownerType === 'booking_balance';
  const partPaise = typed === undefined ? undefined : (parseRupees(typed) ?? 0);
  const amountPaise = partPaise ?? payable.amountPaise;
  const due = formatRupees(payable.amountPaise);
  const partProblem =
    amountPaise === 0
      ? t('visits.record.needAmount')
      : amountPaise > payable.amountPaise
        ? t('refusals.more_than_due', { due })
        : undefined;
  const isLarge = amountPaise > upiLimitPaise;
  const ways = allWays.filter(({ method }) => !isLarge || method !== 'upi');
  const way = ways.find(({ name }) => name === chosenName) ?? ways[0];

  const start = useAction('POST /payments', {
    alsoRefetch: [topicOfOwner(payable.owner)],
    onError: noToast,
    onSuccess({ checkout }) {
      // A browser cannot tell whether the app exists, so it does not leave the page for a pretend payment.
      if (checkout && (!checkout.simulated || (way?.app && areInstalled))) void openCheckout(checkout);
    },
  });
  const pay = ({ method, app }: WayToPay) =>
    start.mutate({
      body: { ...payable.owner, amountPaise: partPaise, method, device: payerDevice(), upiApp: app },
    });

  const hasFailed = payable.attempt?.state === 'refused';
  const amount = formatRupees(amountPaise);
  return (
    <PayFrame
      payable={payable}
      footer={
        <Button
          label={t(hasFailed ? 'checkout.pay.retry' : 'checkout.pay.action', { amount })}
          busy={start.isPending || !way}
          disabledReason={offline ?? partProblem}
          onPress={() => way && pay(way)}
        />
      }
    >
      {start.error ? (
        <Notice tone="danger" message={start.error.message} />
      ) : (
        hasFailed && (
          <Notice tone="danger" title={t('checkout.pay.failed')} message={t('checkout.pay.failedHelp')} />
        )
      )}
      {isBalance && (
        <Field
          label={t('checkout.pay.part')}
          hint={t('checkout.pay.partHint')}
          prefix="₹"
          inputMode="decimal"
          value={typed ?? typedRupees(payable.amountPaise)}
          onChangeText={setTyped}
        />
      )}
      {isLarge && <Notice tone="warning" message={t('checkout.pay.upiLimit')} />}
      <Section title={t('checkout.pay.methods')}>
        <Stack gap="sm" role="radiogroup" aria-label={t('checkout.pay.methods')}>
          {ways.map((each) => (
            <ChoiceRow
              key={each.name}
              title={each.name}
              detail={each.detail}
              trailing={<Icon icon={each.icon} tone="muted" />}
              selected={each === way}
              onPress={() => setChosenName(each.name)}
            />
          ))}
        </Stack>
      </Section>
      <Terms payable={payable} />
    </PayFrame>
  );
}
