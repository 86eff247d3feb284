import { shownLanguageCode, type LanguageCode } from '@home-saree/domain/text';
import { fonts } from './fonts';
import { languageFontFiles } from './language-font-files';
import { familyOf, loadFont } from './load-font';

export async function loadLanguageFonts(code: LanguageCode): Promise<void> {
  const files = Object.entries(languageFontFiles[code] ?? {});
  await Promise.all(files.map(([weight, file]) => loadFont(`${code}-${weight}`, file)));
}

/** The family that has the letters of the language now shown, and Latin ones too. */
export function shownFont(weight: 'regular' | 'strong'): string {
  const code = shownLanguageCode();
  return languageFontFiles[code] ? familyOf(`${code}-${weight}`) : fonts[weight];
}
