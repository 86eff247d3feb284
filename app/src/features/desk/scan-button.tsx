import type { TaggedSaree } from '@home-saree/domain/contract';
import { td } from '@home-saree/domain/text/desk';
import { useMutation } from '@tanstack/react-query';
import ScanQrCode from 'lucide-react-native/icons/scan-qr-code';
import { useRef, useState } from 'react';
import { api } from '@/lib/api';
import { QrCamera } from '@/platform/qr-camera';
import { IconButton } from '@/ui/icon-button';
import { Notice } from '@/ui/notice';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

export function useTagLookUp(onFound: (saree: TaggedSaree) => void) {
  return useMutation({
    mutationFn: (code: string) => api('GET /tags', { query: { code } }),
    onSuccess: onFound,
  });
}

/** Reads one tag with the camera. A plug-in scanner needs none of this: it types the code and Enter. */
export function ScanButton({ onScan, disabled }: { onScan: (code: string) => void; disabled?: boolean }) {
  const [state, setState] = useState<'closed' | 'looking' | 'unavailable'>('closed');
  // The camera may read the tag several times before the sheet has closed.
  const hasRead = useRef(false);

  function open() {
    hasRead.current = false;
    setState('looking');
  }
  function read(code: string) {
    if (hasRead.current) return;
    hasRead.current = true;
    setState('closed');
    onScan(code);
  }
  return (
    <>
      <IconButton icon={ScanQrCode} label={td('tags.scan')} disabled={disabled} onPress={open} />
      <Sheet open={state !== 'closed'} onClose={() => setState('closed')} title={td('tags.scan')}>
        {state === 'unavailable' ? (
          <Notice tone="warning" message={td('tags.noCamera')} />
        ) : (
          <>
            <QrCamera onRead={read} onUnavailable={() => setState('unavailable')} />
            <Text tone="muted">{td('tags.scanHelp')}</Text>
          </>
        )}
      </Sheet>
    </>
  );
}
