// A saree's occasions are one column, which the sorts' indexes hold.
import { occasions, type Occasion } from '@home-saree/domain/rules/sarees';
import { sql } from 'kysely';

export const occasionsColumn = (suited: Occasion[]) => [...new Set(suited)].join(' ');

export const occasionsIn = (column: string) => occasions.filter((occasion) => column.includes(occasion));

/** A condition on `sarees`. With a bare parameter as its pattern, SQLite would plan the statement afresh on every run. */
export const suitsOccasion = (occasion: Occasion) => sql<boolean>`occasions like '%' || ${occasion} || '%'`;
