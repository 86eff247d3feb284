import cookie from '@fastify/cookie';
import {
  asLanguageCode,
  english,
  languageCodes,
  loadLanguage,
  type Language,
  type LanguageCode,
} from '@home-saree/domain/text';
import type { FastifyRequest } from 'fastify';
import Negotiator from 'negotiator';

const loaded = await Promise.all(languageCodes.map(loadLanguage));

/** English stands in for a stored language that the shop no longer has. */
export const languageCalled = (code: string | undefined): Language =>
  loaded.find((language) => language.code === code) ?? english;

/** The language that the address itself asks for, as a page's switch does. */
export function switchedTo({ query }: FastifyRequest): LanguageCode | undefined {
  return asLanguageCode((query as { lang?: unknown } | null)?.lang);
}

/** The language of whoever reads the reply: the one she has switched to, or else her browser's. */
export function readerOf(request: FastifyRequest): Language {
  const remembered = asLanguageCode(cookie.parse(request.headers.cookie ?? '').lang);
  return languageCalled(switchedTo(request) ?? remembered ?? new Negotiator(request).language(languageCodes));
}

export const languageCookie = (code: LanguageCode) =>
  cookie.serialize('lang', code, { path: '/', maxAge: 365 * 86_400, httpOnly: true, sameSite: 'lax' });
