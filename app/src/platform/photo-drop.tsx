import type { PhotoDropProps } from './types';

/** A phone has nowhere to drag files from. */
export function PhotoDrop(_props: PhotoDropProps) {
  return null;
}
