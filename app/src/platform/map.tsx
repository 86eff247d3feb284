import Constants from 'expo-constants';
import { useEffect, useMemo, useRef, useState } from 'react';
import { Platform, View } from 'react-native';
import NativeMap, { Marker, type LatLng, type Region } from 'react-native-maps';
import { MapFallback } from './map-fallback';
import { defaultMapHeight, pointsToFrame } from './map-frame';
import type { MapPin, MapViewProps, Point } from './types';

export type { MapPin, MapViewProps };

export const hasOwnStreets = true;

const fewStreetsDegrees = 0.008;

function regionAround(points: readonly Point[]): Region {
  const span = (values: number[]) => {
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return { middle: (least + most) / 2, size: Math.max((most - least) * 1.8, fewStreetsDegrees) };
  };
  const lat = span(points.map((point) => point.lat));
  const lng = span(points.map((point) => point.lng));
  return { latitude: lat.middle, longitude: lng.middle, latitudeDelta: lat.size, longitudeDelta: lng.size };
}

export function MapView(props: MapViewProps) {
  // Google's map crashes the app when the build has no key. Apple's needs none.
  const canDraw = Platform.OS !== 'android' || Constants.expoConfig?.extra?.hasGoogleMapsKey === true;
  return canDraw && pointsToFrame(props).length > 0 ? <PhoneMap {...props} /> : <MapFallback {...props} />;
}

function PhoneMap(props: MapViewProps) {
  const { pins, onPick, height = defaultMapHeight, label, colours } = props;
  const map = useRef<NativeMap>(null);
  const picked = useRef<LatLng>(null);
  const [ready, setReady] = useState(false);
  const { latitude, longitude, latitudeDelta, longitudeDelta } = regionAround(pointsToFrame(props));
  const region = useMemo(
    () => ({ latitude, longitude, latitudeDelta, longitudeDelta }),
    [latitude, longitude, latitudeDelta, longitudeDelta],
  );

  useEffect(() => {
    // The map stays as she left it when the pin moved by her own hand.
    const byHand =
      picked.current?.latitude === region.latitude && picked.current.longitude === region.longitude;
    if (ready && !byHand) map.current?.animateToRegion(region);
  }, [ready, region]);

  function pick({ nativeEvent: { coordinate } }: { nativeEvent: { coordinate: LatLng } }) {
    picked.current = coordinate;
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <View style={{ height, borderRadius: 4, overflow: 'hidden', backgroundColor: colours.sunken }}>
      <NativeMap
        ref={map}
        accessibilityLabel={label}
        style={{ flex: 1 }}
        initialRegion={region}
        onMapReady={() => setReady(true)}
        onPress={onPick && pick}
        onPoiClick={onPick && pick}
        pitchEnabled={false}
        rotateEnabled={false}
        toolbarEnabled={false}
      >
        {pins.map((pin) => (
          <Marker
            key={pin.id}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            title={pin.label}
            pinColor={pin.kind === 'home' ? colours.primary : colours.gold}
            draggable={onPick !== undefined}
            onDragEnd={pick}
          />
        ))}
      </NativeMap>
    </View>
  );
}
