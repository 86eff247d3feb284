import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { shopAnswersAtom, useOnline } from '@/lib/connection';
import { apiQuery } from '@/lib/queries';
import { useUser } from '@/lib/session-state';
import { fleeting } from '@/ui/host';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { space } from '@/ui/tokens';

const askAgainMs = 5_000;

export function OfflineBanner() {
  const { colours } = useTheme();
  const online = useOnline();
  const shopAnswers = useAtomValue(shopAnswersAtom);
  const offline = useUser() ? t('shell.offline') : t('shell.offlineSignedOut');
  // Any answer takes the banner down.
  useQuery({ ...apiQuery('GET /health'), enabled: !shopAnswers, refetchInterval: askAgainMs });
  return (
    <View {...fleeting} aria-live="polite">
      {!(online && shopAnswers) && (
        <Row
          gap="sm"
          justify="center"
          style={{
            paddingHorizontal: space.lg,
            paddingVertical: space.xs,
            backgroundColor: colours.warningSoft,
          }}
        >
          <Icon icon={WifiOff} size={16} tone="warning" />
          <Text variant="small" tone="warning" maxFontSizeMultiplier={1.4}>
            {online ? t('shell.unreachable') : offline}
          </Text>
        </Row>
      )}
    </View>
  );
}
