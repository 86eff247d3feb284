import type { Category } from '@home-saree/domain/contract';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import { memo } from 'react';
import { Tiles } from '@/features/sarees';
import { photoProps } from '@/lib/photo-url';
import { Photo } from '@/ui/photo';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { space } from '@/ui/tokens';

export const CategoryTiles = memo(function CategoryTiles({
  categories,
  columns,
}: {
  categories: Category[];
  columns: number;
}) {
  return (
    <Tiles columns={columns}>
      {categories.map(({ id, name, photo }) => (
        <Pressable key={id} href={screenPaths.catalog(id)} feedback="fade" style={{ gap: space.sm }}>
          <Photo {...photoProps(photo, 'grid')} alt="" />
          <Text variant="label" align="center">
            {name}
          </Text>
        </Pressable>
      ))}
    </Tiles>
  );
});
