import type { ListedSaree } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { StyleSheet, View } from 'react-native';
import { SareeGrid, useSavedSarees } from '@/features/sarees';
import { ShopActions } from '@/features/shell';
import { toast } from '@/platform/toast';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Row } from '@/ui/row';
import { Screen } from '@/ui/screen';
import { Stack } from '@/ui/stack';
import { SuitcaseDrawing } from '@/ui/suitcase-drawing';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { useWishList } from './use-wish-list';
import { WishableCard } from './wishable-card';
import { WishedSuitcase } from './wished-suitcase';

export function WishListScreen() {
  const { wide } = useLayout();
  const { copies, add } = useWishList();
  const { latest, refetch } = useSavedSarees(copies);
  const wishes = copies.map(latest);
  const page = {
    title: t('catalog.wishes.title'),
    actions: <ShopActions />,
    width: 'wide',
    aboveTabs: true,
  } as const;
  const book = { label: t('catalog.wishes.book'), href: '/suitcase' } as const;

  if (wishes.length === 0) {
    return (
      <Screen {...page} footer={!wide && <Button {...book} />}>
        <EmptyState
          picture={<SuitcaseDrawing colours={[]} capacity={limits.suitcasePieces} width={160} />}
          title={t('catalog.wishes.empty')}
          message={t('catalog.wishes.emptyHelp')}
          action={{ label: t('catalog.browse'), href: screenPaths.catalog() }}
        />
      </Screen>
    );
  }

  // Here the card goes with its heart, so a slip of the thumb needs a way back.
  const offerUndo = (saree: ListedSaree) =>
    toast.info(t('catalog.wishes.removed'), {
      description: t('catalog.wishes.undo'),
      onPress: () => add(saree),
    });

  return (
    <Screen {...page} scroll={false} footer={!wide && <Button {...book} />}>
      <Row gap="none" align="stretch" grow>
        <Stack grow>
          <SareeGrid
            sarees={wishes}
            card={(saree) => <WishableCard saree={saree} onRemoved={() => offerUndo(saree)} />}
            header={
              wide ? undefined : (
                <View style={styles.above}>
                  <WishedSuitcase wishes={wishes} />
                </View>
              )
            }
            onRefresh={refetch}
          />
        </Stack>
        {wide && (
          <View style={styles.beside}>
            <WishedSuitcase wishes={wishes}>
              <Button {...book} />
            </WishedSuitcase>
          </View>
        )}
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({
  above: { paddingVertical: space.lg },
  beside: { width: 360, paddingRight: space.xxl },
});
