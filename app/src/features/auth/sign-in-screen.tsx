import { useLayoutEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LanguageChoice } from '@/features/language';
import { useLanguage } from '@/lib/language';
import { clearFirstPaint } from '@/platform/page';
import { KeyboardFrame } from '@/ui/keyboard-frame';
import { Stack } from '@/ui/stack';
import { CodeForm } from './code-form';
import { PhoneForm } from './phone-form';
import { SignInFrame } from './sign-in-frame';
import type { SentCode } from './use-send-code';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const [sent, setSent] = useState<SentCode>();
  const [lastPhone, setLastPhone] = useState('');
  // Redrawn in place, so that what she has typed stays.
  useLanguage();
  useLayoutEffect(clearFirstPaint, []);

  function changeNumber() {
    setLastPhone(sent?.phone ?? '');
    setSent(undefined);
  }

  return (
    <KeyboardFrame>
      <SignInFrame bottomInset={insets.bottom}>
        <Stack gap="lg">
          <LanguageChoice />
          {sent ? (
            <CodeForm sent={sent} onResent={setSent} onChangeNumber={changeNumber} />
          ) : (
            <PhoneForm phone={lastPhone} onSent={setSent} />
          )}
        </Stack>
      </SignInFrame>
    </KeyboardFrame>
  );
}
