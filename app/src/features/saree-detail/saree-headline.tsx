import type { ListedSaree } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { View } from 'react-native';
import { stockWords } from '@/features/sarees';
import { Badge } from '@/ui/badge';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { useLayout } from '@/ui/use-layout';

export function SareeHeadline({ saree }: { saree: ListedSaree }) {
  const { wide } = useLayout();
  return (
    <Stack gap={wide ? 'md' : 'xxs'}>
      <Text variant={wide ? 'display' : 'title'} level={1}>
        {saree.name}
      </Text>
      <Row justify="space-between" wrap>
        <Row gap="sm" align="baseline" wrap style={{ flexShrink: 1 }}>
          <Text variant="figure">{formatRupees(saree.pricePaise)}</Text>
          <Text variant="caption" tone="muted">
            {t('catalog.saree.includesGst')}
          </Text>
        </Row>
        <View role="status">
          <Badge {...stockWords(saree)} />
        </View>
      </Row>
    </Stack>
  );
}
