import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { router, usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useEffect, useState } from 'react';
import { deviceAtom } from '@/lib/device-state';
import type { Owner } from './use-payable';

/** Set while "Checking your payment" is on screen. A phone may end the app while she is in her UPI app. */
export const checkingAtom = deviceAtom<Owner | null>('checking-payment', null);

/** Goes back to that screen when the app next opens on Home. */
export function useResumePayment(): void {
  const checking = useAtomValue(checkingAtom);
  const isHome = usePathname() === '/';
  const [atLaunch] = useState(isHome ? checking : null);
  useEffect(() => {
    if (atLaunch) router.push(screenPaths.pay(atLaunch.ownerType, atLaunch.ownerId));
  }, [atLaunch]);
}
