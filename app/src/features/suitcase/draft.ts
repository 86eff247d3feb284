import type { Occasion } from '@home-saree/domain/rules/sarees';
import { deviceAtom } from '@/lib/device-state';

export interface Draft {
  /** Until she changes it, the first wishes that are in stock. */
  sareeIds?: string[];
  occasion?: Occasion;
  budgetPaise?: number;
  note?: string;
  addressId?: string;
  slotId?: string;
}

/** Kept on the device, so that leaving to browse or add an address loses nothing. */
export const draftAtom = deviceAtom<Draft>('suitcase-draft', {});
