import type { ImportSummary } from '@home-saree/domain/contract';
import { importLimits } from '@home-saree/domain/rules/imports';
import { td } from '@home-saree/domain/text/desk';
import { batchesOf } from '../../../core/batches-of';
import type { Db } from '../../../core/db/database';
import { piecesGone } from '../../stock';
import { eachPaced } from '../pace';
import type { CatalogFile } from '../reading/open-file';
import { readDrafts } from '../reading/read-drafts';
import { sareeFacts } from '../saree-facts';
import { importKeyOf, matchSarees } from './match-sarees';
import { planAddition } from './plan-addition';
import { planChange } from './plan-change';
import { plainRow, type PlannedRow } from './planned-row';
import { tagMaker, withoutRepeatedTags } from './tag-codes';

const batchRows = 400;

interface Planning {
  db: Db | undefined;
  /** The Indian date, which decides whether a sale price is running. */
  today: string;
  /** Takes the rows a few at a time, in no particular order. */
  take(rows: PlannedRow[]): unknown;
  keepAlive?(): unknown;
}

function missingColumn({ columns, layout }: CatalogFile): string | undefined {
  const headings = layout.headings.filter(Boolean).slice(0, 20).join(', ');
  if ((columns.price ?? columns.regularPrice) === undefined)
    return td('imports.problems.noPrice', { headings });
  return columns.name === undefined ? td('imports.problems.noName', { headings }) : undefined;
}

/** Works out what every row would do. It only reads the shop. With a `problem`, the file cannot be applied. */
export async function planImport(
  file: CatalogFile,
  { db, today, take, keepAlive = () => undefined }: Planning,
) {
  const noColumn = missingColumn(file);
  if (noColumn) return { summary: null, problem: noColumn };
  const { drafts: read, leftOut } = await readDrafts(file, today, keepAlive);
  const { drafts, fileTags } = await withoutRepeatedTags(read, leftOut);
  const { matches, takenTags } = await matchSarees(db, drafts, keepAlive);

  const nextTag = tagMaker((key) => takenTags.has(key) || fileTags.has(key));

  const rows = { created: 0, changed: 0, skipped: 0, unchanged: 0, joined: 0 };
  const summary: ImportSummary = { rows, assumed: {}, rowsWithAssumptions: 0 };
  const categories = new Set<string>();
  function counted(planned: PlannedRow[]) {
    for (const { outcome, assumed, saree } of planned) {
      rows[outcome] += 1;
      for (const field of assumed) summary.assumed[field] = (summary.assumed[field] ?? 0) + 1;
      if (assumed.length > 0) summary.rowsWithAssumptions += 1;
      if (saree) categories.add(saree.category.toLowerCase());
    }
    return take(planned);
  }

  await eachPaced(batchesOf(drafts, batchRows), async (batch) => {
    const ids = batch.flatMap((draft) => matches.get(draft)?.sareeId ?? []);
    const inShop = new Map((db ? await sareeFacts(db, ids) : []).map((saree) => [saree.id, saree]));
    const gone = db && (await piecesGone(db, ids));
    const planned: PlannedRow[] = [];
    await eachPaced(batch, (draft) => {
      const match = matches.get(draft);
      const now = match && inShop.get(match.sareeId);
      planned.push(
        now && gone
          ? planChange(draft, now, gone(now.id), match.byName)
          : planAddition(draft, importKeyOf(draft), nextTag),
      );
    });
    await counted(planned);
  });
  await eachPaced(batchesOf(leftOut, batchRows), (batch) =>
    counted(batch.map(({ note, ...row }) => ({ ...plainRow, ...row, notes: [note] }))),
  );

  for (const { nameKey } of (await db?.selectFrom('categories').select('nameKey').execute()) ?? [])
    categories.delete(nameKey);
  const limit = importLimits.newCategories;
  if (categories.size > limit)
    return { summary, problem: td('imports.problems.tooManyCategories', { limit }) };
  const { row = 0, note: why = '' } =
    leftOut.find(({ outcome }) => outcome === 'skipped') ?? leftOut[0] ?? {};
  return { summary, problem: drafts.length === 0 ? td('imports.problems.noSarees', { row, why }) : null };
}
