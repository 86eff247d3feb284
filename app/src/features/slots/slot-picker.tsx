import type { Slot } from '@home-saree/domain/contract';
import { placesLeft, whyNotBookable, type SlotKind } from '@home-saree/domain/rules/slots';
import { formatDay, formatHours, t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useEffect, useState } from 'react';
import { useNow } from '@/lib/clock';
import { apiList } from '@/lib/queries';
import { ChoiceRow } from '@/ui/choice-row';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { DayStrip } from './day-strip';

interface SlotPickerProps {
  kind: SlotKind;
  /** The chosen slot's id. */
  value: string | undefined;
  /** Called with undefined when the chosen slot fills or closes. */
  onChange: (slot: Slot | undefined) => void;
  /** The slot that it already has. */
  excludeId?: string | null;
  by?: 'shopper' | 'staff';
}

export function SlotPicker({ kind, value, onChange, excludeId, by = 'shopper' }: SlotPickerProps) {
  const now = useNow();
  const query = useQuery({ ...apiList('GET /slots', { query: { kind } }), staleTime: 0 });
  const slots = (query.data ?? []).filter((slot) =>
    ['slot_full', undefined].includes(whyNotBookable(slot, now, by)),
  );
  const open = slots.filter((slot) => placesLeft(slot) > 0 && slot.id !== excludeId);
  const chosen = open.find((slot) => slot.id === value);

  const isLost = query.data !== undefined && value !== undefined && !chosen;
  useEffect(() => {
    if (isLost) onChange(undefined);
  }, [isLost, onChange]);

  const [lookingAt, setLookingAt] = useState<string>();
  const dates = [...new Set(slots.map((slot) => slot.date))];
  const date = dates.find((each) => each === lookingAt) ?? (chosen ?? open[0] ?? slots[0])?.date ?? '';

  function whyNot(slot: Slot): string | undefined {
    if (slot.id === excludeId) return t('checkout.slots.current');
    return placesLeft(slot) === 0 ? t('checkout.slots.full') : undefined;
  }

  return (
    <QueryView
      query={query}
      isEmpty={() => slots.length === 0}
      empty={
        <EmptyState
          icon={CalendarX}
          title={t('checkout.slots.none')}
          message={t('checkout.slots.noneHelp')}
        />
      }
    >
      {() => (
        <Stack gap="lg">
          <DayStrip
            days={dates.map((each) => ({ date: each, hasPlace: open.some((slot) => slot.date === each) }))}
            value={date}
            onChange={setLookingAt}
          />
          <Stack gap="sm" role="radiogroup" aria-label={t('checkout.slots.time')}>
            <Text variant="label">{formatDay(date, 'dddd D MMMM')}</Text>
            {slots
              .filter((slot) => slot.date === date)
              .map((slot) => (
                <ChoiceRow
                  key={slot.id}
                  title={formatHours(slot)}
                  detail={whyNot(slot) ? undefined : t('checkout.slots.left', { count: placesLeft(slot) })}
                  disabledReason={whyNot(slot)}
                  selected={slot === chosen}
                  onPress={() => {
                    setLookingAt(slot.date);
                    onChange(slot);
                  }}
                />
              ))}
          </Stack>
        </Stack>
      )}
    </QueryView>
  );
}
