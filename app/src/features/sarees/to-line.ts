import type { ListedSaree, SareeLine } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';

export function toLine({ id, sku, name, pricePaise, photos }: ListedSaree): SareeLine {
  return { sareeId: id, sku, name, pricePaise, photo: photos[0] ?? null };
}

/** How staff tell one piece from another. */
export const tagAndPrice = ({ sku, pricePaise }: Pick<SareeLine, 'sku' | 'pricePaise'>) =>
  `${sku} · ${formatRupees(pricePaise)}`;
