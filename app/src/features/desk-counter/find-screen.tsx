import { formatPhone } from '@home-saree/domain/rules/patterns';
import { td } from '@home-saree/domain/text/desk';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { atom, useAtom } from 'jotai';
import UserRound from 'lucide-react-native/icons/user-round';
import { ScrollView } from 'react-native';
import { useSelection } from '@/features/desk';
import { apiQuery } from '@/lib/queries';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { SearchField } from '@/ui/search-field';
import { SplitView } from '@/ui/split-view';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { RecordRow } from './record-row';
import { ShopperDetail } from './shopper-detail';

/** Still there on coming back from a result. A phone number does not belong in the URL. */
const typedAtom = atom('');

function Results({ q }: { q: string }) {
  const [, open] = useSelection();
  const query = useQuery({
    ...apiQuery('GET /desk/find', { query: { q } }),
    placeholderData: keepPreviousData,
  });
  return (
    <QueryView
      query={query}
      isEmpty={({ people, orders, bookings }) => people.length + orders.length + bookings.length === 0}
      empty={<Text tone="muted">{td('counter.nobody')}</Text>}
    >
      {({ people, hasMorePeople, orders, bookings }) => (
        <Stack gap="none">
          {[...orders, ...bookings].map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
          {people.map(({ id, name, phone }) => (
            <ListRow
              key={id}
              icon={UserRound}
              title={name || td('counter.noName')}
              detail={formatPhone(phone)}
              onPress={() => open(id)}
            />
          ))}
          {hasMorePeople && <Text tone="muted">{td('counter.more')}</Text>}
        </Stack>
      )}
    </QueryView>
  );
}

export function FindScreen() {
  const [typed, setTyped] = useAtom(typedAtom);
  const [id = '', open] = useSelection();
  const { gutter } = useLayout();
  const opened = useQuery({
    ...apiQuery('GET /desk/shoppers/:id', { params: { id } }),
    enabled: id !== '',
    staleTime: 0,
  });
  return (
    <Screen title={td('shell.sections.find')} width="full" covered={id !== ''} scroll={false}>
      <SplitView
        detailTitle={opened.data?.name || td('counter.shopper')}
        detail={
          id && <QueryView query={opened}>{(shopper) => <ShopperDetail shopper={shopper} />}</QueryView>
        }
        onClose={() => open()}
        list={
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{ gap: space.md, paddingHorizontal: gutter, paddingVertical: space.md }}
          >
            <SearchField label={td('counter.find')} value={typed} onChangeText={setTyped} autoFocus={!id} />
            {typed.trim() ? <Results q={typed} /> : <Text tone="muted">{td('counter.findHelp')}</Text>}
          </ScrollView>
        }
      />
    </Screen>
  );
}
