import { StyleSheet } from 'react-native';
import { Stack, type StackProps } from './stack';

export function Row({ wrap, align = 'center', style, ...rest }: StackProps & { wrap?: boolean }) {
  return <Stack align={align} style={[styles.row, wrap && styles.wrap, style]} {...rest} />;
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, wrap: { flexWrap: 'wrap' } });
