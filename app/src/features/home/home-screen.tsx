import { occasions } from '@home-saree/domain/rules/sarees';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { CatalogCard, catalogQuery, categoriesQuery } from '@/features/catalog';
import { Tiles, useGrid } from '@/features/sarees';
import { ShopActions } from '@/features/shell';
import { shopQuery } from '@/lib/queries';
import { AfterFirstFrame } from '@/ui/after-first-frame';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { EmptyState } from '@/ui/empty-state';
import { fleeting } from '@/ui/host';
import { QueryView } from '@/ui/query-view';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Section } from '@/ui/section';
import { SkeletonCards } from '@/ui/skeleton';
import { Stack } from '@/ui/stack';
import { useLayout } from '@/ui/use-layout';
import { Wordmark } from '@/ui/wordmark';
import { CategoryTiles } from './category-tiles';
import { HomeSearch } from './home-search';
import { SuitcaseBanner } from './suitcase-banner';
import { WhileSheReads } from './while-she-reads';

export function HomeScreen() {
  const { wide } = useLayout();
  const { columns } = useGrid();
  const shop = useQuery(shopQuery);
  const categories = useQuery(categoriesQuery);
  // The catalogue's own first page, so that it opens at once from here, and offline too.
  const newest = useInfiniteQuery(catalogQuery());
  const categoryColumns = Math.ceil(columns * 1.5);
  const gap = wide ? 'xxxl' : 'xxl';

  return (
    <Screen
      title={!wide && <Wordmark name={shop.data?.name} />}
      actions={!wide && <ShopActions />}
      width="wide"
      aboveTabs
      onRefresh={() => Promise.all([shop.refetch(), categories.refetch(), newest.refetch()])}
    >
      <Stack gap={gap}>
        <Stack gap="lg">
          <HomeSearch />
          <SuitcaseBanner sarees={newest.data ?? []} />
        </Stack>

        <Section title={t('catalog.home.occasions')}>
          <Row gap="none" wrap style={{ columnGap: wide ? 12 : 6 }}>
            {occasions.map((occasion) => (
              <Chip
                key={occasion}
                label={t(`words.occasion.${occasion}`)}
                href={{ pathname: '/catalog', params: { occasion } }}
              />
            ))}
          </Row>
        </Section>

        <AfterFirstFrame>
          <Stack {...fleeting} gap={gap}>
            {categories.data?.length !== 0 && (
              <Section title={t('catalog.home.categories')}>
                <QueryView query={categories} skeleton={<SkeletonCards columns={categoryColumns} rows={1} />}>
                  {(all) => <CategoryTiles categories={all} columns={categoryColumns} />}
                </QueryView>
              </Section>
            )}

            <Section title={t('catalog.home.newArrivals')} gap="xl">
              <QueryView
                query={newest}
                skeleton={<SkeletonCards columns={columns} />}
                empty={<EmptyState title={t('catalog.noSarees')} message={t('catalog.noSareesHelp')} />}
              >
                {(sarees) => (
                  <>
                    <Tiles columns={columns}>
                      {sarees.slice(0, wide ? 8 : 6).map((saree, index) => (
                        <CatalogCard key={saree.id} saree={saree} index={index} list={sarees} />
                      ))}
                    </Tiles>
                    <Button
                      variant="secondary"
                      label={t('catalog.home.seeAll')}
                      href={screenPaths.catalog()}
                      style={wide && { alignSelf: 'center' }}
                    />
                  </>
                )}
              </QueryView>
            </Section>
          </Stack>
          <WhileSheReads sarees={newest.data} />
        </AfterFirstFrame>
      </Stack>
    </Screen>
  );
}
