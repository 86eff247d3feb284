export { addressLine } from './address-line';
export type { notices } from './en/notices';
export { english, loadLanguage, type Blanks, type Language } from './language';
export { asLanguageCode, languageCodes, languages, type LanguageCode } from './languages';
export * from './t';
