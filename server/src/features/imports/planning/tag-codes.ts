import { skuKeyOf } from '../../catalog';
import { eachPaced } from '../pace';
import { note, type LeftOut } from '../reading/listing';
import type { Draft } from '../reading/read-listing';

export async function withoutRepeatedTags(drafts: Draft[], leftOut: LeftOut[]) {
  const [rowOfTag, kept] = [new Map<string, number>(), [] as Draft[]];
  await eachPaced(drafts, (draft) => {
    const { sku = '', name: label } = draft.stated;
    const earlier = rowOfTag.get(skuKeyOf(sku));
    if (earlier)
      return leftOut.push({
        row: draft.row,
        outcome: 'skipped',
        label,
        note: note('sameTag', { row: earlier, sku }),
      });
    if (sku) rowOfTag.set(skuKeyOf(sku), draft.row);
    return kept.push(draft);
  });
  return { drafts: kept, fileTags: rowOfTag };
}

/** The desk's own codes start with S, so a saree added there meanwhile cannot take one of these. */
export function tagMaker(isTaken: (skuKey: string) => boolean) {
  let serial = 0;
  return (): string => {
    for (;;) {
      const tag = `T${String(++serial).padStart(4, '0')}`;
      if (!isTaken(skuKeyOf(tag))) return tag;
    }
  };
}
