import type { Slot } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { router } from 'expo-router';
import { useAtom } from 'jotai';
import { useCallback } from 'react';
import { AddressPicker } from '@/features/addresses';
import { useSavedSarees } from '@/features/sarees';
import { SlotPicker } from '@/features/slots';
import { useWishList } from '@/features/wish-list';
import { hasCode } from '@/lib/api-error';
import { useOfflineReason } from '@/lib/connection';
import { noToast, useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { BriefFields } from './brief-fields';
import { draftAtom, type Draft } from './draft';
import { PickWishes } from './pick-wishes';
import { HowItWorks, VisitTerms } from './visit-terms';

function whyNotYet({ addressId, slotId }: Draft): string | undefined {
  if (!addressId) return t('checkout.needAddress');
  return slotId ? undefined : t('checkout.needSlot');
}

export function SuitcaseScreen() {
  const offline = useOfflineReason();
  const [draft, setDraft] = useAtom(draftAtom);
  const change = useCallback(
    (changes: Draft) => setDraft((before) => ({ ...before, ...changes })),
    [setDraft],
  );
  const setAddress = useCallback((addressId: string) => change({ addressId }), [change]);
  const setSlot = useCallback((slot?: Slot) => change({ slotId: slot?.id }), [change]);

  const { copies } = useWishList();
  const wishes = copies.map(useSavedSarees(copies).latest);
  const chosen = wishes
    .filter((saree) => saree.stock > 0 && (draft.sareeIds?.includes(saree.id) ?? true))
    .slice(0, limits.suitcasePieces);

  const book = useAction('POST /bookings', {
    alsoRefetch: ['slots'],
    onError: noToast,
    onSuccess({ id }) {
      setDraft({});
      router.replace(screenPaths.pay('booking_deposit', id));
    },
  });
  function submit() {
    const { addressId, slotId, note, occasion, budgetPaise } = draft;
    if (!addressId || !slotId) return;
    book.mutate({
      body: { addressId, slotId, note, occasion, budgetPaise, preferredSareeIds: chosen.map(({ id }) => id) },
    });
  }
  const payDebt = hasCode(book.error, 'balance_unpaid')
    ? { label: t('checkout.done.viewVisit'), href: screenPaths.booking(String(book.error.values?.bookingId)) }
    : undefined;

  return (
    <Screen
      title={t('bookings.book.title')}
      back
      aside={
        <>
          <Section title={t('bookings.book.where')}>
            <AddressPicker purpose="visit" value={draft.addressId} onChange={setAddress} />
          </Section>
          <Section title={t('bookings.book.when')}>
            <SlotPicker kind="visit" value={draft.slotId} onChange={setSlot} />
          </Section>
          <VisitTerms />
        </>
      }
      footer={
        <>
          {book.error && <Notice tone="danger" message={book.error.message} action={payDebt} />}
          <Button
            label={t('bookings.book.next')}
            busy={book.isPending}
            disabledReason={offline ?? whyNotYet(draft)}
            onPress={submit}
          />
        </>
      }
    >
      <HowItWorks />
      <PickWishes wishes={wishes} chosen={chosen} onChange={(sareeIds) => change({ sareeIds })} />
      <BriefFields draft={draft} onChange={change} />
    </Screen>
  );
}
