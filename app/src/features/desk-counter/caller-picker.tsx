import type { Shopper } from '@home-saree/domain/contract';
import { formatPhone, mobilePattern, normalisePhone } from '@home-saree/domain/rules/patterns';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { apiQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { ListRow } from '@/ui/list-row';
import { Section } from '@/ui/section';

/** The shopper is kept in the URL, so that her page can link here. */
export function useCaller(): Shopper | undefined {
  const { shopper: id = '' } = useLocalSearchParams<{ shopper?: string }>();
  return useQuery({ ...apiQuery('GET /desk/shoppers/:id', { params: { id } }), enabled: id !== '' }).data;
}

const choose = (shopper?: string) => router.setParams({ shopper });

function PhoneLookUp() {
  const [typed, setTyped] = useState('');
  const [name, setName] = useState('');
  const phone = normalisePhone(typed);
  const isWhole = mobilePattern.test(phone);
  const found = useQuery({ ...apiQuery('GET /desk/find', { query: { q: phone } }), enabled: isWhole }).data;
  const known = found?.people[0];
  const take = useAction('POST /desk/shoppers', { onSuccess: ({ id }) => choose(id) });
  return (
    <>
      <Field label={td('counter.phone')} prefix="+91" inputMode="tel" value={typed} onChangeText={setTyped} />
      {found && !known?.name && (
        <Field label={td('counter.name')} autoCapitalize="words" value={name} onChangeText={setName} />
      )}
      {found && (
        <Button
          variant="secondary"
          label={known?.name ? td('counter.known', { name: known.name }) : td('counter.newShopper')}
          busy={take.isPending}
          disabled={!known?.name && !name.trim()}
          onPress={() => take.mutate({ body: { phone, name } })}
        />
      )}
    </>
  );
}

export function CallerPicker({ caller, optional }: { caller: Shopper | undefined; optional?: boolean }) {
  return (
    <Section
      title={td('counter.shopper')}
      detail={optional && !caller ? td('counter.shopperOptional') : undefined}
    >
      {caller ? (
        <ListRow
          title={caller.name || td('counter.noName')}
          detail={formatPhone(caller.phone)}
          trailing={<Button variant="quiet" label={td('counter.change')} onPress={() => choose()} />}
        />
      ) : (
        <PhoneLookUp />
      )}
    </Section>
  );
}
