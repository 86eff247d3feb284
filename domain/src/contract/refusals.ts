import type { refusals } from '../text/en/refusals';

export type RefusalCode = keyof typeof refusals;

/** `values` fill the blanks when the app says the message in another language. */
export type RefusalValues = Record<string, string | number>;

export interface RefusalBody {
  error: { code: RefusalCode; message: string; values?: RefusalValues };
}
