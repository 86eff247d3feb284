import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect } from 'react';
import type { QrCameraProps } from './types';

/** Calls `onRead` again and again while a code is in view. */
export function QrCamera({ onRead, onUnavailable }: QrCameraProps) {
  const [permission] = useCameraPermissions({ request: true });
  const isRefused = permission?.granted === false;
  useEffect(() => {
    if (isRefused) onUnavailable();
  }, [isRefused, onUnavailable]);

  return (
    permission?.granted && (
      <CameraView
        style={{ height: 280 }}
        barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
        onBarcodeScanned={({ data }) => onRead(data)}
        onMountError={onUnavailable}
      />
    )
  );
}
