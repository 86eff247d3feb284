import type { Address, User } from '@home-saree/domain/contract';
import { pointOf } from '@home-saree/domain/rules/eta';
import { t } from '@home-saree/domain/text';
import { yupResolver } from '@hookform/resolvers/yup';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect, useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useOfflineReason } from '@/lib/connection';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SwitchRow } from '@/ui/switch-row';
import { useLayout } from '@/ui/use-layout';
import { addedAddressAtom } from './added-address';
import { PersonFields, PlaceFields } from './address-fields';
import { addressSchema, startingValues, type AddressValues } from './address-schema';
import { DoorPin } from './door-pin';
import { LeaveGuard } from './leave-guard';
import { LocateMe } from './locate-me';
import { whyNotServed, type Purpose } from './queries';
import { useAddressDraft } from './use-address-draft';
import { usePinArea } from './use-pin-area';
import { useSaveAddress } from './use-save-address';

interface AddressFormProps {
  title: string;
  user: User;
  address?: Address;
  isFirst: boolean;
  /** Set when she came from choosing an address for an order or a visit. */
  purpose?: Purpose;
}

export function AddressForm({ title, user, address, purpose, ...props }: AddressFormProps) {
  const { wide } = useLayout();
  const offline = useOfflineReason();
  // Saving changes both, and the form should not shift under her as it leaves.
  const [{ isFirst, asksOwnName }] = useState({ isFirst: props.isFirst, asksOwnName: !user.name });
  const form = useForm<AddressValues>({
    resolver: yupResolver(addressSchema),
    defaultValues: startingValues(user, address, isFirst),
  });
  const { field: point } = useController({ control: form.control, name: 'point' });
  const { field: isDefault } = useController({ control: form.control, name: 'isDefault' });
  const forgetDraft = useAddressDraft(form, address?.id);
  const area = usePinArea(form);
  const notServed = whyNotServed(area, purpose);

  const save = useSaveAddress(address?.id);
  const savedId = save.data?.id;
  const setAdded = useSetAtom(addedAddressAtom);
  // In an effect, so that the guard against leaving has been lowered first.
  useEffect(() => {
    if (!savedId) return;
    forgetDraft();
    if (purpose) setAdded(savedId);
    else toast.success(t('addresses.saved'));
    if (router.canGoBack()) router.back();
    else router.replace('/addresses');
  }, [forgetDraft, purpose, savedId, setAdded]);

  const submit = form.handleSubmit((values) => (notServed ? form.setFocus('pin') : save.mutate(values)));
  const doorPin = (
    <DoorPin
      value={point.value}
      onChange={point.onChange}
      pinCentre={area?.place ? pointOf(area.place) : null}
    />
  );

  return (
    <Screen
      title={title}
      back
      aside={wide ? doorPin : undefined}
      footer={
        <>
          {save.error && save.error.message !== notServed && (
            <Notice tone="danger" message={save.error.message} />
          )}
          <Button
            label={t('addresses.save')}
            busy={save.isPending || save.isSuccess}
            disabledReason={offline}
            onPress={() => void submit()}
          />
        </>
      }
    >
      <Section title={t('addresses.sections.where')} gap="lg">
        <LocateMe
          onConfirm={(pin, here) => {
            form.setValue('pin', pin, { shouldDirty: true, shouldValidate: true });
            point.onChange(here);
          }}
        />
        <PlaceFields form={form} pinError={notServed} locality={area?.place?.locality} />
        {!wide && doorPin}
      </Section>
      <Section title={t('addresses.sections.who')} gap="lg">
        <PersonFields form={form} asksOwnName={asksOwnName} />
        {!isFirst && !address?.isDefault && (
          <SwitchRow
            label={t('addresses.fields.isDefault')}
            value={isDefault.value}
            onChange={isDefault.onChange}
          />
        )}
      </Section>
      <LeaveGuard unsaved={form.formState.isDirty && !savedId} onDiscard={forgetDraft} />
    </Screen>
  );
}
