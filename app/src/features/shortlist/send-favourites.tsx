import type { ListedSaree } from '@home-saree/domain/contract';
import { bookingAllows } from '@home-saree/domain/rules/booking-status';
import { limits } from '@home-saree/domain/rules/limits';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useSetAtom } from 'jotai';
import { draftAtom } from '@/features/suitcase';
import { useWishList } from '@/features/wish-list';
import { apiList } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';

/** Her next visit whose suitcase can still change. */
export function useComingVisit() {
  const query = useQuery(apiList('GET /bookings', { query: { active: true, sort: 'slot' } }));
  return { isKnown: query.isSuccess, visit: query.data?.find(({ status }) => bookingAllows(status, 'wish')) };
}

/** To her coming visit, ahead of her earlier wishes. With no visit, to the form that books one. */
export function SendFavourites({ favourites }: { favourites: ListedSaree[] }) {
  const { visit, isKnown } = useComingVisit();
  const wishList = useWishList();
  const setDraft = useSetAtom(draftAtom);
  const best = favourites.slice(0, limits.suitcasePieces);
  const ids = best.map(({ id }) => id);
  const wish = useAction('POST /bookings/:id/wishes', {
    onSuccess({ id, number }) {
      toast.success(t('shortlist.sent', { number }));
      router.push(screenPaths.booking(id));
    },
  });

  function send() {
    if (visit) {
      const sareeIds = [...new Set([...ids, ...visit.preferredSareeIds])].slice(0, limits.suitcasePieces);
      return wish.mutate({ params: { id: visit.id }, body: { sareeIds } });
    }
    best.filter(({ id }) => !wishList.has(id)).forEach(wishList.add);
    setDraft((draft) => ({ ...draft, sareeIds: ids }));
    router.push('/suitcase');
  }
  return (
    <Button
      label={t('shortlist.send', { count: best.length })}
      busy={wish.isPending}
      disabled={!isKnown}
      onPress={send}
    />
  );
}
