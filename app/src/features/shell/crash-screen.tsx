import { t } from '@home-saree/domain/text';
import { reloadAppAsync } from 'expo';
import { router, type ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplash } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useEffect } from 'react';
import { clearFirstPaint } from '@/platform/page';
import { Button } from '@/ui/button';
import { Display } from '@/ui/display';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  useEffect(() => hideSplash(), []);
  useEffect(clearFirstPaint, []);

  function goHome() {
    router.replace('/');
    void retry();
  }

  return (
    // The root layout, which has one, may be what failed.
    <Display>
      <Screen>
        <Stack grow justify="center" align="center" gap="none" role="alert">
          <EmptyState
            icon={CircleAlert}
            title={t('shell.crash.title')}
            message={t('shell.crash.message')}
            // Drawing it again would not do: React remembers a screen whose code failed to download.
            action={{
              label: t('shell.crash.reload'),
              variant: 'primary',
              onPress: () => void reloadAppAsync(),
            }}
          />
          <Button variant="quiet" label={t('shell.goHome')} onPress={goHome} />
        </Stack>
      </Screen>
    </Display>
  );
}
