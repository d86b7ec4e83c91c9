import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { expo } from './expo';

const OUTPUT = resolve('dist/web');

expo(['export', '--platform', 'web', '--output-dir', OUTPUT]);

const files = readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).filter((file) =>
  statSync(join(OUTPUT, file)).isFile(),
);
const needed = files.filter((file) => /\.(js|css|ttf)$/.test(file));
for (const file of needed)
  writeFileSync(join(OUTPUT, `${file}.gz`), gzipSync(readFileSync(join(OUTPUT, file)), { level: 9 }));

await build({
  entryPoints: ['frontend/services/platform/offlineWorker.ts'],
  outfile: join(OUTPUT, 'offline.js'),
  bundle: true,
  define: { BUILD_FILES: JSON.stringify(needed.map((file) => `/${file.replaceAll('\\', '/')}`)) },
});
