import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { usePathname } from 'expo-router';
import { useEffect } from 'react';
import { shopQuery } from '@/lib/queries';
import { useUser } from '@/lib/session-state';
import { setPageTitle } from '@/platform/page-title';

/** By the first part of the path. */
const pages: Record<string, string> = {
  'sign-in': t('shell.pages.signIn'),
  catalog: t('shell.tabs.catalog'),
  'wish-list': t('shell.tabs.wishList'),
  activity: t('shell.tabs.activity'),
  account: t('account.title'),
  'staff-account': t('account.title'),
  sarees: t('shell.pages.saree'),
  cart: t('shell.pages.cart'),
  checkout: t('shell.pages.checkout'),
  addresses: t('addresses.title'),
  suitcase: t('shell.bookSuitcase'),
  pay: t('shell.pages.payment'),
  confirmation: t('shell.pages.confirmation'),
  orders: t('shell.pages.order'),
  bookings: t('shell.pages.booking'),
  notifications: t('notifications.title'),
  stylist: t('shell.pages.visits'),
  desk: t('shell.pages.desk'),
};

export function usePageTitle(): void {
  const page = pages[usePathname().split('/')[1] ?? ''];
  const shop = useQuery({ ...shopQuery, enabled: Boolean(useUser()) }).data?.name ?? t('ui.brand');
  useEffect(() => setPageTitle(page ? t('shell.pageTitle', { page, shop }) : shop), [page, shop]);
}
