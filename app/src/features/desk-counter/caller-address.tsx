import type { Shopper } from '@home-saree/domain/contract';
import { addressLine, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { addressSchema, PlaceFields, startingValues, usePinArea } from '@/features/addresses';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ChoiceRow } from '@/ui/choice-row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';

function NewAddress({ caller, onSaved }: { caller: Shopper; onSaved: (id: string) => void }) {
  const person = { phone: caller.phone, name: caller.name || t('words.role.shopper') };
  const form = useForm({
    resolver: yupResolver(addressSchema),
    defaultValues: startingValues(person, undefined, true),
  });
  const area = usePinArea(form);
  const save = useAction('POST /desk/shoppers/:id/addresses', { onSuccess: ({ id }) => onSaved(id) });
  const submit = form.handleSubmit((body) => save.mutate({ params: { id: caller.id }, body }));
  const isUnserved = area && !area.delivers && !area.visits;
  return (
    <>
      <PlaceFields
        form={form}
        locality={area?.place?.locality}
        pinError={isUnserved ? t('refusals.pin_not_served') : undefined}
      />
      <Button
        variant="secondary"
        label={td('counter.saveAddress')}
        busy={save.isPending}
        onPress={() => void submit()}
      />
    </>
  );
}

/** Her default address, until another is chosen. */
export function useCallerAddress(caller: Shopper | undefined) {
  const [chosenId, choose] = useState<string>();
  const addressId = (caller?.addresses.find(({ id }) => id === chosenId) ?? caller?.addresses[0])?.id;
  return { addressId, choose };
}

export function CallerAddress({
  caller,
  addressId,
  choose,
}: { caller: Shopper } & ReturnType<typeof useCallerAddress>) {
  const [asked, setAsked] = useState(false);
  const isAdding = asked || caller.addresses.length === 0;
  return (
    <Section
      title={td('counter.address')}
      action={isAdding ? undefined : { label: td('counter.newAddress'), onPress: () => setAsked(true) }}
    >
      {caller.addresses.length > 0 && (
        <Stack gap="sm" role="radiogroup" aria-label={td('counter.address')}>
          {caller.addresses.map((address) => (
            <ChoiceRow
              key={address.id}
              title={address.recipient}
              detail={addressLine(address)}
              selected={address.id === addressId}
              onPress={() => choose(address.id)}
            />
          ))}
        </Stack>
      )}
      {isAdding && (
        <NewAddress
          key={caller.id}
          caller={caller}
          onSaved={(id) => {
            choose(id);
            setAsked(false);
          }}
        />
      )}
    </Section>
  );
}
