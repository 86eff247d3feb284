import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  uri?: string;
  /** Keeps every pixel in memory, for zooming in. */
  fullSize?: boolean;
  onLoad?: (size: { width: number; height: number }) => void;
  onError?: () => void;
}

/** Covers its parent, which names it for screen readers. Given another address, it never shows the last picture. */
export function Picture({ uri, fullSize, onLoad, onError }: PictureProps) {
  return (
    <Image
      source={{ uri }}
      recyclingKey={uri}
      alt=""
      cachePolicy="memory-disk"
      allowDownscaling={!fullSize}
      onLoad={({ source }) => onLoad?.(source)}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fetches pictures now, so that they show later with no connection. */
export function keepPictures(uris: string[]): void {
  void Image.prefetch(uris, 'disk');
}
