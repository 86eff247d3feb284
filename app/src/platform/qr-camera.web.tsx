import { decodeQR } from 'qr/decode.js';
import { useEffect, useEffectEvent, useRef } from 'react';
import type { QrCameraProps } from './types';

const everyMs = 200;

function codeIn(video: HTMLVideoElement): string | undefined {
  const { videoWidth: width, videoHeight: height } = video;
  const canvas = Object.assign(document.createElement('canvas'), { width, height }).getContext('2d');
  if (!canvas || width === 0) return undefined;
  canvas.drawImage(video, 0, 0);
  try {
    return decodeQR(canvas.getImageData(0, 0, width, height));
  } catch {
    // The decoder throws on a picture with no code in it.
    return undefined;
  }
}

/** Calls `onRead` again and again while a code is in view. */
export function QrCamera({ onRead, onUnavailable }: QrCameraProps) {
  const video = useRef<HTMLVideoElement>(null);
  const fail = useEffectEvent(onUnavailable);
  const look = useEffectEvent(() => {
    const code = video.current && codeIn(video.current);
    if (code) onRead(code);
  });

  useEffect(() => {
    const open = async () => {
      const stream = await navigator.mediaDevices.getUserMedia({ video: { facingMode: 'environment' } });
      if (video.current) video.current.srcObject = stream;
      return stream;
    };
    const opened = open().catch(() => fail());
    const timer = setInterval(look, everyMs);
    return () => {
      clearInterval(timer);
      void opened.then((stream) => stream?.getTracks().forEach((track) => track.stop()));
    };
  }, []);

  return (
    <video
      ref={video}
      autoPlay
      muted
      playsInline
      style={{ width: '100%', height: 280, objectFit: 'cover' }}
    />
  );
}
