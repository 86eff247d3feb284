import { useLayoutEffect, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearFirstPaint } from '@/platform/page';
import { KeyboardFrame } from '@/ui/keyboard-frame';
import { CodeForm } from './code-form';
import { PhoneForm } from './phone-form';
import { SignInFrame } from './sign-in-frame';
import type { SentCode } from './use-send-code';

export function SignInScreen() {
  const insets = useSafeAreaInsets();
  const [sent, setSent] = useState<SentCode>();
  const [lastPhone, setLastPhone] = useState('');
  useLayoutEffect(clearFirstPaint, []);

  function changeNumber() {
    setLastPhone(sent?.phone ?? '');
    setSent(undefined);
  }

  return (
    <KeyboardFrame>
      <SignInFrame bottomInset={insets.bottom}>
        {sent ? (
          <CodeForm sent={sent} onResent={setSent} onChangeNumber={changeNumber} />
        ) : (
          <PhoneForm phone={lastPhone} onSent={setSent} />
        )}
      </SignInFrame>
    </KeyboardFrame>
  );
}
