import { asLanguageCode, loadLanguage, showLanguage, type LanguageCode } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { atom, useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { deviceLanguages, setPageLanguage } from '@/platform/device-language';
import { forgetHomePicture } from '@/platform/home-picture';
import { serverUrl } from '@/platform/server-url';
import { storage } from '@/platform/storage';
import { loadLanguageFonts } from '@/ui/language-fonts';
import { api } from './api';
import { sessionAtom } from './session-state';
import { store } from './store';

// It belongs to the device, not the account, so that the sign-in screen stays in her language.
const choiceKey = 'language';

/** Undefined until it has been read, and null if she has not chosen. */
const choiceAtom = atom<LanguageCode | null | undefined>(undefined);

/** What this device asks for. An English device asks for nothing, since most come set that way. */
const askedAtom = atom((get) => {
  // The desk is in English only.
  if (get(sessionAtom)?.user.role === 'operator') return 'en';
  const choice = get(choiceAtom);
  if (choice !== null) return choice;
  const device = deviceLanguages()
    .map((tag) => asLanguageCode(tag.split('-')[0]))
    .find(Boolean);
  return device && device !== 'en' ? device : null;
});

const wantedAtom = atom((get) => {
  const asked = get(askedAtom);
  return asked === null ? (asLanguageCode(get(sessionAtom)?.user.language) ?? 'en') : asked;
});

const shownAtom = atom<LanguageCode>('en');

/** `t` is not a hook, so whatever stays mounted through a change of language calls this. */
export const useLanguage = () => useAtomValue(shownAtom);

async function prepare(code: LanguageCode) {
  const [language] = await Promise.all([loadLanguage(code), loadLanguageFonts(code)]);
  return language;
}

async function show(code: LanguageCode): Promise<void> {
  const language = await prepare(code);
  if (store.get(wantedAtom) !== code) return;
  showLanguage(language);
  setPageLanguage(code);
  store.set(shownAtom, code);
}

/** Rejects, and changes nothing, if the language cannot be downloaded. */
export async function chooseLanguage(code: LanguageCode): Promise<void> {
  await prepare(code);
  store.set(choiceAtom, code);
  forgetHomePicture();
  await Promise.all([show(code), storage.setItem(choiceKey, code)]);
}

/** Keeps the app in her language, and is true once text may be drawn. Mount it afresh for each account. */
export function useHerLanguage(): boolean {
  const wanted = useAtomValue(wantedAtom);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (wanted) {
      // A language that cannot be downloaded must not keep the shop shut.
      void show(wanted)
        .catch(() => undefined)
        .then(() => setIsReady(true));
    } else {
      void storage.getItem(choiceKey).then((saved) => store.set(choiceAtom, asLanguageCode(saved) ?? null));
    }
  }, [wanted]);
  return isReady;
}

/** Tells the server, for her pushes and notifications. The query retries this once she is online. */
export function useSavedLanguage(): void {
  const language = useAtomValue(askedAtom) ?? undefined;
  useQuery({
    queryKey: ['language', language],
    queryFn: () => api('PATCH /me', { body: { language } }),
    enabled: language !== undefined,
    staleTime: 'static',
    gcTime: 0,
  });
}

/** One of the shop's own pages would otherwise open in the browser's language. */
export function inHerLanguage(url: string): string {
  const code = store.get(shownAtom);
  const isPlainEnglish = code === 'en' && !store.get(choiceAtom);
  return isPlainEnglish || !url.startsWith(`${serverUrl}/`) ? url : `${url}?lang=${code}`;
}
