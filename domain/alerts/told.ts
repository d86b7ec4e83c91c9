import type { Flight } from '../flights/flight';
import { expectedTime, isDelayUntimed, outcomeOf, type Phase, phaseOf, plannedTime } from '../flights/phase';
import { isStillToCome, overAt } from '../flights/relevance';
import { type City, cityOf, isSameCity, isSameSign } from '../flights/sameness';
import { type Building, buildingOf, isWithin } from '../flights/terminal';
import { HOUR, MINUTE, toMinute, toMs } from '../time';

const QUIET_UNDER = 15 * MINUTE;
const EARLY_DEPARTURE_OVER = 5 * MINUTE;
const GATE_QUIET_BEFORE = 6 * HOUR;
/** How long the last word on a flight that is over stays news. */
const NEWS_FOR = 2 * HOUR;

type Stage = 'checkin' | 'boarding' | 'landed';
type Setback = 'cancelled' | 'diverted' | 'unlisted';

const STAGES: Partial<Record<Phase, Stage>> = {
  checkin_open: 'checkin',
  boarding: 'boarding',
  landed: 'landed',
  arrived: 'landed',
};
const SETBACKS: Partial<Record<Phase, Setback>> = {
  cancelled: 'cancelled',
  diverted: 'diverted',
  unconfirmed: 'unlisted',
};

/** What a follower has been told of a flight. An alert is a difference between this and the flight now. */
export interface Told {
  city: City;
  building: Building | null;
  gate: string | null;
  time: string;
  /** The last time that was told with a sound. */
  timeAloud: string;
  isDelayUntimed: boolean;
  stage: Stage | null;
  setback: Setback | null;
}

export type Change =
  | { kind: 'time'; news: 'moved' | 'onTime' | 'untimed' | 'notLanded'; quiet: boolean }
  | { kind: 'gate'; quiet: boolean }
  | { kind: 'terminal' | 'destination' | 'reinstated' | 'relisted' | Stage | Setback; quiet: false };

/** A change to announce, or null for one to take in silently, and what the follower then knows. */
interface Step {
  change: Change | null;
  learnt: Partial<Told>;
}
type Rule = (told: Told, flight: Flight, now: number) => Step | null;

const timeOf = (flight: Flight) => ({
  time: expectedTime(flight),
  timeAloud: expectedTime(flight),
  isDelayUntimed: isDelayUntimed(flight),
});
const placeOf = (flight: Flight) => ({ building: buildingOf(flight), gate: flight.gate });

/** What someone who starts to follow a flight sees. First sight alerts nobody. */
export const firstTold = (flight: Flight): Told => ({
  city: cityOf(flight),
  ...placeOf(flight),
  ...timeOf(flight),
  stage: STAGES[phaseOf(flight)] ?? null,
  setback: SETBACKS[phaseOf(flight)] ?? null,
});

const setback: Rule = (told, flight, now) => {
  const kind = SETBACKS[phaseOf(flight)];
  if (!kind || kind === told.setback) return null;
  // Sources drop flights that have left without saying so, which is no cause for alarm.
  const isAhead = isDelayUntimed(flight) ? isStillToCome(flight, now) : now < toMs(expectedTime(flight));
  return kind === 'unlisted' && !isAhead ? null : { change: { kind, quiet: false }, learnt: { setback: kind } };
};

const recovery: Rule = (told, flight) => {
  if (!told.setback) return null;
  if (STAGES[phaseOf(flight)] === 'landed' && told.stage !== 'landed')
    return { change: null, learnt: { setback: null } };
  if (told.setback === 'unlisted') return { change: { kind: 'relisted', quiet: false }, learnt: { setback: null } };
  // The plan from before a cancellation is void, and the alert states the new one.
  return {
    change: { kind: 'reinstated', quiet: false },
    learnt: { setback: null, ...placeOf(flight), ...timeOf(flight) },
  };
};

const destination: Rule = (told, flight) => {
  const city = cityOf(flight);
  if (!city.name || isSameCity(told.city, city)) return null;
  return { change: told.city.name ? { kind: 'destination', quiet: false } : null, learnt: { city } };
};

const place: Rule = (told, flight, now) => {
  const { building, gate } = placeOf(flight);
  if (phaseOf(flight) === 'departed') return null;
  if (building && !(told.building && isWithin(told.building, building)))
    return { change: { kind: 'terminal', quiet: false }, learnt: { building, gate } };
  if (gate === null || isSameSign(gate, told.gate)) return null;
  const quiet = flight.direction === 'arr' || toMs(expectedTime(flight)) - now > GATE_QUIET_BEFORE;
  return { change: { kind: 'gate', quiet }, learnt: { gate } };
};

const time: Rule = (told, flight, now) => {
  if (outcomeOf(flight) !== 'pending') return null;
  const learnt = timeOf(flight);
  if (told.stage === 'landed')
    return { change: { kind: 'time', news: 'notLanded', quiet: false }, learnt: { ...learnt, stage: null } };

  const [to, from] = [toMinute(learnt.time), toMinute(told.time)];
  const isOnTime = to === toMinute(plannedTime(flight)) && now < to + MINUTE && phaseOf(flight) !== 'delayed';
  if (to === from) {
    if (learnt.isDelayUntimed && !told.isDelayUntimed)
      return { change: { kind: 'time', news: 'untimed', quiet: false }, learnt };
    // Check-in and boarding take the place of "delayed" in the status without ending the delay.
    const isDelayOver = told.isDelayUntimed && isOnTime && phaseOf(flight) === 'scheduled';
    return isDelayOver ? { change: { kind: 'time', news: 'onTime', quiet: false }, learnt } : null;
  }

  const unheard = to - toMinute(told.timeAloud);
  const leavesEarlier = flight.direction === 'dep' && unheard < -EARLY_DEPARTURE_OVER;
  const quiet = Math.abs(unheard) < QUIET_UNDER && !leavesEarlier;
  const boardsAgain = told.stage === 'boarding' && unheard >= QUIET_UNDER && phaseOf(flight) === 'delayed';
  return {
    change: { kind: 'time', news: isOnTime && from > to ? 'onTime' : 'moved', quiet },
    learnt: { ...learnt, ...(quiet && { timeAloud: told.timeAloud }), ...(boardsAgain && { stage: 'checkin' }) },
  };
};

const stage: Rule = (told, flight) => {
  const kind = STAGES[phaseOf(flight)];
  if (!kind || kind === told.stage || (kind === 'checkin' && told.stage === 'boarding')) return null;
  return { change: { kind, quiet: false }, learnt: { stage: kind } };
};

function newsEndsAt(flight: Flight, changedAt: number): number {
  if (outcomeOf(flight) === 'pending') return Math.max(overAt(flight), changedAt + NEWS_FOR);
  const expected = toMs(expectedTime(flight));
  const finished = toMs(flight.finishedAt ?? expected);
  return (outcomeOf(flight) === 'calledOff' ? Math.max(finished, expected) : finished) + NEWS_FOR;
}

/** The next alert that a follower is due, or null, and what they know once it is sent. Ask again until it is null. */
export function nextAlert(
  told: Told,
  flight: Flight,
  { now, changedAt }: { now: number; changedAt: number },
): { change: Change | null; told: Told } {
  if (now >= newsEndsAt(flight, changedAt)) return { change: null, told };
  const rules = SETBACKS[phaseOf(flight)] ? [setback] : [recovery, destination, place, time, stage];
  for (const rule of rules) {
    const step = rule(told, flight, now);
    if (step) told = { ...told, ...step.learnt };
    if (step?.change) return { change: step.change, told };
  }
  return { change: null, told };
}
