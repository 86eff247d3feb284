import { ScrollView, View } from 'react-native';
import { Pressable } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';
import { space, touchTarget } from './tokens';
import { useLayout } from './use-layout';

interface SegmentedTabsProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>) {
  const styles = useStyles();
  const { wide } = useLayout();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.frame}
      contentContainerStyle={styles.grow}
    >
      <View role="tablist" aria-label={label} style={[styles.tabs, styles.grow]}>
        {options.map((option) => {
          const selected = option.value === value;
          return (
            <Pressable
              key={option.value}
              role="tab"
              aria-selected={selected}
              onPress={() => onChange(option.value)}
              style={[styles.tab, !wide && styles.grow, selected && styles.selected]}
            >
              <Text variant="strong" tone={selected ? 'primary' : 'muted'}>
                {option.label}
              </Text>
              {option.count ? (
                <Text variant="small" tone="muted">
                  {option.count}
                </Text>
              ) : null}
            </Pressable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { flexGrow: 0, flexShrink: 0 },
  grow: { flexGrow: 1 },
  tabs: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colours.line },
  tab: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    marginBottom: -1,
    borderBottomWidth: 2,
    borderColor: 'transparent',
    outlineOffset: -2,
  },
  selected: { borderColor: colours.primary },
}));
