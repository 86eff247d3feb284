import { after, indiaDate, indiaInstant } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import { slotKinds, type SlotKind } from '@home-saree/domain/rules/slots';
import { formatDay, formatSlot, formatTime } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useState } from 'react';
import { useNow } from '@/lib/clock';
import { useOfflineReason } from '@/lib/connection';
import { useAction } from '@/lib/use-action';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { ChipGroup } from '@/ui/chip-group';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

const daysOffered = 21;
const hours = Array.from({ length: 16 }, (_, index) => `${String(index + 7).padStart(2, '0')}:00`);

export function NewSlotForm({ kind: firstKind }: { kind: SlotKind }) {
  const now = useNow();
  const dates = Array.from({ length: daysOffered }, (_, day) => indiaDate(after(now, day, 'day')));
  const [slot, setSlot] = useState({
    kind: firstKind,
    date: indiaDate(after(now, 2, 'day')),
    start: '10:00',
    end: '12:00',
    capacity: 2,
  });
  const edit = (changes: Partial<typeof slot>) => setSlot({ ...slot, ...changes });
  const add = useAction('POST /slots', {
    onSuccess: (added) => toast.success(td('slots.added', { slot: formatSlot(added) })),
  });
  const timeOptions = (times: string[]) =>
    times.map((value) => ({ value, label: formatTime(indiaInstant(slot.date, value)) }));
  const offline = useOfflineReason();

  return (
    <>
      <ChipGroup
        label={td('slots.kind')}
        options={slotKinds.map((value) => ({ value, label: td(`slots.kinds.${value}`) }))}
        value={slot.kind}
        onChange={(kind) => edit({ kind })}
      />
      <ChipGroup
        label={td('slots.day')}
        options={dates.map((value) => ({ value, label: formatDay(value) }))}
        value={slot.date}
        onChange={(date) => edit({ date })}
      />
      <ChipGroup
        label={td('slots.from')}
        options={timeOptions(hours.slice(0, -1))}
        value={slot.start}
        onChange={(start) => edit({ start })}
      />
      <ChipGroup
        label={td('slots.until')}
        options={timeOptions(hours.filter((hour) => hour > slot.start))}
        value={slot.end}
        onChange={(end) => edit({ end })}
      />
      <Text variant="label">{td('slots.capacity')}</Text>
      <Stepper
        label={td('slots.capacity')}
        value={slot.capacity}
        min={1}
        max={limits.slotCapacity}
        onChange={(capacity) => edit({ capacity })}
      />
      <Button
        label={td('slots.create')}
        busy={add.isPending}
        disabledReason={offline ?? (slot.end > slot.start ? undefined : td('slots.needEnd'))}
        onPress={() => add.mutate({ body: slot })}
      />
    </>
  );
}
