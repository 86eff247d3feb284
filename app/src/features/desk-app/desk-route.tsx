import { useQuery } from '@tanstack/react-query';
import { QueryView } from '@/ui/query-view';
import type * as deskScreens from './desk-screens';

/** On the web the whole desk is one download, which only operators make. */
export function deskRoute(name: keyof typeof deskScreens) {
  return function DeskRoute() {
    const code = useQuery({
      queryKey: ['desk-code'],
      queryFn: async () => ({ screens: await import('./desk-screens') }),
      staleTime: 'static',
      networkMode: 'always',
    });
    return (
      <QueryView query={code} inset>
        {({ screens: { [name]: Screen } }) => <Screen />}
      </QueryView>
    );
  };
}
