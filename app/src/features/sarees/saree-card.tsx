import type { ListedSaree } from '@home-saree/domain/contract';
import { formatRupees } from '@home-saree/domain/rules/money';
import { screenPaths } from '@home-saree/domain/rules/screen-paths';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { photoProps } from '@/lib/photo-url';
import { Badge } from '@/ui/badge';
import { Photo } from '@/ui/photo';
import { Pressable } from '@/ui/pressable';
import { Text } from '@/ui/text';
import { photoAspect, space } from '@/ui/tokens';
import { stockWords } from './stock-words';

interface SareeCardProps {
  saree: ListedSaree;
  /** A control that places itself over the picture's corner. */
  corner?: ReactNode;
}

export function SareeCard({ saree, corner }: SareeCardProps) {
  const gone = saree.stock === 0;
  return (
    <View>
      <Pressable href={screenPaths.saree(saree.id)} feedback="fade" style={styles.link}>
        <Photo
          {...photoProps(saree.photos[0], 'grid')}
          alt=""
          style={[styles.picture, gone && styles.faded]}
        />
        {gone && (
          <View style={styles.overPicture}>
            <Badge {...stockWords(saree)} />
          </View>
        )}
        <Text variant="small" numberOfLines={2} style={styles.name}>
          {saree.name}
        </Text>
        <Text variant="strong" tone={gone ? 'muted' : 'text'}>
          {formatRupees(saree.pricePaise)}
        </Text>
      </Pressable>
      {corner}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { outlineOffset: space.xxs },
  picture: { marginBottom: space.sm },
  faded: { opacity: 0.55 },
  overPicture: {
    position: 'absolute',
    width: '100%',
    aspectRatio: photoAspect,
    justifyContent: 'flex-end',
    padding: space.sm,
  },
  name: { flexShrink: 0 },
});
