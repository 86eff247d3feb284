import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { watchForeground } from '@/platform/network';
import { showPush } from '@/platform/notify';
import { followServerClock } from './clock';
import { shopAnswersAtom, useOnline } from './connection';
import { listenLive } from './live';
import { refetchTopics } from './query-client';
import { sessionAtom } from './session-state';
import { store } from './store';

export function useLiveUpdates(token: string): void {
  const client = useQueryClient();
  const online = useOnline();
  // A socket can die unnoticed in the background, so each return opens a new one, which also resyncs.
  const [returns, setReturns] = useState(0);
  useEffect(
    () =>
      watchForeground((active) => {
        if (active) setReturns((count) => count + 1);
      }),
    [],
  );

  useEffect(() => {
    if (!online) return;
    return listenLive(token, (event) => {
      if (event.type === 'push') return void showPush(event.push);
      if (event.type === 'changed') {
        // Nobody is looking at the catalogue in a hidden tab, and coming back to it refetches everything.
        const topics = event.topics.filter((topic) => topic !== 'sarees' || focusManager.isFocused());
        const isShopper = store.get(sessionAtom)?.user.role === 'shopper';
        if (topics.length > 0) void refetchTopics(client, topics, isShopper ? event.soldIds : undefined);
        return;
      }
      followServerClock(event.now);
      store.set(shopAnswersAtom, true);
      void refetchTopics(client);
    });
  }, [client, online, returns, token]);
}
