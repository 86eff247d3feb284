import { compile } from 'html-to-text';

const htmlToText = compile({
  wordwrap: false,
  preserveNewlines: false,
  limits: { maxDepth: 50 },
  selectors: [
    { selector: 'a', options: { ignoreHref: true } },
    { selector: 'img', format: 'skip' },
    { selector: 'ul', options: { itemPrefix: '• ' } },
    { selector: 'tr', format: 'block' },
    { selector: 'td', format: 'inlineSurround', options: { suffix: ' ' } },
    ...[1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, format: 'paragraph' })),
  ],
});

export function withoutHtml(text: string): string {
  const hasHtml =
    /<\/?(p|br|div|span|ul|ol|li|h\d|b|i|em|strong|a|img|table|meta)\b[^<>]*>|&(#\d+|[a-z]+);/i.test(text);
  return hasHtml ? htmlToText(text).replaceAll('\0', '').trim() : text;
}
