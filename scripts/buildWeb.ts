import { mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzipSync } from 'node:zlib';
import { build } from 'esbuild';
import { expo } from './expo';
import { appSource, trimmedIconFont, trimmedTextFonts } from './trim/fonts';
import { trimmedLand } from './trim/land';

const OUTPUT = resolve('dist/web');
const TRIMMED = resolve('dist/trimmed');

// A browser downloads what a phone has installed, so the web build takes these in place of the libraries' whole files.
const source = appSource();
const trimmed = [
  ...trimmedTextFonts(source),
  ['Ionicons.woff2', trimmedIconFont(source)],
  ['land-50m.json', trimmedLand()],
] as const;
rmSync(TRIMMED, { recursive: true, force: true });
mkdirSync(TRIMMED, { recursive: true });
for (const [name, content] of trimmed) writeFileSync(join(TRIMMED, name), await content);

process.env.TRIMMED_FILES = TRIMMED;
expo(['export', '--platform', 'web', '--output-dir', OUTPUT]);

const built = (type: RegExp) =>
  readdirSync(OUTPUT, { recursive: true, encoding: 'utf8' }).filter(
    (file) => type.test(file) && statSync(join(OUTPUT, file)).isFile(),
  );

await build({
  entryPoints: ['frontend/services/platform/offlineWorker.ts'],
  outfile: join(OUTPUT, 'offline.js'),
  bundle: true,
  define: { BUILD_FILES: JSON.stringify(built(/\.(js|css|woff2)$/).map((file) => `/${file.replaceAll('\\', '/')}`)) },
});

await Promise.all(
  built(/\.(js|css|ico)$/).map(async (file) => {
    const content = readFileSync(join(OUTPUT, file));
    writeFileSync(join(OUTPUT, `${file}.gz`), gzipSync(content, { level: 9 }));
    writeFileSync(join(OUTPUT, `${file}.br`), await promisify(brotliCompress)(content));
  }),
);
