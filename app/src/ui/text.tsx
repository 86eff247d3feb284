import { shownLanguageCode } from '@home-saree/domain/text';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { fonts } from './fonts';
import { shownFont } from './language-fonts';
import { styleBy } from './style-by';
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

interface TextProps extends NativeTextProps {
  variant?: keyof typeof textStyles;
  tone?: TextTone;
  align?: 'left' | 'center' | 'right';
  /** Makes this a heading of that level for screen readers. */
  level?: 1 | 2 | 3;
}

const inked = styleBy((color: string) => ({ color }));
const aligned = styleBy((textAlign: TextProps['align']) => ({ textAlign }));

export function Text({ variant = 'body', tone = 'text', align, level, style, children, ...rest }: TextProps) {
  const { colours } = useTheme();
  const { fontFamily, fontSize } = textStyles[variant];
  // Type that is already large grows less, so that a long word still fits a small phone.
  const large = fontSize >= textStyles.title.fontSize;
  const indic = shownLanguageCode() === 'en' ? undefined : indicStyle(variant, children);
  const isMarcellus = fontFamily === fonts.heading && !indic;
  return (
    <NativeText
      role={level && 'heading'}
      aria-level={level}
      maxFontSizeMultiplier={large ? 1.5 : undefined}
      style={[textStyles[variant], indic, styles.wrap, inked(colours[tone]), aligned(align), style]}
      {...rest}
    >
      {isMarcellus && typeof children === 'string' ? withPlainFigures(children) : children}
    </NativeText>
  );
}

// Latin letters, and punctuation and currency signs.
const onlyLatin = /^[ -\u024f\u2000-\u20cf]*$/;

/** Indian scripts have marks above and below the line and longer words, and spacing breaks their joins. */
function indicStyle(variant: keyof typeof textStyles, words: TextProps['children']) {
  const { fontFamily, fontSize } = textStyles[variant];
  if (fontFamily !== fonts.heading)
    return { fontFamily: shownFont(fontFamily === fonts.strong ? 'strong' : 'regular'), letterSpacing: 0 };
  // A saree's name, or the shop's, keeps its Marcellus.
  if (typeof words === 'string' && onlyLatin.test(words)) return undefined;
  const smaller = Math.round(fontSize / 2 + 9);
  return { fontFamily: shownFont('strong'), fontSize: smaller, lineHeight: Math.round(smaller * 1.5) };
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
  // Without minWidth, a browser lets one long word push its neighbours off the screen.
  wrap: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  figures: { fontFamily: fonts.regular },
});
