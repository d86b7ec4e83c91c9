import type { Flight } from '../flights/flight';
import { outcomeOf, shownTime } from '../flights/phase';
import { byNextRelevant, followEndsAt, isOver, isStillToCome, overAt } from '../flights/relevance';
import type { Translator } from '../i18n/translator';
import { addDays, bakuDate, bakuMidnight, HOUR, toMs } from '../time';
import { type Card, cardStaleAt, type FlightGlance, glanceAt, plainCard } from './card';

const WINDOW_OPENS_BEFORE = { dep: 4 * HOUR, arr: HOUR };

export interface DatedFlight {
  flight: Flight;
  /** When the source was last read for it. */
  fetchedAt: string;
}

export interface ActivityGlance extends FlightGlance {
  flightId: string;
  fetchedAt: string;
  canStart: boolean;
}

export interface Glance {
  /** What the widgets show from each moment on. The first is now. */
  timeline: { at: number; card: Card }[];
  /** What each flight's live activity shows, if it has one. */
  activities: ActivityGlance[];
}

const timeOf = ({ flight }: DatedFlight) => toMs(shownTime(flight));

const opensAt = (dated: DatedFlight) =>
  Math.min(toMs(dated.flight.scheduled), timeOf(dated)) - WINDOW_OPENS_BEFORE[dated.flight.direction];

/** No push tells of a departure, so a flight that is past its time with no recent news has probably left. */
const overdueAt = (dated: DatedFlight) => Math.max(timeOf(dated), cardStaleAt(dated.fetchedAt));

function nextFlight(followed: DatedFlight[], at: number): DatedFlight | undefined {
  const inOrder = followed
    .filter(({ flight }) => at < followEndsAt(flight))
    .sort((a, b) => byNextRelevant(at)(a.flight, b.flight));
  const underWay = inOrder.filter(
    (it) => at >= opensAt(it) && !isOver(it.flight, at) && outcomeOf(it.flight) !== 'calledOff',
  );
  return (
    underWay.find((it) => isStillToCome(it.flight, at) && at < overdueAt(it)) ??
    underWay.at(-1) ??
    inOrder.find((it) => isStillToCome(it.flight, at)) ??
    inOrder[0]
  );
}

/**
 * What every widget and live activity shows, now and until the last follow ends.
 * `followCount` exceeds the flights given when the phone holds no record of one.
 */
export function glanceOf(
  followed: DatedFlight[],
  words: Translator,
  now: number,
  followCount = followed.length,
): Glance {
  const noFlight = plainCard(words.t(followCount > followed.length ? 'widget.stale' : 'widget.empty'));
  function cardAt(at: number) {
    const next = nextFlight(followed, at);
    return next ? glanceAt(next.flight, next.fetchedAt, words, at).card : noFlight;
  }
  const midnights = [1, 2, 3].map((days) => bakuMidnight(addDays(bakuDate(now), days)));
  const turns = followed.flatMap((it) => [
    cardStaleAt(it.fetchedAt),
    opensAt(it),
    overdueAt(it),
    overAt(it.flight),
    followEndsAt(it.flight),
    ...midnights,
  ]);

  return {
    timeline: [now, ...new Set(turns.filter((at) => at > now))]
      .sort((a, b) => a - b)
      .map((at) => ({ at, card: cardAt(at) }))
      .filter(({ card }, index, all) => JSON.stringify(card) !== JSON.stringify(all[index - 1]?.card)),
    activities: [...followed]
      .sort((a, b) => timeOf(a) - timeOf(b))
      .map((it) => ({
        ...glanceAt(it.flight, it.fetchedAt, words, now),
        flightId: it.flight.id,
        fetchedAt: it.fetchedAt,
        canStart: now >= opensAt(it) && isStillToCome(it.flight, now),
      })),
  };
}
