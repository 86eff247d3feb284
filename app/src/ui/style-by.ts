import { StyleSheet, type TextStyle, type ViewStyle } from 'react-native';

/**
 * A style that depends on one of a few values, built once for each. On the web it becomes a class, where a style
 * written in place is worked out again for every element.
 */
export function styleBy<Value, Style extends ViewStyle | TextStyle>(build: (value: Value) => Style) {
  const styles = new Map<Value, Style>();
  return (value: Value | undefined): Style | undefined => {
    if (value === undefined) return undefined;
    if (!styles.has(value)) styles.set(value, StyleSheet.create({ only: build(value) }).only);
    return styles.get(value);
  };
}
