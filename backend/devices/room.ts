import { type Clock, MINUTE, SECOND } from '@gyd/domain/time';
import type { Database } from '../core/tables';
import { countFollows } from './queries';

/** Counting reads a whole index, so a count serves for a while: briefly when it leads to a refusal. */
const COUNT_SERVES_FOR = { withRoom: MINUTE, whenFull: 5 * SECOND };

/** Gives a function that takes room for a token's follows, or says that there is none. A list no longer than its last always fits. */
export function followRoom(db: Database, limit: number, clock: Clock) {
  let counted: Promise<number> | undefined;
  let countedAt = 0;
  let addedSince = 0;

  function total(servesFor: number): Promise<number> {
    if (!counted || Math.abs(clock() - countedAt) >= servesFor) {
      [counted, countedAt, addedSince] = [countFollows(db), clock(), 0];
      counted.catch(() => (counted = undefined));
    }
    return counted;
  }

  return async (token: string, follows: number): Promise<boolean> => {
    const more = follows - (await countFollows(db, token));
    if (more <= 0) return true;
    for (const servesFor of [COUNT_SERVES_FOR.withRoom, COUNT_SERVES_FOR.whenFull]) {
      if ((await total(servesFor)) + addedSince + more > limit) continue;
      addedSince += more;
      return true;
    }
    return false;
  };
}
