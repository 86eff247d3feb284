export interface DesktopInput {
  /** A factor above 1 zooms in, towards that point of the window. */
  onWheel: (factor: number, point: { x: number; y: number }) => void;
  onKey: (key: string) => void;
}

/** A phone has only touches, and its responder system already hands them all over. */
export const useDesktopInput: (input: DesktopInput) => void = () => undefined;

export const takesGestures: object = {};
