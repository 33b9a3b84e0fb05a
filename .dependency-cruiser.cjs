const testFiles = '\\.test\\.tsx?$';

const forbidImport = (name, from, to) => ({ name, severity: 'error', from, to });

module.exports = {
  forbidden: [
    forbidImport('no-cycles', {}, { circular: true }),
    forbidImport(
      'core-imports-only-zod-and-dayjs',
      { path: '^core/', pathNot: testFiles },
      { pathNot: '^core/|node_modules/(zod|dayjs)/' },
    ),
    forbidImport('server-never-imports-app', { path: '^server/' }, { path: '^app/' }),
    forbidImport('app-never-imports-server', { path: '^app/' }, { path: '^server/' }),
    forbidImport(
      'product-never-imports-dev',
      { path: '^(core|server|app)/', pathNot: testFiles },
      { path: '^dev/' },
    ),
    forbidImport(
      'e2e-and-bench-are-leaves',
      { path: '^(core|server|app|dev)/' },
      { path: '^(e2e|bench)/' },
    ),
    forbidImport(
      'only-entry-files-import-server-adapters',
      { path: '^server/src/', pathNot: ['/main\\.ts$', '^server/src/adapters/', testFiles] },
      { path: '^server/src/adapters/' },
    ),
    forbidImport(
      'only-entry-files-import-native-adapters',
      { path: '^app/src/' },
      { path: '^app/native/' },
    ),
    forbidImport(
      'ui-and-client-import-no-feature',
      { path: '^app/src/(ui|client)/', pathNot: testFiles },
      { path: '^app/src/features/' },
    ),
  ],
  options: {
    doNotFollow: { path: 'node_modules' },
    exclude: { path: '^(server/dist|app/(android|ios))/' },
    tsPreCompilationDeps: true,
    enhancedResolveOptions: {
      exportsFields: ['exports'],
      conditionNames: ['import', 'require', 'node', 'default'],
    },
  },
};
