import { sql } from 'kysely';
import type { Database } from '../../core/db/database';
import type { ImageStore } from '../../core/ports';
import { photoFileNames } from '../photos';
import { custodyChecks } from './custody-checks';
import { moneyAndStockChecks } from './money-and-stock-checks';
import { paperChecks } from './paper-checks';
import { recordChecks } from './record-checks';

interface Finding {
  check: string;
  ids: string[];
}

/** The rules that are broken, each with the ids that break it. It is safe while the shop is selling. */
export async function auditShop(database: Database, images: ImageStore): Promise<Finding[]> {
  const findings: Finding[] = [{ check: 'The database is sound', ids: await database.integrityProblems() }];

  const photos = await database.snapshot(async (db) => {
    for (const [check, query] of Object.entries({
      ...moneyAndStockChecks,
      ...recordChecks,
      ...custodyChecks,
      ...paperChecks,
    })) {
      const rows = await db
        .selectFrom(sql<{ id: string }>`(${query})`.as('offenders'))
        .select('id')
        .execute();
      findings.push({ check, ids: rows.map((row) => row.id) });
    }
    return db.selectFrom('saree_photos').select(['id', 'sareeId']).execute();
  });

  const withMissingFiles = new Set<string>();
  for (const { id, sareeId } of photos) {
    const present = await Promise.all(photoFileNames(id).map((name) => images.has(name)));
    if (present.includes(false)) withMissingFiles.add(sareeId);
  }
  findings.push({ check: 'Every saree’s photos exist', ids: [...withMissingFiles] });

  return findings.filter((finding) => finding.ids.length > 0);
}
