import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { t } from '@home-saree/domain/text';
import { useAtom } from 'jotai';
import { copyToSave } from '@/features/sarees';
import { deviceAtom } from '@/lib/device-state';
import { toast } from '@/platform/toast';

/** Newest first, each as it was when she wished for it. */
const wishesAtom = deviceAtom<ListedSaree[]>('wishes', []);

export function useWishList() {
  const [copies, setCopies] = useAtom(wishesAtom);
  const ids = copies.map((copy) => copy.id);
  const has = (sareeId: string) => ids.includes(sareeId);

  function add(saree: ListedSaree) {
    setCopies((all) => {
      const others = all.filter((copy) => copy.id !== saree.id);
      if (others.length < limits.wishes) return [copyToSave(saree), ...others];
      toast.error(t('catalog.wishes.full', { limit: limits.wishes }));
      return all;
    });
  }

  function remove(sareeIds: readonly string[]) {
    setCopies((all) => all.filter((copy) => !sareeIds.includes(copy.id)));
  }

  const toggle = (saree: ListedSaree) => (has(saree.id) ? remove([saree.id]) : add(saree));

  return { copies, ids, has, add, toggle, remove };
}
