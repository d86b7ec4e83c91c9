import { DIRECTIONS, type Flight } from '@gyd/domain/flights/flight';
import { expectedTime, outcomeOf } from '@gyd/domain/flights/phase';
import { type Clock, HOUR, MINUTE, SECOND, toIso, toMs } from '@gyd/domain/time';
import { download, HttpError } from '../../core/download';
import { LIMITS } from '../../core/limits';
import { messageOf } from '../../core/log';
import { backOff, withDeadline } from '../../core/loop';
import type { FeedRow, Snapshot, Source } from '../source';
import { readBoardPage, scheduleKey } from './boardPage';
import { readFlightPage, type Signs } from './flightPage';
import { BOARD_PATHS } from './site';

const PAGE_GAP = 4 * SECOND;
const LOOK_AHEAD = 4 * HOUR;
const REREAD_AFTER = { dep: 90 * SECOND, arr: 10 * MINUTE };

interface FlightPage {
  url: string;
  row: FeedRow;
  signs: Signs | null;
  dueAt: number;
}

/** How long the site asked us to stay away. */
function retryAfter(error: unknown, now: number): number {
  if (!(error instanceof HttpError) || !error.retryAfter) return 0;
  return (/^\d+$/.test(error.retryAfter) ? Number(error.retryAfter) * SECOND : Date.parse(error.retryAfter) - now) || 0;
}

/** A page's gate is only good for the terminal that the board gave when it was read. */
const pageKey = (url: string, row: FeedRow) =>
  [url, row.number, row.scheduled, row.terminal, row.terminalHall].join(' ');

/** Reads the airport's own pages, one request at a time. The boards come first; flights' pages fill the gaps. */
export function officialSource(site: string, clock: Clock, fetchPage = download): Required<Source> {
  let pages = new Map<string, FlightPage>();
  const boards = { failures: 0, resumeAt: 0, cause: '', isReading: false };
  const flights = { failures: 0, resumeAt: 0, request: new AbortController() };

  async function readBoards(signal: AbortSignal, known: Flight[]): Promise<Snapshot> {
    const schedules = new Set(known.map((it) => scheduleKey(it.direction, it.number, it.scheduled)));
    const snapshot: Snapshot = { rows: [], skipped: [], doubts: [], scope: 'live', generatedAt: null };
    const listed = new Map<string, FlightPage>();
    for (const direction of DIRECTIONS) {
      const address = new URL(BOARD_PATHS[direction], site);
      const board = readBoardPage(await fetchPage(address.href, signal), direction, clock(), schedules);
      snapshot.skipped.push(...board.skipped);
      snapshot.doubts.push(...board.doubts);
      for (const [row, href] of board.links) {
        const url = URL.canParse(href, address) ? new URL(href, address) : null;
        const key = pageKey(url?.href ?? '', row);
        const page = { signs: null, dueAt: 0, ...pages.get(key), url: url?.href ?? '', row };
        if (url?.origin === address.origin) listed.set(key, page);
        snapshot.rows.push(
          page.signs ? { ...row, ...page.signs } : { ...row, unread: [...row.unread, 'gate', 'checkInDesk'] },
        );
      }
    }
    const movements = new Set(snapshot.rows.map((row) => `${row.number} ${row.scheduled} ${row.cityNames.en}`));
    if (movements.size <= snapshot.rows.length / 2)
      throw new Error('the departures and arrivals pages list the same flights');
    pages = listed;
    return snapshot;
  }

  function nextPage(now: number): FlightPage | undefined {
    const isNear = ({ row }: FlightPage) =>
      outcomeOf(row) === 'pending' && Math.abs(toMs(expectedTime(row)) - now) <= LOOK_AHEAD;
    return [...pages.values()]
      .filter((page) => page.dueAt <= now && isNear(page))
      .sort((a, b) => a.dueAt - b.dueAt || toMs(a.row.scheduled) - toMs(b.row.scheduled))[0];
  }

  return {
    name: 'official',

    async read(signal, known = []) {
      if (clock() < boards.resumeAt) throw new Error(`${boards.cause}; next try at ${toIso(boards.resumeAt)}`);
      boards.isReading = true;
      flights.request.abort();
      try {
        const snapshot = await readBoards(signal, known);
        boards.failures = 0;
        return snapshot;
      } catch (error) {
        const pause = Math.max(backOff(++boards.failures, 20 * SECOND, 10 * MINUTE), retryAfter(error, clock()));
        Object.assign(boards, { cause: messageOf(error), resumeAt: clock() + pause });
        throw error;
      } finally {
        boards.isReading = false;
      }
    },

    async readNextPage(stopped) {
      const now = clock();
      const isFree = !boards.isReading && boards.failures === 0 && now >= Math.max(boards.resumeAt, flights.resumeAt);
      const page = isFree && nextPage(now);
      if (!page) return;
      const request = (flights.request = new AbortController());
      flights.resumeAt = now + PAGE_GAP;
      try {
        const html = await withDeadline(LIMITS.readTimeout, stopped, (signal) =>
          fetchPage(page.url, AbortSignal.any([signal, request.signal])),
        );
        Object.assign(page, {
          signs: readFlightPage(html, page.row.number),
          dueAt: now + REREAD_AFTER[page.row.direction],
        });
        flights.failures = 0;
      } catch (error) {
        if (request.signal.aborted) return;
        page.dueAt = now + REREAD_AFTER[page.row.direction];
        flights.resumeAt = clock() + backOff(++flights.failures, PAGE_GAP, 5 * MINUTE);
        // Retry-After speaks for the whole site.
        const pause = retryAfter(error, clock());
        if (pause > 0) Object.assign(boards, { cause: messageOf(error), resumeAt: clock() + pause });
        throw error;
      }
    },
  };
}
