import type { Widgets } from './widgets';

/** A browser has no widgets. */
export const widgets: Widgets | null = null;
