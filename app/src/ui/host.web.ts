import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';
import { space } from './tokens';

/** Slower to turn on and off, since it restyles all that is inside, but quicker to measure in. */
export const concealedWhileMeasured = { visibility: 'hidden' };

// Safari lacks it before version 18.
export const concealed = CSS.supports('content-visibility', 'hidden')
  ? { contentVisibility: 'hidden' }
  : concealedWhileMeasured;

export const sticky = { position: 'sticky', top: space.xl };

export const fleeting = { dataSet: { fleeting: true } };

/** react-native-web presses only buttons with Space; checkboxes, radios, switches and tabs need it too. */
export function spaceKeyProps(role: Role, onPress: () => void): object {
  if (role === 'button' || role === 'link') return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}

export function useHardwareBack(): void {}
