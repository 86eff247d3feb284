import { distanceKm, pointOf } from '@home-saree/domain/rules/eta';
import { pinPattern, withoutSeparators } from '@home-saree/domain/rules/patterns';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import type { AddressValues } from './address-schema';
import { pinQuery } from './queries';

// A door further than this from its PIN's centre was marked for an earlier PIN.
const sameTownKm = 25;

/** Looks up the form's PIN, and fills in its city and state each time that she changes it. */
export function usePinArea({ control, getValues, setValue }: UseFormReturn<AddressValues>) {
  const pin = withoutSeparators(useWatch({ control, name: 'pin' }));
  const { data: area } = useQuery({ ...pinQuery(pin), enabled: pinPattern.test(pin) });
  const place = area?.place;

  const filledFor = useRef(pin);
  useEffect(() => {
    if (!place || place.pin === filledFor.current) return;
    filledFor.current = place.pin;
    setValue('city', place.city, { shouldValidate: true });
    setValue('state', place.state);
    const [door, centre] = [getValues('point'), pointOf(place)];
    if (door && centre && distanceKm(door, centre) > sameTownKm) setValue('point', null);
  }, [getValues, place, setValue]);

  return area;
}
