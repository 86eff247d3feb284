import { t } from '@home-saree/domain/text';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { radius, statusColours } from '@/ui/tokens';

/** She parts with the sarees on this word, so it can be read at arm's length. */
export function HandOver() {
  const backgroundColor = useTheme().colours[statusColours.success.fill];
  return (
    <Row role="status" justify="center" padding="lg" style={{ backgroundColor, borderRadius: radius.md }}>
      <Icon icon={CircleCheck} size={28} tone="success" />
      <Text variant="figure" tone="success" style={{ flexShrink: 1 }}>
        {t('visits.handOver')}
      </Text>
    </Row>
  );
}
