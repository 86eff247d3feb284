import { t } from '@home-saree/domain/text';
import type { ReactNode } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { FormField } from '@/ui/form-field';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';
import type { AddressValues } from './address-schema';

type Form = UseFormReturn<AddressValues>;
type TextName = Exclude<keyof AddressValues, 'point' | 'isDefault'>;

function fieldProps({ control, setFocus }: Form, name: TextName, next?: TextName) {
  return {
    control,
    name,
    label: t(`addresses.fields.${name}`),
    autoCapitalize: 'words',
    enterKeyHint: next ? 'next' : 'done',
    submitBehavior: next ? 'submit' : 'blurAndSubmit',
    onSubmitEditing: next && (() => setFocus(next)),
  } as const;
}

function Pair({ children }: { children: ReactNode }) {
  return useLayout().cramped ? <Stack gap="lg">{children}</Stack> : <Row align="flex-start">{children}</Row>;
}

interface PlaceFieldsProps {
  form: Form;
  pinError?: string;
  /** Set when the PIN table knows the PIN, and so decides the state. */
  locality?: string;
}

export function PlaceFields({ form, pinError, locality }: PlaceFieldsProps) {
  const grow = !useLayout().cramped;
  return (
    <>
      <FormField
        {...fieldProps(form, 'pin', 'line1')}
        inputMode="numeric"
        autoComplete="postal-code"
        error={pinError}
        hint={locality}
      />
      <FormField {...fieldProps(form, 'line1', 'line2')} autoComplete="address-line1" />
      <FormField {...fieldProps(form, 'line2', 'city')} autoComplete="address-line2" />
      <Pair>
        <FormField {...fieldProps(form, 'city')} grow={grow} />
        <FormField {...fieldProps(form, 'state')} grow={grow} readOnly={locality !== undefined} />
      </Pair>
    </>
  );
}

export function PersonFields({ form, asksOwnName }: { form: Form; asksOwnName: boolean }) {
  function offerAsRecipient(name: string) {
    if (!form.getFieldState('recipient').isTouched) {
      form.setValue('recipient', name, { shouldValidate: form.formState.isSubmitted });
    }
  }
  return (
    <>
      {asksOwnName && (
        <FormField
          {...fieldProps(form, 'ownName', 'recipient')}
          hint={t('addresses.fields.ownNameHint')}
          autoComplete="name"
          onChangeText={offerAsRecipient}
        />
      )}
      <FormField {...fieldProps(form, 'recipient', 'phone')} autoComplete="name" />
      <FormField {...fieldProps(form, 'phone', 'label')} prefix="+91" inputMode="tel" autoComplete="tel" />
      <FormField {...fieldProps(form, 'label')} hint={t('addresses.fields.labelHint')} />
    </>
  );
}
