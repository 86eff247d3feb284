import { StyleSheet, View, type ViewProps } from 'react-native';

/** In CSS, because on the web Animated would render again for every frame, in hidden screens too. */
export function Pulse({ still, ...view }: ViewProps & { still: boolean }) {
  return <View {...view} style={!still && styles.pulse} />;
}

const styles = StyleSheet.create({
  pulse: {
    animationKeyframes: [{ '50%': { opacity: 0.5 } }],
    animationDuration: '1600ms',
    animationIterationCount: 'infinite',
  } as object,
});
