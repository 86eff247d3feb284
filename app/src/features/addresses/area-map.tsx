import type { Point } from '@home-saree/domain/rules/eta';
import { useQuery } from '@tanstack/react-query';
import { shopQuery } from '@/lib/queries';
import { MapView, type MapViewProps } from '@/platform/map';
import { fonts } from '@/ui/fonts';
import { useTheme } from '@/ui/theme';
import { placesQuery } from './queries';

type AreaMapProps = Pick<MapViewProps, 'pins' | 'label' | 'onPick' | 'height'> & { centre: Point };

/** A map in the shop's colours, with its tiles and the names of nearby localities. */
export function AreaMap(props: AreaMapProps) {
  const { colours } = useTheme();
  const tiles = useQuery(shopQuery).data?.mapTiles;
  const nearby = useQuery(placesQuery(props.centre)).data?.items ?? [];
  return (
    <MapView
      {...props}
      places={nearby.flatMap(({ locality, lat, lng }) =>
        lat === null || lng === null ? [] : [{ locality, lat, lng }],
      )}
      tileUrl={tiles?.url}
      tileCredit={tiles?.credit}
      colours={colours}
      fontFamily={fonts.regular}
    />
  );
}
