import { patternDays, type SlotPattern } from '@home-saree/domain/rules/slot-pattern';
import { formatSlot, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useOfflineReason } from '@/lib/connection';
import { apiQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { HolidayCalendar } from './holiday-calendar';
import { PatternRow, type Hours } from './pattern-row';

const weekdays = [1, 2, 3, 4, 5, 6];
const morningVisits: Hours = { kind: 'visit', weekdays, start: '10:00', end: '12:00', capacity: 2 };
const starter: Hours[] = [
  morningVisits,
  { ...morningVisits, start: '16:00', end: '18:00' },
  { kind: 'delivery', weekdays, start: '11:00', end: '18:00', capacity: 10 },
];

function problemOf({ rows }: SlotPattern): string | undefined {
  if (rows.some((row) => row.weekdays.length === 0)) return td('slots.pattern.needDays');
  return rows.some((row) => row.end <= row.start) ? t('refusals.slot_backwards') : undefined;
}

export function PatternScreen() {
  const query = useQuery(apiQuery('GET /slots/pattern'));
  const [draft, setDraft] = useState<SlotPattern>();
  const save = useAction('POST /slots/pattern', { onSuccess: () => toast.success(td('shell.saved')) });
  const isFirst = query.data?.rows.length === 0 && !draft;
  const pattern = draft ?? (query.data && (isFirst ? { ...query.data, rows: starter } : query.data));
  const edit = (changes: Partial<SlotPattern>) => pattern && setDraft({ ...pattern, ...changes });
  const offline = useOfflineReason();
  const stillBooked = save.data?.stillBooked.map(formatSlot).join('; ');

  return (
    <Screen
      title={td('slots.pattern.title')}
      back
      aside={
        pattern && (
          <Section title={td('slots.pattern.holidays')} detail={td('slots.pattern.holidaysHelp')}>
            <HolidayCalendar value={pattern.holidays} onChange={(holidays) => edit({ holidays })} />
          </Section>
        )
      }
      footer={
        pattern && (
          <>
            {stillBooked ? (
              <Notice tone="warning" message={td('slots.pattern.stillBooked', { slots: stillBooked })} />
            ) : null}
            <Button
              label={td('slots.pattern.save')}
              busy={save.isPending}
              disabledReason={offline ?? problemOf(pattern)}
              onPress={() => save.mutate({ body: pattern })}
            />
          </>
        )
      }
    >
      <Text tone="muted">{td('slots.pattern.help', { days: patternDays })}</Text>
      {isFirst && <Notice message={td('slots.pattern.starter')} />}
      <QueryView query={{ ...query, data: pattern }}>
        {({ rows }) => (
          <>
            {rows.map((hours, index) => (
              <PatternRow
                key={index}
                hours={hours}
                onChange={(changes) =>
                  edit({ rows: rows.map((row, at) => (at === index ? { ...row, ...changes } : row)) })
                }
                onRemove={() => edit({ rows: rows.filter((_, at) => at !== index) })}
              />
            ))}
            <Button
              variant="secondary"
              icon={Plus}
              label={td('slots.pattern.add')}
              onPress={() => edit({ rows: [...rows, { ...morningVisits, start: '13:00', end: '15:00' }] })}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
