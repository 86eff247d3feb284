import type { ListedSaree } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { td } from '@home-saree/domain/text/desk';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { SareeRow, toLine } from '@/features/sarees';
import { apiQuery } from '@/lib/queries';
import { Button } from '@/ui/button';
import { QueryView } from '@/ui/query-view';
import { SearchField } from '@/ui/search-field';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';

interface SareeFinderProps {
  verb: string;
  onPick: (saree: ListedSaree) => void;
  excludeIds?: string[];
  disabled?: boolean;
}

/** Finds a saree on sale by name or tag code. */
export function SareeFinder({ verb, onPick, excludeIds = [], disabled }: SareeFinderProps) {
  const [q, setQ] = useState('');
  const isSearching = q.trim() !== '';
  const query = useQuery({
    ...apiQuery('GET /sarees', { query: { q, inStock: true, limit: 8 } }),
    enabled: isSearching,
    placeholderData: keepPreviousData,
  });
  const found = query.data?.items.filter((saree) => !excludeIds.includes(saree.id));
  return (
    <Stack gap="none">
      <SearchField label={td('sarees.search')} value={q} onChangeText={setQ} />
      {isSearching && (
        <QueryView
          query={{ ...query, data: found }}
          empty={<Text tone="muted">{td('sarees.noneOnSale')}</Text>}
        >
          {(sarees) =>
            sarees.map((saree) => (
              <SareeRow
                key={saree.id}
                line={toLine(saree)}
                detail={`${saree.sku} · ${formatRupees(saree.pricePaise)}`}
                right={
                  <Button
                    variant="secondary"
                    label={verb}
                    aria-label={`${verb} ${saree.name}`}
                    disabled={disabled}
                    onPress={() => onPick(saree)}
                  />
                }
              />
            ))
          }
        </QueryView>
      )}
    </Stack>
  );
}
