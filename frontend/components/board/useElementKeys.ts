import { keyOf, type Line } from '@gyd/domain/board/lines';
import { useLayoutEffect, useState } from 'react';

function createKeeper() {
  let shown = { occasion: '', keys: new Map<string, string>() };
  let made = 0;
  return {
    assign(lines: Line[], occasion: string): Map<string, string> {
      const staying = new Set(lines.map(keyOf));
      const left = occasion === shown.occasion ? [] : [...shown.keys].filter(([key]) => !staying.has(key));
      return new Map([...staying].map((key) => [key, shown.keys.get(key) ?? left.shift()?.[1] ?? String(made++)]));
    },
    commit: (occasion: string, keys: Map<string, string>) => void (shown = { occasion, keys }),
  };
}

/**
 * A React key for each line's key. When `occasion` changes, new lines take over the elements of those that left, since
 * rewording a row costs less than building one. At any other time an element stays with its flight, as focus must.
 */
export function useElementKeys(lines: Line[], occasion: string): Map<string, string> {
  const [keeper] = useState(createKeeper);
  const keys = keeper.assign(lines, occasion);
  useLayoutEffect(() => keeper.commit(occasion, keys));
  return keys;
}
