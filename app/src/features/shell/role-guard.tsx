import { roles, staffRoles, type Role } from '@home-saree/domain/rules/roles';
import { homePaths } from '@home-saree/domain/rules/screen-paths';
import { Redirect, useGlobalSearchParams, usePathname, useSegments, type Href } from 'expo-router';
import { useAtomValue } from 'jotai';
import { useState, type ReactNode } from 'react';
import { destinationAtom } from '@/features/auth';
import { useUser } from '@/lib/session-state';

const areas: Record<string, readonly Role[]> = {
  '(shop)': ['shopper'],
  stylist: staffRoles,
  'staff-account': staffRoles,
  desk: ['operator'],
};

/** The whole link, with its query. The router's params also hold the path's own, such as an id. */
function useCurrentLink(): string {
  const segments: string[] = useSegments();
  const query = Object.entries(useGlobalSearchParams())
    .filter(([name]) => !segments.some((segment) => segment === `[${name}]` || segment === '+not-found'))
    .map(([name, value]) => [name, String(value)]);
  const search = new URLSearchParams(query).toString();
  return `${usePathname()}${search && `?${search}`}`;
}

function SendAway({ role }: { role?: Role }) {
  // Read once: the route changes while this is leaving it.
  const [asked] = useState(useCurrentLink());
  let href: Href = { pathname: '/sign-in', params: asked === '/' ? {} : { next: asked } };
  // The shopper's account screen is one of her tabs, so staff have theirs at another path.
  if (role) href = asked === '/account' ? '/staff-account' : homePaths[role];
  return <Redirect href={href} />;
}

/** Stands before each top-level route, so a screen is never mounted for the wrong role. */
export function RoleGuard({ route, children }: { route: string; children: ReactNode }) {
  const role = useUser()?.role;
  const destination = useAtomValue(destinationAtom);
  if (route === 'sign-in') return role ? <Redirect href={destination ?? homePaths[role]} /> : children;
  const allowed = areas[route.split('/', 1).join('')] ?? roles;
  return role && allowed.includes(role) ? children : <SendAway role={role} />;
}
