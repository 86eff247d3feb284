import type { ListedSaree } from '@home-saree/domain/contract';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { View } from 'react-native';
import { space } from '@/ui/tokens';
import { useLayout } from '@/ui/use-layout';
import { useRefresh } from '@/ui/use-refresh';
import { useGrid } from './use-grid';

interface SareeGridProps {
  sarees: readonly ListedSaree[];
  card: (saree: ListedSaree, index: number) => ReactElement;
  header?: ReactElement;
  footer?: ReactElement;
  onEndReached?: () => void;
  onRefresh: () => unknown;
  ref?: Ref<FlashListRef<ListedSaree>>;
}

/** Fills its parent, and mounts only the cards near the screen. */
export function SareeGrid({ sarees, card, header, footer, onEndReached, onRefresh, ref }: SareeGridProps) {
  const { gutter } = useLayout();
  const { columns, gap } = useGrid({ besidePanel: true });
  const edge = { paddingHorizontal: gap / 2 };
  return (
    <FlashList
      ref={ref}
      data={sarees}
      numColumns={columns}
      keyExtractor={(saree) => saree.id}
      renderItem={({ item, index }) => (
        <View style={[edge, { paddingBottom: space.xl }]}>{card(item, index)}</View>
      )}
      contentContainerStyle={{ paddingHorizontal: gutter - gap / 2 }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={edge}
      ListFooterComponent={footer}
      ListFooterComponentStyle={edge}
      onEndReached={onEndReached}
      onEndReachedThreshold={2}
      // Otherwise a new order would scroll to wherever the top card has gone.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      {...useRefresh(onRefresh)}
    />
  );
}
