import type { Slot } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { slotKinds } from '@home-saree/domain/rules/slots';
import { formatDay, formatHours, formatSlot } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import {
  CompactRow,
  DeskPage,
  NewButton,
  StepButton,
  StepDialog,
  useSelection,
  wholeNumber,
} from '@/features/desk';
import { apiPages } from '@/lib/queries';
import { Badge } from '@/ui/badge';
import { ChipGroup } from '@/ui/chip-group';
import type { Column } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Field } from '@/ui/field';
import { Row } from '@/ui/row';
import { NewSlotForm } from './new-slot-form';

const taken = ({ booked, capacity }: Slot) => td('slots.taken', { booked, capacity });

function state({ closed, booked, capacity }: Slot) {
  if (closed) return <Badge tone="neutral" label={td('slots.closed')} />;
  return booked < capacity ? (
    <Badge tone="success" label={td('slots.open')} />
  ) : (
    <Badge tone="warning" label={td('slots.full')} />
  );
}

const columns: Column<Slot>[] = [
  { title: td('slots.day'), cell: (slot) => formatDay(slot.date) },
  { title: td('slots.time'), cell: formatHours },
  { title: td('slots.booked'), cell: taken },
  { title: td('records.status'), cell: state, width: 88 },
];

function SlotEditor({ slot }: { slot: Slot }) {
  const [typed, setTyped] = useState(String(slot.capacity));
  const params = { id: slot.id };
  const range = { min: slot.booked, max: limits.slotCapacity };
  const isValid = wholeNumber(range.min, range.max).isValidSync(typed);
  const capacity = Number(typed);
  return (
    <>
      <Field
        label={td('slots.capacity')}
        hint={taken(slot)}
        error={isValid ? undefined : td('shell.wholeNumber', range)}
        inputMode="numeric"
        value={typed}
        onChangeText={setTyped}
      />
      <Row wrap gap="sm">
        {isValid && capacity !== slot.capacity && (
          <StepButton
            variant="primary"
            label={td('shell.save')}
            route="PATCH /slots/:id"
            input={{ params, body: { capacity } }}
          />
        )}
        <StepButton
          label={td(slot.closed ? 'slots.reopen' : 'slots.close')}
          route="PATCH /slots/:id"
          input={{ params, body: { closed: !slot.closed } }}
        />
        {slot.booked === 0 && (
          <StepDialog
            variant="quiet"
            destructive
            label={td('slots.remove')}
            message={formatSlot(slot)}
            route="DELETE /slots/:id"
            input={() => ({ params })}
          />
        )}
      </Row>
    </>
  );
}

export function SlotsScreen() {
  const [id] = useSelection();
  const kind = useLocalSearchParams().kind === 'delivery' ? 'delivery' : 'visit';
  const query = useInfiniteQuery(apiPages('GET /slots', { query: { kind } }));
  const slot = query.data?.find((each) => each.id === id);
  return (
    <DeskPage
      title={td('shell.sections.slots')}
      action={{ label: td('slots.pattern.title'), href: '/desk/pattern' }}
      tools={
        <Row justify="space-between" wrap>
          <ChipGroup
            label={td('records.show')}
            hideLabel
            options={slotKinds.map((value) => ({ value, label: td(`slots.lists.${value}`) }))}
            value={kind}
            onChange={(next) => router.setParams({ kind: next })}
          />
          <NewButton label={td('slots.new')} />
        </Row>
      }
      query={query}
      empty={<EmptyState icon={CalendarDays} title={td('slots.none')} message={td('slots.noneHelp')} />}
      columns={columns}
      compactRow={(each) => (
        <CompactRow title={formatSlot(each)} detail={taken(each)} trailing={state(each)} />
      )}
      detailTitle={slot ? formatSlot(slot) : td('slots.new')}
      detail={id === 'new' ? <NewSlotForm kind={kind} /> : slot && <SlotEditor key={slot.id} slot={slot} />}
    />
  );
}
