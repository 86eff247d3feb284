import type { Translation } from '../translation';

export interface Listing {
  /** What its own readers call it. It is here so that the list can be shown with no language loaded. */
  name: string;
  /** English, in which the sentences are written, is always loaded. */
  load?: () => Promise<{ default: Translation }>;
}

/** By ISO 639 code, which is also the name of the language's file. */
export const languages = {
  en: { name: 'English' },
  hi: { name: 'हिन्दी', load: () => import('./hi') },
  ta: { name: 'தமிழ்', load: () => import('./ta') },
} satisfies Record<string, Listing>;

export type LanguageCode = keyof typeof languages;

export const languageCodes = Object.keys(languages) as LanguageCode[];

export const asLanguageCode = (text: unknown) => languageCodes.find((code) => code === text);
