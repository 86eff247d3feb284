import type { Blanks, notices } from '@home-saree/domain/text';
import { languageCalled } from '../../core/languages';

export type Notice = keyof typeof notices;
export type NoticeValues = Blanks;

/** The owner's own words, or one of the shop's notices. */
export type Content = { title: string; body: string } | { notice: Notice; values: NoticeValues };

/** A notice is worded when it is read or pushed, so it is always in her present language. */
export function wordingOf(storedContent: string, language: string): { title: string; body: string } {
  const content = JSON.parse(storedContent) as Content;
  if (!('notice' in content)) return content;
  const { t } = languageCalled(language);
  const { notice, values } = content;
  return { title: t(`notices.${notice}.title`, values), body: t(`notices.${notice}.body`, values) };
}
