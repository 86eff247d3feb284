import type { SareeQuery } from '@home-saree/domain/contract';
import type { SareeSort } from '@home-saree/domain/rules/sarees';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../core/db/database';
import { withFewJoins } from '../../core/db/few-joins';
import { selectIds } from '../../core/db/select-ids';
import { meaningsOf, sareesMeaning, type Meaning } from './meanings';
import { manyToSort, narrowTo, type Criterion } from './narrow-to';
import { colourTerm } from './terms';

const isOneTerm = ({ terms, prefix }: Meaning) => prefix === undefined && terms.length === 1;

const hasMeaning = (db: Db, meaning: Meaning) =>
  sql<SqlBool>`exists ${sareesMeaning(db, meaning).where('sareeId', '=', sql.ref<string>('sarees.id'))}`;

function alone(db: Db, meaning: Meaning, sort: SareeSort): Criterion {
  // Ids need no sorting to come newest first, so a longer list of them still pays.
  const many = sort === 'newest' ? 5_000 : 2_000;
  return { matchingIds: sareesMeaning(db, meaning), onEachRow: [hasMeaning(db, meaning)], many };
}

/** Common words may be rare together. Finding that out reads all the ids of each, so it is done only once. */
async function together(db: Db, meanings: Meaning[]): Promise<Criterion> {
  const common = meanings.map((meaning) => sareesMeaning(db, meaning)).reduce((a, b) => a.intersect(b));
  const ids = (await common.limit(manyToSort).execute()).map(({ sareeId }) => sareeId);
  const onEachRow = meanings.map((meaning) => hasMeaning(db, meaning));
  // A list that was cut short has `many` ids, so it is never used.
  return { matchingIds: selectIds(db, ids), onEachRow, many: manyToSort };
}

/** Conditions on `sarees`. */
export async function searchConditions(db: Db, { q = '', colour, sort }: SareeQuery) {
  const meanings = [...(await meaningsOf(db, q)), ...(colour ? [{ terms: [colourTerm(colour)] }] : [])];
  // A term's ids are stored in order, so those of several are quick to intersect.
  const whole = meanings.filter(isOneTerm);
  const shared = whole.length > 1 ? whole : [];
  const criteria = [
    ...(shared.length > 0 ? [await together(db, shared)] : []),
    ...meanings.filter((meaning) => !shared.includes(meaning)).map((meaning) => alone(db, meaning, sort)),
  ];
  return withFewJoins(await narrowTo(db, sort, criteria));
}
