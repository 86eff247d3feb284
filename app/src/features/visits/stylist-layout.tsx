import { StackLayout } from '@/features/shell';
import { useTripTracking } from './use-trip';
import { useKeepPictures } from './use-visits';

export function StylistLayout() {
  useTripTracking();
  useKeepPictures();
  return <StackLayout />;
}
