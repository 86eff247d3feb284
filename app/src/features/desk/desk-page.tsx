import { router, useLocalSearchParams } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { NotificationsButton } from '@/features/notifications';
import { Button, type LabelledAction } from '@/ui/button';
import { DataTable } from '@/ui/data-table';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';

/** The open row is kept in the URL, so that a reload or a link leads back to it. */
export function useSelection() {
  const { open } = useLocalSearchParams<{ open?: string }>();
  return [open || undefined, (id?: string) => router.setParams({ open: id })] as const;
}

/** Opens an empty editor. It steps back once a detail, with its own main action, is open. */
export function NewButton({ label }: { label: string }) {
  const [id, open] = useSelection();
  return (
    <Button icon={Plus} variant={id ? 'secondary' : 'primary'} label={label} onPress={() => open('new')} />
  );
}

interface DeskPageProps<Item> extends Pick<ComponentProps<typeof DataTable<Item>>, 'columns' | 'compactRow'> {
  title: string;
  /** Beside the title. */
  action?: LabelledAction;
  /** Filters and buttons above the table. */
  tools?: ReactNode;
  query: ComponentProps<typeof QueryView<Item[]>>['query'] & {
    hasNextPage?: boolean;
    fetchNextPage?: (options: { cancelRefetch: boolean }) => unknown;
  };
  empty: ReactElement;
  detail: ReactNode;
  detailTitle: string;
}

/** A table with the open row's detail beside it. */
export function DeskPage<Item extends { id: string }>(props: DeskPageProps<Item>) {
  const { title, action, tools, query, empty, detail, detailTitle, columns, compactRow } = props;
  const { gutter } = useLayout();
  const [openId, open] = useSelection();
  return (
    <Screen
      title={title}
      actions={
        <>
          {action && <Button variant="quiet" {...action} />}
          <NotificationsButton />
        </>
      }
      width="full"
      covered={Boolean(detail)}
      scroll={false}
    >
      <SplitView
        detail={detail}
        detailTitle={detailTitle}
        onClose={() => open()}
        list={
          <>
            <Stack gap="sm" style={{ paddingHorizontal: gutter, paddingVertical: space.md }}>
              {tools}
            </Stack>
            <QueryView query={query} empty={empty} inset>
              {(rows) => (
                <DataTable
                  label={title}
                  rows={rows}
                  rowKey={(row) => row.id}
                  columns={columns}
                  compactRow={compactRow}
                  selectedKey={openId}
                  onSelect={(row) => open(row.id)}
                  onRefresh={query.refetch}
                  onEndReached={() => query.hasNextPage && query.fetchNextPage?.({ cancelRefetch: false })}
                />
              )}
            </QueryView>
          </>
        }
      />
    </Screen>
  );
}
