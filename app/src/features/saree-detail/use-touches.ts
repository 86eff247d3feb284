import { useRef } from 'react';
import type { GestureResponderEvent, ViewProps } from 'react-native';
import type { Move, Point } from './zoom';

const tapWithin = 12;
const doubleTapMs = 320;
const swipeFrom = 60;

interface Grip extends Point {
  fingers: number;
  spread: number;
}

/** The point between the fingers, and how far apart they are. A mouse counts as one finger. */
function gripOf({ nativeEvent }: GestureResponderEvent): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2,
    y: (first.pageY + second.pageY) / 2,
    fingers: first === second ? 1 : 2,
    spread: Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY),
  };
}

interface Gestures {
  onMove: (move: Move) => void;
  onDoubleTap: (point: Point) => void;
  /** 1 when she pushes the picture to the left, to see the next. */
  onSwipe: (step: 1 | -1) => void;
}

/** Pinch, pan, swipe and double tap, on the responder system that phones and the web share. */
export function useTouches({ onMove, onDoubleTap, onSwipe }: Gestures): ViewProps {
  const stroke = useRef<{ start: Grip; last: Grip; pinched: boolean }>(undefined);
  const tappedAtMs = useRef(-Infinity);

  function regrip(event: GestureResponderEvent) {
    const last = gripOf(event);
    const { start = last, pinched = false } = stroke.current ?? {};
    stroke.current = { start, last, pinched: pinched || last.fingers > 1 };
    return last;
  }

  return {
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      stroke.current = undefined;
      regrip(event);
    },
    onResponderStart: regrip,
    onResponderMove(event) {
      const from = stroke.current?.last;
      const to = regrip(event);
      // A finger landing or lifting shifts the point between them, and that is not a pan.
      if (from?.fingers !== to.fingers) return;
      onMove({ from, to, factor: from.spread > 0 ? to.spread / from.spread : 1 });
    },
    onResponderRelease({ nativeEvent: { timestamp } }) {
      if (!stroke.current || stroke.current.pinched) return;
      const { start, last } = stroke.current;
      const [across, down] = [last.x - start.x, last.y - start.y];
      if (Math.hypot(across, down) < tapWithin) {
        const isSecond = timestamp - tappedAtMs.current < doubleTapMs;
        tappedAtMs.current = isSecond ? -Infinity : timestamp;
        if (isSecond) onDoubleTap(last);
      } else if (Math.abs(across) > Math.max(swipeFrom, Math.abs(down))) onSwipe(across < 0 ? 1 : -1);
    },
  };
}
