import { v7 } from 'uuid';

/** Ids sort in the order that they were made, so "newest first" needs no second column. */
export function newId(): string {
  return v7();
}
