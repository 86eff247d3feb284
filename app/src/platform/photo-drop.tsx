import type { PhotoDropProps } from './types';

/** A phone has nowhere to drag files from. */
export const PhotoDrop: (props: PhotoDropProps) => null = () => null;
