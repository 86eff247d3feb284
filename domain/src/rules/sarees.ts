export const fabrics = ['silk', 'cotton', 'georgette', 'chiffon', 'linen', 'organza', 'other'] as const;
export type Fabric = (typeof fabrics)[number];

/** None may be part of another, since the filter looks for one within a saree's list. */
export const occasions = ['wedding', 'festival', 'office', 'everyday'] as const;
export type Occasion = (typeof occasions)[number];

/** What the colour filter offers. A saree's own colour is free text, such as "Peacock blue". */
export const colourFamilies = [
  'red',
  'pink',
  'orange',
  'yellow',
  'green',
  'blue',
  'purple',
  'gold',
  'white',
  'grey',
  'brown',
  'black',
] as const;
export type ColourFamily = (typeof colourFamilies)[number];

export const sareeSorts = ['newest', 'price_asc', 'price_desc'] as const;
export type SareeSort = (typeof sareeSorts)[number];

/** Where a piece can be. The rack is what is on sale. */
export const stockPlaces = ['supplier', 'rack', 'suitcase', 'sold', 'written_off'] as const;
export type StockPlace = (typeof stockPlaces)[number];

/** What the desk finds of a piece when a stylist's day is closed. */
export const pieceFates = ['back', 'damaged', 'missing'] as const;
export type PieceFate = (typeof pieceFates)[number];

export const photoWidths = { thumb: 160, grid: 400, page: 900, zoom: 1800 } as const;
export type PhotoSize = keyof typeof photoWidths;

export function photoPath(photoId: string, size: PhotoSize): string {
  return `/photos/${photoId}-${size}.webp`;
}
