// Draws the app's icons and splash picture. Run it with: npx tsx scripts/make-icons.ts
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import colours from '../app/assets/colours.json';

const { maroon, gold, ivory } = colours;

// The mark is a suitcase with a saree's pallu falling over it, drawn around the origin of a 100-unit square.
const suitcase = 'M-27-16h54a3 3 0 0 1 3 3v33a3 3 0 0 1-3 3h-54a3 3 0 0 1-3-3v-33a3 3 0 0 1 3-3z';
const handle = 'M-10-16v-6a3 3 0 0 1 3-3h14a3 3 0 0 1 3 3v6';
const pallu = 'M1-17.5h22v45H1z';
const paisley =
  'M11.5 9C7.5 9 5 6.2 5 2.5 5-3 9.5-5 13.5-5.5 16-6 16.5-9 13.5-9.5 17-12 20-8.5 19.7-3.5 19.3 3 17 9 11.5 9z';

const repeat = (count: number, draw: (index: number) => string) =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');
const temples = (x: number, y: number, count: number, width: number) =>
  repeat(count, (index) => `M${x + index * width} ${y}l${width / 2} ${-width}l${width / 2} ${width}z`);

/** `cut` is the colour of whatever shows through the mark. */
function mark(leather: string, silk: string, cut: string): string {
  return `
    <path d="${handle}" fill="none" stroke="${leather}" stroke-width="3"/>
    <path d="${suitcase}" fill="${leather}"/>
    <path d="M-30-6H1M-20-16v39" stroke="${cut}" stroke-width="1.2"/>
    <path d="${pallu}" fill="${silk}" stroke="${cut}" stroke-width="3" paint-order="stroke"/>
    <path d="${paisley}${temples(1, 19, 4, 5.5)}M1 19h22v2.5H1zM1 23.5h22v1H1z" fill="${cut}"/>
    <circle cx="11.5" cy="2.5" r="2.2" fill="${silk}"/>
    <path d="${repeat(6, (index) => `M${2 + index * 4} 27v4.5`)}" stroke="${silk}" stroke-width="1.3" stroke-linecap="round"/>`;
}

const scaled = (scale: number, drawing: string) =>
  `<g transform="scale(${scale}) translate(0 -2.5)">${drawing}</g>`;
const square = (fill: string) => `<rect x="-50" y="-50" width="100" height="100" fill="${fill}"/>`;
const inColour = (scale: number) => scaled(scale, mark(gold, ivory, maroon));
// Android tints these itself and reads only their transparency.
const stencil = (scale: number) =>
  `<mask id="m">${scaled(scale, mark('#fff', '#fff', '#000'))}</mask><g mask="url(#m)">${square('#fff')}</g>`;

const fullIcon = square(maroon) + inColour(1);
const pictures: [path: string, pixels: number, drawing: string][] = [
  ['assets/icon.png', 1024, fullIcon],
  // Launchers may crop an adaptive icon to a circle 61% as wide.
  ['assets/adaptive-icon.png', 1024, inColour(0.74)],
  ['assets/monochrome-icon.png', 1024, stencil(0.74)],
  ['assets/notification-icon.png', 96, stencil(1.5)],
  ['assets/splash.png', 720, `<circle r="50" fill="${maroon}"/>${inColour(0.95)}`],
  ['assets/favicon.png', 48, square(maroon) + inColour(1.35)],
  ['public/icon-192.png', 192, fullIcon],
  ['public/icon-512.png', 512, fullIcon],
];

for (const [path, pixels, drawing] of pictures) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="-50 -50 100 100">${drawing}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(fileURLToPath(new URL(`../app/${path}`, import.meta.url)));
}
