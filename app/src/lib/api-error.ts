import type { RefusalBody, RefusalCode } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';

type ApiErrorCode = RefusalCode | 'offline' | 'unreachable';

const unansweredCodes: ApiErrorCode[] = [
  'offline',
  'unreachable',
  'server_error',
  'disk_full',
  'database_unavailable',
];

/** Its message is ready to show. Recognise it by `code`, never by its text. */
export class ApiError extends Error {
  constructor(
    readonly code: ApiErrorCode,
    message: string,
    readonly values: RefusalBody['error']['values'] = {},
  ) {
    super(message);
  }

  /** The server may or may not have acted, so a retry must carry the same idempotency key. */
  get isUnanswered(): boolean {
    return unansweredCodes.includes(this.code);
  }
}

export const offlineError = () => new ApiError('offline', t('words.offline'));
export const unreachableError = () => new ApiError('unreachable', t('words.unreachable'));

export function refusalError({ code, message, values }: RefusalBody['error']): ApiError {
  // A newer server may use a code that this app has no sentence for.
  const key = `refusals.${code}` as const;
  const translated = t(key, values);
  return new ApiError(code, translated === key ? message : translated, values);
}

export function hasCode(error: unknown, ...codes: ApiErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.code);
}
