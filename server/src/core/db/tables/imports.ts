import type { ImportOutcome, ImportStatus } from '@home-saree/domain/rules/imports';
import type { Instant } from '@home-saree/domain/rules/india-time';
import type { Generated } from 'kysely';
import type { Bit, Json } from './columns';

export interface ImportTables {
  imports: {
    id: string;
    fileName: string;
    status: ImportStatus;
    layout: Json;
    columns: Json;
    summary: Json | null;
    problem: string | null;
    done: Generated<number>;
    total: number;
    /** The last row written in the present status. */
    throughRow: Generated<number>;
    /** The one run that may work on it, and when that last did. */
    runId: string | null;
    workedAt: Instant | null;
    actorId: string | null;
    createdAt: Instant;
  };
  import_cells: { importId: string; part: number; createdAt: Instant; lines: Json };
  import_rows: {
    importId: string;
    row: number;
    outcome: ImportOutcome;
    assumes: Bit;
    /** The status in which it is written, if it has anything to write. */
    step: 'adding' | 'changing' | null;
    planned: Json;
  };
}
