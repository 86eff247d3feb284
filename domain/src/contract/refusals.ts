import type { refusals } from '../text/en/refusals';
import type { Blanks } from '../text/language';

export type RefusalCode = keyof typeof refusals;

/** `values` fill the blanks when the app says the message in another language. */
export type RefusalValues = Blanks;

export interface RefusalBody {
  error: { code: RefusalCode; message: string; values?: RefusalValues };
}
