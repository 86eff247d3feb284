import type { OwnerType } from './payments';
import type { Role } from './roles';

/** The app's screens that notifications and other features link to. */
export const screenPaths = {
  order: (id: string) => `/orders/${id}`,
  booking: (id: string) => `/bookings/${id}`,
  pay: (ownerType: OwnerType, id: string) => `/pay/${ownerType}/${id}`,
  confirmation: (ownerType: OwnerType, id: string) => `/confirmation/${ownerType}/${id}`,
  visits: '/stylist',
  visit: (id: string) => `/stylist/${id}`,
  finishVisit: (id: string) => `/stylist/${id}/finish`,
  saree: (id: string) => `/sarees/${id}`,
  catalog: (categoryId?: string | null) => (categoryId ? `/catalog?category=${categoryId}` : '/catalog'),
};

export const policyNames = ['contact', 'terms', 'refunds', 'privacy', 'delete-account'] as const;
export type PolicyName = (typeof policyNames)[number];

/** The server's own pages, which open with no app and no account. */
export const pagePaths = {
  saree: (id: string) => `/p/${id}`,
  shortlist: (token: string) => `/s/${token}`,
  policy: (name: PolicyName) => `/${name}`,
  bill: (token: string) => `/b/${token}`,
};

export const deskPaths = {
  order: (id: string) => `/desk/orders?open=${id}`,
  booking: (id: string) => `/desk/visits?open=${id}`,
};

export const homePaths: Record<Role, string> = {
  shopper: '/',
  stylist: screenPaths.visits,
  operator: '/desk',
};
