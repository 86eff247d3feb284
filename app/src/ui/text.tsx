import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fonts } from './fonts';
import { useTheme } from './theme';

export const textStyles = StyleSheet.create({
  display: { fontFamily: fonts.heading, fontSize: 34, lineHeight: 42 },
  title: { fontFamily: fonts.heading, fontSize: 24, lineHeight: 31 },
  heading: { fontFamily: fonts.heading, fontSize: 20, lineHeight: 27 },
  figure: { fontFamily: fonts.strong, fontSize: 24, lineHeight: 34 },
  body: { fontFamily: fonts.regular, fontSize: 17, lineHeight: 25 },
  strong: { fontFamily: fonts.strong, fontSize: 17, lineHeight: 25 },
  small: { fontFamily: fonts.regular, fontSize: 15, lineHeight: 22 },
  label: { fontFamily: fonts.strong, fontSize: 15, lineHeight: 22 },
  caption: { fontFamily: fonts.regular, fontSize: 13, lineHeight: 19 },
  eyebrow: {
    fontFamily: fonts.strong,
    fontSize: 13,
    lineHeight: 19,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
});

export type TextTone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'success' | 'warning' | 'danger' | 'info';

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Makes this a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({ variant = 'body', tone = 'text', align, level, style, children, ...rest }: TextProps) {
  const { colours } = useTheme();
  const { fontFamily, fontSize } = textStyles[variant];
  // Type that is already large grows less, so that a long word still fits a small phone.
  const large = fontSize >= textStyles.title.fontSize;
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={large ? 1.5 : undefined}
      style={[
        textStyles[variant],
        styles.wrap,
        { color: colours[tone] },
        align && { textAlign: align },
        style,
      ]}
      {...rest}
    >
      {fontFamily === fonts.heading && typeof children === 'string' ? withPlainFigures(children) : children}
    </NativeText>
  );
}

/** Marcellus has no rupee sign and its zero reads as a letter O, so figures in a heading are set in Mukta. */
function withPlainFigures(words: string) {
  const parts = words.split(/(₹?\d(?:[\d,.]*\d)?)/);
  if (parts.length === 1) return words;
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <NativeText key={index} style={styles.figures}>
        {part}
      </NativeText>
    ),
  );
}

const styles = StyleSheet.create({
  wrap: { flexShrink: 1, maxWidth: '100%' },
  figures: { fontFamily: fonts.regular },
});
