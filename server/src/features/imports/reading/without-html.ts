import { compile, type HtmlToTextOptions } from 'html-to-text';

const options = {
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
} satisfies HtmlToTextOptions;

// Made on first use, which keeps it out of every start.
let htmlToText: ReturnType<typeof compile> | undefined;

export function withoutHtml(text: string): string {
  const hasHtml =
    /<\/?(p|br|div|span|ul|ol|li|h\d|b|i|em|strong|a|img|table|meta)\b[^<>]*>|&(#\d+|[a-z]+);/i.test(text);
  return hasHtml ? (htmlToText ??= compile(options))(text).replaceAll('\0', '').trim() : text;
}
