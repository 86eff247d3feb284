import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { AddToCart } from '@/features/cart';
import { useGrid } from '@/features/sarees';
import { WishButton } from '@/features/wish-list';
import { AfterFirstFrame } from '@/ui/after-first-frame';
import { Divider } from '@/ui/divider';
import { sticky } from '@/ui/host';
import { Row } from '@/ui/row';
import { Stack } from '@/ui/stack';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { Alternatives } from './alternatives';
import { Gallery } from './gallery';
import { SareeFacts } from './saree-facts';
import { SareeHeadline } from './saree-headline';
import type { ShownSaree } from './use-saree';
import { WaysToBuy } from './ways-to-buy';

/** As large as it can be while the whole picture, or on a phone the name too, is in view. */
export function usePictureWidth(): number {
  const { wide } = useLayout();
  const { width, height } = useWindowDimensions();
  if (wide) return Math.floor(Math.max(300, Math.min(540, width * 0.4, (height - 220) * 0.75)));
  return Math.floor(Math.min(width, 480));
}

export const SareePage = memo(function SareePage({ saree }: { saree: ShownSaree }) {
  const { wide, gutter } = useLayout();
  const { columns } = useGrid();
  const gallery = <Gallery saree={saree} width={usePictureWidth()} />;
  const inStock = saree.stock > 0;

  return (
    <Stack gap={wide ? 'xxxl' : 'xl'}>
      <Row
        align="flex-start"
        gap={wide ? 'xxxl' : 'lg'}
        style={wide ? { paddingHorizontal: gutter } : styles.stacked}
      >
        <View style={wide ? sticky : styles.centred}>{gallery}</View>
        <Stack gap={wide ? 'xl' : 'lg'} grow={wide} style={!wide && { paddingHorizontal: gutter }}>
          <SareeHeadline saree={saree} />
          {wide && <Divider tone="gold" />}
          {!inStock && <Alternatives saree={saree} columns={wide ? 3 : columns} />}
          <Stack>
            {wide && <AddToCart saree={saree} />}
            <AfterFirstFrame>
              <WishButton saree={saree} />
            </AfterFirstFrame>
          </Stack>
          <AfterFirstFrame>
            {inStock && <WaysToBuy saree={saree} />}
            <View style={styles.facts}>
              <SareeFacts saree={saree} />
            </View>
          </AfterFirstFrame>
        </Stack>
      </Row>
      {inStock && (
        <AfterFirstFrame>
          <View style={{ paddingHorizontal: gutter }}>
            <Alternatives saree={saree} columns={columns} />
          </View>
        </AfterFirstFrame>
      )}
    </Stack>
  );
});

const styles = StyleSheet.create({
  stacked: { flexDirection: 'column', alignItems: 'stretch' },
  centred: { alignSelf: 'center' },
  facts: { paddingTop: space.sm },
});
