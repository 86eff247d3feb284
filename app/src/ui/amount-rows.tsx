import { formatRupees } from '@home-saree/domain/rules/money';
import { StyleSheet } from 'react-native';
import { Divider } from './divider';
import { Row } from './row';
import { Stack } from './stack';
import { Text } from './text';
import { useLayout } from './use-layout';

interface Amount {
  label: string;
  /** Negative for a credit. */
  paise: number;
  /** Shown in place of the figure, such as "Free". */
  text?: string;
}

function figure({ paise, text }: Amount): string {
  return text ?? formatRupees(paise);
}

export function AmountRows({ rows, total }: { rows: readonly Amount[]; total?: Amount }) {
  const { cramped } = useLayout();
  return (
    <Stack gap="sm">
      {rows.map((row, index) => (
        <Row key={index} align="baseline" justify="space-between" wrap={cramped} accessible>
          <Text tone="muted">{row.label}</Text>
          <Text tone={row.paise < 0 ? 'success' : 'text'} style={styles.figure}>
            {figure(row)}
          </Text>
        </Row>
      ))}
      {total && rows.length > 0 && <Divider tone="gold" />}
      {total && (
        <Row align="baseline" justify="space-between" wrap accessible>
          <Text variant="strong">{total.label}</Text>
          <Text variant="figure">{figure(total)}</Text>
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 0, marginLeft: 'auto' } });
