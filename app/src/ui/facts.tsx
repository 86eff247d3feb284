import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './text';
import { makeStyles } from './theme';
import { space } from './tokens';
import { useLayout } from './use-layout';

/** Rows without a value are left out. */
export function Facts({ rows }: { rows: readonly { label: string; value: ReactNode }[] }) {
  const styles = useStyles();
  const { cramped } = useLayout();
  return (
    <View>
      {rows
        .filter(({ value }) => value || value === 0)
        .map(({ label, value }, index) => (
          <View key={label} style={[styles.row, !cramped && styles.beside, index > 0 && styles.divider]}>
            <Text tone="muted" style={!cramped && styles.label}>
              {label}
            </Text>
            <View style={!cramped && styles.value}>
              {typeof value === 'object' ? value : <Text selectable>{value}</Text>}
            </View>
          </View>
        ))}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { paddingVertical: space.sm },
  beside: { flexDirection: 'row', gap: space.md },
  divider: { borderTopWidth: 1, borderColor: colours.line },
  label: { width: '34%', maxWidth: 180 },
  value: { flex: 1 },
}));
