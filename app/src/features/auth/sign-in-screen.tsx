import { t } from '@home-saree/domain/text';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { KeyboardFrame } from '@/ui/keyboard-frame';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { Wordmark } from '@/ui/wordmark';
import { CodeForm } from './code-form';
import { PhoneForm } from './phone-form';
import { silk, SilkPanel } from './silk-panel';
import type { SentCode } from './use-send-code';

export function SignInScreen() {
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const [sent, setSent] = useState<SentCode>();
  const [lastPhone, setLastPhone] = useState('');

  function changeNumber() {
    setLastPhone(sent?.phone ?? '');
    setSent(undefined);
  }

  return (
    <KeyboardFrame>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.page, wide && styles.beside]}
      >
        <SilkPanel borderScale={wide ? 1.75 : 0.75} style={wide ? styles.wideCloth : styles.page}>
          <Stack gap={wide ? 'xl' : 'sm'} justify="center" style={wide ? styles.wideWelcome : styles.welcome}>
            {!wide && (
              <Text variant="eyebrow" style={styles.ink}>
                {t('ui.brand')}
              </Text>
            )}
            <Text variant="display" style={[styles.ink, wide && styles.wideHeadline]}>
              {t('auth.headline')}
            </Text>
            <Text variant={wide ? 'body' : 'small'} style={[styles.ink, wide && styles.widePromise]}>
              {t('auth.promise')}
            </Text>
          </Stack>
        </SilkPanel>
        <View style={[styles.side, wide && styles.wideSide, { paddingBottom: space.xl + insets.bottom }]}>
          <Stack gap="xxxl" style={styles.form}>
            {wide && <Wordmark size="big" />}
            {sent ? (
              <CodeForm sent={sent} onResent={setSent} onChangeNumber={changeNumber} />
            ) : (
              <PhoneForm phone={lastPhone} onSent={setSent} />
            )}
          </Stack>
        </View>
      </ScrollView>
    </KeyboardFrame>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  beside: { flexDirection: 'row' },
  wideCloth: { flex: 5 },
  welcome: { flexGrow: 1, paddingHorizontal: space.xl, paddingVertical: space.lg },
  wideWelcome: { flexGrow: 1, alignSelf: 'center', width: '100%', maxWidth: 660, padding: space.xxxl },
  ink: { color: silk.ink },
  wideHeadline: { fontSize: 60, lineHeight: 68 },
  widePromise: { fontSize: 21, lineHeight: 31, maxWidth: 460 },
  side: { alignItems: 'center', padding: space.xl },
  wideSide: { flex: 4, justifyContent: 'center' },
  form: { width: '100%', maxWidth: 380 },
});
