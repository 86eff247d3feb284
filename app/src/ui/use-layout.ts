import { createContext, use } from 'react';
import { Dimensions } from 'react-native';
import { space } from './tokens';

export const wideFrom = 900;

export function layoutOf({ width, fontScale }: { width: number; fontScale: number }) {
  const wide = width >= wideFrom;
  return {
    width,
    wide,
    gutter: wide ? space.xxl : space.lg,
    /** Text is so large for this screen that things side by side should stack. */
    cramped: width / fontScale < 260,
  };
}

export const LayoutContext = createContext(layoutOf(Dimensions.get('window')));

export const useLayout = () => use(LayoutContext);
