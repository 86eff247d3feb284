import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { watchForeground } from '@/platform/network';
import { showPush } from '@/platform/notify';
import { followServerClock } from './clock';
import { shopAnswersAtom, useOnline } from './connection';
import { listenLive } from './live';
import { refetchTopics } from './query-client';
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
      if (event.type === 'changed') return void refetchTopics(client, event.topics);
      followServerClock(event.now);
      store.set(shopAnswersAtom, true);
      void refetchTopics(client);
    });
  }, [client, online, returns, token]);
}
