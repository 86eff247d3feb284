import type { Checkout } from '@home-saree/domain/contract';
import { t } from '@home-saree/domain/text';
import { inHerLanguage } from '@/lib/language';
import { openPaymentPage } from '@/platform/payment-page';
import { toast } from '@/platform/toast';
import { openUpiApp } from '@/platform/upi-apps';

/** Takes her to wherever she pays. A QR code needs no opening. */
export async function openCheckout({ pageUrl, upiLink }: Checkout): Promise<void> {
  if (pageUrl && !(await openPaymentPage(inHerLanguage(pageUrl))))
    toast.error(t('checkout.pay.pageNotOpened'));
  if (upiLink && !(await openUpiApp(upiLink))) toast.error(t('checkout.pay.appNotOpened'));
}
