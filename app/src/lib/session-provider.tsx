import { QueryClientProvider, useQuery } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useAtomValue } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { watchForeground } from '@/platform/network';
import { devicePushToken } from '@/platform/notify';
import { api } from './api';
import { watchConnection } from './connection';
import { loadDeviceState } from './device-state';
import { useSavedLanguage } from './language';
import { watchLateSignOuts } from './late-sign-outs';
import { offlineCache } from './offline-cache';
import { apiQuery } from './queries';
import { createQueryClient } from './query-client';
import { restoreSession, updateUser, wipeSession } from './session';
import { sessionAtom, type Session } from './session-state';
import { useLiveUpdates } from './use-live-updates';

function StayInStep({ session: { token, user } }: { session: Session }) {
  useLiveUpdates(token);
  useSavedLanguage();

  const { data: profile } = useQuery(apiQuery('GET /me'));
  useEffect(() => {
    if (profile) updateUser(profile);
  }, [profile]);

  // The query retries this once she is online.
  useQuery({
    queryKey: ['push-token'],
    queryFn: async () => api('PATCH /me', { body: { pushToken: await devicePushToken() } }),
    staleTime: 'static',
  });

  // Another browser tab may have changed the cart.
  useEffect(
    () =>
      watchForeground((active) => {
        if (active) void loadDeviceState(user.id);
      }),
    [user.id],
  );
  return null;
}

function AccountData({ session, children }: { session: Session | null; children: ReactNode }) {
  const [client] = useState(createQueryClient);
  const [cache] = useState(() => session && offlineCache(session.user.id));
  if (!session || !cache) return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
  return (
    <PersistQueryClientProvider client={client} persistOptions={cache}>
      <StayInStep session={session} />
      {children}
    </PersistQueryClientProvider>
  );
}

/** Renders its children once the stored session is known, and afresh for each account, with its own cache. */
export function SessionProvider({ children }: { children: ReactNode }) {
  const session = useAtomValue(sessionAtom);
  useEffect(() => {
    void restoreSession();
    return watchConnection();
  }, []);
  useEffect(() => watchLateSignOuts(), []);
  useEffect(() => {
    if (session?.ended) void wipeSession();
  }, [session?.ended]);

  if (session === undefined) return null;
  return (
    <AccountData key={session?.user.id} session={session}>
      {children}
    </AccountData>
  );
}
