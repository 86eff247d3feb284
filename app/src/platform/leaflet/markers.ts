import { divIcon, marker, type Map as Leaflet, type Marker } from 'leaflet';
import type { MapPin, MapPlace } from '../types';

const glyphs = {
  home: 'M9 16l7-6 7 6v7h-5v-5h-4v5H9z',
  stylist: 'M9 13h14v9H9zM13 13v-3h6v3M12.5 13v9M19.5 13v9',
};

/** Leaflet reads a string as HTML, so words always reach it inside an element. */
export function textElement(text: string, className = ''): HTMLElement {
  return Object.assign(document.createElement('span'), { textContent: text, className });
}

export function pinMarker(pin: MapPin, draggable: boolean): Marker {
  const html = document.createElement('div');
  html.innerHTML = `<svg aria-hidden="true" viewBox="0 0 32 42"><path class="drop" d="M16 41C11 33 1 26 1 16a15 15 0 0 1 30 0c0 10-10 17-15 25z"/><path class="glyph" d="${glyphs[pin.kind]}"/></svg>`;
  html.append(textElement(pin.label, 'map-words'));
  const icon = divIcon({
    html,
    className: `map-pin map-pin-${pin.kind}`,
    iconSize: [32, 42],
    iconAnchor: [16, 42],
  });
  return marker(pin, { icon, draggable, interactive: draggable, keyboard: false, zIndexOffset: 1000 });
}

export function placeMarker(place: MapPlace): Marker {
  const icon = divIcon({
    html: textElement(place.locality, 'map-words'),
    className: 'map-place',
    iconSize: [6, 6],
  });
  return marker(place, { icon, interactive: false, keyboard: false });
}

const overlap = (a: DOMRect, b: DOMRect) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

/** Hides each locality whose name would run into the edge, a pin, a control or an earlier name. */
export function hideCrowdedPlaces(map: Leaflet): void {
  const all = (selector: string) => Array.from(map.getContainer().querySelectorAll<HTMLElement>(selector));
  const taken = all('.map-pin, .map-pin .map-words, .leaflet-control').map((part) =>
    part.getBoundingClientRect(),
  );
  const edge = map.getContainer().getBoundingClientRect();
  for (const name of all('.map-place .map-words')) {
    const box = name.getBoundingClientRect();
    const cutOff =
      box.left < edge.left || box.right > edge.right || box.top - 8 < edge.top || box.bottom > edge.bottom;
    const crowded = cutOff || taken.some((other) => overlap(box, other));
    name.parentElement?.classList.toggle('map-crowded', crowded);
    if (!crowded) taken.push(box);
  }
}
