export const importLimits = {
  fileBytes: 50 * 1024 * 1024,
  unpackedBytes: 500 * 1024 * 1024,
  rows: 200_000,
  columns: 1_000,
  newCategories: 200,
} as const;

/** What a column of a catalogue file can hold. */
export const importFields = [
  'sku',
  'name',
  'price',
  'regularPrice',
  'stock',
  'category',
  'fabric',
  'weave',
  'colour',
  'occasions',
  'lengthM',
  'blouseIncluded',
  'active',
  'hsn',
  'gstRate',
  'description',
  'photos',
] as const;
export type ImportField = (typeof importFields)[number];

export const importSources = ['sheet', 'shopify', 'woocommerce'] as const;
export type ImportSource = (typeof importSources)[number];

/** A joined row is part of another row's saree, as a Shopify row with only a photo is. */
export const importOutcomes = ['created', 'changed', 'skipped', 'unchanged', 'joined'] as const;
export type ImportOutcome = (typeof importOutcomes)[number];

/**
 * checking → ready → adding → changing → done. Shoppers see nothing until `changing`, from which there is no way back.
 * A failure while adding goes through `undoing`, and a failed import can be checked again.
 */
export const importStatuses = [
  'checking',
  'ready',
  'adding',
  'changing',
  'undoing',
  'done',
  'failed',
] as const;
export type ImportStatus = (typeof importStatuses)[number];

/** Only one import at a time has one of these. */
export const writingStatuses: readonly ImportStatus[] = ['adding', 'changing', 'undoing'];
export const busyStatuses: readonly ImportStatus[] = ['checking', ...writingStatuses];
