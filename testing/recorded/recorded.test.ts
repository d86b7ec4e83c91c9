import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { AIRLINES } from '@gyd/domain/reference/airlines';
import { greatCircleKm } from '@gyd/domain/reference/distance';
import { PLACES } from '@gyd/domain/reference/places';
import { bakuDate, bakuMidnight, DAYS, MINUTE } from '@gyd/domain/time';
import { chromium, expect as expectOnPage } from '@playwright/test';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { latestReports } from '../../backend/weather/metar';
import { chromiumOptions, PHONE } from '../chromium';
import { addFollowers } from '../followers';
import { atCleanUp } from '../scratch';
import { feedFile } from '../serverProcess';
import { startStandIn } from '../standIn';

// These read public data that is kept beside the project, not in it.
const SHARED = '../shared';
const table = (name, separator = ',') =>
  readFileSync(`${SHARED}/data/${name}`, 'utf8')
    .trim()
    .split('\n')
    .slice(1)
    .map((line) => line.split(separator));
const recorded = (name) =>
  JSON.parse(execFileSync(process.execPath, [`${SHARED}/tools/recorded-feed.mjs`, name], { encoding: 'utf8' })).flights;

async function serve(name) {
  const rows = recorded(name);
  const feed = feedFile(rows, { demo: true });
  const server = await startStandIn([], {
    env: { FEED: feed.path },
    now: bakuMidnight(bakuDate(Date.now())),
    webRoot: `${process.cwd()}/dist/web`,
  });
  const all = async () =>
    (await Promise.all(DAYS.flatMap((day) => ['dep', 'arr'].map((direction) => server.board(day, direction))))).flat();
  return { rows, feed, server, all };
}

async function openPage(url) {
  const browser = await chromium.launch(chromiumOptions);
  atCleanUp(() => browser.close());
  const page = await browser.newPage(PHONE);
  await page.goto(url);
  return page;
}

test.each([
  ['toronto', 1014],
  ['hong-kong', 881],
])('%s: all %i rows are served, and no order or restart changes them', async (name, count) => {
  const { rows, feed, server, all } = await serve(name);
  const flights = await all();
  expect([flights.length, new Set(flights.map(({ id }) => id)).size]).toEqual([count, count]);
  await addFollowers(
    server.db,
    flights.map(({ id }, index) => ({ token: `local:${index}`, flightId: id })),
    server.clock(),
  );
  for (const shuffled of fc.sample(fc.shuffledSubarray(rows, { minLength: count }), 4)) {
    feed.write(shuffled);
    await server.poll();
    await server.restart();
  }
  expect([
    await all(),
    await server.db.selectFrom('history').selectAll().execute(),
    await server.db.selectFrom('recorded_messages').selectAll().execute(),
  ]).toEqual([flights, [], []]);
});

test('Toronto’s T3 appears by itself, with 274 departures in T1 and 203 in T3', async () => {
  const chips = (await openPage((await serve('toronto')).server.url)).getByTestId(/^terminal-chip-/);
  await expectOnPage(chips).toHaveCount(4, { timeout: 20_000 });
  expect(await chips.allTextContents()).toEqual(['All477', 'T1274', 'T20', 'T3203']);
});

test('Hong Kong’s arrivals have no terminal, and the filtered view says so', async () => {
  const page = await openPage(`${(await serve('hong-kong')).server.url}/?direction=arr&terminal=T1`);
  const heading = page.getByRole('heading', { name: 'no terminal' });
  expect(await heading.textContent()).toBe('438 FLIGHTS HAVE NO TERMINAL YET');
});

test('our places and airlines agree with the public tables', () => {
  const airports = table('airports.csv');
  for (const place of PLACES) {
    const [, iata, ...rest] = airports.find(([icao]) => icao === place.station) ?? [];
    // A city's point is its centre, not its airport.
    if (iata)
      expect(greatCircleKm(place, { lat: Number(rest.at(-2)), lon: Number(rest.at(-1)) }), place.code).toBeLessThan(
        iata === place.code ? 2 : 50,
      );
  }
  const airlines = table('airlines.csv').map(([icao, iata]) => `${icao} ${iata}`);
  for (const { icao, code } of AIRLINES) expect(airlines).toContain(`${icao} ${code}`);
});

test('every real METAR parses, at the time that it was observed', () => {
  for (const [station, observed, text] of table('metars.tsv', '\t')) {
    expect(latestReports(text, Date.parse(observed) + 10 * MINUTE).get(station), text).toMatchObject({
      observedAt: Date.parse(observed),
      tempC: expect.any(Number),
    });
  }
});
