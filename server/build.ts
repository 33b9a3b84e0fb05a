import { build } from 'esbuild';
import manifest from './package.json' with { type: 'json' };

// core is compiled in, so dist/ runs with the server's production dependencies alone.
await build({
  entryPoints: { main: 'src/main.ts', admin: 'src/admin/main.ts' },
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  sourcemap: true,
  external: Object.keys(manifest.dependencies),
});
