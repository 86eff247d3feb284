import type { BillTo, Shopper } from '@home-saree/domain/contract';
import { formatRupees, namedBuyerFromPaise } from '@home-saree/domain/rules/money';
import { pinPattern, withoutSeparators } from '@home-saree/domain/rules/patterns';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { apiQuery, shopQuery } from '@/lib/queries';
import { Field } from '@/ui/field';
import { Stack } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';

/** The buyer's address on a counter sale's invoice. It switches itself on when the law asks for it. */
export function useBillTo(caller: Shopper | undefined, totalPaise: number) {
  const isRegistered = Boolean(useQuery(shopQuery).data?.gstin);
  const [choice, setChoice] = useState<boolean>();
  const [typed, setTyped] = useState<Partial<BillTo>>({});
  const isOn = choice ?? (isRegistered && totalPaise >= namedBuyerFromPaise);

  const home = caller?.addresses.find(({ isDefault }) => isDefault);
  const pin = withoutSeparators(typed.pin ?? home?.pin ?? '');
  const place = useQuery({
    ...apiQuery('GET /pins/:pin', { params: { pin } }),
    enabled: isOn && pinPattern.test(pin),
  }).data?.place;
  const values = {
    recipient: caller?.name || (typed.recipient ?? ''),
    line1: typed.line1 ?? [home?.line1, home?.line2].filter(Boolean).join(', '),
    city: typed.city ?? place?.city ?? '',
    state: typed.state ?? '',
    pin,
  };
  const isWhole =
    pinPattern.test(pin) && [values.recipient, values.line1, values.city].every((text) => text.trim());
  const field = (name: keyof BillTo) => ({
    label: t(`addresses.fields.${name}`),
    value: values[name],
    onChangeText: (text: string) => setTyped({ ...typed, [name]: text }),
  });

  return {
    body: isOn ? values : undefined,
    missing: isOn && !isWhole ? td('counter.needBillTo') : undefined,
    fields: (
      <Stack>
        <SwitchRow
          label={td('counter.billTo')}
          detail={
            isRegistered ? td('counter.billToHelp', { amount: formatRupees(namedBuyerFromPaise) }) : undefined
          }
          value={isOn}
          onChange={setChoice}
        />
        {isOn && (
          <>
            {!caller?.name && (
              <Field {...field('recipient')} label={td('counter.billToName')} autoCapitalize="words" />
            )}
            <Field {...field('line1')} />
            <Field {...field('pin')} inputMode="numeric" hint={place?.state} />
            <Field {...field('city')} />
            {place === null && <Field {...field('state')} />}
          </>
        )}
      </Stack>
    ),
  };
}
