import { photoNameKey } from '@home-saree/domain/rules/photo-names';
import type { Db } from '../../core/db/database';
import { groupBy } from '../../core/group-by';
import { isPublished } from '../catalog';
import { withFirstPhoto } from '../photos';

const columns = ['sarees.id as sareeId', 'sku', 'skuKey', 'sarees.name', 'pricePaise', 'stock'] as const;
const mostWords = 8;

export async function sareesTagged(db: Db, skuKeys: string[]) {
  if (skuKeys.length === 0) return [];
  return withFirstPhoto(
    db,
    await db.selectFrom('sarees').select(columns).where('skuKey', 'in', skuKeys).where(isPublished).execute(),
  );
}

/** Each run of whole words: "kj-12_front" gives itself, "kj-12", "12_front", "kj" and so on. */
function runsOf(key: string): string[] {
  const words = [...key.matchAll(/[\p{L}\p{M}\p{N}]+/gu)].slice(0, mostWords);
  const runs = words.flatMap((first, index) =>
    words.slice(index).map((last) => key.slice(first.index, last.index + last[0].length)),
  );
  return [key, ...runs];
}

// A bare number is a tag only at the start. In "IMG_0042" or "pallu 2" it is a counter.
const possibleCodes = (key: string) => runsOf(key).filter((run) => /\p{L}/u.test(run) || key.startsWith(run));

/** A name from an imported catalogue wins. Otherwise it is the longest tag code in the name, if only one is. */
export async function matchPhotos(db: Db, names: string[]) {
  if (names.length === 0) return [];
  const keys = names.map(photoNameKey);
  const listed = groupBy(
    await withFirstPhoto(
      db,
      await db
        .selectFrom('photo_names')
        .innerJoin('sarees', 'sarees.id', 'photo_names.sareeId')
        .select([...columns, 'photo_names.name as key', 'position'])
        .where('photo_names.name', 'in', keys)
        .where(isPublished)
        .execute(),
    ),
    (row) => row.key,
  );
  const tagged = groupBy(
    await sareesTagged(db, [...new Set(keys.flatMap(possibleCodes))]),
    (row) => row.skuKey,
  );

  return keys.map((key) => {
    if (listed(key).length > 0) return listed(key);
    const sarees = possibleCodes(key)
      .flatMap(tagged)
      .sort((a, b) => b.skuKey.length - a.skuKey.length);
    const [longest] = sarees;
    const isClear = longest && sarees.every(({ skuKey }) => runsOf(longest.skuKey).includes(skuKey));
    return isClear ? [{ ...longest, position: 0 }] : [];
  });
}
