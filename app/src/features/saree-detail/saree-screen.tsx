import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { t } from '@home-saree/domain/text';
import { useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import { AddToCart } from '@/features/cart';
import { ShareSaree } from '@/features/sharing';
import { ShopActions } from '@/features/shell';
import { AfterFirstFrame } from '@/ui/after-first-frame';
import { EmptyState } from '@/ui/empty-state';
import { QueryView } from '@/ui/query-view';
import { Screen } from '@/ui/screen';
import { Skeleton, SkeletonGroup } from '@/ui/skeleton';
import { photoAspect } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { SareePage, usePictureWidth } from './saree-page';
import { useSaree } from './use-saree';

export function SareeScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { wide } = useLayout();
  const query = useSaree(id);
  const { data: saree, isWithdrawn } = query;
  return (
    <Screen
      // Another saree starts at the top, on its first photo.
      key={id}
      back
      actions={
        <AfterFirstFrame>
          {saree && !isWithdrawn && <ShareSaree saree={saree} />}
          <ShopActions />
        </AfterFirstFrame>
      }
      width="wide"
      padded={false}
      onRefresh={query.refetch}
      footer={!wide && saree && !isWithdrawn && <AddToCart saree={saree} />}
    >
      {isWithdrawn ? (
        <EmptyState
          icon={SearchX}
          title={t('catalog.saree.gone')}
          message={t('catalog.saree.goneHelp')}
          action={{ label: t('catalog.browse'), href: screenPaths.catalog() }}
        />
      ) : (
        <QueryView query={query} skeleton={<PageSkeleton />} inset>
          {(shown) => <SareePage saree={shown} />}
        </QueryView>
      )}
    </Screen>
  );
}

function PageSkeleton() {
  const { wide } = useLayout();
  const pictureWidth = usePictureWidth();
  return (
    <SkeletonGroup>
      <Skeleton width={wide ? pictureWidth : '100%'} aspectRatio={photoAspect} />
      <Skeleton width="60%" height={24} />
    </SkeletonGroup>
  );
}
