import { useCallback, useEffect } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { deviceAtom } from '@/lib/device-state';
import { store } from '@/lib/store';
import type { AddressValues } from './address-schema';

const draftAtom = deviceAtom<{ addressId?: string; values: AddressValues } | null>('address-draft', null);

/** A browser's Back button and a reload leave without asking, so her typing is kept. Gives a way to forget it. */
export function useAddressDraft(
  form: UseFormReturn<AddressValues>,
  addressId: string | undefined,
): () => void {
  useEffect(() => {
    const draft = store.get(draftAtom);
    if (draft && draft.addressId === addressId) form.reset(draft.values, { keepDefaultValues: true });
    const typing = form.watch((_, { type }) => {
      if (type === 'change') store.set(draftAtom, { addressId, values: form.getValues() });
    });
    return typing.unsubscribe;
  }, [addressId, form]);
  return useCallback(() => store.set(draftAtom, null), []);
}
