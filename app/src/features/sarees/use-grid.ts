import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

/** How many pictures fit across, and the room between them. `besidePanel` leaves space for a sidebar. */
export function useGrid({ besidePanel = false } = {}) {
  const { width, wide, cramped } = useLayout();
  const roomy = wide && (!besidePanel || width >= 1200);
  const columns = cramped ? 1 : roomy ? 4 : width >= 600 ? 3 : 2;
  return { columns, gap: wide ? space.xl : space.md };
}
