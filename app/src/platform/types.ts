// What the phone modules and their web twins have in common.
import type { ReactNode } from 'react';

export type Account = { userId: string; token: string };

export type Point = { lat: number; lng: number };
export type NoPosition = 'denied' | 'unavailable';

export type PickedPhoto = { name: string; form: FormData };

export type PushTap = { notificationId: string; path: string };
export type Push = PushTap & { kind: 'booking' | 'order' | 'offer'; title: string; body: string };

export type ToastKind = 'success' | 'error' | 'info';
export type ToastOptions = { description?: string; onPress?: () => void };
export type Toast = Record<ToastKind, (message: string, options?: ToastOptions) => void>;
export type ToastRootProps = {
  colours: Record<'surface' | 'text' | 'line' | 'success' | 'danger', string>;
  fontFamily: string;
  children: ReactNode;
};

export type MapPin = Point & { id: string; label: string; kind: 'home' | 'stylist' };
export type MapPlace = Point & { locality: string };
export type MapViewProps = {
  pins: readonly MapPin[];
  /** Where to look while there is no pin. */
  centre?: Point;
  /** Nearby localities, which the web map names when it has no tiles. */
  places?: readonly MapPlace[];
  tileUrl?: string | null;
  tileCredit?: string | null;
  onPick?: (point: Point) => void;
  height?: number;
  /** What the map shows, for screen readers and for wherever no map can be drawn. */
  label: string;
  colours: Record<'surface' | 'sunken' | 'text' | 'muted' | 'line' | 'primary' | 'gold', string>;
  fontFamily?: string;
};

export type QrCameraProps = { onRead: (text: string) => void; onUnavailable: () => void };

export type PhotoDropProps = { label: string; colour: string; onDrop: (photos: PickedPhoto[]) => void };
