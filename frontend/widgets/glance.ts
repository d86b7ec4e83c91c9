import type { Flight } from '@gyd/domain/flights/flight';
import { flightPath } from '@gyd/domain/flights/id';
import { outcomeOf, phaseOf, shownTime } from '@gyd/domain/flights/phase';
import { isOver, overAt } from '@gyd/domain/flights/relevance';
import { buildingTag, flightTitle, gateText, inBakuTime, momentText, statusText } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { addDays, bakuClock, bakuDate, bakuMidnight, HOUR, MINUTE, toMs } from '@gyd/domain/time';
import { dark } from '../theme/palettes';
import { STATUS_LOOKS, troubleTone } from '../theme/statusLooks';

const LINK_SCHEME = 'bakuflights:/';
const ACTIVITY_STARTS_BEFORE = { dep: 4 * HOUR, arr: HOUR };
/** A closed app hears only of changes, so a glance is given longer than a screen before it counts as stale. */
const STALE_AFTER = 30 * MINUTE;
/** How long "Landed" or "Departed" stays up before the next flight. */
const LINGER = 30 * MINUTE;

export interface DatedFlight {
  flight: Flight;
  /** When the source was last read for it. */
  fetchedAt: string;
}

type Color = `#${string}`;

/** Finished strings and colours, with no nulls: a layout runs outside the app and can look nothing up. */
export interface Card {
  url: string;
  background: Color;
  ink: Color;
  faint: Color;
  /** The flight, or that there is none. */
  title: string;
  flight?: {
    number: string;
    clock: string;
    /** The time with its label, and its date unless that is today. */
    when: string;
    place: string;
    gate: string;
    status: string;
    color: Color;
    asOf: string;
    /** "Demo data", or empty. */
    label: string;
    isStale: boolean;
    staleNote: string;
  };
}

export interface Glance {
  /** What the widgets show from each moment on. The first is now. */
  timeline: { at: number; card: Card }[];
  /** The flights whose live activity's window has opened. */
  activities: { flightId: string; card: Card; staleAt: number; canStart: boolean; isOver: boolean }[];
}

const staleAt = ({ fetchedAt }: DatedFlight) => toMs(fetchedAt) + STALE_AFTER;

/** A flight that the source still listed as to come stays up; with no news, the widget moves on by the clock. */
const leavesAt = ({ flight, fetchedAt }: DatedFlight) =>
  Math.max(toMs(shownTime(flight)), Math.min(toMs(fetchedAt), overAt(flight))) + LINGER;

function cardOf(dated: DatedFlight | undefined, words: Translator, now: number): Card {
  const { t } = words;
  const colors = { background: dark.page, ink: dark.text, faint: dark.grey };
  if (!dated) return { ...colors, url: `${LINK_SCHEME}/`, title: t('widget.empty') };
  const { flight, fetchedAt } = dated;
  return {
    ...colors,
    url: LINK_SCHEME + flightPath(flight.id),
    title: flightTitle(words, flight),
    flight: {
      number: flight.number,
      clock: bakuClock(shownTime(flight)),
      when: inBakuTime(words, momentText(words, shownTime(flight), now)),
      place: `${buildingTag(words, flight)} · ${gateText(words, flight)}`,
      gate: phaseOf(flight) === 'cancelled' ? statusText(words, flight) : gateText(words, flight),
      status: statusText(words, flight),
      color: dark[troubleTone(flight) ?? STATUS_LOOKS[phaseOf(flight)].tone],
      asOf: t('detail.asOf', { time: momentText(words, fetchedAt, now) }),
      label: flight.demo ? t('app.demo') : '',
      isStale: now >= staleAt(dated),
      staleNote: t('widget.stale'),
    },
  };
}

/** Turns the followed flights into what every widget and live activity shows, now and until they are all over. */
export function glanceOf(followed: DatedFlight[], words: Translator, now: number): Glance {
  const inOrder = [...followed].sort((a, b) => toMs(shownTime(a.flight)) - toMs(shownTime(b.flight)));
  // One that is over gives way at once to one whose window has opened.
  const hasBegun = ({ flight }: DatedFlight, at: number) =>
    at >= Math.min(toMs(flight.scheduled), toMs(shownTime(flight))) - ACTIVITY_STARTS_BEFORE[flight.direction];
  const nextAt = (at: number) => {
    const showable = inOrder.filter((it) => leavesAt(it) > at);
    return showable.find((it) => !isOver(it.flight, at) && hasBegun(it, at)) ?? showable[0];
  };
  const midnights = [1, 2].map((days) => bakuMidnight(addDays(bakuDate(now), days)));
  const turns = inOrder.flatMap((it) => [staleAt(it), leavesAt(it), ...midnights]).filter((at) => at > now);

  return {
    timeline: [now, ...new Set(turns)].sort((a, b) => a - b).map((at) => ({ at, card: cardOf(nextAt(at), words, at) })),
    activities: inOrder
      .filter((it) => hasBegun(it, now))
      .map((it) => ({
        flightId: it.flight.id,
        card: cardOf(it, words, now),
        staleAt: staleAt(it),
        canStart: outcomeOf(it.flight) === 'pending',
        isOver: isOver(it.flight, now) || now >= leavesAt(it),
      })),
  };
}
