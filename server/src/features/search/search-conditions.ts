import type { SareeQuery } from '@home-saree/domain/contract';
import { sql, type SqlBool } from 'kysely';
import type { Db } from '../../core/db/database';
import { withFewJoins } from '../../core/db/few-joins';
import { meaningsOf, sareesMeaning, type Meaning } from './meanings';
import { narrowTo } from './narrow-to';
import { colourTerm } from './terms';

/** Ids need no sorting to come newest first, so a far longer list of them still pays. */
const manyWhenNewest = 5_000;

const isOneTerm = ({ terms, prefix }: Meaning) => !prefix && terms.length === 1;

/** Conditions on `sarees`. */
export async function searchConditions(db: Db, { q = '', colour, sort }: SareeQuery) {
  const meanings = [...(await meaningsOf(db, q)), ...(colour ? [{ terms: [colourTerm(colour)] }] : [])];
  // Common words may be rare together. A term's ids are stored in order, so those of several are quick to intersect.
  const groups = [
    meanings.filter(isOneTerm),
    ...meanings.filter((one) => !isOneTerm(one)).map((one) => [one]),
  ];
  const criteria = groups
    .filter((group) => group.length > 0)
    .map((group) => {
      const lists = group.map((meaning) => sareesMeaning(db, meaning));
      return {
        matchingIds: lists.reduce((common, list) => common.intersect(list)),
        onEachRow: lists.map(
          (list) => sql<SqlBool>`exists ${list.where('sareeId', '=', sql.ref<string>('sarees.id'))}`,
        ),
        many: sort === 'newest' && group.length === 1 ? manyWhenNewest : undefined,
      };
    });
  return withFewJoins(await narrowTo(db, sort, criteria));
}
