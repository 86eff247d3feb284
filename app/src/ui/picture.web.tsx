import type { PictureProps } from './picture';

const covering = { position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' } as const;

export function Picture({ uri, onLoad, onError }: PictureProps) {
  return (
    <img
      key={uri}
      loading="lazy"
      decoding="async"
      src={uri}
      alt=""
      draggable={false}
      onLoad={({ currentTarget: { naturalWidth, naturalHeight } }) =>
        onLoad?.({ width: naturalWidth, height: naturalHeight })
      }
      onError={({ currentTarget }) => {
        // Or the browser would draw its mark for a broken picture over what lies beneath.
        currentTarget.hidden = true;
        onError?.();
      }}
      style={covering}
    />
  );
}

/** The service worker keeps each one as it passes. */
export function keepPictures(uris: string[]): void {
  for (const uri of uris) new Image().src = uri;
}
