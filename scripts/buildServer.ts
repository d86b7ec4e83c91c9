import { build } from 'esbuild';
import { precomputed } from './precomputed';

await build({
  entryPoints: ['backend/main.ts'],
  outfile: 'dist/server.js',
  bundle: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  // The one native module stays a dependency; pg asks for pg-native only when told to use it.
  external: ['better-sqlite3', 'pg-native'],
  banner: {
    js: "import { createRequire as makeRequire } from 'node:module'; const require = makeRequire(import.meta.url);",
  },
  plugins: [precomputed(/airportLines\.ts$/)],
  logLevel: 'warning',
});
