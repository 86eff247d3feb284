import type { RefusalBody, RefusalCode, RefusalValues } from '@home-saree/domain/contract';
import { t, type Language } from '@home-saree/domain/text';

// Every other refusal is a conflict with the shop's present state.
const statuses: Partial<Record<RefusalCode, number>> = {
  invalid: 400,
  unreadable: 400,
  code_incorrect: 400,
  code_expired: 400,
  half_a_point: 400,
  photo_missing: 400,
  file_missing: 400,
  file_unreadable: 422,
  reference_needed: 400,
  slot_backwards: 400,
  signed_out: 401,
  forbidden: 403,
  not_found: 404,
  too_large: 413,
  photo_unreadable: 415,
  pin_not_served: 422,
  pin_no_visits: 422,
  pin_no_deliveries: 422,
  too_many_requests: 429,
  code_too_soon: 429,
  code_send_limit: 429,
  code_guess_limit: 429,
  sign_in_locked: 429,
  offer_limit: 429,
  server_error: 500,
  code_not_sent: 503,
  provider_unavailable: 503,
  disk_full: 503,
  database_unavailable: 503,
};

/** An expected failure. Thrown inside a transaction, it undoes everything. */
export class Refusal extends Error {
  constructor(
    readonly code: RefusalCode,
    readonly values?: RefusalValues,
  ) {
    super(t(`refusals.${code}`, values));
  }

  get status(): number {
    return statuses[this.code] ?? 409;
  }

  /** `message` is in English, for logs and commands. */
  messageIn(language: Language): string {
    return language.t(`refusals.${this.code}`, this.values);
  }

  bodyIn(language: Language): RefusalBody {
    return { error: { code: this.code, message: this.messageIn(language), values: this.values } };
  }
}

/** Takes the answer of one of the rules' `why…` functions. */
export function refuseIf(code: RefusalCode | undefined): void {
  if (code) throw new Refusal(code);
}

export function found<Row>(row: Row | undefined): Row {
  if (row === undefined) throw new Refusal('not_found');
  return row;
}
