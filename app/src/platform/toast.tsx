import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { toast as sonner, Toaster } from 'sonner-native';
import { toastDurationMs } from './toast-duration';
import type { Toast, ToastKind, ToastOptions, ToastRootProps } from './types';

const show =
  (kind: ToastKind) =>
  (message: string, options: ToastOptions = {}) => {
    // The same words twice replace each other instead of piling up.
    const id = `${message}\n${options.description ?? ''}`;
    sonner[kind](message, {
      id,
      description: options.description,
      duration: toastDurationMs(kind, options),
      onPress: () => {
        sonner.dismiss(id);
        options.onPress?.();
      },
    });
  };

export const toast: Toast = { success: show('success'), error: show('error'), info: show('info') };

export function ToastRoot({ colours, fontFamily, children }: ToastRootProps) {
  const text = { color: colours.text, fontFamily, fontWeight: 'normal' } as const;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      {children}
      <Toaster
        position="top-center"
        toastOptions={{
          style: {
            backgroundColor: colours.surface,
            borderColor: colours.line,
            borderWidth: 1,
            borderRadius: 4,
          },
          success: { borderColor: colours.success },
          error: { borderColor: colours.danger },
          titleStyle: { ...text, fontSize: 16, lineHeight: 22 },
          descriptionStyle: { ...text, fontSize: 14, lineHeight: 20 },
        }}
      />
    </GestureHandlerRootView>
  );
}
