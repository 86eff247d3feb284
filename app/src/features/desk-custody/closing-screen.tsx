import type { Custody } from '@home-saree/domain/contract';
import { formatRupees, sumOf } from '@home-saree/domain/rules/money';
import { formatMoment } from '@home-saree/domain/text';
import { td } from '@home-saree/domain/text/desk';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import Moon from 'lucide-react-native/icons/moon';
import UserRound from 'lucide-react-native/icons/user-round';
import { ScrollView } from 'react-native';
import { MoreButton, useSelection } from '@/features/desk';
import { apiPages } from '@/lib/queries';
import { EmptyState } from '@/ui/empty-state';
import { ListRow } from '@/ui/list-row';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SplitView } from '@/ui/split-view';
import { Stack } from '@/ui/stack';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { CloseDayForm, gapWords } from './close-day-form';
import { custodyQuery } from './warnings';

function byStylist({ pieces, cash, refusedSteps }: Custody) {
  const out = pieces.filter(({ state }) => state === 'out');
  return [...new Map([...out, ...cash].map(({ stylistId, stylistName }) => [stylistId, stylistName]))].map(
    ([id, name]) => {
      const isHers = ({ stylistId }: { stylistId: string }) => stylistId === id;
      return {
        id,
        name,
        pieces: out.filter(isHers),
        cash: cash.filter(isHers),
        refusedSteps: refusedSteps.filter(isHers),
      };
    },
  );
}

function Earlier() {
  const query = useInfiniteQuery(apiPages('GET /desk/closings'));
  if (!query.data?.length) return null;
  return (
    <Section title={td('custody.past')} gap="none">
      {query.data.map(({ id, stylistName, at, recordedPaise, countedPaise, note, lost }) => {
        const losses = lost.map(
          ({ sku, state }) => `${sku}: ${td(`custody.fates.${state === 'damaged' ? state : 'missing'}`)}`,
        );
        const trouble = [gapWords(countedPaise - recordedPaise), ...losses, note].filter(Boolean).join(' · ');
        return (
          <ListRow
            key={id}
            title={stylistName}
            detail={`${formatMoment(at)} · ${td('custody.handedIn', { amount: formatRupees(countedPaise) })}`}
          >
            {trouble ? (
              <Text variant="small" tone="warning">
                {trouble}
              </Text>
            ) : null}
          </ListRow>
        );
      })}
      <MoreButton label={td('counter.showMore')} query={query} />
    </Section>
  );
}

export function ClosingScreen() {
  const [openId, open] = useSelection();
  const { gutter } = useLayout();
  const query = useQuery({ ...custodyQuery, select: byStylist });
  const opened = query.data?.find(({ id }) => id === openId);
  return (
    <Screen title={td('shell.sections.closing')} width="full" covered={Boolean(opened)} scroll={false}>
      <SplitView
        detailTitle={opened?.name ?? ''}
        detail={
          opened && (
            <CloseDayForm key={opened.id} stylistId={opened.id} holdings={opened} onClosed={() => open()} />
          )
        }
        onClose={() => open()}
        list={
          <ScrollView
            tabIndex={0}
            contentContainerStyle={{ gap: space.xl, paddingHorizontal: gutter, paddingVertical: space.md }}
          >
            <QueryView
              query={query}
              empty={
                <EmptyState icon={Moon} title={td('custody.nobody')} message={td('custody.nobodyHelp')} />
              }
            >
              {(stylists) => (
                <Stack gap="none">
                  {stylists.map(({ id, name, pieces, cash }) => (
                    <ListRow
                      key={id}
                      icon={UserRound}
                      title={name}
                      detail={td('custody.holds', {
                        count: pieces.length,
                        amount: formatRupees(sumOf(cash, (payment) => payment.amountPaise)),
                      })}
                      onPress={() => open(id)}
                    />
                  ))}
                </Stack>
              )}
            </QueryView>
            <Earlier />
          </ScrollView>
        }
      />
    </Screen>
  );
}
