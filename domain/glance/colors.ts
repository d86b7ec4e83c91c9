import type { Flight } from '../flights/flight';
import { type Phase, phaseOf, troubleOf } from '../flights/phase';

export type Color = `#${string}`;

/** A card is dark in both themes. The server words cards too, so the part of the dark palette that they use is here. */
export const CARD_COLORS = { background: '#0F1115', ink: '#E6FCFF', faint: '#9AA0AD' } as const;

const PHASE_COLORS: Partial<Record<Phase, Color>> = {
  checkin_open: '#60A5FA',
  boarding: '#10B981',
  delayed: '#FBBF24',
  cancelled: '#F87171',
  en_route: '#20C7FF',
  landed: '#10B981',
  arrived: '#10B981',
  diverted: '#A58AFF',
};

export const statusColor = (flight: Flight): Color =>
  PHASE_COLORS[troubleOf(flight) ?? phaseOf(flight)] ?? CARD_COLORS.faint;
