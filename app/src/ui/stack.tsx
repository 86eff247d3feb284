import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { styleBy } from './style-by';
import { space, type Space } from './tokens';

export interface StackProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the room that its siblings leave. */
  grow?: boolean;
}

// Not `gap`, which as a class could outrank a caller's `rowGap`.
const spaced = styleBy((gap: Space) => ({ rowGap: space[gap], columnGap: space[gap] }));
const padded = styleBy((padding: Space) => ({ padding: space[padding] }));
const aligned = styleBy((alignItems: StackProps['align']) => ({ alignItems }));
const justified = styleBy((justifyContent: StackProps['justify']) => ({ justifyContent }));
const styles = StyleSheet.create({ grow: { flex: 1 } });

export function Stack({ gap = 'md', padding, align, justify, grow, style, ...rest }: StackProps) {
  return (
    <View
      style={[spaced(gap), aligned(align), justified(justify), padded(padding), grow && styles.grow, style]}
      {...rest}
    />
  );
}
