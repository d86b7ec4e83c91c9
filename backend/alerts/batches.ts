import { inChunks } from '../core/database';
import { groupBy } from '../core/groups';
import type { DueFollow } from './queries';
import { kindOfToken, SEND_LIMITS } from './sender';

/** Followers of one flight who are due the same words. Never empty. */
export type Audience = DueFollow[];
/** What goes to a sender at once. It holds one flight and one kind of token, so that trouble with it delays no other. */
export type Batch = Audience[];

const SPLIT_INTO = { singles: 16, groups: 16 };

const audiencesAmong = (follows: DueFollow[]): Audience[] =>
  [...groupBy(follows, (it) => `${it.language} ${it.attempts} ${it.told} ${it.maybeTold}`).values()].flatMap((alike) =>
    inChunks(alike, SEND_LIMITS.tokensEach),
  );

/** Followers whose last send failed go apart from the others, in case one of them is the cause. */
export function inBatches(follows: DueFollow[]): Batch[] {
  const lanes = groupBy(
    follows,
    ({ flightId, token, attempts }) => `${flightId} ${kindOfToken(token)} ${attempts > 0}`,
  );
  return [...lanes.values()]
    .flatMap((lane) => inChunks(lane, SEND_LIMITS.tokens))
    .flatMap((chunk) => inChunks(audiencesAmong(chunk), SEND_LIMITS.deliveries));
}

/** Some followers go alone, others at each retry, or a bad token in every group would pass for a gateway that is down. */
export function split(batch: Batch): Batch[] {
  const follows = batch.flat().sort((a, b) => (a.token < b.token ? -1 : 1));
  const turns = inChunks(follows, SPLIT_INTO.singles);
  const singles = turns.splice((follows[0]?.attempts ?? 0) % turns.length, 1).flat();
  const rest = turns.flat();
  return [...inChunks(singles, 1), ...inChunks(rest, Math.ceil(rest.length / SPLIT_INTO.groups) || 1)].map(
    audiencesAmong,
  );
}
