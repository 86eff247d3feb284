import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Detail } from './detail';
import { Icon } from './icon';
import { Pressable } from './pressable';
import { RowBody } from './row-body';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface ChoiceRowProps {
  role?: 'radio' | 'checkbox';
  selected: boolean;
  onPress: () => void;
  title?: string;
  detail?: string;
  /** Further content under the title. It may not hold controls of its own. */
  children?: ReactNode;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** Disables the row and says why inside it. */
  disabledReason?: string | null;
}

export function ChoiceRow(props: ChoiceRowProps) {
  const {
    role = 'radio',
    selected,
    onPress,
    title,
    detail,
    children,
    leading,
    trailing,
    disabledReason,
  } = props;
  const styles = useStyles();
  const disabled = Boolean(disabledReason);
  return (
    <Pressable
      role={role}
      aria-checked={selected}
      disabled={disabled}
      onPress={onPress}
      feedback={selected ? 'fade' : 'wash'}
      style={[styles.row, selected && styles.selected, disabled && styles.disabled]}
    >
      <View style={[styles.mark, styles[role], selected && styles.markOn, disabled && styles.markDisabled]}>
        {selected &&
          (role === 'radio' ? <View style={styles.dot} /> : <Icon icon={Check} size={18} tone="onPrimary" />)}
      </View>
      {leading}
      <RowBody trailing={trailing}>
        {title ? (
          <Text variant="strong" tone={disabled ? 'muted' : 'text'}>
            {title}
          </Text>
        ) : null}
        <Detail>{detail}</Detail>
        {children}
        <Detail>{disabledReason}</Detail>
      </RowBody>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderWidth: 1,
    borderRadius: radius.md,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primarySoft },
  disabled: { borderColor: colours.sunken, backgroundColor: colours.sunken },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colours.outline,
  },
  radio: { borderRadius: 11 },
  checkbox: { borderRadius: radius.sm },
  markOn: { borderColor: colours.primary, backgroundColor: colours.primary },
  markDisabled: { opacity: 0.4 },
  dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: colours.onPrimary },
}));
