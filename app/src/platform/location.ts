import * as Location from 'expo-location';
import { giveUpAfter } from './give-up-after';
import type { NoPosition, Point } from './types';

const fixLimitMs = 20_000;

export async function currentPosition(): Promise<Point | NoPosition> {
  const permission = await Location.requestForegroundPermissionsAsync().catch(() => null);
  if (!permission) return 'unavailable';
  if (!permission.granted) return 'denied';
  const fix = await giveUpAfter(
    fixLimitMs,
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High }),
  );
  return fix === 'unavailable' ? fix : { lat: fix.coords.latitude, lng: fix.coords.longitude };
}
