import { useEmptyCartOncePaid } from '@/features/checkout';
import { useResumePayment } from '@/features/payments';
import { StackLayout } from './stack-layout';

/** Apart from the navigator, which would otherwise be redrawn at each change of path or cart. */
function PaymentWatcher() {
  useEmptyCartOncePaid();
  useResumePayment();
  return null;
}

export function ShopLayout() {
  return (
    <>
      <StackLayout />
      <PaymentWatcher />
    </>
  );
}
