import type { ListedSaree, Saree } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { t } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Images from 'lucide-react-native/icons/images';
import Printer from 'lucide-react-native/icons/printer';
import Tag from 'lucide-react-native/icons/tag';
import { useState } from 'react';
import { CompactRow, DeskPage, NewButton, useSelection } from '@/features/desk';
import { Whereabouts } from '@/features/desk-custody';
import { api } from '@/lib/api';
import { photoProps } from '@/lib/photo-url';
import { apiPages, apiQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { usePrint } from '@/lib/use-print';
import { Button } from '@/ui/button';
import type { Column } from '@/ui/data-table';
import { EmptyState } from '@/ui/empty-state';
import { Photo } from '@/ui/photo';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { SearchField } from '@/ui/search-field';
import { Stack } from '@/ui/stack';
import { SwitchRow } from '@/ui/switch-row';
import { SareeForm } from './saree-form';
import { SareePhotos } from './saree-photos';
import { SareeStock } from './saree-stock';

const thumb = ({ photos }: ListedSaree) => <Photo {...photoProps(photos[0], 'thumb')} alt="" width={36} />;
const stockOf = ({ active, stock }: ListedSaree) =>
  active ? td('sarees.stock.title', { count: stock }) : td('sarees.inactive');

const columns: Column<ListedSaree>[] = [
  { title: '', cell: thumb, width: 36 },
  { title: td('sarees.fields.sku'), cell: (saree) => saree.sku, width: 96 },
  { title: td('sarees.fields.name'), cell: (saree) => saree.name, flex: 3 },
  { title: td('sarees.fields.fabric'), cell: (saree) => t(`words.fabric.${saree.fabric}`), optional: true },
  {
    title: td('sarees.fields.pricePaise'),
    cell: (saree) => formatRupees(saree.pricePaise),
    width: 88,
    align: 'right',
  },
  { title: td('sarees.fields.stock'), cell: stockOf, width: 96, align: 'right' },
];

function SareeEditor({ saree }: { saree: Saree }) {
  const change = useAction('PATCH /sarees/:id');
  const label = usePrint(() => api('GET /tags/labels', { query: { sareeId: saree.id } }));
  return (
    <>
      <SwitchRow
        label={td('sarees.active')}
        detail={td('sarees.activeHelp')}
        value={saree.active}
        disabled={change.isPending}
        onChange={(active) => change.mutate({ params: { id: saree.id }, body: { active } })}
      />
      <Whereabouts sareeId={saree.id} />
      <SareePhotos saree={saree} />
      <SareeForm saree={saree} />
      <Button variant="secondary" icon={Printer} label={td('tags.labels.one')} {...label} />
      <SareeStock saree={saree} />
    </>
  );
}

export function SareesScreen() {
  const [id = ''] = useSelection();
  const [q, setQ] = useState('');
  const isNew = id === 'new';
  const list = useInfiniteQuery({
    ...apiPages('GET /sarees', { query: { q, includeInactive: true, limit: 50 } }),
    placeholderData: keepPreviousData,
  });
  const opened = useQuery({
    ...apiQuery('GET /sarees/:id', { params: { id } }),
    enabled: id !== '' && !isNew,
  });
  const editor = (
    <QueryView query={opened}>{(saree) => <SareeEditor key={saree.id} saree={saree} />}</QueryView>
  );
  return (
    <DeskPage
      title={td('shell.sections.sarees')}
      tools={
        <>
          <Row>
            <Stack grow>
              <SearchField label={td('sarees.search')} value={q} onChangeText={setQ} />
            </Stack>
            <NewButton label={td('sarees.new')} />
          </Row>
          <Row wrap gap="sm">
            <Button variant="quiet" icon={FileSpreadsheet} label={td('sarees.import')} href="/desk/import" />
            <Button variant="quiet" icon={Images} label={td('tags.photos.title')} href="/desk/photos" />
          </Row>
        </>
      }
      query={list}
      empty={
        <EmptyState
          icon={Tag}
          title={td(q ? 'sarees.noMatch' : 'sarees.none')}
          message={q ? undefined : td('sarees.noneHelp')}
        />
      }
      columns={columns}
      compactRow={(saree) => (
        <CompactRow
          leading={thumb(saree)}
          title={saree.name}
          detail={[saree.sku, formatRupees(saree.pricePaise), stockOf(saree)].join(' · ')}
        />
      )}
      detailTitle={isNew ? td('sarees.new') : (opened.data?.name ?? td('shell.sections.sarees'))}
      detail={id && (isNew ? <SareeForm /> : editor)}
    />
  );
}
