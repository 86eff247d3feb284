import { setUpSteps } from '@home-saree/domain/contract';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Db } from '../../core/db/database';
import { shopSettings } from '../shop';

/** Worked out from the shop itself, so that it can never be ticked wrongly. */
export async function doneSteps(db: Db, now: Instant) {
  const { phone, address, state, grievanceOfficer } = await shopSettings.read(db);
  const any = await db
    .selectFrom('counters')
    .select((eb) => [
      eb
        .selectFrom('service_areas')
        .select('pin')
        .where((area) => area('delivers', '=', 1).or('visits', '=', 1))
        .limit(1)
        .as('areas'),
      eb.selectFrom('users').select('id').where('role', '=', 'stylist').limit(1).as('staff'),
      eb.selectFrom('slots').select('id').where('startsAt', '>', now).limit(1).as('slots'),
      eb.selectFrom('sarees').select('id').limit(1).as('catalogue'),
      eb.selectFrom('saree_photos').select('id').limit(1).as('photos'),
      eb.selectFrom('payments').select('id').where('applied', '=', 1).limit(1).as('order'),
    ])
    .limit(1)
    .executeTakeFirstOrThrow();
  const evidence = { ...any, shop: phone && address && state && grievanceOfficer };
  return setUpSteps.filter((step) => evidence[step]);
}
