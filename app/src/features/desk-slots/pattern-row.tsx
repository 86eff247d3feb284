import { indiaInstant, inIndia } from '@home-saree/domain/rules/india-time';
import { limits } from '@home-saree/domain/rules/limits';
import type { SlotPattern } from '@home-saree/domain/rules/slot-pattern';
import { slotKinds } from '@home-saree/domain/rules/slots';
import { formatTime } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Trash from 'lucide-react-native/icons/trash';
import { ChipGroup } from '@/ui/chip-group';
import { IconButton } from '@/ui/icon-button';
import { Panel } from '@/ui/panel';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { Stepper } from '@/ui/stepper';
import { Text } from '@/ui/text';

export type Hours = SlotPattern['rows'][number];

const anyDay = '2027-01-01';
export const weekdays = [1, 2, 3, 4, 5, 6, 0].map((value) => ({
  value,
  label: inIndia(indiaInstant(anyDay)).day(value).format('ddd'),
}));

function TimeStepper({
  label,
  time,
  onChange,
}: {
  label: string;
  time: string;
  onChange: (time: string) => void;
}) {
  const instant = indiaInstant(anyDay, time);
  const shift = (minutes: number) => onChange(inIndia(instant).add(minutes, 'minute').format('HH:mm'));
  return (
    <Stack gap="none">
      <Text variant="label">{label}</Text>
      <Row gap="none">
        <IconButton
          icon={ChevronLeft}
          label={td('slots.pattern.sooner', { label })}
          onPress={() => shift(-30)}
        />
        <Text align="center" style={{ minWidth: 72 }}>
          {formatTime(instant)}
        </Text>
        <IconButton
          icon={ChevronRight}
          label={td('slots.pattern.later', { label })}
          onPress={() => shift(30)}
        />
      </Row>
    </Stack>
  );
}

interface PatternRowProps {
  hours: Hours;
  onChange: (changes: Partial<Hours>) => void;
  onRemove: () => void;
}

export function PatternRow({ hours, onChange, onRemove }: PatternRowProps) {
  return (
    <Panel gap="sm" role="group" aria-label={td(`slots.lists.${hours.kind}`)}>
      <Row justify="space-between">
        <Stack grow>
          <ChipGroup
            label={td('slots.kind')}
            hideLabel
            options={slotKinds.map((value) => ({ value, label: td(`slots.lists.${value}`) }))}
            value={hours.kind}
            onChange={(kind) => onChange({ kind })}
          />
        </Stack>
        <IconButton icon={Trash} label={td('slots.pattern.remove')} onPress={onRemove} />
      </Row>
      <ChipGroup
        multiple
        label={td('slots.pattern.days')}
        hideLabel
        options={weekdays}
        value={hours.weekdays}
        onChange={(days) => onChange({ weekdays: days })}
      />
      <Row wrap gap="lg">
        <TimeStepper label={td('slots.from')} time={hours.start} onChange={(start) => onChange({ start })} />
        <TimeStepper label={td('slots.until')} time={hours.end} onChange={(end) => onChange({ end })} />
        <Stack gap="none">
          <Text variant="label">{td('slots.capacity')}</Text>
          <Stepper
            label={td('slots.capacity')}
            value={hours.capacity}
            min={1}
            max={limits.slotCapacity}
            onChange={(capacity) => onChange({ capacity })}
          />
        </Stack>
      </Row>
    </Panel>
  );
}
