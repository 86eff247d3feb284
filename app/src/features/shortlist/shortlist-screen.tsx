import { limits } from '@home-saree/domain/rules/limits';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { useQuery } from '@tanstack/react-query';
import Users from 'lucide-react-native/icons/users';
import X from 'lucide-react-native/icons/x';
import { SareeRow, toLine, useSareesByIds, votesLine } from '@/features/sarees';
import { useWishList } from '@/features/wish-list';
import { apiQuery } from '@/lib/queries';
import { useAction } from '@/lib/use-action';
import { Badge } from '@/ui/badge';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { IconButton } from '@/ui/icon-button';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { Text } from '@/ui/text';
import { LinkPanel } from './link-panel';
import { SendFavourites, useComingVisit } from './send-favourites';

export function ShortlistScreen() {
  const query = useQuery(apiQuery('GET /shortlist'));
  const listed = query.data?.sarees ?? [];
  const listedIds = listed.map(({ sareeId }) => sareeId);
  const sarees = useSareesByIds(listedIds);
  const edit = useAction('PATCH /shortlist');
  const packedIds = useComingVisit().visit?.packedSareeIds ?? [];

  const rows = (sarees.data ?? [])
    .map((saree) => ({
      saree,
      voters: listed.find(({ sareeId }) => sareeId === saree.id)?.voters ?? [],
      isGone: saree.stock === 0 && !packedIds.includes(saree.id),
    }))
    .sort((a, b) => b.voters.length - a.voters.length);
  const favourites = rows
    .filter(({ voters, isGone }) => voters.length > 0 && !isGone)
    .map(({ saree }) => saree);

  // Sarees that the shop has withdrawn drop off with the next change.
  const shownIds = sarees.data?.map(({ id }) => id) ?? listedIds;
  const setSarees = (sareeIds: string[]) => edit.mutate({ body: { sareeIds } });
  const unlisted = useWishList().ids.filter((id) => !listedIds.includes(id));
  const addable = unlisted.slice(0, limits.shortlistSarees - shownIds.length);
  const add = {
    label: t('shortlist.add', { count: addable.length }),
    busy: edit.isPending,
    onPress: () => setSarees([...shownIds, ...addable]),
  };
  const browse = { label: t('catalog.browse'), href: screenPaths.catalog() };

  return (
    <Screen
      title={t('shortlist.title')}
      back
      onRefresh={query.refetch}
      footer={favourites.length > 0 && <SendFavourites favourites={favourites} />}
    >
      <QueryView
        query={query}
        isEmpty={({ sarees: all, path }) => all.length === 0 && !path}
        empty={
          <EmptyState
            icon={Users}
            title={t('shortlist.empty')}
            message={t(addable.length > 0 ? 'shortlist.intro' : 'shortlist.emptyHelp')}
            action={addable.length > 0 ? add : browse}
          />
        }
      >
        {(shortlist) => (
          <>
            <LinkPanel shortlist={shortlist} isMain={favourites.length === 0} />
            <Section
              title={t('shortlist.votes')}
              detail={favourites.length > 0 ? undefined : t('shortlist.needVotes')}
              gap="none"
            >
              <QueryView query={sarees}>
                {() =>
                  rows.map(({ saree, voters, isGone }) => (
                    <SareeRow
                      key={saree.id}
                      line={toLine(saree)}
                      right={
                        <IconButton
                          icon={X}
                          label={t('shortlist.remove', { name: saree.name })}
                          disabled={edit.isPending}
                          onPress={() => setSarees(shownIds.filter((id) => id !== saree.id))}
                        />
                      }
                    >
                      {isGone && <Badge tone="warning" label={t('pages.sold')} />}
                      {voters.length > 0 && (
                        <Text variant="label" tone="primary">
                          {votesLine(voters)}
                        </Text>
                      )}
                    </SareeRow>
                  ))
                }
              </QueryView>
            </Section>
            {addable.length > 0 && <Button variant="secondary" {...add} />}
            {unlisted.length > addable.length && (
              <Text tone="muted">{t('shortlist.full', { limit: limits.shortlistSarees })}</Text>
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
