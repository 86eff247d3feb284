import type { Instant } from '../rules/india-time';
import { dateFormats, type Hours } from './dates';
import { en } from './en';
import { languages, type LanguageCode, type Listing } from './languages';
import type { Sentences, Translation } from './translation';
import { translator, type Dotted } from './translator';

/** What fills a blank. Dates and records travel as data, and are worded once the reader is known. */
type Blank =
  string | number | { slot: Hours } | { moment: Instant } | { record: 'order' | 'visit'; number: number };
export type Blanks = Record<string, Blank>;

function languageFrom(code: LanguageCode, translation?: Translation) {
  const fill = translator<Sentences>(translation?.sentences ?? en, code);
  const dates = dateFormats(fill, code, translation?.calendar);

  function worded(blank: Blank): string | number {
    if (typeof blank !== 'object') return blank;
    if ('slot' in blank) return dates.formatSlot(blank.slot);
    if ('moment' in blank) return dates.formatMoment(blank.moment);
    return fill(`words.${blank.record}Number`, blank);
  }

  function t(key: Dotted<Sentences>, blanks?: Blanks): string {
    if (!blanks) return fill(key);
    return fill(
      key,
      Object.fromEntries(Object.entries(blanks).map(([name, blank]) => [name, worded(blank)])),
    );
  }

  return { code, t, ...dates };
}

export type Language = ReturnType<typeof languageFrom>;

export const english = languageFrom('en');

/** On the web this downloads the language, and rejects if it cannot. */
export async function loadLanguage(code: LanguageCode): Promise<Language> {
  const { load }: Listing = languages[code];
  return load ? languageFrom(code, (await load()).default) : english;
}
