export { cachedSarees } from './cached-sarees';
export { SareeCard } from './saree-card';
export { SareeGrid } from './saree-grid';
export { SareeRow } from './saree-row';
export { stockWords, votesLine } from './stock-words';
export { Tiles } from './tiles';
export { tagAndPrice, toLine } from './to-line';
export { useGrid } from './use-grid';
export { copyToSave, useFollowedSaree, useSareesByIds, useSavedSarees } from './use-sarees-by-ids';
