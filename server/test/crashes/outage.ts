import { expect } from 'vitest';

const sentences = { disk_full: /run out of disk space/, database_unavailable: /cannot reach its records/ };

/** The reply of a shop whose storage has failed. */
export const outage = (code) => ({
  status: 503,
  body: { error: { code, message: expect.stringMatching(sentences[code]) } },
});
