import { Stack } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { DemoStrip } from '@/features/demo';
import { useSignedInCode } from '@/features/signed-in';
import { useUser } from '@/lib/session-state';
import { clearFirstPaint } from '@/platform/page';
import { useAfterFirstFrame } from '@/ui/after-first-frame';
import { QueryView } from '@/ui/query-view';
import { makeStyles } from '@/ui/theme';
import { useLayout } from '@/ui/use-layout';
import { OfflineBanner } from './offline-banner';
import { PageTitle } from './page-title';
import { RoleGuard } from './role-guard';
import { StackLayout } from './stack-layout';

/** What surrounds every screen. It is mounted afresh for each account. */
export function AppFrame() {
  const styles = useStyles();
  const user = useUser();
  const { wide } = useLayout();
  const insets = useSafeAreaInsets();
  const belowStatusBar = useMemo(() => ({ ...insets, top: 0 }), [insets]);
  const code = useSignedInCode(Boolean(user));
  const parts = user && code.data;
  const ready = !user || parts;
  useEffect(() => hideSplash(), []);

  // A navigator that replaces another in one render inherits its screens. After a render without one it
  // starts from sign-in, whose guard sends the new account to its own first screen.
  const navigating = useAfterFirstFrame();

  const hasSomethingToShow = Boolean((parts && navigating) || code.error);
  useLayoutEffect(() => {
    if (hasSomethingToShow) clearFirstPaint();
  }, [hasSomethingToShow]);

  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <PageTitle />
      <DemoStrip />
      {parts && wide && user.role === 'shopper' && <parts.Masthead />}
      <OfflineBanner />
      {!ready && (
        <QueryView query={code} inset>
          {() => null}
        </QueryView>
      )}
      {ready && navigating && (
        <View role="main" style={styles.frame}>
          <SafeAreaInsetsContext value={belowStatusBar}>
            <StackLayout
              screenLayout={({ route, children }) => <RoleGuard route={route.name}>{children}</RoleGuard>}
            >
              <Stack.Screen name="sign-in" />
            </StackLayout>
          </SafeAreaInsetsContext>
          {parts && <parts.PushListener />}
          {parts && user.role !== 'shopper' && <parts.StepSender />}
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({ frame: { flex: 1, backgroundColor: colours.ground } }));
