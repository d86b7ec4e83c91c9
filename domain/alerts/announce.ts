import type { Flight, FlightStatus } from '../flights/flight';
import { expectedTime, outcomeOf } from '../flights/phase';
import { type Building, buildingCode, buildingOf, isWithin } from '../flights/terminal';
import { MINUTE, toMs } from '../time';
import type { AlertKind } from './alert';

const QUIET_WITHIN = 5 * MINUTE;

type Stage = 'checkin' | 'boarding' | 'landed';
const STAGES: Partial<Record<FlightStatus, Stage>> = {
  checkin_open: 'checkin',
  boarding: 'boarding',
  landed: 'landed',
  arrived: 'landed',
};

/** What a flight's followers were last told. Changes are measured against this, not against the last read. */
export interface Announced {
  building: Building | null;
  gate: string | null;
  time: string;
  timeAloud: string;
  stage: Stage | null;
  calledOff: 'cancelled' | 'diverted' | null;
}

export interface Change {
  kind: AlertKind;
  /** The earlier gate, time or building code. */
  from: string | null;
  quiet: boolean;
}

const calledOff = ({ status }: Flight) => (status === 'cancelled' || status === 'diverted' ? status : null);
const aloud = (kind: AlertKind, from: string | null = null): Change => ({ kind, from, quiet: false });

/** First sight of a flight alerts nobody. */
export const firstAnnounced = (flight: Flight): Announced => ({
  building: buildingOf(flight),
  gate: flight.gate,
  time: expectedTime(flight),
  timeAloud: expectedTime(flight),
  stage: STAGES[flight.status] ?? null,
  calledOff: calledOff(flight),
});

function placeChange(told: Announced, flight: Flight): Change | null {
  const building = buildingOf(flight);
  if (building && !(told.building && isWithin(told.building, building))) {
    return aloud('terminal', told.building && buildingCode(told.building));
  }
  return flight.gate !== null && flight.gate !== told.gate ? aloud('gate', told.gate) : null;
}

function timeChange(told: Announced, flight: Flight): Change | null {
  const time = expectedTime(flight);
  if (Math.floor(toMs(time) / MINUTE) === Math.floor(toMs(told.time) / MINUTE)) return null;
  return { kind: 'time', from: told.timeAloud, quiet: Math.abs(toMs(time) - toMs(told.timeAloud)) <= QUIET_WITHIN };
}

/** The alerts that this state of a flight calls for, and what its followers know once they are sent. */
export function announce(told: Announced, flight: Flight): { changes: Change[]; announced: Announced } {
  const place = placeChange(told, flight);
  const time = timeChange(told, flight);
  const stage = STAGES[flight.status] ?? told.stage;
  const announced: Announced = {
    building: place?.kind === 'terminal' ? buildingOf(flight) : told.building,
    gate: place ? flight.gate : told.gate,
    time: time ? expectedTime(flight) : told.time,
    timeAloud: time && !time.quiet ? expectedTime(flight) : told.timeAloud,
    stage,
    // A status word that we do not know is no proof that a cancelled flight operates again.
    calledOff: flight.status === 'unknown' ? told.calledOff : calledOff(flight),
  };

  if (announced.calledOff)
    return { announced, changes: announced.calledOff === told.calledOff ? [] : [aloud(announced.calledOff)] };

  const newStage = stage && stage !== told.stage ? aloud(stage) : null;
  // Every alert states the time, terminal and gate, so a reinstatement needs no alerts for those beside it.
  const due = told.calledOff
    ? [stage === 'landed' && newStage ? null : aloud('reinstated'), newStage]
    : [place, time, newStage];
  return {
    announced,
    changes: due.filter((change): change is Change => change !== null && stillHolds(change.kind, flight)),
  };
}

/** Whether an alert of this kind is still true and useful. One that waited in a queue may have been overtaken. */
export function stillHolds(kind: AlertKind, flight: Flight): boolean {
  if (kind === 'cancelled' || kind === 'diverted') return flight.status === kind;
  if (outcomeOf(flight) === 'calledOff') return false;
  const hasLeft = flight.direction === 'dep' && outcomeOf(flight) === 'operated';
  const holds: Record<typeof kind, boolean> = {
    gate: flight.gate !== null && !hasLeft,
    terminal: flight.terminal !== null && !hasLeft,
    time: outcomeOf(flight) !== 'operated',
    checkin: flight.status === 'checkin_open' || flight.status === 'delayed',
    boarding: flight.status === 'boarding',
    landed: STAGES[flight.status] === 'landed',
    reinstated: true,
  };
  return holds[kind];
}
