// Rebuilds app/assets/fonts. Run with `npx tsx scripts/subset-fonts.ts`.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';

const { resolve } = createRequire(import.meta.url);
const source = (path: string) => resolve(`@expo-google-fonts/${path}`);
const target = (name: string) => new URL(`../app/assets/fonts/${name}`, import.meta.url);

function range(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));
}

// Other scripts fall back to the device's own fonts.
const characters = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}₹–—‘’“”•…−`;

for (const [weight, name] of [
  ['400Regular', 'mukta-regular.ttf'],
  ['600SemiBold', 'mukta-semibold.ttf'],
] as const) {
  const whole = await readFile(source(`mukta/${weight}/Mukta_${weight}.ttf`));
  const subset = await subsetFont(whole, characters, {
    keepFeatures: ['kern', 'liga', 'tnum'],
    noHinting: true,
  });
  await writeFile(target(name), subset);
  console.log(`${name}: ${whole.length} to ${subset.length} bytes`);
}

// Marcellus is Latin only, and its licence reserves the name for the unmodified font, so it ships whole.
await copyFile(source('marcellus/400Regular/Marcellus_400Regular.ttf'), target('marcellus.ttf'));

for (const family of ['marcellus', 'mukta']) {
  await copyFile(source(`${family}/LICENSE_FONT`), target(`${family}-licence.txt`));
}
