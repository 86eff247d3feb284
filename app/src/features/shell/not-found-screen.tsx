import { t } from '@home-saree/domain/text';
import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import { EmptyState } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';

export function NotFoundScreen() {
  return (
    <Screen>
      <Stack grow justify="center">
        <EmptyState
          icon={Signpost}
          title={t('shell.notFound.title')}
          message={t('shell.notFound.message')}
          action={{ label: t('shell.goHome'), variant: 'primary', onPress: () => router.replace('/') }}
        />
      </Stack>
    </Screen>
  );
}
