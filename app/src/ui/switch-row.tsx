import { View } from 'react-native';
import { Detail } from './detail';
import { Pressable } from './pressable';
import { Stack } from './stack';
import { Text } from './text';
import { makeStyles } from './theme';
import { space, touchTarget } from './tokens';

interface SwitchRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch, so it is drawn here: a native Switch inside it would be a second control. */
export function SwitchRow({ label, detail, value, onChange, disabled }: SwitchRowProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      feedback="fade"
      style={styles.row}
    >
      <Stack gap="none" grow>
        <Text>{label}</Text>
        <Detail>{detail}</Detail>
      </Stack>
      <View style={[styles.track, value && styles.trackOn, disabled && styles.disabled]}>
        <View style={[styles.thumb, value && styles.thumbOn]} />
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    minHeight: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: space.xs,
    outlineOffset: space.xs,
  },
  track: {
    width: 48,
    padding: 3,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colours.outline,
    backgroundColor: colours.surface,
  },
  trackOn: { alignItems: 'flex-end', borderColor: colours.primary, backgroundColor: colours.primary },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colours.outline },
  thumbOn: { backgroundColor: colours.onPrimary },
  disabled: { opacity: 0.45 },
}));
