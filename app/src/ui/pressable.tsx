import { Link, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativeProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { spaceKeyProps } from './host';
import { makeStyles } from './theme';

/** What a control does: go somewhere, as a real link on the web, or run something, or both. */
export interface Action {
  href?: Href;
  onPress?: () => void;
}

interface PressableProps extends Action, Omit<NativeProps, 'style' | 'children' | 'onPress'> {
  /** `wash` tints the background. `fade` suits pictures and anything with a fill of its own. */
  feedback?: 'wash' | 'fade';
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

export function Pressable({
  href,
  onPress,
  role = href ? 'link' : 'button',
  style,
  ...rest
}: PressableProps) {
  // The event is dropped, so that a function such as `refetch` can be passed as it is.
  const press = () => onPress?.();
  const keys = rest.disabled ? undefined : spaceKeyProps(role, press);
  const surface = <Surface role={role} onPress={press} look={style} {...keys} {...rest} />;
  if (!href || rest.disabled) return surface;
  return (
    <Link href={href} asChild>
      {surface}
    </Link>
  );
}

interface SurfaceProps extends NativeProps, Pick<PressableProps, 'feedback'> {
  /** Not `style`, which Link would flatten into its own. */
  look: StyleProp<ViewStyle>;
}

function Surface({ look, feedback = 'wash', ...rest }: SurfaceProps) {
  const styles = useStyles();
  return (
    <NativePressable
      {...rest}
      style={({ pressed, hovered }: { pressed: boolean; hovered?: boolean }) => [
        styles.focusRing,
        look,
        hovered && !rest.disabled && styles[`${feedback}Hovered`],
        pressed && styles[`${feedback}Pressed`],
      ]}
    />
  );
}

const useStyles = makeStyles(({ colours }) => ({
  // The browser draws the ring, and only for the keyboard.
  focusRing: { outlineColor: colours.primary },
  washHovered: { backgroundColor: colours.hover },
  washPressed: { backgroundColor: colours.pressed },
  fadeHovered: { opacity: 0.92 },
  fadePressed: { opacity: 0.72 },
}));
