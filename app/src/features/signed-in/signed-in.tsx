import { reloadAppAsync } from 'expo';
import { useEffect, useMemo, useState } from 'react';
import { unreachableError } from '@/lib/api-error';
import { useLanguage } from '@/lib/language';
import { loadSharedCode } from '@/platform/page';

type Screens = typeof import('./signed-in-screens');

let screens: Screens | undefined;

async function loadScreens(): Promise<Screens> {
  await loadSharedCode();
  return (screens ??= await import('./signed-in-screens'));
}

/**
 * A query for QueryView. On the web, all that lies behind sign-in is one download: the first visit does not
 * wait for it, and no tap does afterwards.
 */
export function useSignedInCode(wanted: boolean) {
  const [data, setData] = useState(screens);
  const [error, setError] = useState<Error | null>(null);
  useEffect(() => {
    if (wanted) loadScreens().then(setData, () => setError(unreachableError()));
  }, [wanted]);
  // Trying again reloads the page, since the shop may have been updated and no longer have the file.
  return { data, error, fetchStatus: 'idle' as const, refetch: () => reloadAppAsync() };
}

/** The app's frame mounts no route for an account until that download has arrived. */
export function signedIn(name: keyof Screens) {
  // A change of language remounts the screens behind Account, whose lists would keep their old words.
  // Layouts are only redrawn, since they hold where she is.
  const remounts = name.endsWith('Screen') && name !== 'AccountScreen';
  return function SignedInRoute() {
    const language = useLanguage();
    const Screen = screens?.[name];
    // The router renders a route again whenever it comes to the front. The screen need not follow.
    return useMemo(() => Screen && <Screen key={remounts ? language : undefined} />, [Screen, language]);
  };
}
