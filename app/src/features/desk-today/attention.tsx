import { formatRupees } from '@home-saree/domain/rules/money';
import { deskPaths } from '@home-saree/domain/rules/screen-paths';
import { formatMoment, t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useQuery } from '@tanstack/react-query';
import { apiQuery } from '@/lib/queries';
import { Badge } from '@/ui/badge';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

export function Attention() {
  // A visit becomes overdue with nothing to announce it.
  const query = useQuery({
    ...apiQuery('GET /desk/attention'),
    refetchInterval: 60_000,
    select: ({ groups }) => groups,
  });
  return (
    <Section title={td('today.attention')} gap="lg">
      <QueryView query={query} empty={<Text tone="muted">{td('today.allClear')}</Text>}>
        {(groups) =>
          groups.map(({ concern, count, first }) => (
            <Stack key={concern} gap="none" role="group" aria-label={td(`today.concerns.${concern}`)}>
              <Row gap="sm">
                <Badge tone="warning" label={String(count)} />
                <Text variant="label" level={3}>
                  {td(`today.concerns.${concern}`)}
                </Text>
              </Row>
              {first.map(({ record, id, number, name, startsAt, amountPaise }, index) => (
                <ListRow
                  key={index}
                  href={deskPaths[record](id)}
                  title={[t(record === 'order' ? 'words.orderNumber' : 'words.visitNumber', { number }), name]
                    .filter(Boolean)
                    .join(' · ')}
                  detail={[amountPaise && formatRupees(amountPaise), formatMoment(startsAt)]
                    .filter(Boolean)
                    .join(' · ')}
                />
              ))}
              {count > first.length && (
                <Text variant="small" tone="muted">
                  {td('today.more', { count: count - first.length })}
                </Text>
              )}
            </Stack>
          ))
        }
      </QueryView>
    </Section>
  );
}
