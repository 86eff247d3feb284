import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { serverUrl } from './server-url';

export { watchForeground } from './watch-foreground';

const healthUrl = `${serverUrl}/health`;
const probeTimeoutMs = 5_000;
const recheckMs = 5_000;

// Left alone, netinfo probes Google, and Android calls a shop's Wi-Fi without internet "unreachable".
NetInfo.configure({
  reachabilityUrl: healthUrl,
  reachabilityMethod: 'GET',
  // Any answer will do: a shop in trouble is not a phone without a connection.
  reachabilityTest: async () => true,
  useNativeReachability: false,
});

/** Phones wrongly report "offline" after a spell in another app, so the server has the last word. */
async function isOnline(state: NetInfoState): Promise<boolean> {
  if (state.isConnected !== false && state.isInternetReachable !== false) return true;
  return fetch(healthUrl, { signal: AbortSignal.timeout(probeTimeoutMs) }).then(
    () => true,
    () => false,
  );
}

export async function confirmOnline(): Promise<boolean> {
  return isOnline(await NetInfo.fetch());
}

/** Reports the present state, and again whenever it may have changed. */
export function watchNetwork(onChange: (online: boolean) => void): () => void {
  let latestCheck = 0;
  let recheck: ReturnType<typeof setTimeout> | undefined;

  function dropChecks() {
    clearTimeout(recheck);
    latestCheck += 1;
  }

  async function check(state: NetInfoState) {
    dropChecks();
    const thisCheck = latestCheck;
    const online = await isOnline(state);
    if (thisCheck !== latestCheck) return;
    // A phone that is wrong about being offline sends no event when the server answers again.
    if (!online) recheck = setTimeout(() => void check(state), recheckMs);
    onChange(online);
  }

  const unsubscribe = NetInfo.addEventListener((state) => void check(state));
  return () => {
    dropChecks();
    unsubscribe();
  };
}
