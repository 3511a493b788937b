// The import rules of docs/architecture.md.
const serverModules = [
  'audit',
  'identity',
  'alerts',
  'network',
  'devices',
  'traffic',
  'analysis',
  'incidents',
  'signals',
  'corridors',
  'priority',
  'publication',
  'strategies',
  'map',
  'analytics',
];

const rule = (name, from, to) => ({ name, severity: 'error', from, to });
const coreExcept = (folders) => ({
  path: '^packages/core/src/',
  pathNot: `^packages/core/src/(${folders.join('|')})/`,
});
const vocabulary = ['collections', 'geo', 'graph', 'plans', 'readings', 'text', 'time'];

module.exports = {
  forbidden: [
    // An import that is not resolved would slip past every other rule.
    rule('every-import-resolves', {}, { couldNotResolve: true }),
    rule('every-package-is-declared', {}, { dependencyTypes: ['npm-no-pkg', 'npm-unknown'] }),
    rule('no-cycles', {}, { circular: true, viaOnly: { dependencyTypesNot: ['type-only'] } }),
    rule('core-is-pure', { path: '^packages/core/' }, { dependencyTypes: ['core'] }),
    rule('core-stands-alone', { path: '^packages/core/' }, { path: '^(apps|packages/contract)/|node_modules/react' }),
    rule('contract-knows-no-app', { path: '^packages/contract/' }, { path: '^apps/' }),
    rule('apps-stay-apart', { path: '^apps/(console|server|simulator)/' }, { path: '^apps/', pathNot: '^apps/$1/' }),
    rule('nothing-imports-the-tools', { path: '^(apps|packages)/' }, { path: '^(tests|bench|training)/' }),
    rule('console-only-displays', { path: '^apps/console/' }, coreExcept([...vocabulary, 'display', 'map'])),
    // Otherwise the server would be marking its own work.
    rule('simulator-is-independent', { path: '^apps/simulator/' }, coreExcept([...vocabulary, 'network', 'random'])),
    rule('platform-knows-no-module', { path: '^apps/server/src/platform/' }, { path: '^apps/server/src/modules/' }),
    rule(
      'modules-meet-at-their-index',
      { path: '^apps/server/src/modules/([^/]+)/' },
      { path: '^apps/server/src/modules/', pathNot: '^apps/server/src/modules/($1/|[^/]+/index\\.ts$)' },
    ),
    ...serverModules
      .slice(0, -1)
      .map((name, position) =>
        rule(
          `${name}-imports-only-lower-modules`,
          { path: `^apps/server/src/modules/${name}/` },
          { path: `^apps/server/src/modules/(${serverModules.slice(position + 1).join('|')})/` },
        ),
      ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '\\.test\\.tsx?$|^apps/console/(dist|public|testing)/' },
    tsPreCompilationDeps: true,
    tsConfig: { fileName: 'tsconfig.imports.json' },
    enhancedResolveOptions: { exportsFields: ['exports'], conditionNames: ['import', 'require', 'node', 'default'] },
  },
};
