import { StackLayout } from '@/features/shell';
import { useTripTracking } from './use-trip';

export function StylistLayout() {
  useTripTracking();
  return <StackLayout />;
}
