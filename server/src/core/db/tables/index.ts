import type { Selectable } from 'kysely';
import type { CatalogTables } from './catalog';
import type { DoorstepTables } from './doorstep';
import type { ImportTables } from './imports';
import type { MessageTables } from './messages';
import type { MoneyTables } from './money';
import type { PeopleTables } from './people';
import type { PlumbingTables } from './plumbing';
import type { RecordTables } from './records';

export { bit } from './columns';

export interface Tables
  extends
    CatalogTables,
    DoorstepTables,
    ImportTables,
    MessageTables,
    MoneyTables,
    PeopleTables,
    PlumbingTables,
    RecordTables {}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
