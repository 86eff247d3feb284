import { StyleSheet, View } from 'react-native';
import { Text } from './text';
import { useTheme } from './theme';
import { radius, space, statusColours, type StatusTone } from './tokens';

export function Badge({ label, tone = 'neutral' }: { label: string; tone?: StatusTone }) {
  const { colours } = useTheme();
  const { ink, fill } = statusColours[tone];
  // The outer row lets the badge hug its text in a column and still be centred in a row.
  return (
    <View style={styles.frame}>
      <View style={[styles.badge, { backgroundColor: colours[fill] }]}>
        <Text variant="label" tone={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexDirection: 'row', maxWidth: '100%' },
  badge: { flexShrink: 1, paddingHorizontal: space.sm, paddingVertical: space.xxs, borderRadius: radius.sm },
  label: { fontSize: 14, lineHeight: 20 },
});
