import type { Freshness } from '@gyd/domain/api/freshness';
import { type Direction, DIRECTIONS } from '@gyd/domain/flights/flight';
import { toIso } from '@gyd/domain/time';
import type { BoardStatus, SourceStatus } from './state';

const STALE_AFTER_FAILURES = 2;

export const afterFailure = ({ readAt, failures }: BoardStatus): BoardStatus => ({
  readAt,
  failures: Math.min(failures + 1, STALE_AFTER_FAILURES),
});

export function freshnessOf({ boards, scope }: SourceStatus, direction: Direction, staleAfter: number): Freshness {
  const { readAt, failures } = boards[direction];
  return {
    fetchedAt: toIso(readAt),
    staleAt: readAt + (failures >= STALE_AFTER_FAILURES ? 0 : staleAfter),
    demo: scope !== 'live',
  };
}

export const staleDirections = (status: SourceStatus, staleAfter: number, now: number): Direction[] =>
  DIRECTIONS.filter((direction) => freshnessOf(status, direction, staleAfter).staleAt <= now);

export const lastGoodRead = ({ boards }: SourceStatus): number => Math.max(boards.dep.readAt, boards.arr.readAt);
