import { beAtAirportBy, formerBuilding, remainingKm } from '../flights/advice';
import type { Flight } from '../flights/flight';
import { expectedTime, outcomeOf, phaseOf, plannedTime } from '../flights/phase';
import { bakuClock, bakuDate, type Instant, toMs } from '../time';
import { buildingName, dayName, distanceText, statusText, toGoText } from './phrases';
import type { Translator } from './translator';

/** What to do about a flight. */
export interface Guidance {
  headline: string;
  /** What must be read with the headline, wherever that is shown. */
  caveat?: string;
  details: string[];
}

type TimedText = 'beAt' | 'checkInMayClose' | 'toBeSafe' | 'expected' | 'landed' | 'unconfirmed' | 'moved';

/** Words sentences about a time. Its day goes unsaid only when it and the date on the pass are both today. */
const timedFor =
  (words: Translator, flight: Flight, now: number) =>
  (text: TimedText, time: Instant, name = ''): string => {
    const isPlain = [time, flight.scheduled].every((it) => bakuDate(it) === bakuDate(now));
    const sentence = words.t(`detail.${text}`, {
      time: bakuClock(time),
      day: isPlain ? '' : dayName(words, time, now),
      name,
    });
    return sentence.replace(/ +(?=[ ,.]|$)/g, '').replace('( ', '(');
  };

/** "Moved to Terminal 1 at 05:30, a separate building", for as long as someone might still walk to the old one. */
export function moveText(words: Translator, flight: Flight, now: number): string | null {
  const former = formerBuilding(flight);
  if (!former) return null;
  const name = buildingName(words, flight);
  const move = flight.movedAt
    ? timedFor(words, flight, now)('moved', flight.movedAt, name)
    : words.t('detail.movedUntimed', { name });
  return former.terminal === flight.terminal ? move : words.t('detail.otherBuilding', { move });
}

function remainingText(words: Translator, flight: Flight, now: number): string {
  const km = remainingKm(flight, now);
  const distance = km === null ? words.t('detail.notAvailable') : distanceText(words, km);
  return words.t('detail.remaining', { distance });
}

/** How far an arrival has to go, or when it landed. Of any other flight, its status. */
export function progressText(words: Translator, flight: Flight, now: number): string {
  const [arrives, outcome] = [flight.direction === 'arr', outcomeOf(flight)];
  if (arrives && outcome === 'operated' && flight.actual) return timedFor(words, flight, now)('landed', flight.actual);
  if (!arrives || outcome !== 'pending' || phaseOf(flight) === 'unconfirmed') return statusText(words, flight);
  return toGoText(words, flight, now) ?? remainingText(words, flight, now);
}

function forDeparture(words: Translator, flight: Flight, now: number, leadMinutes: number): Guidance | null {
  const by = beAtAirportBy(flight, leadMinutes);
  if (by === null) return null;
  const timed = timedFor(words, flight, now);
  // Airlines often keep check-in to the first time when a flight is put off.
  const putOffBy = toMs(expectedTime(flight)) - toMs(plannedTime(flight));
  const safely = by - putOffBy > now ? ` ${timed('toBeSafe', by - putOffBy)}` : '';
  return {
    headline: timed('beAt', by),
    caveat: putOffBy > 0 ? timed('checkInMayClose', plannedTime(flight)) + safely : undefined,
    details: [`${buildingName(words, flight)} · ${words.t('detail.beforeDeparture', { minutes: leadMinutes })}`],
  };
}

function forArrival(words: Translator, flight: Flight, now: number): Guidance {
  const name = buildingName(words, flight);
  const where = flight.terminal === null ? name : words.t('detail.meetAt', { name });
  if (outcomeOf(flight) === 'operated') return { headline: progressText(words, flight, now), details: [where] };
  return {
    headline: timedFor(words, flight, now)('expected', expectedTime(flight)),
    details: [remainingText(words, flight, now), where],
  };
}

/** When to be where, to catch the flight or to meet it; or whom to ask. Null for a departure that cannot be caught. */
export function guidanceOf(words: Translator, flight: Flight, now: number, leadMinutes: number): Guidance | null {
  const { t } = words;
  const phase = phaseOf(flight);
  if (phase === 'cancelled' || phase === 'diverted') {
    return { headline: t('detail.contactAirline'), details: [t(`detail.${phase}`)] };
  }
  if (phase === 'unconfirmed') {
    const caveat = timedFor(words, flight, now)('unconfirmed', flight.unconfirmedSince ?? now);
    return { headline: t('detail.unlisted'), caveat, details: [] };
  }
  return flight.direction === 'dep' ? forDeparture(words, flight, now, leadMinutes) : forArrival(words, flight, now);
}
