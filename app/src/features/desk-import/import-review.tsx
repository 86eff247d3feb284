import type { CatalogImport } from '@home-saree/domain/contract';
import { busyStatuses, writingStatuses } from '@home-saree/domain/rules/imports';
import { td } from '@home-saree/domain/text/desk';
import { describeAssumptions } from '@home-saree/domain/text/desk/import-rows';
import { useQuery } from '@tanstack/react-query';
import { StepButton, useSelection } from '@/features/desk';
import { useOfflineReason } from '@/lib/connection';
import { apiQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { Button } from '@/ui/button';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { ImportColumns } from './import-columns';
import { ImportProgress } from './import-progress';
import { ImportRows } from './import-rows';

const pollMs = 500;

function MainAction({ id, status, summary, columns }: CatalogImport) {
  const offline = useOfflineReason();
  const apply = useAction('POST /imports/:id/apply');
  if (status === 'done') return <Button label={td('imports.seeSarees')} href="/desk/sarees" />;
  if (status === 'failed')
    return (
      <StepButton
        label={td('imports.checkAgain')}
        route="PATCH /imports/:id"
        input={{ params: { id }, body: { columns } }}
      />
    );
  const count = (summary?.rows.created ?? 0) + (summary?.rows.changed ?? 0);
  return (
    <Button
      label={td('imports.apply', { count })}
      busy={apply.isPending}
      disabledReason={count === 0 ? td('imports.nothingToApply') : offline}
      onPress={() => apply.mutate({ params: { id } })}
    />
  );
}

function Review(record: CatalogImport) {
  const { id, status, summary, problem, warning } = record;
  const isBusy = busyStatuses.includes(status);
  const assumptions = status === 'ready' && summary && describeAssumptions(summary);
  const counts = { created: 0, changed: 0, skipped: 0, ...summary?.rows };
  return (
    <>
      <Stack gap="sm">
        {isBusy && <ImportProgress {...record} />}
        {status === 'ready' && (
          <Notice title={td('imports.nothingYet')} message={td('imports.plan', counts)} />
        )}
        {status === 'done' && (
          <Notice tone="success" title={td('imports.statuses.done')} message={td('imports.result', counts)} />
        )}
        {problem && <Notice tone="danger" title={td('imports.statuses.failed')} message={problem} />}
        {warning && <Notice tone="warning" message={warning} />}
        {assumptions && <Notice tone="warning" title={td('imports.assumedTitle')} message={assumptions} />}
      </Stack>
      {status !== 'done' && !writingStatuses.includes(status) && <ImportColumns {...record} />}
      {summary && !isBusy && <ImportRows id={id} summary={summary} />}
    </>
  );
}

export function ImportReview({ id }: { id: string }) {
  const [, open] = useSelection();
  const query = useQuery({
    ...apiQuery('GET /imports/:id', { params: { id } }),
    staleTime: 0,
    refetchInterval: ({ state }) => (state.data && busyStatuses.includes(state.data.status) ? pollMs : false),
  });
  const record = query.data;
  return (
    <Screen
      title={td('imports.title')}
      width="wide"
      footer={record && !busyStatuses.includes(record.status) && <MainAction {...record} />}
    >
      <Row justify="space-between" wrap gap="xs">
        <Stack gap="none" style={{ flexShrink: 1 }}>
          <Text variant="strong">{record?.fileName}</Text>
          <Text variant="small" tone="muted">
            {record && td(`imports.sources.${record.source}`)}
          </Text>
        </Stack>
        <Button variant="quiet" label={td('imports.chooseAnother')} onPress={() => open()} />
      </Row>
      <QueryView query={query}>{(loaded) => <Review {...loaded} />}</QueryView>
    </Screen>
  );
}
