import type { ComponentChildren } from 'preact';
import { renderToString } from 'preact-render-to-string';

const baseStyle = `
@page { size: A4; margin: 14mm }
* { box-sizing: border-box }
body { margin: 0; color: #000; font: 10.5pt/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
h1, h2, p { margin: 0 }
h1 { font: 20pt Georgia, serif }
h2 { font-size: 8.5pt; letter-spacing: .08em; text-transform: uppercase; color: #444 }
header, .columns { display: flex; justify-content: space-between; gap: 10mm; margin-bottom: 6mm }
header { border-bottom: 1.5pt solid #6e1229; padding-bottom: 4mm }
.columns > * { flex: 1 }
table { width: 100%; border-collapse: collapse; margin-bottom: 6mm }
th, td { padding: 1.6mm; border-bottom: .5pt solid #bbb; text-align: left; vertical-align: top }
th { font-size: 8.5pt; overflow-wrap: normal }
tr { break-inside: avoid }
.figure { text-align: right; white-space: nowrap }
.large { font-size: 14pt }`;

/** A page for paper. It loads nothing, so the app can print it as it is. */
export function printed(title: string, body: ComponentChildren, style = ''): string {
  return `<!doctype html>${renderToString(
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>{title}</title>
        <style dangerouslySetInnerHTML={{ __html: baseStyle + style }} />
      </head>
      <body>{body}</body>
    </html>,
  )}`;
}
