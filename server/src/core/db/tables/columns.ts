/** SQLite has no booleans. */
export type Bit = 0 | 1;
export const bit = (value: boolean): Bit => (value ? 1 : 0);

export type Json = string;
