import type { ListedSaree } from '@home-saree/domain/contract';
import { sumOf } from '@home-saree/domain/rules/money';
import { useAtom } from 'jotai';
import { copyToSave } from '@/features/sarees';
import { deviceAtom } from '@/lib/device-state';

interface CartLine {
  sareeId: string;
  qty: number;
  /** As it was when she added it. */
  copy: ListedSaree;
}

const cartAtom = deviceAtom<CartLine[]>('cart', []);

export function useCart() {
  const [lines, setLines] = useAtom(cartAtom);

  function remove(sareeIds: readonly string[]) {
    setLines((all) => all.filter((line) => !sareeIds.includes(line.sareeId)));
  }

  /** Adds, changes or removes the saree's line. The quantity never exceeds its stock. */
  function setQty(saree: ListedSaree, wanted: number) {
    const line = { sareeId: saree.id, qty: Math.min(wanted, saree.stock), copy: copyToSave(saree) };
    if (line.qty < 1) return remove([saree.id]);
    setLines((all) =>
      all.some((other) => other.sareeId === saree.id)
        ? all.map((other) => (other.sareeId === saree.id ? line : other))
        : [...all, line],
    );
  }

  return { lines, count: sumOf(lines, (line) => line.qty), setQty, remove };
}
