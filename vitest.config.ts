import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{domain,server}/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Far from the shop's own zone, so that any use of local time shows.
    env: { TZ: 'America/New_York' },
  },
});
