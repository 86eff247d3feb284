import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Pressable, type Action } from './pressable';
import { Text } from './text';
import { makeStyles } from './theme';
import { radius, space } from './tokens';

interface ChipProps extends Action {
  label: string;
  icon?: IconComponent;
  selected?: boolean;
  /** Without one, the chip is a button or a link. */
  role?: 'radio' | 'checkbox';
  disabled?: boolean;
  'aria-label'?: string;
}

export function Chip({ label, icon, selected = false, ...rest }: ChipProps) {
  const styles = useStyles();
  const tone = selected ? 'primary' : 'text';
  const glyph = icon ?? (selected ? Check : undefined);
  return (
    <Pressable
      {...rest}
      aria-checked={rest.role && selected}
      feedback="fade"
      style={[styles.target, rest.disabled && styles.disabled]}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {glyph && <Icon icon={glyph} size={16} tone={tone} />}
        <Text variant={selected ? 'label' : 'small'} tone={tone}>
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  target: { paddingVertical: space.xs, maxWidth: '100%' },
  chip: {
    minHeight: 40,
    minWidth: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
  selected: { borderColor: colours.primary, backgroundColor: colours.primarySoft },
  disabled: { opacity: 0.45 },
}));
