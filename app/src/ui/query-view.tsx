import { t } from '@home-saree/domain/text';
import type { FetchStatus } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { EmptyState } from './empty-state';
import { SkeletonRows } from './skeleton';
import { useLayout } from './use-layout';

interface QueryViewProps<Data> {
  query: { data: Data | undefined; error: Error | null; fetchStatus: FetchStatus; refetch: () => unknown };
  children: (data: Data) => ReactNode;
  skeleton?: ReactNode;
  /** Pads the skeleton, for a screen that has no padding of its own. */
  inset?: boolean;
  empty?: ReactNode;
  /** By default only an empty array is empty. */
  isEmpty?: (data: Data) => boolean;
}

const isEmptyArray = (data: unknown) => Array.isArray(data) && data.length === 0;

/** What was loaded before is always shown, even when loading it again has failed. */
export function QueryView<Data>(props: QueryViewProps<Data>) {
  const { query, children, skeleton = <SkeletonRows />, inset, empty, isEmpty = isEmptyArray } = props;
  const { gutter } = useLayout();
  if (query.data !== undefined) return empty && isEmpty(query.data) ? empty : children(query.data);
  if (query.fetchStatus === 'paused') {
    return <EmptyState icon={WifiOff} title={t('ui.offlineTitle')} message={t('ui.offlineMessage')} />;
  }
  if (query.error && query.fetchStatus === 'idle') {
    const retry = { label: t('ui.retry'), onPress: query.refetch };
    return (
      <EmptyState
        icon={CircleAlert}
        title={t('ui.failedTitle')}
        message={query.error.message}
        action={retry}
      />
    );
  }
  return <View style={inset && { padding: gutter }}>{skeleton}</View>;
}
