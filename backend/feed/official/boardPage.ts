import type { Direction } from '@gyd/domain/flights/flight';
import { parseFlightNumber } from '@gyd/domain/flights/number';
import { foldTerminal } from '@gyd/domain/flights/terminal';
import { bakuDate, type Instant, parseTime, timeNear, toIso, toMs } from '@gyd/domain/time';
import { readRows } from '../rows';
import type { FeedRow, Rows } from '../source';
import { statusMeant } from '../statusWords';
import { attribute, type Element, elementsIn, parsePage, textOf } from './html';
import { FLIGHT_LINK, MONTHS, ROW_TEXT, STRUCK, TERMINAL_TEXT } from './site';

const LONGEST_ROW = 300;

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

/** What tells which of two times is the scheduled one. */
interface Hints {
  /** The texts that the link strikes through. */
  struck: string[];
  /** A `scheduleKey` for each flight that has been read before. */
  known: ReadonlySet<string>;
}

export const scheduleKey = (direction: Direction, number: string, scheduled: Instant): string =>
  `${direction} ${parseFlightNumber(number)?.key} ${toMs(scheduled)}`;

/** A link's text as a row in the JSON feed's form, or why it is not one. With no hint, the first time is scheduled. */
export function readLinkText(
  text: string,
  direction: Direction,
  now: number,
  hints?: Hints,
): Record<string, unknown> | string {
  const parts = text.length <= LONGEST_ROW ? ROW_TEXT.exec(text)?.groups : undefined;
  if (!parts) return 'it does not run time, date, city, flight number';
  const onItsDay = (clock: string) => scheduledAt(parts.day ?? '', parts.month ?? '', clock, now);
  const evidenceFor = (clock: string) =>
    hints?.struck.includes(clock)
      ? 2
      : Number(hints?.known.has(scheduleKey(direction, parts.number ?? '', onItsDay(clock) ?? 0)) ?? 0);
  const [scheduledClock = '', otherClock] = [parts.first, parts.second]
    .filter((clock) => clock !== undefined)
    .sort((a, b) => evidenceFor(b) - evidenceFor(a));
  const scheduled = onItsDay(scheduledClock);
  if (scheduled === null) return 'its date or time is not understood';
  const other = otherClock && timeNear(otherClock, scheduled);
  const { terminal, statusText } = splitTerminal(parts.rest ?? '');
  const finished = direction === 'dep' ? ['departed', 'en_route'] : ['landed', 'arrived'];
  return {
    number: parts.number,
    direction,
    cityName: parts.city,
    scheduled: toIso(scheduled),
    [finished.includes(statusMeant(statusText, direction) ?? '') ? 'actual' : 'revised']: other
      ? toIso(other)
      : otherClock,
    terminal,
    status: statusText,
  };
}

const isStruck = (element: Element) =>
  STRUCK.tags.includes(element.tagName) || STRUCK.look.test(attribute(element, 'style') + attribute(element, 'class'));

/** Throws, naming the cause, for a page that is not understood. */
export function readBoardPage(
  html: string,
  direction: Direction,
  now: number,
  known: Hints['known'] = new Set(),
): BoardPage {
  const links = elementsIn(parsePage(html))
    .filter((element) => element.tagName === 'a' && FLIGHT_LINK.test(attribute(element, 'href')))
    .map((element) => ({ href: attribute(element, 'href'), text: textOf(element), element }));
  if (links.length === 0) throw new Error('the page has no link with ?flight= in its address');

  const page: BoardPage = { rows: [], skipped: [], doubts: [], links: new Map() };
  const [understood, refused] = [new Set<string>(), new Map<string, string>()];
  // A page may link to one flight twice: in a wide and a narrow layout, or from a "details" button.
  for (const { href, text, element } of new Map(links.map((link) => [`${link.href} ${link.text}`, link])).values()) {
    const struck = elementsIn(element).filter(isStruck).map(textOf);
    const raw = readLinkText(text, direction, now, { struck, known });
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
