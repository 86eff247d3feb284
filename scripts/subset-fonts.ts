// Rebuilds app/assets/fonts and app/src/ui/language-font-files.ts. Run with `npx tsx scripts/subset-fonts.ts`.
import { copyFile, readFile, writeFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import subsetFont from 'subset-font';
import { languages, type Listing } from '../domain/src/text/languages';

const { resolve } = createRequire(import.meta.url);
const slug = (family: string) => family.toLowerCase().replaceAll(' ', '-');
const source = (family: string, path: string) => resolve(`@expo-google-fonts/${slug(family)}/${path}`);
const fontFile = (family: string, weight: string) =>
  source(family, `${weight}/${family.replaceAll(' ', '')}_${weight}.ttf`);
const target = (name: string) => new URL(`../app/assets/fonts/${name}`, import.meta.url);

function range(first: number, last: number): string {
  return String.fromCodePoint(...Array.from({ length: last - first + 1 }, (_, offset) => first + offset));
}

const copyLicence = (family: string) =>
  copyFile(source(family, 'LICENSE_FONT'), target(`${slug(family)}-licence.txt`));

/** Writes PREFIX-regular.ttf and PREFIX-semibold.ttf. Other letters fall back to the device's own fonts. */
async function cut(family: string, prefix: string, characters: string, keepFeatures?: string[]) {
  for (const [weight, name] of [
    ['400Regular', `${prefix}-regular.ttf`],
    ['600SemiBold', `${prefix}-semibold.ttf`],
  ] as const) {
    const whole = await readFile(fontFile(family, weight));
    const subset = await subsetFont(whole, characters, { keepFeatures, noHinting: true });
    await writeFile(target(name), subset);
    console.log(`${name}: ${whole.length} to ${subset.length} bytes`);
  }
  await copyLicence(family);
}

const latin = `${range(0x20, 0x7e)}${range(0xa0, 0xff)}₹–—‘’“”•…−`;
await cut('Mukta', 'mukta', latin, ['kern', 'liga', 'tnum']);

// Marcellus is Latin only, and its licence reserves the name for the unmodified font, so it ships whole.
await copyFile(fontFile('Marcellus', '400Regular'), target('marcellus.ttf'));
await copyLicence('Marcellus');

const entries: string[] = [];
for (const [code, { load }] of Object.entries<Listing>(languages)) {
  if (!load) continue;
  const { family, script } = (await load()).default.font;
  const letters = range(0x600, 0xabff).match(new RegExp(`\\p{Script_Extensions=${script}}`, 'gu')) ?? [];
  // Every feature stays, with the joiners: they are what builds the conjuncts.
  await cut(family, code, `${latin}${letters.join('')}\u200c\u200d`);
  entries.push(`  ${code}: {
    regular: require('../../assets/fonts/${code}-regular.ttf'),
    strong: require('../../assets/fonts/${code}-semibold.ttf'),
  },`);
}

// Metro bundles only the files that are named in the source.
await writeFile(
  new URL('../app/src/ui/language-font-files.ts', import.meta.url),
  `// Written by scripts/subset-fonts.ts.
export const languageFontFiles: Record<string, Record<'regular' | 'strong', number> | undefined> = {
${entries.join('\n')}
};
`,
);
