const forbid = (name, from, to) => ({ name, severity: 'error', from, to });

export default {
  forbidden: [
    forbid('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    forbid('no-missing-modules', {}, { couldNotResolve: true, path: '^(\\.|@/|@home-saree)' }),
    forbid('domain-stands-alone', { path: '^domain/' }, { path: '^(app|server)/' }),
    forbid('domain-has-no-io', { path: '^domain/' }, { dependencyTypes: ['core'] }),
    forbid('app-never-meets-server', { path: '^app/' }, { path: '^server/' }),
    forbid('server-never-meets-app', { path: '^server/' }, { path: '^app/' }),
    forbid(
      'features-meet-through-their-index',
      // Like the routes, the list of screens names their files.
      { path: '^((?:app|server)/src/features)/([^/]+)/', pathNot: 'signed-in-screens\\.ts$' },
      { path: '^$1/[^/]+/', pathNot: ['^$1/$2/', '^$1/[^/]+/index\\.ts$'] },
    ),

    forbid('core-is-below-features', { path: '^server/src/core/' }, { path: '^server/src/(?!core/)' }),
    forbid(
      'features-are-below-the-rest',
      { path: '^server/src/features/' },
      { path: '^server/src/(?!core/|features/)' },
    ),
    forbid(
      'only-commands-pick-adapters',
      { path: '^server/src/(?!cli/|adapters/)' },
      { path: '^server/src/adapters/' },
    ),
    forbid(
      'only-core-db-knows-the-dialect',
      { path: '^server/src/(?!core/db/|core/live/)' },
      { path: 'node_modules/(@types/)?(better-sqlite3|pg)/' },
    ),

    forbid('routes-are-on-top', { path: '^app/src/(?!app/)' }, { path: '^app/src/app/' }),
    forbid(
      'shared-parts-are-below-features',
      { path: '^app/src/(lib|ui|platform)/' },
      { path: '^app/src/features/' },
    ),
    forbid('ui-holds-no-data', { path: '^app/src/(ui|platform)/' }, { path: '^app/src/lib/' }),
    forbid(
      'shoppers-get-no-desk-code',
      { path: '^app/src/(?!features/desk|app/desk)' },
      { path: '^(app/src/features/desk|domain/src/text/desk/)' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'default'] },
  },
};
