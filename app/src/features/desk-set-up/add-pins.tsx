import { readPinList } from '@home-saree/domain/rules/pin-list';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useOfflineReason } from '@/lib/connection';
import { apiQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { Field } from '@/ui/field';
import { Notice } from '@/ui/notice';
import { SwitchRow } from '@/ui/switch-row';

export const services = ['delivers', 'visits'] as const;

export function AddPins() {
  const [typed, setTyped] = useState('');
  const [wholeCity, setWholeCity] = useState(false);
  const [chosen, setChosen] = useState([...services]);
  const { pins, unreadable } = readPinList(typed);
  const [pin = ''] = pins;
  const city = useQuery({ ...apiQuery('GET /pins/:pin', { params: { pin } }), enabled: pin !== '' }).data
    ?.place?.city;
  const add = useAction('POST /service-areas', {
    onSuccess() {
      setTyped('');
      setWholeCity(false);
    },
  });

  const error =
    unreadable.length > 0
      ? td('setUp.areas.unreadable', { text: unreadable.slice(0, 5).join(', ') })
      : undefined;
  const isReady = pins.length > 0 && chosen.length > 0 && !error;
  const body = {
    pins,
    cityOfPin: wholeCity && city ? pin : undefined,
    delivers: chosen.includes('delivers'),
    visits: chosen.includes('visits'),
  };
  return (
    <>
      <Field
        label={td('setUp.areas.pins')}
        hint={td('setUp.areas.pinsHint')}
        error={error}
        multiline
        value={typed}
        onChangeText={setTyped}
      />
      {city && (
        <SwitchRow label={td('setUp.areas.wholeCity', { city })} value={wholeCity} onChange={setWholeCity} />
      )}
      <ChipGroup
        multiple
        label={td('setUp.areas.services')}
        options={services.map((value) => ({ value, label: td(`setUp.areas.${value}`) }))}
        value={chosen}
        onChange={setChosen}
      />
      <Button
        label={td('setUp.areas.serve')}
        busy={add.isPending}
        disabledReason={useOfflineReason() ?? (isReady ? undefined : td('setUp.areas.incomplete'))}
        onPress={() => add.mutate({ body })}
      />
      {add.data && <Notice tone="success" message={td('setUp.areas.served', { count: add.data.count })} />}
      {add.data?.unknownPins.length ? (
        <Notice
          tone="warning"
          message={td('setUp.areas.unknown', { pins: add.data.unknownPins.join(', ') })}
        />
      ) : null}
    </>
  );
}
