import { getLocales } from 'expo-localization';

/** Language tags such as "hi-IN", her first preference first. */
export const deviceLanguages = (): readonly string[] => getLocales().map(({ languageTag }) => languageTag);

/** A phone app has no page to mark. */
export const setPageLanguage: (code: string) => void = () => undefined;
