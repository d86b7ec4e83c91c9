import type { Direction, FlightStatus } from '@gyd/domain/flights/flight';
import { foldTerminal } from '@gyd/domain/flights/terminal';
import { foldText, isBlank } from '@gyd/domain/text';
import { bakuDate, parseTime, timeNear, toIso } from '@gyd/domain/time';
import { readRows } from '../rows';
import type { FeedRow, Rows } from '../source';
import { attribute, elementsIn, parsePage, textOf } from './html';
import { FLIGHT_LINK, MONTHS, ROW_TEXT, STATUS_WORDS, TERMINAL_TEXT } from './site';

const LONGEST_ROW = 300;
const STATUS_BY_WORD = new Map(
  STATUS_WORDS.flatMap(([words, status]) => words.map((word) => [foldText(word), status] as const)),
);

export interface BoardPage extends Rows {
  /** Each row's link, as the page writes it. */
  links: Map<FeedRow, string>;
}

/** The page gives no year, so it is the one that puts the flight nearest to now. */
function scheduledAt(day: string, monthName: string, clock: string, now: number): number | null {
  const month =
    MONTHS.findIndex((starts) => starts.split(' ').some((start) => monthName.toLowerCase().startsWith(start))) + 1;
  const year = Number(bakuDate(now).slice(0, 4));
  const candidates = [year - 1, year, year + 1].flatMap(
    (it) => parseTime(`${it}-${String(month).padStart(2, '0')}-${day.padStart(2, '0')}T${clock}`) ?? [],
  );
  return candidates.sort((a, b) => Math.abs(a - now) - Math.abs(b - now))[0] ?? null;
}

function splitTerminal(rest: string): { terminal: string; statusText: string } {
  const terminal = TERMINAL_TEXT.exec(rest)?.[0] ?? '';
  const words = rest.slice(terminal.length).trim().split(' ');
  const hall = terminal && foldTerminal(`${terminal} ${words[0]}`)?.terminalHall ? words.shift() : '';
  return { terminal: `${terminal} ${hall}`, statusText: words.join(' ') };
}

/** A known status, or the page's own words for the feed reader to count as unknown. */
function statusOf(text: string, direction: Direction): FlightStatus | (string & {}) {
  const status = isBlank(text) ? 'scheduled' : (STATUS_BY_WORD.get(foldText(text.replace(/\d\d?:\d\d/, ''))) ?? text);
  return typeof status === 'string' ? status : status[direction];
}

/** A link's text as a row in the JSON feed's form, or why it is not one. */
export function readLinkText(text: string, direction: Direction, now: number): Record<string, unknown> | string {
  const parts = text.length <= LONGEST_ROW ? ROW_TEXT.exec(text)?.groups : undefined;
  if (!parts) return 'it does not run time, date, city, flight number';
  const scheduled = scheduledAt(parts.day ?? '', parts.month ?? '', parts.scheduled ?? '', now);
  if (scheduled === null) return 'its date or time is not understood';
  const second = parts.second ? timeNear(parts.second, scheduled) : undefined;
  if (second === null) return 'its second time is not understood';
  const { terminal, statusText } = splitTerminal(parts.rest ?? '');
  const status = statusOf(statusText, direction);
  const hasHappened = ['departed', 'landed', 'arrived'].includes(status);
  return {
    number: parts.number,
    direction,
    cityName: parts.city,
    scheduled: toIso(scheduled),
    [hasHappened ? 'actual' : 'revised']: second && toIso(second),
    terminal,
    status,
  };
}

/** Throws, naming the cause, for a page that is not understood. */
export function readBoardPage(html: string, direction: Direction, now: number): BoardPage {
  const links = elementsIn(parsePage(html))
    .filter((element) => element.tagName === 'a' && FLIGHT_LINK.test(attribute(element, 'href')))
    .map((element) => ({ href: attribute(element, 'href'), text: textOf(element) }));
  if (links.length === 0) throw new Error('the page has no link with ?flight= in its address');

  const page: BoardPage = { rows: [], skipped: [], doubts: [], links: new Map() };
  const [understood, refused] = [new Set<string>(), new Map<string, string>()];
  // A page may link to one flight twice: in a wide and a narrow layout, or from a "details" button.
  for (const { href, text } of new Map(links.map((link) => [`${link.href} ${link.text}`, link])).values()) {
    const raw = readLinkText(text, direction, now);
    const {
      rows: [row],
      skipped,
      doubts,
    } = typeof raw === 'string' ? { rows: [], skipped: [raw], doubts: [] } : readRows([raw]);
    if (!row) {
      refused.set(href, `"${text.slice(0, 80)}": ${skipped[0]?.replace(/^row 1: /, '')}`);
      continue;
    }
    understood.add(href);
    page.rows.push(row);
    page.doubts.push(...doubts);
    page.links.set(row, href);
  }
  page.skipped = [...refused].filter(([href]) => !understood.has(href)).map(([, reason]) => reason);
  if (page.skipped.length > page.rows.length) {
    throw new Error(
      `${page.skipped.length} of the page’s ${page.skipped.length + page.rows.length} flights are not understood, such as ${page.skipped[0]}`,
    );
  }
  return page;
}
