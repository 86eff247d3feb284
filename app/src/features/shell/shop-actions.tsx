import { CartButton } from '@/features/cart';
import { NotificationsButton } from '@/features/notifications';
import { useLayout } from '@/ui/use-layout';

/** For a phone's header. When wide, the masthead has these. */
export function ShopActions() {
  if (useLayout().wide) return null;
  return (
    <>
      <NotificationsButton />
      <CartButton />
    </>
  );
}
