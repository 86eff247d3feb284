import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { space } from '@/ui/tokens';
import { useGrid } from './use-grid';

/** A few cards in equal columns, inside a page that scrolls. Long lists use SareeGrid. */
export function Tiles({ columns, children }: { columns: number; children: ReactNode }) {
  const { gap } = useGrid();
  return (
    <View style={{ flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xl, marginHorizontal: -gap / 2 }}>
      {Children.map(children, (tile) => (
        <View style={{ width: `${100 / columns}%`, paddingHorizontal: gap / 2 }}>{tile}</View>
      ))}
    </View>
  );
}
