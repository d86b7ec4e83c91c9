import { readFileSync } from 'node:fs';

/** The code block of docs/server.md that holds `marker`, with a test's own paths and ports in place of the example's. */
export function fromManual(marker: string, replacements: Record<string, string> = {}): string {
  const blocks = [...readFileSync('docs/server.md', 'utf8').matchAll(/^```\w+\n(.*?)^```/gms)];
  let block = blocks.find(([, code]) => code?.includes(marker))?.[1] ?? '';
  for (const [example, own] of Object.entries({ [marker]: marker, ...replacements })) {
    if (!block.includes(example)) throw new Error(`The manual no longer has "${example}"`);
    block = block.replaceAll(example, own);
  }
  return block;
}
