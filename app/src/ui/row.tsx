import { Stack, type StackProps } from './stack';

export function Row({ wrap, align = 'center', style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack align={align} style={[{ flexDirection: 'row' }, wrap && { flexWrap: 'wrap' }, style]} {...rest} />
  );
}
