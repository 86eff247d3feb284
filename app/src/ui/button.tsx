import { useId } from 'react';
import { ActivityIndicator, View, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconComponent } from './icon';
import { Pressable, type Action } from './pressable';
import { Text } from './text';
import { makeStyles, useTheme } from './theme';
import { radius, space, touchTarget } from './tokens';
import { useLayout } from './use-layout';

const inks = { primary: 'onPrimary', secondary: 'primary', quiet: 'primary', danger: 'danger' } as const;

export interface LabelledAction extends Action {
  label: string;
}

export interface ButtonProps extends LabelledAction {
  variant?: keyof typeof inks;
  size?: 'regular' | 'big';
  icon?: IconComponent;
  busy?: boolean;
  disabled?: boolean;
  /** Disables the button and says why beneath it. */
  disabledReason?: string | null;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  'aria-label'?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button(props: ButtonProps) {
  const {
    label,
    variant = 'primary',
    size,
    icon,
    busy,
    disabled,
    disabledReason,
    grow,
    style,
    ...rest
  } = props;
  const styles = useStyles();
  const { colours } = useTheme();
  // With large text, the label needs the icon's room.
  const { cramped } = useLayout();
  const reasonId = useId();
  const unavailable = disabled || Boolean(disabledReason);
  const ink = unavailable ? 'muted' : inks[variant];
  return (
    <View style={[styles.frame, grow && styles.grow, style]}>
      <Pressable
        {...rest}
        disabled={unavailable || busy}
        aria-busy={busy}
        aria-describedby={disabledReason ? reasonId : undefined}
        accessibilityHint={disabledReason ?? undefined}
        feedback={variant === 'primary' ? 'fade' : 'wash'}
        style={[
          styles.button,
          styles[variant],
          size === 'big' && styles.big,
          unavailable && variant !== 'quiet' && styles.unavailable,
        ]}
      >
        {busy ? (
          <ActivityIndicator aria-hidden color={colours[ink]} />
        ) : (
          icon && !cramped && <Icon icon={icon} size={size === 'big' ? 24 : 20} tone={ink} />
        )}
        <Text variant="strong" tone={ink} align="center" style={size === 'big' && styles.bigLabel}>
          {label}
        </Text>
      </Pressable>
      {disabledReason ? (
        <Text id={reasonId} variant="small" tone="muted" align="center">
          {disabledReason}
        </Text>
      ) : null}
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { gap: space.xs, maxWidth: '100%' },
  // From the label's own width, so that with large text a row of buttons wraps before a word breaks.
  grow: { flexGrow: 1, flexShrink: 1 },
  button: {
    minHeight: touchTarget,
    minWidth: touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: 'transparent',
    outlineOffset: 2,
  },
  primary: { backgroundColor: colours.primary },
  secondary: { borderColor: colours.primary },
  quiet: { paddingHorizontal: space.sm },
  danger: { borderColor: colours.danger },
  unavailable: { backgroundColor: colours.sunken, borderColor: colours.line },
  big: { minHeight: 64 },
  bigLabel: { fontSize: 21, lineHeight: 30 },
}));
