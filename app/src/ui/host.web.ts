import type { KeyboardEvent } from 'react';
import type { Role } from 'react-native';
import { space } from './tokens';

export const concealed = { visibility: 'hidden' };

export const sticky = { position: 'sticky', top: space.xl };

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
