import type { ImportRow, ImportSummary } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { describeRow } from '@home-saree/domain/text/desk/import-rows';
import { useInfiniteQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MoreButton } from '@/features/desk';
import { apiPages } from '@/lib/queries';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { SegmentedTabs } from '@/ui/segmented-tabs';
import { Stack } from '@/ui/stack';
import { Text, type TextTone } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { space } from '@/ui/tokens';

const kinds = ['created', 'changed', 'skipped', 'assumed', 'unchanged', 'joined'] as const;

function PreviewRow(planned: ImportRow) {
  const styles = useStyles();
  const { row, label, saree, notes, outcome } = planned;
  const { changes, assumed, fromText } = describeRow(planned);
  const place = td('imports.row', { row });
  const lines: [string | undefined, TextTone][] = [
    [
      saree
        ? td('imports.rowFacts', { place, sku: saree.sku, stock: saree.stock, category: saree.category })
        : place,
      'muted',
    ],
    [changes.join(' · '), 'text'],
    [notes.join(' '), outcome === 'skipped' ? 'danger' : 'text'],
    [assumed, 'warning'],
    [fromText, 'muted'],
  ];
  return (
    <Stack role="listitem" gap="none" style={styles.row}>
      <Row align="flex-start">
        <Text variant="strong" style={styles.name}>
          {label || place}
        </Text>
        {saree && <Text variant="strong">{formatRupees(saree.pricePaise)}</Text>}
      </Row>
      {lines.map(([line, tone], index) =>
        line ? (
          <Text key={index} variant="small" tone={tone}>
            {line}
          </Text>
        ) : null,
      )}
    </Stack>
  );
}

export function ImportRows({ id, summary }: { id: string; summary: ImportSummary }) {
  const options = kinds
    .map((value) => ({
      value,
      label: td(`imports.show.${value}`),
      count: value === 'assumed' ? summary.rowsWithAssumptions : summary.rows[value],
    }))
    .filter(({ count }) => count);
  const [chosen, choose] = useState<(typeof kinds)[number]>();
  const show = (options.find(({ value }) => value === chosen) ?? options[0])?.value ?? 'created';
  // Never kept: after other columns are chosen, the same address has other rows.
  const query = useInfiniteQuery({
    ...apiPages('GET /imports/:id/rows', { params: { id }, query: { show } }),
    gcTime: 0,
  });
  return (
    <Stack gap="none">
      <SegmentedTabs label={td('imports.rows')} options={options} value={show} onChange={choose} />
      <QueryView query={query}>
        {(rows) => (
          <Stack role="list" gap="none">
            {rows.map((row) => (
              <PreviewRow key={row.row} {...row} />
            ))}
          </Stack>
        )}
      </QueryView>
      <MoreButton label={td('imports.moreRows')} query={query} />
    </Stack>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  row: { paddingVertical: space.md, borderBottomWidth: 1, borderColor: colours.line },
  name: { flex: 1 },
}));
