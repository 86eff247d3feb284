import type { CatalogImport } from '@home-saree/domain/contract';
import { importFields, type ImportField } from '@home-saree/domain/rules/imports';
import { td } from '@home-saree/domain/text/desk';
import { fieldName } from '@home-saree/domain/text/desk/import-rows';
import { useState } from 'react';
import { useAction } from '@/lib/use-action';
import { Chip } from '@/ui/chip';
import { ChoiceRow } from '@/ui/choice-row';
import { Row } from '@/ui/row';
import { Section } from '@/ui/section';
import { Sheet } from '@/ui/sheet';
import { Stack } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';

export function ImportColumns({ id, headings, columns, status }: CatalogImport) {
  const { wide } = useLayout();
  const [field, setField] = useState<ImportField>();
  const [isUnfolded, setUnfolded] = useState(false);
  const check = useAction('PATCH /imports/:id');
  const headingOf = (column: number) =>
    headings[column]?.heading || td('imports.unnamedColumn', { number: column + 1 });
  // On a phone the rows come into view sooner, unless a column is what she has to mend.
  const isFolded = !wide && !isUnfolded && status !== 'failed';

  function choose(column: number | undefined) {
    if (field && column !== columns[field])
      check.mutate({ params: { id }, body: { columns: { ...columns, [field]: column } } });
    setUnfolded(true);
    setField(undefined);
  }

  return (
    <Section
      title={td('imports.columns')}
      detail={isFolded ? Object.values(columns).map(headingOf).join(' · ') : td('imports.columnsHelp')}
      action={
        isFolded ? { label: td('imports.correctColumns'), onPress: () => setUnfolded(true) } : undefined
      }
    >
      {!isFolded && (
        <Row wrap gap="sm">
          {importFields.map((each) => {
            const column = columns[each];
            const values = {
              field: fieldName(each),
              heading: column === undefined ? td('imports.noColumn') : headingOf(column),
            };
            return (
              <Chip
                key={each}
                selected={column !== undefined}
                label={td('imports.fieldFrom', values)}
                onPress={() => setField(each)}
              />
            );
          })}
        </Row>
      )}
      {field && (
        <Sheet
          open
          onClose={() => setField(undefined)}
          title={td('imports.columnFor', { field: fieldName(field) })}
        >
          <Stack role="radiogroup" aria-label={fieldName(field)} gap="sm">
            <ChoiceRow
              title={td('imports.noColumn')}
              selected={columns[field] === undefined}
              onPress={() => choose(undefined)}
            />
            {headings.map(
              ({ heading, sample }, column) =>
                Boolean(heading || sample) && (
                  <ChoiceRow
                    key={column}
                    title={headingOf(column)}
                    detail={sample}
                    selected={columns[field] === column}
                    onPress={() => choose(column)}
                  />
                ),
            )}
          </Stack>
        </Sheet>
      )}
    </Section>
  );
}
