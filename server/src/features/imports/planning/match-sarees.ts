import type { Db } from '../../../core/db/database';
import { skuKeyOf } from '../../catalog';
import { eachPaced } from '../pace';
import type { Draft } from '../reading/read-listing';
import { catalogPages } from '../saree-facts';

interface Known {
  id: string;
  skuKey: string;
  importKey: string | null;
  name: string;
  colour: string;
  pricePaise: number;
  description: string;
}

const plain = (text = '') => text.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
const nameKey = ({ name, colour }: { name: string; colour?: string }) =>
  `name:${plain(name)}|${plain(colour)}`;
const untaggedKey = ({ siteKey, stated }: Draft) => (siteKey ? `site:${siteKey}` : nameKey(stated));
const tagKey = (sku: string) => `tag:${skuKeyOf(sku)}`;

/** Kept with a new saree, so that its row finds it again after its name or tag is edited at the desk. */
export const importKeyOf = (draft: Draft) =>
  draft.stated.sku ? tagKey(draft.stated.sku) : untaggedKey(draft);

/** A way to pair rows with sarees. Where several share a key, they pair off in order. */
interface Pass {
  ofRow(draft: Draft): string | false | undefined;
  ofSaree(saree: Known): (string | null)[];
  byName?: boolean;
}

const namesOf = (saree: Known) => [saree.importKey, nameKey(saree), nameKey({ name: saree.name })];
const withoutZeros = (sku: string, name: string) =>
  /^\d+$/.test(sku) ? `${sku.replace(/^0+/, '')} ${plain(name)}` : null;

/** Rows of one name are told apart by what else is still the same. */
function untagged(likeness: (saree: { pricePaise: number; description?: string }) => unknown): Pass {
  return {
    ofRow: (draft) => !draft.stated.sku && `${untaggedKey(draft)} ${likeness(draft.stated)}`,
    ofSaree: (saree) => namesOf(saree).map((key) => `${key} ${likeness(saree)}`),
    byName: true,
  };
}

const passes: Pass[] = [
  { ofRow: ({ stated }) => stated.sku && skuKeyOf(stated.sku), ofSaree: ({ skuKey }) => [skuKey] },
  { ofRow: ({ stated }) => stated.sku && tagKey(stated.sku), ofSaree: ({ importKey }) => [importKey] },
  // A spreadsheet saves 0042 as 42.
  {
    ofRow: ({ stated }) => withoutZeros(stated.sku ?? '', stated.name) ?? false,
    ofSaree: ({ skuKey, name }) => [withoutZeros(skuKey, name)],
  },
  untagged(({ pricePaise, description = '' }) => `${pricePaise} ${description}`),
  untagged(({ description = '' }) => description),
  untagged(({ pricePaise }) => pricePaise),
  untagged(() => ''),
  // Her sheet had no tag codes last time, and now it has.
  {
    ofRow: (draft) => `${untaggedKey(draft)} ${draft.stated.pricePaise}`,
    ofSaree: ({ importKey, pricePaise }) => [`${importKey} ${pricePaise}`],
    byName: true,
  },
];

/** Pairs each row with at most one saree, and each saree with at most one row. No shop means an empty one. */
export async function matchSarees(db: Db | undefined, drafts: Draft[], keepAlive: () => unknown) {
  const free = new Set<Known>();
  if (db) for await (const page of catalogPages(db)) page.forEach((saree) => free.add(saree));
  const takenTags = new Set([...free].map(({ skuKey }) => skuKey));
  const matches = new Map<Draft, { sareeId: string; byName: boolean }>();

  for (const { ofRow, ofSaree, byName = false } of passes) {
    if (free.size === 0) break;
    const waiting = new Map<string | null, { rows: Draft[]; next: number }>();
    await eachPaced(drafts, (draft) => {
      const key = !matches.has(draft) && ofRow(draft);
      if (key && !waiting.get(key)?.rows.push(draft)) waiting.set(key, { rows: [draft], next: 0 });
    });
    if (waiting.size === 0) continue;
    await eachPaced(free, (saree) => {
      const queue = ofSaree(saree)
        .map((key) => waiting.get(key))
        .find((each) => each?.rows[each.next]);
      const draft = queue?.rows[queue.next++];
      if (!draft) return;
      matches.set(draft, { sareeId: saree.id, byName });
      free.delete(saree);
    });
    await keepAlive();
  }
  return { matches, takenTags };
}
