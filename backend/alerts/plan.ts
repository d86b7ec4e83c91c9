import { firstTold, nextAlert, type Told } from '@gyd/domain/alerts/told';
import { wordAlert } from '@gyd/domain/alerts/wording';
import { shownTime } from '@gyd/domain/flights/phase';
import { overAt } from '@gyd/domain/flights/relevance';
import { glanceAt, newsOf } from '@gyd/domain/glance/card';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { addDays, bakuDate, bakuMidnight, HOUR, MINUTE, toIso, toMs } from '@gyd/domain/time';
import type { StoredFlight } from '../flights/state';
import type { DueFollow } from './queries';
import { kindOfToken, type Push } from './sender';

/** A renewal is not urgent to Apple, and may take minutes. */
const RENEW_BEFORE_STALE = 10 * MINUTE;

/** What a follower is due next, and what is to be noted once the sender has taken it. */
export interface Plan {
  push: Push | null;
  told: string;
  /** Nothing more is due after this. */
  isUpToDate: boolean;
  /** When to look again, though the flight has not changed. */
  dueAt: number | null;
}

interface Moment {
  stored: StoredFlight;
  /** When the source was last read for it. */
  readAt: number;
  now: number;
}

function planAlert(follow: DueFollow, { stored: { flight, newsRevision }, now }: Moment): Plan {
  // A revision is the time of its commit.
  const next = (told: Told) => nextAlert(told, flight, { now, changedAt: newsRevision });
  let before = follow.told === null ? firstTold(flight) : (JSON.parse(follow.told) as Told);
  // The flight may have gone back to what they were told, while their phone shows the alert that got no answer.
  if (follow.maybeTold !== null && !next(before).change) before = JSON.parse(follow.maybeTold) as Told;
  const { change, told } = next(before);
  const push = change && {
    message: {
      // The same for a second try, so that a phone knows a second copy.
      id: `${flight.id}:${change.kind}:${newsRevision}`,
      at: toIso(now),
      kind: change.kind,
      flightId: flight.id,
      ...wordAlert(translatorFor(follow.language), change, before, flight, now),
      quiet: change.quiet,
    },
    expiresAt: Math.max(now, toMs(shownTime(flight))) + HOUR,
  };
  return { push, told: JSON.stringify(told), isUpToDate: !next(told).change, dueAt: null };
}

interface CardTold {
  news: string;
  staleAt: number;
}

function planActivity(
  { told: stored, maybeTold, language }: DueFollow,
  { stored: { flight }, readAt, now }: Moment,
): Plan {
  const before = stored === null || maybeTold !== null ? null : (JSON.parse(stored) as CardTold);
  const glance = glanceAt(flight, readAt, translatorFor(language), now);
  const current = { news: newsOf(glance.card), staleAt: glance.staleAt };
  const isSame = before?.news === current.news && !glance.isOver;
  // While the source is stalled there is nothing to renew with, and the card has to go stale.
  const canWait = isSame && (now < before.staleAt - RENEW_BEFORE_STALE || current.staleAt <= before.staleAt);
  const told = canWait ? before : current;
  const renewAt = Math.max(told.staleAt - RENEW_BEFORE_STALE, now + MINUTE);
  return {
    push: canWait ? null : { glance: { ...glance, isRenewal: isSame } },
    told: JSON.stringify(told),
    isUpToDate: true,
    dueAt: Math.min(renewAt, overAt(flight), bakuMidnight(addDays(bakuDate(now), 1))),
  };
}

export const planFor = (follow: DueFollow, moment: Moment): Plan =>
  kindOfToken(follow.token) === 'activity' ? planActivity(follow, moment) : planAlert(follow, moment);
