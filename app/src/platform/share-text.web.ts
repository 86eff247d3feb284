import { t } from '@home-saree/domain/text';
import { toast } from './toast';

/** Most laptops have no share sheet, so there the text is copied. */
export async function shareText(text: string): Promise<void> {
  // Closing the sheet counts as a failure.
  if (navigator.share) return navigator.share({ text }).catch(() => undefined);
  try {
    await navigator.clipboard.writeText(text);
    toast.success(t('platform.copied'));
  } catch {
    toast.error(t('platform.cannotCopy'), { description: text });
  }
}
