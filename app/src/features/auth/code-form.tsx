import { codePattern, formatPhone, withoutSeparators } from '@home-saree/domain/rules/patterns';
import { t } from '@home-saree/domain/text';
import { yupResolver } from '@hookform/resolvers/yup';
import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { useSetAtom } from 'jotai';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { object, string } from 'yup';
import { api } from '@/lib/api';
import { hasCode } from '@/lib/api-error';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-field';
import { useHardwareBack } from '@/ui/host';
import { Notice } from '@/ui/notice';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { ResendButton } from './resend-button';
import { signInError } from './sign-in-error';
import { demoCodeAtom, signInTo } from './sign-in-state';
import { useSendCode, type SentCode } from './use-send-code';

const schema = object({
  code: string()
    .defined()
    .transform(withoutSeparators)
    .matches(codePattern, () => t('auth.codeInvalid')),
});

interface CodeFormProps {
  sent: SentCode;
  onResent: (sent: SentCode) => void;
  onChangeNumber: () => void;
}

export function CodeForm({ sent: { phone, resendAtMs, delivery }, onResent, onChangeNumber }: CodeFormProps) {
  const { next } = useLocalSearchParams();
  const { control, handleSubmit, reset } = useForm({
    resolver: yupResolver(schema),
    defaultValues: { code: '' },
  });
  const verify = useMutation({
    mutationFn: async (code: string) =>
      signInTo(await api('POST /auth/verify', { body: { phone, code } }), next),
  });
  const resend = useSendCode((again) => {
    reset();
    onResent(again);
  });
  useHardwareBack(onChangeNumber);
  const setDemoCode = useSetAtom(demoCodeAtom);
  useEffect(() => () => setDemoCode(undefined), [setDemoCode]);

  function submit() {
    if (verify.isPending) return;
    resend.reset();
    void handleSubmit(({ code }) => verify.mutate(code))();
  }

  const aboutCode = hasCode(verify.error, 'code_incorrect', 'code_expired', 'code_guess_limit');
  const failure = resend.error ?? (aboutCode ? null : verify.error);
  return (
    <Stack gap="lg">
      <Stack gap="xxs">
        <Text variant="title" level={1}>
          {t('auth.codeTitle')}
        </Text>
        {delivery !== 'unsent' && (
          <Text tone="muted">
            {t(delivery === 'sent' ? 'auth.codeSent' : 'auth.codeOnlyToAccounts', {
              phone: formatPhone(phone),
            })}
          </Text>
        )}
      </Stack>
      <FormField
        control={control}
        name="code"
        label={t('auth.code')}
        error={aboutCode ? verify.error?.message : undefined}
        hint={resend.isSuccess && delivery === 'sent' ? t('auth.resent') : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="done"
        style={styles.code}
        onChangeText={(code) => {
          if (verify.isError) verify.reset();
          if (schema.isValidSync({ code })) submit();
        }}
        onSubmitEditing={submit}
      />
      {failure && <Notice tone="danger" message={signInError(failure)} />}
      <Stack gap="xs">
        <Button label={t('auth.signIn')} busy={verify.isPending} onPress={submit} />
        <Row justify="space-between" gap="none" wrap style={styles.choices}>
          <Button variant="quiet" label={t('auth.changeNumber')} onPress={onChangeNumber} />
          <ResendButton
            key={resendAtMs}
            atMs={resendAtMs}
            busy={resend.isPending}
            onPress={() => {
              verify.reset();
              resend.mutate(phone);
            }}
          />
        </Row>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: 24, letterSpacing: space.sm, textAlign: 'center' },
  choices: { marginHorizontal: -space.sm },
});
