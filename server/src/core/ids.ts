import { randomBytes } from 'node:crypto';
import { v7 } from 'uuid';

/** Ids sort in the order that they were made, so "newest first" needs no second column. */
export function newId(): string {
  return v7();
}

/** 128 random bits, for a link that must not be guessable. */
export const newSecret = () => randomBytes(16).toString('base64url');
