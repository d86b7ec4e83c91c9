import type { Flight } from './flight';
import { outcomeOf, type Phase, phaseOf, shownTime } from './phase';

export interface TimelineStep {
  status: Phase;
  reached: boolean;
  /** Only ever a time that the source gave. */
  time: string | null;
}

const STEPS: Record<Flight['direction'], Phase[]> = {
  dep: ['checkin_open', 'boarding', 'gate_closed', 'departed'],
  arr: ['en_route', 'landed', 'arrived'],
};

export function timelineOf(flight: Flight): TimelineStep[] {
  const [phase, outcome] = [phaseOf(flight), outcomeOf(flight)];
  if (outcome === 'calledOff') {
    return [
      { status: 'scheduled', reached: true, time: flight.scheduled },
      { status: phase, reached: true, time: null },
    ];
  }
  const steps = STEPS[flight.direction];
  const operated = flight.direction === 'dep' ? 'departed' : 'landed';
  const reached = Math.max(steps.indexOf(phase), outcome === 'operated' ? steps.indexOf(operated) : -1);
  const times: Partial<Record<Phase, string | null>> = {
    checkin_open: flight.checkInOpen,
    boarding: flight.boardingStart,
    [operated]: outcome === 'operated' ? flight.actual : phase === 'unconfirmed' ? null : shownTime(flight),
  };
  return steps.map((status, index) => ({ status, reached: index <= reached, time: times[status] ?? null }));
}
