import type { BoardVisit } from '@home-saree/domain/contract';
import { after, indiaDate, indiaInstant } from '@home-saree/domain/rules/india-time';
import { deskPaths } from '@home-saree/domain/rules/screen-paths';
import { formatDay, formatHours, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { BookingBadge } from '@/features/records';
import { apiList, apiQuery } from '@/lib/queries';
import { ChipGroup } from '@/ui/chip-group';
import { Pressable } from '@/ui/pressable';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';

const daysShown = 7;

function VisitTile({ visit: { id, number, name, pin, packedCount, status } }: { visit: BoardVisit }) {
  return (
    <Pressable href={deskPaths.booking(id)} style={useStyles().tile}>
      <Text variant="label">{`${number} · ${name}`}</Text>
      <Text variant="caption" tone={packedCount > 0 ? 'muted' : 'warning'}>
        {`${pin} · ${t('visits.packed', { count: packedCount })}`}
      </Text>
      <Row>
        <BookingBadge status={status} />
      </Row>
    </Pressable>
  );
}

/** A row for each stylist and a column for each slot. A stylist with no visit is there too, as she is free. */
function Grid({ visits }: { visits: BoardVisit[] }) {
  const styles = useStyles();
  const staff = useQuery(apiList('GET /staff')).data ?? [];
  const hours = [...new Set(visits.map(({ slot }) => formatHours(slot)))];
  const stylists = new Map<string | null, string>([
    ...visits.filter(({ stylistId }) => !stylistId).map(() => [null, td('today.unassigned')] as const),
    ...staff.filter(({ role }) => role === 'stylist').map(({ id, name }) => [id, name] as const),
    ...visits.flatMap(({ stylistId, stylistName }) =>
      stylistName ? [[stylistId, stylistName] as const] : [],
    ),
  ]);
  return (
    <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.grow}>
      <View role="table" aria-label={td('today.board')} style={styles.grow}>
        <View role="row" style={styles.row}>
          {[t('words.role.stylist'), ...hours].map((title, index) => (
            <View key={title} role="columnheader" style={index === 0 ? styles.name : styles.cell}>
              <Text variant="eyebrow" tone="muted">
                {title}
              </Text>
            </View>
          ))}
        </View>
        {[...stylists].map(([id, name]) => (
          <View key={id} role="row" style={styles.row}>
            <View role="rowheader" style={styles.name}>
              <Text variant="label" tone={id ? 'text' : 'warning'}>
                {name}
              </Text>
            </View>
            {hours.map((title) => (
              <Stack key={title} role="cell" gap="sm" style={styles.cell}>
                {visits
                  .filter(({ stylistId, slot }) => stylistId === id && formatHours(slot) === title)
                  .map((visit) => (
                    <VisitTile key={visit.id} visit={visit} />
                  ))}
              </Stack>
            ))}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

export function Board({ today }: { today: string }) {
  const [ahead, setAhead] = useState(0);
  const dateOf = (days: number) => indiaDate(after(indiaInstant(today), days, 'day'));
  const query = useQuery({
    ...apiQuery('GET /desk/board', { query: { date: dateOf(ahead) } }),
    select: ({ visits }) => visits,
  });
  return (
    <Section title={td('today.board')}>
      <ChipGroup
        label={td('today.day')}
        hideLabel
        scroll
        options={Array.from({ length: daysShown }, (_, value) => ({
          value,
          label: value ? formatDay(dateOf(value), 'ddd D') : td('today.today'),
        }))}
        value={ahead}
        onChange={setAhead}
      />
      <QueryView query={query} empty={<Text tone="muted">{td('today.noVisits')}</Text>}>
        {(visits) => <Grid visits={visits} />}
      </QueryView>
    </Section>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  grow: { flexGrow: 1 },
  row: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: space.sm,
    borderBottomWidth: 1,
    borderColor: colours.line,
  },
  name: { width: 96 },
  cell: { width: 188, flexGrow: 1, maxWidth: 280 },
  tile: {
    gap: space.xxs,
    padding: space.sm,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colours.line,
    backgroundColor: colours.surface,
  },
}));
