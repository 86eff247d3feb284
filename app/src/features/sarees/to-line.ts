import type { ListedSaree, SareeLine } from '@home-saree/domain/contract';

export function toLine({ id, sku, name, pricePaise, photos }: ListedSaree): SareeLine {
  return { sareeId: id, sku, name, pricePaise, photo: photos[0] ?? null };
}
