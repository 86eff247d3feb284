import type { LucideIcon } from 'lucide-react-native';
import { useTheme } from './theme';
import type { ColourName } from './tokens';

/** Import each from its own file, as `lucide-react-native/icons/heart`: the package's index holds them all. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  size?: number;
  tone?: ColourName;
  filled?: boolean;
}

const whole = { flexShrink: 0 };

/** Decoration only: the control or text beside it carries the meaning. */
export function Icon({ icon: Glyph, size = 22, tone = 'text', filled }: IconProps) {
  const colour = useTheme().colours[tone];
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colour}
      fill={filled ? colour : 'none'}
      strokeWidth={size > 32 ? 1 : 1.6}
      style={whole}
    />
  );
}
