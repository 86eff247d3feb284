export interface Point {
  x: number;
  y: number;
}

/** The picture's scale, and how far its centre is from the centre of the frame. */
interface Zoom extends Point {
  scale: number;
}

interface Size {
  width: number;
  height: number;
}

export const unzoomed: Zoom = { scale: 1, x: 0, y: 0 };
export const maxScale = 5;

const clamp = (value: number, min: number, max: number) => Math.min(Math.max(value, min), max);

/** The largest picture of this shape that fits in the frame. */
export function fitted(aspect: number, frame: Size): Size {
  const width = Math.min(frame.width, frame.height * aspect);
  return { width, height: width / aspect };
}

export interface Move {
  factor?: number;
  /** Points in the frame. The cloth under `from` ends up under `to`; both default to the centre. */
  from?: Point;
  to?: Point;
}

/** Scales and pans, but never pulls an edge of the picture further in than the frame's. */
export function moved(zoom: Zoom, move: Move, picture: Size, frame: Size): Zoom {
  const centre = { x: frame.width / 2, y: frame.height / 2 };
  const { factor = 1, from = centre, to = from } = move;
  const scale = clamp(zoom.scale * factor, 1, maxScale);
  const along = (axis: keyof Point, side: keyof Size) => {
    const slack = Math.max(0, (picture[side] * scale - frame[side]) / 2);
    const reach = from[axis] - centre[axis] - zoom[axis];
    return clamp(to[axis] - centre[axis] - (reach * scale) / zoom.scale, -slack, slack);
  };
  return { scale, x: along('x', 'width'), y: along('y', 'height') };
}
