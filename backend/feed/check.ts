import { mkdir, writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { type Direction, DIRECTIONS } from '@gyd/domain/flights/flight';
import { buildingCode, buildingOf } from '@gyd/domain/flights/terminal';
import { placeByCode } from '@gyd/domain/reference/places';
import { bakuClock, bakuDate, SECOND, shiftedClock } from '@gyd/domain/time';
import { SettingError } from '../core/config';
import { download } from '../core/download';
import { LIMITS } from '../core/limits';
import { messageOf } from '../core/log';
import { withDeadline } from '../core/loop';
import { parseJsonFeed } from './jsonFeed';
import { usableRows } from './plausibility';
import { readBoardPage } from './official/boardPage';
import { SITE } from './official/site';
import { officialSource } from './official/source';
import type { FeedRow, Snapshot } from './source';

const OPTIONAL_FIELDS = [
  'revised',
  'actual',
  'terminal',
  'gate',
  'checkInDesk',
  'checkInOpen',
  'boardingStart',
  'position',
] as const;
const SAMPLE_PAGES = 3;

type Print = (line: string) => void;
const inTime = <T>(task: (signal: AbortSignal) => Promise<T>) => withDeadline(LIMITS.readTimeout, null, task);

/** Both boards, then a few flights' own pages at the reader's usual pace, then the boards with what those gave. */
async function readOfficial(site: string, folder: string, print: Print): Promise<Snapshot> {
  await mkdir(folder, { recursive: true });
  print(`Each page that is read is saved in ${resolve(folder)}`);
  const source = officialSource(site, Date.now, async (address, signal) => {
    const html = await download(address, signal);
    const name = address.slice(site.length).replace(/\W+/g, ' ').trim().replaceAll(' ', '-').slice(0, 100);
    await writeFile(join(folder, `${name}.html`), html);
    return html;
  });
  await inTime(source.read);
  print(`Reading the pages of the next ${SAMPLE_PAGES} flights for gates and desks…`);
  for (let page = 0; page < SAMPLE_PAGES; page++) {
    await inTime(source.readNextPage).catch((error: unknown) => print(`A flight’s page failed: ${messageOf(error)}`));
    await sleep(4.1 * SECOND);
  }
  return inTime(source.read);
}

async function readLocation(location: string, told: Direction | undefined, print: Print): Promise<Snapshot> {
  const text = await inTime((signal) => download(location, signal));
  if (!text.trimStart().startsWith('<')) return parseJsonFeed(text);
  const direction =
    told ??
    (/arr/i.test(location.split(/[\\/]/).filter(Boolean).at(-1) ?? '') || /arrivals\/?\?flight=/.test(text)
      ? 'arr'
      : 'dep');
  print(
    `Read as the site’s ${direction === 'dep' ? 'departures' : 'arrivals'} page. To say otherwise, add dep or arr.`,
  );
  return { ...readBoardPage(text, direction, Date.now()), scope: 'live', generatedAt: null };
}

function describeRow(row: FeedRow): string {
  const building = buildingOf(row);
  const later = row.actual ?? row.revised;
  return [
    `${row.direction} ${bakuDate(row.scheduled)} ${bakuClock(row.scheduled)}${later ? ` → ${shiftedClock(later, row.scheduled)}` : ''}`,
    [row.number, ...row.codeShares].join(', '),
    `${row.cityNames.en} ${row.cityCode}`.trim(),
    row.airlineName,
    building ? buildingCode(building) : '—',
    `gate ${row.gate ?? '—'}`,
    `desk ${row.checkInDesk ?? '—'}`,
    row.status,
  ].join(' | ');
}

function printList(print: Print, title: string, entries: string[]) {
  const counts = new Map<string, number>();
  for (const entry of entries) counts.set(entry, (counts.get(entry) ?? 0) + 1);
  print(`\n${title}: ${entries.length || 'none'}`);
  for (const [entry, count] of counts) print(`  ${entry}${count > 1 ? ` (×${count})` : ''}`);
}

/** Prints what the server would make of a source. Rejects when that would be a failed read. */
export async function checkFeed([location, option]: string[], print: Print, site = SITE): Promise<void> {
  const told = DIRECTIONS.find((direction) => direction === option);
  if (!location || (location !== 'official' && option !== told))
    throw new SettingError('usage: feed:check official [FOLDER], or feed:check URL|FILE [dep|arr]');
  const snapshot = await (location === 'official'
    ? readOfficial(site, option ?? 'official-pages', print)
    : readLocation(location, told, print));
  const { rows } = snapshot;
  printList(print, snapshot.scope === 'live' ? 'Understood' : 'Understood, marked as demo data', rows.map(describeRow));
  printList(print, 'Skipped', snapshot.skipped);
  printList(print, 'Unknown status words and other values left out', snapshot.doubts);
  printList(
    print,
    'Places that our table lacks (their names are not translated)',
    rows.filter((row) => !placeByCode(row.cityCode)).map((row) => row.cityNames.en),
  );
  printList(
    print,
    'Fields missing from every row',
    OPTIONAL_FIELDS.filter((field) => rows.every((row) => row[field] === null)),
  );
  try {
    usableRows(snapshot, Date.now());
  } catch (error) {
    if (rows.length === 0) throw error;
    print(`\nToday the server would refuse it: ${messageOf(error)}.`);
  }
}
