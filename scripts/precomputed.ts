import type { Plugin } from 'esbuild';
import { pathToFileURL } from 'node:url';

/** Runs the modules that match at build time, and bundles the data that they export in place of their code. */
export const precomputed = (filter: RegExp): Plugin => ({
  name: 'precomputed',
  setup: (build) =>
    build.onLoad({ filter }, async ({ path }) => ({
      contents: Object.entries((await import(pathToFileURL(path).href)) as object)
        .map(([name, value]) => `export const ${name} = ${JSON.stringify(value)};`)
        .join('\n'),
    })),
});
