import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Fabric, StockPlace } from '@home-saree/domain/rules/sarees';
import type { Generated, GeneratedAlways } from 'kysely';
import type { Bit } from './columns';

export interface CatalogTables {
  categories: { id: string; name: string; nameKey: string; sort: number; importNo: Generated<number> };
  sarees: {
    id: string;
    sku: string;
    /** The tag code in lower case: "kj-01" and "KJ-01" are one tag. */
    skuKey: string;
    name: string;
    categoryId: string;
    fabric: Fabric;
    weave: string;
    colour: string;
    /** Separated by spaces. */
    occasions: string;
    lengthM: number;
    blouseIncluded: Bit;
    description: string;
    pricePaise: number;
    stock: Generated<number>;
    // Both exist so that every sort, with sold-out pieces last, runs one way along one index.
    inStock: GeneratedAlways<Bit>;
    soldOut: GeneratedAlways<Bit>;
    /** Null for the fabric's own. */
    hsn: string | null;
    gstRate: number | null;
    /** The import that added it, or 0. It is hidden while this is above the `import` counter. */
    importNo: Generated<number>;
    /** How the file that added it knew it. */
    importKey: string | null;
    /** The stock that a file last gave for it. */
    importedStock: number | null;
    active: Bit;
    createdAt: Instant;
  };
  saree_terms: { term: string; sareeId: string };
  /** Every word that a saree has had, for correcting typos. */
  search_words: { term: string };
  saree_photos: { id: string; sareeId: string; position: number; placeholder: string };
  /** The file names of an imported catalogue's photo links, as `photoNameKey` gives them. */
  photo_names: { name: string; sareeId: string; position: number };
  stock_moves: {
    id: string;
    sareeId: string;
    qty: number;
    fromPlace: StockPlace;
    toPlace: StockPlace;
    reason: string;
    ownerId: string | null;
    actorId: string | null;
    at: Instant;
  };
}
