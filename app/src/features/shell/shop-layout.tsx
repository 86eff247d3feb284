import { useEmptyCartOncePaid } from '@/features/checkout';
import { useResumePayment } from '@/features/payments';
import { StackLayout } from './stack-layout';

export function ShopLayout() {
  useEmptyCartOncePaid();
  useResumePayment();
  return <StackLayout />;
}
