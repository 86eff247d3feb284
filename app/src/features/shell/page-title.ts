import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { shopQuery } from '@/lib/queries';
import { useUser } from '@/lib/session-state';
import { setPageTitle } from '@/platform/page-title';

/** By the first part of the path. */
const pages: Record<string, Parameters<typeof t>[0]> = {
  'sign-in': 'shell.pages.signIn',
  catalog: 'shell.tabs.catalog',
  'wish-list': 'shell.tabs.wishList',
  activity: 'shell.tabs.activity',
  account: 'account.title',
  'staff-account': 'account.title',
  sarees: 'shell.pages.saree',
  cart: 'shell.pages.cart',
  checkout: 'shell.pages.checkout',
  addresses: 'addresses.title',
  suitcase: 'shell.bookSuitcase',
  pay: 'shell.pages.payment',
  confirmation: 'shell.pages.confirmation',
  orders: 'shell.pages.order',
  bookings: 'shell.pages.booking',
  notifications: 'notifications.title',
  stylist: 'shell.pages.visits',
  desk: 'shell.pages.desk',
};

/** A component, so that nothing else is redrawn when the path changes. */
export function PageTitle() {
  const key = pages[usePathname().split('/')[1] ?? ''];
  const page = key && t(key);
  const shop = useQuery({ ...shopQuery, enabled: Boolean(useUser()) }).data?.name ?? t('ui.brand');
  useEffect(() => setPageTitle(page ? t('shell.pageTitle', { page, shop }) : shop), [page, shop]);
  return null;
}
