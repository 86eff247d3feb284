import { mobilePattern, normalisePhone } from '@home-saree/domain/rules/patterns';
import { t } from '@home-saree/domain/text';
import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';
import { object, string } from 'yup';
import { hasCode } from '@/lib/api-error';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { Notice } from '@/ui/notice';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { signInError } from './sign-in-error';
import { useSendCode, type SentCode } from './use-send-code';

const schema = object({
  phone: string()
    .defined()
    .transform(normalisePhone)
    .matches(mobilePattern, () => t('auth.phoneInvalid')),
});

export function PhoneForm({ phone, onSent }: { phone: string; onSent: (sent: SentCode) => void }) {
  const { control, handleSubmit, setValue } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { phone },
  });
  const send = useSendCode(onSent);
  const submit = () => void handleSubmit((values) => send.mutate(values.phone))();

  const haveCode = hasCode(send.error, 'code_send_limit', 'code_not_sent')
    ? {
        label: t('auth.haveCode'),
        onPress: () => onSent({ phone: send.variables ?? '', resendAtMs: 0, delivery: 'unsent' }),
      }
    : undefined;

  function dropPastedPrefix(typed: string) {
    // "+91" is already drawn before the field.
    const number = normalisePhone(typed);
    if (typed.includes('+') && !number.includes('+')) setValue('phone', number);
  }

  return (
    <Stack gap="lg">
      <Stack gap="xxs">
        <Text variant="title" level={1}>
          {t('auth.title')}
        </Text>
        <Text tone="muted">{t('auth.intro')}</Text>
      </Stack>
      <FormField
        control={control}
        name="phone"
        label={t('auth.phone')}
        prefix="+91"
        inputMode="tel"
        autoComplete="tel"
        enterKeyHint="send"
        onChangeText={dropPastedPrefix}
        onSubmitEditing={submit}
      />
      {send.error && <Notice tone="danger" message={signInError(send.error)} action={haveCode} />}
      <Button label={t('auth.sendCode')} busy={send.isPending} onPress={submit} />
    </Stack>
  );
}
