import type { importRoutes } from '@home-saree/domain/contract';
import { importLimits } from '@home-saree/domain/rules/imports';
import { indiaDate } from '@home-saree/domain/rules/india-time';
import { newestFirst, paged } from '../../core/db/paged';
import type { Row } from '../../core/db/tables';
import type { Handlers } from '../../core/http/handlers';
import { newId } from '../../core/ids';
import { Refusal } from '../../core/refusal';
import { catalogTemplate, exportCatalog } from './export-catalog';
import { importRecord, listRows, toImport } from './import-records';
import { checkAgain, createImport, refuseIfWriting, startApplying } from './import-steps';
import { readSheets } from './files/read-sheets';
import { catalogFileOf } from './reading/open-file';
import { storeCells } from './stored-files';

/** `wake` has this process run its imports now, and not at its next turn. */
export function importHandlers(wake: () => unknown): Handlers<typeof importRoutes> {
  function started(record: Row<'imports'>) {
    wake();
    return toImport(record);
  }
  return {
    async 'POST /imports'({ shop, db, write, readUpload }) {
      const upload = await readUpload(importLimits.fileBytes);
      if (!upload) throw new Refusal('file_missing');
      await refuseIfWriting(db);
      const [id, file] = [newId(), catalogFileOf(await readSheets(upload.bytes))];
      await storeCells(shop, id, file);
      return started(await write((tx) => createImport(tx, id, upload.name, file)));
    },
    async 'GET /imports'({ db, query }) {
      const page = await paged(db.selectFrom('imports').selectAll(), newestFirst('imports'), query);
      return { ...page, items: page.items.map(toImport) };
    },
    'GET /imports/template': ({ query }) => catalogTemplate(query.format),
    'GET /imports/export': ({ shop, db, query }) =>
      exportCatalog(db, query.format, indiaDate(shop.clock.now())),
    'GET /imports/:id': async ({ db, params }) => toImport(await importRecord(db, params.id)),
    'PATCH /imports/:id': async ({ write, params, body }) =>
      started(await write((tx) => checkAgain(tx, params.id, body.columns))),
    'GET /imports/:id/rows': async ({ db, params, query }) =>
      listRows(db, (await importRecord(db, params.id)).id, query),
    'POST /imports/:id/apply': async ({ write, params }) =>
      started(await write((tx) => startApplying(tx, params.id))),
  };
}
