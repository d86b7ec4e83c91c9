import type { Widgets } from '../services/services';

/** A browser has no widgets. */
export const widgets: Widgets | null = null;
