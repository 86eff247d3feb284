import { shownLanguageCode, type LanguageCode } from '@home-saree/domain/text';
import { fonts } from './fonts';
import { languageFontFiles } from './language-font-files';
import { familyOf, loadFont } from './load-font';

export const fontsOf = (code: string) =>
  Object.entries(languageFontFiles[code] ?? {}).map(([weight, file]) => [`${code}-${weight}`, file] as const);

export async function loadLanguageFonts(code: LanguageCode): Promise<void> {
  await Promise.all(fontsOf(code).map(([family, file]) => loadFont(family, file)));
}

/** The family that has the letters of the language now shown, and Latin ones too. */
export function shownFont(weight: 'regular' | 'strong'): string {
  const code = shownLanguageCode();
  return languageFontFiles[code] ? familyOf(`${code}-${weight}`) : fonts[weight];
}
