import type { Flight } from '../flights/flight';
import { flightPath } from '../flights/id';
import { outcomeOf, phaseOf, shownTime } from '../flights/phase';
import { isOver } from '../flights/relevance';
import { buildingTag, flightTitle, gateText, inBakuTime, momentText, statusText } from '../i18n/phrases';
import type { Translator } from '../i18n/translator';
import { bakuClock, type Instant, MINUTE, toMs } from '../time';
import { CARD_COLORS, type Color, statusColor } from './colors';

/** The name under which the app registers its live activity's layout, and a push addresses it. */
export const ACTIVITY_NAME = 'FlightActivity';

const LINK_SCHEME = 'bakuflights:/';
/** A closed app hears only of changes, so a card is given longer than a screen before it counts as stale. */
const STALE_AFTER = 30 * MINUTE;

/** Finished strings and colours, with no nulls: a layout runs outside the app and can look nothing up. */
export interface Card {
  url: string;
  background: Color;
  ink: Color;
  faint: Color;
  /** The flight, or why there is none. */
  title: string;
  flight?: {
    number: string;
    clock: string;
    /** The time with its label, and its date unless that is today. */
    when: string;
    /** Terminal and gate. Empty for a flight that is called off. */
    place: string;
    /** What the Dynamic Island has room for: the gate while it is one to go to, else the status. */
    brief: string;
    status: string;
    color: Color;
    /** "Demo data", or empty. */
    label: string;
    asOf: string;
    isStale: boolean;
    staleNote: string;
  };
}

export interface FlightGlance {
  card: Card;
  /** From then on the card says that it has no recent news. An ended activity leaves the Lock Screen then. */
  staleAt: number;
  /** Its live activity should end. */
  isOver: boolean;
}

export const cardStaleAt = (fetchedAt: Instant): number => toMs(fetchedAt) + STALE_AFTER;

/** A card that only says something, and opens the app. */
export const plainCard = (title: string): Card => ({ ...CARD_COLORS, url: `${LINK_SCHEME}/`, title });

/** What a widget or live activity shows of a flight whose source was last read at `fetchedAt`. */
export function glanceAt(flight: Flight, fetchedAt: Instant, words: Translator, now: number): FlightGlance {
  const { t } = words;
  const outcome = outcomeOf(flight);
  const staleAt = cardStaleAt(fetchedAt);
  const status = statusText(words, flight);
  const gate = flight.direction === 'dep' || flight.gate ? [gateText(words, flight)] : [];
  const isGateToGoTo = flight.direction === 'dep' && outcome === 'pending' && phaseOf(flight) !== 'unconfirmed';
  const card: Card = {
    ...CARD_COLORS,
    url: LINK_SCHEME + flightPath(flight.id),
    title: flightTitle(words, flight),
    flight: {
      number: flight.number,
      clock: bakuClock(shownTime(flight)),
      when: inBakuTime(words, momentText(words, shownTime(flight), now)),
      place: outcome === 'calledOff' ? '' : [buildingTag(words, flight), ...gate].join(' · '),
      brief: isGateToGoTo ? gateText(words, flight) : status,
      status,
      color: statusColor(flight),
      label: flight.demo ? t('app.demo') : '',
      asOf: t('detail.asOf', { time: momentText(words, fetchedAt, now) }),
      isStale: now >= staleAt,
      staleNote: t('widget.stale'),
    },
  };
  return { card, staleAt, isOver: isOver(flight, now) };
}

/** Equal for two cards that differ only in how old their data is, as after a mere re-read of the source. */
export const newsOf = ({ flight, ...card }: Card): string =>
  JSON.stringify([card, { ...flight, asOf: undefined, isStale: undefined }]);
