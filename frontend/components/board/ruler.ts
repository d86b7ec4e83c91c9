/** The key of what stands above the sticky bar. */
export const HEAD = 'head';

/** React Native's elements answer this at once, as a browser's do. */
interface Measurable {
  getBoundingClientRect?(): { height: number };
}

/** Remembers the height of each part of a list that has been drawn. */
export function createRuler() {
  const heights = new Map<string, number>();
  const drawn = new Map<string, Measurable>();
  return {
    refFor: (key: string) => (element: object | null) => {
      if (element) drawn.set(key, element);
      else drawn.delete(key);
    },
    measure(): void {
      for (const [key, element] of drawn) {
        const height = element.getBoundingClientRect?.().height;
        if (height) heights.set(key, height);
      }
    },
    /** A browser gives a screen no size, and cannot scroll it, while another covers it. */
    isCovered: (): boolean => drawn.get(HEAD)?.getBoundingClientRect?.().height === 0,
    heightOf: (key: string): number => heights.get(key) ?? 0,
    /** Where each part begins, and the last one ends. */
    edges(keys: string[], usualHeight: number): number[] {
      let edge = 0;
      return [0, ...keys.map((key) => (edge += heights.get(key) ?? usualHeight))];
    },
  };
}

/** The part that lies at `y`, or the nearest one. */
export function indexAt(edges: number[], y: number): number {
  const next = edges.findIndex((edge) => edge > y);
  return Math.max(0, (next < 0 ? edges.length - 1 : next) - 1);
}
