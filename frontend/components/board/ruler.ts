/** React Native's elements answer this at once, as a browser's do. */
interface Measurable {
  getBoundingClientRect?(): { height: number };
}

/** Remembers the height of each item that has been drawn. FlatList can jump only to an item whose place it is told. */
export function createRuler() {
  const heights = new Map<string, number>();
  const drawn = new Map<string, Measurable>();
  let known: { keys: string[]; edges: number[] } | null = null;
  return {
    refFor: (key: string) => (element: object | null) => {
      if (element) drawn.set(key, element);
      else drawn.delete(key);
    },
    isDrawn: (key: string): boolean => drawn.has(key),
    /** False while another screen covers the list: a browser then gives it no size, and cannot scroll it. */
    measure(): boolean {
      for (const [key, element] of drawn) {
        const height = element.getBoundingClientRect?.().height;
        if (height === 0) return false;
        if (height === undefined || height === heights.get(key)) continue;
        heights.set(key, height);
        known = null;
      }
      return true;
    },
    layoutOf(keys: string[], index: number, usualHeight: number) {
      let edge = 0;
      if (known?.keys !== keys)
        known = { keys, edges: [0, ...keys.map((key) => (edge += heights.get(key) ?? usualHeight))] };
      const [offset = 0, end = 0] = known.edges.slice(index, index + 2);
      return { index, offset, length: end - offset };
    },
  };
}
