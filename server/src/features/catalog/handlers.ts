import type { catalogRoutes } from '@home-saree/domain/contract';
import { limits } from '@home-saree/domain/rules/limits';
import type { Db } from '../../core/db/database';
import { wholeList } from '../../core/db/paged';
import { done, type Caller, type Handlers } from '../../core/http/handlers';
import { Refusal } from '../../core/refusal';
import { addPhoto, removePhoto } from '../photos';
import { alternativesTo } from './alternatives';
import { editCategory, ensureCategory, listCategories, removeCategory } from './categories';
import { addSaree, editSaree } from './edit-sarees';
import { listSarees } from './list-sarees';
import { sareeById } from './read-sarees';

async function visibleSaree(db: Db, caller: Caller, id: string) {
  const saree = await sareeById(db, id);
  if (!saree.active && caller.role !== 'operator') throw new Refusal('not_found');
  return saree;
}

export const catalogHandlers: Handlers<typeof catalogRoutes> = {
  'GET /categories': ({ db, query }) => listCategories(db, query),
  'POST /categories': ({ write, body }) => write((tx) => ensureCategory(tx, body)),
  'PATCH /categories/:id': ({ write, params, body }) => write((tx) => editCategory(tx, params.id, body)),
  async 'DELETE /categories/:id'({ write, params }) {
    await write((tx) => removeCategory(tx, params.id));
    return done;
  },

  async 'GET /sarees'({ db, caller, query }) {
    if (query.includeInactive && caller.role !== 'operator') throw new Refusal('forbidden');
    return listSarees(db, query);
  },
  'GET /sarees/:id': ({ db, caller, params }) => visibleSaree(db, caller, params.id),
  // Also for a withdrawn saree: an old link should still lead somewhere.
  'GET /sarees/:id/alternatives': async ({ db, params }) =>
    wholeList(await alternativesTo(db, await sareeById(db, params.id))),

  'POST /sarees': ({ write, body }) => write((tx) => addSaree(tx, body)),
  'PATCH /sarees/:id': ({ write, params, body }) => write((tx) => editSaree(tx, params.id, body)),
  async 'POST /sarees/:id/images'({ shop, db, params, readUpload }) {
    const file = await readUpload(limits.photoBytes);
    if (!file) throw new Refusal('photo_missing');
    await addPhoto(shop, params.id, file.bytes);
    return sareeById(db, params.id);
  },
  'DELETE /sarees/:id/images/:photoId': ({ write, params }) =>
    write(async (tx) => {
      await removePhoto(tx, params.id, params.photoId);
      return sareeById(tx, params.id);
    }),
};
