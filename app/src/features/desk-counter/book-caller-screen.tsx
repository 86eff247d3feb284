import type { CallerBooking, SareeLine, Slot } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { formatRupees } from '@home-saree/domain/rules/money';
import { deskPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useState } from 'react';
import { PickRow, SareeFinder } from '@/features/desk';
import { SlotPicker } from '@/features/slots';
import { BriefFields, type Draft } from '@/features/suitcase';
import { useOfflineReason } from '@/lib/connection';
import { shopQuery } from '@/lib/queries';
import { noToast, useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { CallerAddress, useCallerAddress } from './caller-address';
import { CallerPicker, useCaller } from './caller-picker';
import { useMoneyInHand } from './money-in-hand';

export function BookCallerScreen() {
  const [slot, setSlot] = useState<Slot>();
  const [brief, setBrief] = useState<Draft>({});
  const [wishes, setWishes] = useState<SareeLine[]>([]);
  const caller = useCaller();
  const address = useCallerAddress(caller);
  const amount = formatRupees(useQuery(shopQuery).data?.depositPaise ?? 0);
  const money = useMoneyInHand(td('counter.deposit', { amount }), ['cash', 'external', 'waived']);
  const offline = useOfflineReason();
  const book = useAction('POST /desk/bookings', {
    alsoRefetch: ['bookings'],
    onSuccess: ({ id }) => router.replace(deskPaths.booking(id)),
    onError: noToast,
  });
  const preferredSareeIds = wishes.map((wish) => wish.sareeId);
  const without = (line: SareeLine) => wishes.filter((wish) => wish.sareeId !== line.sareeId);

  /** The booking, or what it still lacks. */
  function ready(): CallerBooking | string {
    if (!caller) return td('counter.needShopper');
    if (!address.addressId) return td('counter.needAddress');
    if (!slot) return t('checkout.needSlot');
    if (!money.body) return money.missing;
    return {
      ...brief,
      ...money.body,
      userId: caller.id,
      addressId: address.addressId,
      slotId: slot.id,
      preferredSareeIds,
    };
  }
  const body = ready();

  return (
    <Screen
      title={td('bookings.forCaller')}
      back
      aside={
        <>
          <BriefFields draft={brief} onChange={(changes) => setBrief({ ...brief, ...changes })} />
          {money.fields}
        </>
      }
      footer={
        <>
          {book.error && <Notice tone="danger" message={book.error.message} />}
          <Button
            label={td('counter.book')}
            busy={book.isPending}
            disabledReason={typeof body === 'string' ? body : offline}
            onPress={() => typeof body !== 'string' && book.mutate({ body })}
          />
        </>
      }
    >
      <CallerPicker caller={caller} />
      {caller && <CallerAddress caller={caller} {...address} />}
      <Section title={t('orders.slot')}>
        <SlotPicker kind="visit" by="staff" value={slot?.id} onChange={setSlot} />
      </Section>
      <Section title={td('counter.wishes')} gap="none">
        {wishes.length < limits.suitcasePieces && (
          <SareeFinder
            verb={td('counter.add')}
            excludeIds={preferredSareeIds}
            onPick={(line) => setWishes([...without(line), line])}
          />
        )}
        {wishes.map((line) => (
          <PickRow
            key={line.sareeId}
            line={line}
            verb={td('counter.remove')}
            onPress={() => setWishes(without(line))}
          />
        ))}
      </Section>
    </Screen>
  );
}
