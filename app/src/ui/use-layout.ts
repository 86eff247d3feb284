import { useWindowDimensions } from 'react-native';
import { space } from './tokens';

export const wideFrom = 900;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  const wide = width >= wideFrom;
  return {
    width,
    wide,
    gutter: wide ? space.xxl : space.lg,
    /** Text is so large for this screen that things side by side should stack. */
    cramped: width / fontScale < 260,
  };
}
