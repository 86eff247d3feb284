import type { paperRoutes } from '@home-saree/domain/contract';
import { activeBookingStatuses } from '@home-saree/domain/rules/booking-status';
import type { Db } from '../../core/db/database';
import { wholeList } from '../../core/db/paged';
import type { Caller, Handlers } from '../../core/http/handlers';
import { found } from '../../core/refusal';
import { ownRecord } from '../records';
import { printPaper } from './print-paper';

function visiblePapers(db: Db, { id, role }: Caller) {
  const papers = db.selectFrom('documents').selectAll();
  if (role === 'operator') return papers;
  if (role === 'shopper') return papers.where('userId', '=', id);
  const herVisits = db
    .selectFrom('bookings')
    .select('id')
    .where('stylistId', '=', id)
    .where('status', 'in', activeBookingStatuses);
  return papers.where('kind', '=', 'challan').where('ownerId', 'in', herVisits);
}

export const paperHandlers: Omit<Handlers<typeof paperRoutes>, 'GET /reports/month'> = {
  async 'GET /documents'({ db, caller, query: { ownerId } }) {
    await ownRecord(db, ownerId, caller);
    return wholeList(await visiblePapers(db, caller).where('ownerId', '=', ownerId).orderBy('id').execute());
  },
  'GET /documents/:id': async ({ db, caller, params }) => ({
    html: printPaper(found(await visiblePapers(db, caller).where('id', '=', params.id).executeTakeFirst())),
  }),
};
