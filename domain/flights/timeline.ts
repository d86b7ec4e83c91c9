import type { Flight, FlightStatus } from './flight';
import { hasOperated, isCalledOff, shownTime } from './progress';

export interface TimelineStep {
  status: FlightStatus;
  reached: boolean;
  /** Only ever a time that the source gave. */
  time: string | null;
}

const DEPARTURE: FlightStatus[] = ['checkin_open', 'boarding', 'gate_closed', 'departed'];
const ARRIVAL: FlightStatus[] = ['en_route', 'landed', 'arrived'];

export function timelineOf(flight: Flight): TimelineStep[] {
  if (isCalledOff(flight)) {
    return [
      { status: 'scheduled', reached: true, time: flight.scheduled },
      { status: flight.status, reached: true, time: null },
    ];
  }
  const departs = flight.direction === 'dep';
  const steps = departs ? DEPARTURE : ARRIVAL;
  const operated = departs ? 'departed' : 'landed';
  const current = !departs && flight.status === 'departed' ? 'en_route' : flight.status;
  const reached = Math.max(steps.indexOf(current), hasOperated(flight) ? steps.indexOf(operated) : -1);
  const times: Partial<Record<FlightStatus, string | null>> = {
    checkin_open: flight.checkInOpen,
    boarding: flight.boardingStart,
    [operated]: hasOperated(flight) ? flight.actual : shownTime(flight),
  };
  return steps.map((status, index) => ({ status, reached: index <= reached, time: times[status] ?? null }));
}
