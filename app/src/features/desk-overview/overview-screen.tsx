import type { Overview } from '@home-saree/domain/contract';
import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { SareeRow } from '@/features/sarees';
import { apiQuery } from '@/lib/queries';
import { Bar } from '@/ui/bar';
import { ChipGroup } from '@/ui/chip-group';
import { Columns } from '@/ui/columns';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { MonthClose } from './month-close';
import { SalesChart } from './sales-chart';

function Visits({ stylists }: Pick<Overview, 'stylists'>) {
  const visits = sumOf(stylists, (stylist) => stylist.visits);
  const sales = sumOf(stylists, (stylist) => stylist.sales);
  const topPaise = Math.max(1, ...stylists.map((stylist) => stylist.keptPaise));
  if (visits === 0)
    return <Section title={td('today.overview.conversion')} detail={td('today.overview.noVisits')} />;
  return (
    <>
      <Section title={td('today.overview.conversion')} gap="xs">
        <Row align="baseline">
          <Text variant="figure">{`${Math.round((100 * sales) / visits)}%`}</Text>
          <Text tone="muted">{td('today.overview.outOf', { sales, visits })}</Text>
        </Row>
        <Bar share={sales / visits} />
      </Section>
      <Section title={td('today.overview.perStylist')}>
        {stylists.map(({ id, name, keptPaise, ...counts }) => (
          <Stack key={id} gap="xxs">
            <Row justify="space-between" wrap>
              <Text>{name}</Text>
              <Text variant="strong">{formatRupees(keptPaise)}</Text>
            </Row>
            <Bar share={keptPaise / topPaise} />
            <Text variant="caption" tone="muted">
              {td('today.overview.outOf', counts)}
            </Text>
          </Stack>
        ))}
      </Section>
    </>
  );
}

function NeverKept({ neverKept }: Pick<Overview, 'neverKept'>) {
  return (
    <Section title={td('today.overview.neverKept')} detail={td('today.overview.neverKeptHelp')} gap="none">
      {neverKept.length === 0 && <Text tone="muted">{td('today.overview.noneCarried')}</Text>}
      {neverKept.map((line) => (
        <SareeRow
          key={line.sareeId}
          line={line}
          href={`/desk/sarees?open=${line.sareeId}`}
          detail={`${formatRupees(line.pricePaise)} · ${td('today.overview.carried', { count: line.carried })}`}
        />
      ))}
    </Section>
  );
}

export function OverviewScreen() {
  const [days, setDays] = useState(30);
  const query = useQuery({
    ...apiQuery('GET /reports/overview', { query: { days } }),
    staleTime: 0,
    placeholderData: keepPreviousData,
  });
  return (
    <Screen
      title={td('shell.sections.overview')}
      width="wide"
      actions={<MonthClose />}
      onRefresh={query.refetch}
    >
      <ChipGroup
        label={td('today.overview.period')}
        hideLabel
        scroll
        options={[7, 30, 90].map((count) => ({ value: count, label: td('today.overview.days', { count }) }))}
        value={days}
        onChange={setDays}
      />
      <QueryView query={query}>
        {(overview) => (
          <>
            <Section title={td('today.overview.sales')} detail={td('today.overview.salesHelp')}>
              <SalesChart days={overview.days} />
            </Section>
            <Columns aside={<NeverKept neverKept={overview.neverKept} />} asideWidth={460}>
              <Visits stylists={overview.stylists} />
            </Columns>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
