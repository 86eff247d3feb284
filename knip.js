// Entries are the files that something starts by name, which no import shows.
export default {
  treatConfigHintsAsErrors: true,
  workspaces: {
    '.': {
      entry: [
        'scripts/{make-icons,make-pin-table,subset-fonts}.ts',
        'scripts/check-import-limits.js',
        'bench/peer/*-server.js',
        'e2e/{*.spec,screenshots/readme,**/playwright.config}.js',
        'e2e/support/cashfree-server.ts',
      ],
      ignoreDependencies: [
        // subset-fonts.ts finds each by its family's name.
        '@expo-google-fonts/.+',
        // Fastify's own. It is listed to hold it at a release that supports Node 20.
        'light-my-request',
      ],
    },
    // Only this repository imports it, so its exports must be used too.
    domain: { entry: ['test/**/*.test.ts'], includeEntryExports: true },
    server: {
      entry: [
        'src/cli/main.ts',
        'src/**/*-worker.{js,ts}',
        'test/**/*.test.ts',
        'test/simulation/cli/worker.ts',
      ],
    },
    app: {
      entry: [
        'metro.config.js',
        'service-worker.ts',
        'page/*',
        'plugins/index.ts',
        'src/**/*.web.{ts,tsx}',
        'src/features/signed-in/signed-in-screens.ts',
        'test/**/*.test.{js,jsx}',
        'test/setup/mock-*.js',
      ],
      ignoreDependencies: [
        // jest.config.js names it among Babel's options.
        '@babel/plugin-transform-dynamic-import',
        // knip takes every Expo app to use it. This one has no over-the-air updates.
        'expo-updates',
      ],
      // jest.config.js takes it from jest-expo's preset.
      ignoreUnresolved: ['babel-jest'],
    },
  },
};
