import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { SECOND } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row } from '../../../testing/flights';
import { boardPage, flightPage } from '../../../testing/inventedSite';
import { loopback, scratchFolder } from '../../../testing/scratch';
import { feedFile } from '../../../testing/serverProcess';
import { startStandIn } from '../../../testing/standIn';
import { checkFeed } from '../check';
import { officialSource } from './source';

const departure = (terminal = 'Terminal 1') => `12:00|01 Jun|Istanbul|J2 075|${terminal}|-`;

async function startSite() {
  const site = {
    requests: [],
    departures: boardPage([
      departure(),
      '22:00|01 Jun|Dubai|J2 111|Terminal 1|-',
      '09:00|01 Jun|Doha|QR 352|Terminal 1|Вылетел',
    ]),
    arrivals: boardPage(['23:00|01 Jun|London|J2 008|Terminal 1|Ожидается'], 50),
    gate: 'A5',
    /** Answers in place of the site, when it returns true. */
    intercept: () => false,
  };
  site.url = await loopback((request, response) => {
    site.requests.push(request);
    if (site.intercept(request, response)) return;
    if (request.url.includes('?flight=')) return response.end(flightPage('J2 075', `<p>Gate ${site.gate}</p>`));
    response.end(request.url.includes('departures') ? site.departures : site.arrivals);
  });
  return site;
}

async function startReading() {
  const site = await startSite();
  const server = await startStandIn([], { source: (clock) => officialSource(site.url, clock) });
  const after = (seconds) => server.moveTo(server.clock() + seconds * SECOND);
  const gate = async () => (await server.board()).find(({ number }) => number === 'J2 075').gate;
  return { site, server, after, gate };
}

test('both boards are read, and only the next hours’ flights have their own page read', async () => {
  const { site, server, after, gate } = await startReading();
  await after(30);
  expect(site.requests.map(({ url }) => url).filter((url) => url.includes('?'))).toEqual([
    '/ru/flights/departures/?flight=1',
  ]);
  expect(site.requests[0].headers['user-agent']).toMatch(/^airport-flight-status\/.*independent/);
  expect([await gate(), (await server.board()).length, (await server.board('today', 'arr')).length]).toEqual([
    'A5',
    3,
    1,
  ]);
});

test('a new gate on a flight’s page alerts; a failed page or a restart keeps the last one', async () => {
  const { site, server, after, gate } = await startReading();
  await after(30);
  await server.register('local:a', [idOf('J2 075')]);
  site.gate = 'B2';
  await after(90);
  await after(30);
  site.intercept = (request, response) => request.url.includes('?') && response.writeHead(500).end();
  await after(90);
  await server.restart();
  await after(30);
  expect([await gate(), (await server.messages('local:a')).length]).toEqual(['B2', 1]);
});

test('a terminal move drops the old terminal’s gate until the page is read again', async () => {
  const { site, after, gate } = await startReading();
  await after(30);
  Object.assign(site, { departures: boardPage([departure('T2 South')]), gate: '4' });
  await after(30);
  expect(await gate()).toBeNull();
  await after(30);
  expect(await gate()).toBe('4');
});

test('a time that a link once showed alone stays the scheduled one, whichever comes first, across a restart', async () => {
  const { site, server, after } = await startReading();
  await after(30);
  await server.register('local:a', [idOf('J2 075')]);
  site.departures = boardPage(['12:40|12:00|01 Jun|Istanbul|J2 075|Terminal 1|Задержан']);
  await after(30);
  await server.restart();
  await after(30);
  expect(await server.get(`/flights/${idOf('J2 075')}`)).toMatchObject({
    scheduled: at('12:00'),
    revised: at('12:40'),
  });
  expect(await server.messages('local:a')).toMatchObject([{ headline: expect.stringMatching(/^Delayed 40 min/) }]);
});

test('Retry-After is obeyed, and other failures back off', async () => {
  const { site, server, after } = await startReading();
  const requestsIn = async (seconds) => ((site.requests = []), await after(seconds), site.requests.length);
  site.intercept = (_, response) => response.writeHead(429, { 'retry-after': '600' }).end();
  expect([await requestsIn(30), await requestsIn(599)]).toEqual([1, 0]);
  site.intercept = (_, response) => response.end('<h1>Maintenance</h1>');
  expect([await requestsIn(1), await requestsIn(30), await requestsIn(30), await requestsIn(60)]).toEqual([1, 0, 1, 0]);
  expect([(await server.health()).lastError, (await server.board()).length]).toEqual([
    expect.stringContaining('no link'),
    3,
  ]);
});

test('a flight’s page that hangs never holds up the board', async () => {
  const site = await startSite();
  const source = officialSource(site.url, () => ms('10:00'));
  const { signal } = new AbortController();
  await source.read(signal);
  const asked = new Promise(
    (resolve) => (site.intercept = (request) => request.url.includes('?') && (resolve(), true)),
  );
  const reading = source.readNextPage(signal);
  await asked;
  expect((await source.read(signal)).rows).toHaveLength(4);
  await reading;
});

test('a link to another host is not followed', async () => {
  const [site, elsewhere] = [await startSite(), await startSite()];
  site.departures = boardPage([departure()]).replace('?flight=1', `${elsewhere.url}/?flight=1`);
  const server = await startStandIn([], { source: (clock) => officialSource(site.url, clock) });
  expect([(await server.board()).length, elsewhere.requests]).toEqual([1, []]);
});

test('one page served for both directions is a failed read', async () => {
  const site = await startSite();
  site.arrivals = site.departures;
  await expect(officialSource(site.url, () => ms('10:00')).read(new AbortController().signal)).rejects.toThrow(
    'the same flights',
  );
});

async function check(location) {
  const lines = [];
  await checkFeed([location], (line) => lines.push(line));
  return lines.join('\n');
}

test('feed:check tells what was understood, skipped, unknown and missing', async () => {
  const saved = join(scratchFolder(), 'arrivals.html');
  writeFileSync(saved, boardPage([departure(), '13:00|01 Jun|Atlantis|J2 1|Terminal 1|Скоро', 'nonsense']));
  const report = await check(saved);
  for (const part of [
    'arrivals page',
    'Understood: 2',
    'J2 075 | Istanbul IST',
    '"nonsense": it does not run',
    'status "Скоро" is not a known word',
    '  Atlantis',
    '  gate',
  ])
    expect(report).toContain(part);
  expect(await check(feedFile([row('J2 1'), row('J2 2', { scheduled: null })]).path)).toContain(
    'row 2: scheduled is missing',
  );
  await expect(check(feedFile([]).path)).rejects.toThrow('lists no flights');
});

test('feed:check official saves the pages that it read, above all one that it does not understand', async () => {
  const [site, folder] = [await startSite(), join(scratchFolder(), 'pages')];
  site.arrivals = '<h1>A new design</h1>';
  await expect(checkFeed(['official', folder], () => {}, site.url)).rejects.toThrow('no link');
  expect(readdirSync(folder).map((name) => [name, readFileSync(join(folder, name), 'utf8')])).toEqual([
    ['ru-flights-arrivals.html', site.arrivals],
    ['ru-flights-departures.html', site.departures],
  ]);
});
