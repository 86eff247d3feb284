// What a phone and a browser need done differently. See host.web.ts.
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, type Role, type ViewStyle } from 'react-native';

/** Hides a view while keeping its layout and scroll position. */
export const concealed: ViewStyle = { opacity: 0, pointerEvents: 'none' };

/** The same, for a view that is still being measured. */
export const concealedWhileMeasured: ViewStyle = { ...concealed };

/** Keeps a column in view while the page scrolls, where the host can. */
export const sticky: ViewStyle = {};

/** Props for what may have changed by the next start, so that the picture of Home leaves it blank. */
export const fleeting = {};

export const spaceKeyProps: (role: Role, onPress: () => void) => object = () => ({});

/** Takes over Android's back button while there is a handler and this screen is in front. */
export function useHardwareBack(onBack: (() => void) | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [onBack]),
  );
}
