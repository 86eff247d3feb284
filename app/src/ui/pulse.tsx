import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';

/** A view that fades in and out, unless it is `still`. */
export function Pulse({ still, ...view }: ViewProps & { still: boolean }) {
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (still) return;
    const fade = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: 800, useNativeDriver: true, isInteraction: false });
    const pulse = Animated.loop(Animated.sequence([fade(0.5), fade(1)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity, still]);
  return <Animated.View {...view} style={{ opacity }} />;
}
