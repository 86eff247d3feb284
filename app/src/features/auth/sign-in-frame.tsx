import { t } from '@home-saree/domain/text';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { Wordmark } from '@/ui/wordmark';
import { silk, SilkPanel } from './silk-panel';

/** All of the sign-in screen but its form. The web build also draws it into the page, so it holds no state. */
export function SignInFrame({ bottomInset = 0, children }: { bottomInset?: number; children: ReactNode }) {
  const { wide } = useLayout();
  return (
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
      <View style={[styles.side, wide && styles.wideSide, { paddingBottom: space.xl + bottomInset }]}>
        <Stack gap="xxxl" style={styles.form}>
          {wide && <Wordmark size="big" />}
          {children}
        </Stack>
      </View>
    </ScrollView>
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
