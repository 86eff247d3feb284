import type { CatalogImport } from '@home-saree/domain/contract';
import { td } from '@home-saree/domain/text/desk';
import { View } from 'react-native';
import { Panel } from '@/ui/panel';
import { Row } from '@/ui/row';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius } from '@/ui/tokens';

export function ImportProgress({ status, done, total }: CatalogImport) {
  const styles = useStyles();
  const title = td(`imports.statuses.${status}`);
  const percent = total === 0 ? 0 : Math.round((100 * done) / total);
  return (
    <Panel>
      <Row justify="space-between" wrap>
        <Text variant="strong">{title}</Text>
        <Text tone="muted">{td('imports.progress', { done, total })}</Text>
      </Row>
      <View
        role="progressbar"
        aria-label={title}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.bar, { width: `${percent}%` }]} />
      </View>
      <Text variant="small" tone="muted">
        {td('imports.keepsGoing')}
      </Text>
    </Panel>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  track: { height: 8, borderRadius: radius.sm, overflow: 'hidden', backgroundColor: colours.line },
  bar: { height: '100%', backgroundColor: colours.primary },
}));
