import { t } from '@home-saree/domain/text';
import { hasCode } from '@/lib/api-error';

export function signInError(error: Error): string {
  return hasCode(error, 'offline', 'unreachable') ? t('words.signInUnreachable') : error.message;
}
