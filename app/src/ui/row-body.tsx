import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './tokens';

/** A row's words with something after them, which drops beneath when it would squeeze the words. */
export function RowBody({ children, trailing }: { children: ReactNode; trailing?: ReactNode }) {
  if (!trailing) return <View style={styles.alone}>{children}</View>;
  return (
    <View style={styles.body}>
      <View style={styles.words}>{children}</View>
      <View style={styles.trailing}>{trailing}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  alone: { flex: 1 },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    rowGap: space.xs,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: '55%' },
  trailing: { maxWidth: '100%' },
});
