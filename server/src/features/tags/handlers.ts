import type { tagRoutes } from '@home-saree/domain/contract';
import type { Handlers } from '../../core/http/handlers';
import { Refusal } from '../../core/refusal';
import { skuKeyOf } from '../catalog';
import { labelSheet } from './labels';
import { matchPhotos, sareesTagged } from './match-photos';

export const tagHandlers: Handlers<typeof tagRoutes> = {
  async 'GET /tags'({ db, query: { code } }) {
    const [saree] = await sareesTagged(db, [skuKeyOf(code)]);
    if (!saree) throw new Refusal('tag_unknown', { code });
    return saree;
  },
  'POST /tags/match-photos': async ({ db, body }) => ({ matches: await matchPhotos(db, body.names) }),
  'GET /tags/labels': async ({ db, query }) => ({ html: await labelSheet(db, query) }),
};
