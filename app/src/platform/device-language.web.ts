export const deviceLanguages = (): readonly string[] => navigator.languages;

/** Screen readers pick their voice by it. */
export function setPageLanguage(code: string): void {
  document.documentElement.lang = `${code}-IN`;
}
