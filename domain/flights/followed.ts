import type { Flight } from './flight';
import { outcomeOf } from './phase';
import { byNextRelevant, isOver } from './relevance';

const operates = (flight: Flight) => outcomeOf(flight) !== 'calledOff';

/** My Flights' groups. A flight that is called off stays in view, but leads only when no other is ahead. */
export function arrangeFollowed(flights: Flight[], now: number) {
  const sorted = [...flights].sort(byNextRelevant(now));
  const current = sorted.filter((flight) => !isOver(flight, now));
  const next = current.find(operates) ?? current[0] ?? sorted.find(operates) ?? sorted[0];
  return {
    next,
    calledOff: current.filter((flight) => flight !== next && !operates(flight)),
    later: current.filter((flight) => flight !== next && operates(flight)),
    earlier: sorted.filter((flight) => flight !== next && isOver(flight, now)),
  };
}
