import type { SareeLine } from '@home-saree/domain/contract';
import { td } from '@home-saree/domain/text/desk';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { SareeRow, tagAndPrice, toLine } from '@/features/sarees';
import { apiQuery } from '@/lib/queries';
import { Button } from '@/ui/button';
import { FieldMessage } from '@/ui/field-message';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { ScanButton, useTagLookUp } from './scan-button';

interface PickRowProps {
  line: SareeLine;
  verb: string;
  onPress: () => void;
  disabled?: boolean;
  children?: ReactNode;
}

/** A saree with its tag code and one thing to do with it. */
export function PickRow({ line, verb, children, ...button }: PickRowProps) {
  return (
    <SareeRow
      line={line}
      detail={tagAndPrice(line)}
      right={<Button variant="secondary" label={verb} aria-label={`${verb} ${line.name}`} {...button} />}
    >
      {children}
    </SareeRow>
  );
}

interface SareeFinderProps {
  verb: string;
  onPick: (saree: SareeLine & { stock: number }) => void;
  excludeIds?: string[];
  disabled?: boolean;
}

/** Finds a saree on sale by name. A tag code, entered or scanned, picks its saree at once. */
export function SareeFinder({ verb, onPick, excludeIds = [], disabled }: SareeFinderProps) {
  const [q, setQ] = useState('');
  const isSearching = q.trim() !== '';
  const query = useQuery({
    ...apiQuery('GET /sarees', { query: { q, inStock: true, limit: 8 } }),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });
  const found = query.data?.items.filter((saree) => !excludeIds.includes(saree.id));
  const tag = useTagLookUp(onPick);

  function enter() {
    if (!isSearching) return;
    // Cleared at once, since a scanner may already be typing the next tag.
    setQ('');
    tag.mutate(q, { onError: () => setQ((typed) => typed || q) });
  }
  return (
    <Stack gap="none">
      <Row gap="xs">
        <Stack grow>
          <SearchField
            label={td('sarees.search')}
            value={q}
            onChangeText={(typed) => {
              setQ(typed);
              if (tag.isError) tag.reset();
            }}
            onSubmitEditing={enter}
            submitBehavior="submit"
            blurOnSubmit={false}
          />
        </Stack>
        <ScanButton onScan={tag.mutate} disabled={disabled} />
      </Row>
      {!(isSearching && found?.length) && <FieldMessage error={tag.error?.message} />}
      {isSearching && !(tag.isError && found?.length === 0) && (
        <QueryView
          query={{ ...query, data: found }}
          empty={<Text tone="muted">{td('sarees.noneOnSale')}</Text>}
        >
          {(sarees) =>
            sarees.map((saree) => (
              <PickRow
                key={saree.id}
                line={toLine(saree)}
                verb={verb}
                disabled={disabled}
                onPress={() => onPick({ ...toLine(saree), stock: saree.stock })}
              />
            ))
          }
        </QueryView>
      )}
    </Stack>
  );
}
