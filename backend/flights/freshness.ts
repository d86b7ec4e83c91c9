import type { Freshness } from '@gyd/domain/api/freshness';
import { type Direction, DIRECTIONS } from '@gyd/domain/flights/flight';
import { toIso } from '@gyd/domain/time';
import type { BoardStatus, SourceStatus } from './state';

const STALE_AFTER_FAILURES = 2;

export const afterFailure = ({ readAt, failures }: BoardStatus): BoardStatus => ({
  readAt,
  failures: Math.min(failures + 1, STALE_AFTER_FAILURES),
});

export const staleAtOf = ({ readAt, failures }: BoardStatus, staleAfter: number): number =>
  readAt + (failures >= STALE_AFTER_FAILURES ? 0 : staleAfter);

export const freshnessOf = ({ boards, scope }: SourceStatus, direction: Direction, staleAfter: number): Freshness => ({
  fetchedAt: toIso(boards[direction].readAt),
  staleAt: staleAtOf(boards[direction], staleAfter),
  demo: scope !== 'live',
});

export const staleDirections = (status: SourceStatus, staleAfter: number, now: number): Direction[] =>
  DIRECTIONS.filter((direction) => staleAtOf(status.boards[direction], staleAfter) <= now);

export const lastGoodRead = ({ boards }: SourceStatus): number => Math.max(boards.dep.readAt, boards.arr.readAt);
