import type { Address } from '@home-saree/domain/contract';
import { useMutation } from '@tanstack/react-query';
import { updateUser } from '@/lib/session';
import { useUser } from '@/lib/session-state';
import { noToast, useAction } from '@/lib/use-action';
import type { AddressValues } from './address-schema';

/** Saves her own name too, if the account had none. */
export function useSaveAddress(id: string | undefined) {
  const user = useUser();
  const rename = useAction('PATCH /me', { onError: noToast, onSuccess: updateUser });
  const create = useAction('POST /addresses', { onError: noToast });
  const change = useAction('PATCH /addresses/:id', { onError: noToast });
  return useMutation({
    async mutationFn({ ownName, point, isDefault, line2, ...fields }: AddressValues): Promise<Address> {
      if (!user?.name) await rename.mutateAsync({ body: { name: ownName } });
      const body = {
        ...fields,
        line2: line2 || null,
        lat: point?.lat ?? null,
        lng: point?.lng ?? null,
        ...(isDefault && { isDefault }),
      };
      return id ? change.mutateAsync({ params: { id }, body }) : create.mutateAsync({ body });
    },
  });
}
