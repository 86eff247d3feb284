// Finishes the page that Expo exports, so that a first visit sees the sign-in screen before any script has
// arrived, and downloads nothing that only the screens behind it need.
import { build } from 'esbuild';
import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { compileFunction } from 'node:vm';

async function bundle(entry, options) {
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    write: false,
    jsx: 'automatic',
    resolveExtensions: ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.js'],
    logLevel: 'warning',
    ...options,
  });
  return outputFiles[0].text.trim();
}

/** The app's own components, made to run in Node. A font file stands for its address in the build. */
async function loadPainter(urls) {
  const fonts = {
    name: 'fonts',
    setup(plugin) {
      plugin.onLoad({ filter: /\.ttf$/ }, ({ path }) => ({
        contents: JSON.stringify(urls.find((url) => url.includes(`/${basename(path, '.ttf')}.`)) ?? null),
        loader: 'json',
      }));
      plugin.onResolve({ filter: /^expo-font$/ }, ({ path }) => ({ path, namespace: 'unused' }));
      plugin.onLoad({ filter: /./, namespace: 'unused' }, () => ({ contents: 'exports.FontDisplay = {}' }));
    },
  };
  const code = await bundle('app/page/first-paint.tsx', {
    platform: 'node',
    mainFields: ['module', 'main'],
    alias: { 'react-native': 'react-native-web', 'react-native-svg': './app/src/ui/svg.web.ts' },
    define: { 'process.env.NODE_ENV': '"production"', __DEV__: 'false' },
    plugins: [fonts],
  });
  const module = {};
  compileFunction(code, ['module', 'require'])(module, createRequire(import.meta.url));
  return module.exports;
}

const preload = (url, kind) =>
  `<link rel="preload" href="${url}" as="${kind}"${kind === 'font' ? ' crossorigin' : ''}>`;

function fontTags({ fontFiles, languageFonts }) {
  const faces = [...Object.entries(fontFiles), ...languageFonts].map(
    ([family, url]) => `@font-face{font-family:${family};src:url(${url});font-display:swap}`,
  );
  return `${Object.values(fontFiles)
    .map((url) => preload(url, 'font'))
    .join('')}<style>${faces.join('')}</style>`;
}

// Expo puts these in the page: the map's styles, and the code that the shop's screens share with the desk's.
const neededLater = /<link rel="stylesheet"[^>]*>|<script src="[^"]*\/__common-[^>]*><\/script>/g;
const appScripts = /<script src="([^"]*)" defer><\/script>/g;
const stylePreloads = /<link rel="preload"[^>]* as="style">/g;

/** Writes index.html, and demo.html, which leaves room for the demo's strip. `urls` are those of the build. */
export async function finishWebPage(dir, urls) {
  const exported = readFileSync(join(dir, 'index.html'), 'utf8');
  const later = [
    ...urls
      .filter((url) => /\/(__common|signed-in-screens)-\w+\.js$/.test(url))
      .map((url) => preload(url, 'script')),
    ...exported.match(neededLater),
  ];
  const { drawFirstPaints, styleSheet, ...fonts } = await loadPainter(urls);
  const start = await bundle('app/page/start.ts', { minify: true });

  for (const demo of [false, true]) {
    const pictures = drawFirstPaints(demo).map(
      ({ media, html }) => `<template data-media="${media}"><div id="first-paint">${html}</div></template>`,
    );
    // Under its own id, react-native-web carries on with this sheet.
    const sheet = styleSheet();
    const head = `${fontTags(fonts)}<style id="${sheet.id}">${sheet.textContent}</style>`;
    const body = `${pictures.join('')}<template id="after-sign-in">${later.join('')}</template><script>${start}</script>`;
    const page = exported
      .replace(neededLater, '')
      .replace(stylePreloads, '')
      // app/page/start.ts runs them.
      .replace(appScripts, '<link rel="preload" href="$1" as="script" fetchpriority="low" data-app>')
      .replace('<html', demo ? '<html data-demo' : '<html')
      .replace('</head>', () => `${head}</head>`)
      .replace('</body>', () => `${body}</body>`);
    writeFileSync(join(dir, demo ? 'demo.html' : 'index.html'), page);
  }
}
