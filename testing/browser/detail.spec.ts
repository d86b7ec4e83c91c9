import { expect } from '@playwright/test';
import { at, idOf, ms, row, TOMORROW } from '../flights';
import { loopback } from '../scratch';
import { test } from './app';

const arrival = (fields) => row('J2 1', { direction: 'arr', ...fields });
const position = { lat: 41.67, lon: 44.95, updatedAt: at('10:00') };
const [DEPARTURE, ARRIVAL] = [`/flight/${idOf('J2 1')}`, `/flight/${idOf('J2 1', 'arr')}`];

test('a link opens a flight cold, it refreshes itself, and Back leads to the board', async ({ open }) => {
  const app = await open([row('J2 1', { status: 'checkin_open', checkInOpen: at('09:50') })], { path: DEPARTURE });
  await expect(app.byId('gate-sign')).toHaveText('GATE—');
  await expect(app.byId('timeline')).toContainText('Check-in open09:50');
  await expect(app.text('not affiliated with the airport')).toBeVisible();
  await expect(app.text('No changes so far.')).toBeVisible();
  await app.server.change('J2 1', { gate: 'A5' });
  await app.server.change('J2 1', { revised: at('14:40') });
  await app.moveTo(ms('10:01'));
  await expect(app.byId('history-entry')).toHaveText([/14:00 → 14:40/, /A5Gate/]);
  await app.back();
  await expect(app.row('J2 1')).toContainText('Gate A5');
});

test('a link to nothing offers the board', async ({ open }) => {
  const app = await open([row('J2 1')]);
  for (const [path, title] of [
    [`/flight/${idOf('J2 9')}`, 'Flight not found'],
    ['/flight/constructor', 'Flight not found'],
    ['/nowhere', 'This page doesn’t exist'],
  ]) {
    await app.goTo(path);
    await expect(app.text(title)).toBeVisible();
    await app.button('Go to the board').click();
    await expect(app.row('J2 1')).toBeVisible();
  }
});

test('the distance goes with an old position, and gives way to the landing time', async ({ open }) => {
  const app = await open([arrival({ status: 'en_route', position })], { path: ARRIVAL });
  await expect(app.byId('map-aircraft')).toBeVisible();
  await app.moveTo(ms('10:12'));
  await expect(app.text('Remaining distance: Not available')).toBeVisible();
  await expect(app.byId('map-aircraft')).toHaveCount(0);
  await app.server.change('J2 1', { status: 'landed', actual: at('10:12') });
  await app.moveTo(ms('10:14'));
  await expect(app.byId('advice')).toContainText('Landed 10:12');
});

test('a diverted arrival with an actual time is diverted, with no landing and no distance', async ({ open, page }) => {
  const app = await open([arrival({ status: 'diverted', actual: at('09:55'), position })], { path: ARRIVAL });
  await expect(app.byId('status')).toHaveText('Diverted');
  await expect(page.getByRole('main')).not.toContainText(/Landed|km|distance/);
});

for (const cityCode of ['GYD', 'ZZZ']) {
  test(`a flight to ${cityCode} gets the map’s placeholder, and no NaN`, async ({ open, page }) => {
    const app = await open([arrival({ cityCode, status: 'en_route', position })], { path: ARRIVAL });
    await expect(app.text('No map for this route')).toBeVisible();
    await expect(app.byId('map-route')).toHaveCount(0);
    expect(await page.locator('#root').innerHTML()).not.toContain('NaN');
  });
}

test('the map stays out of the board’s load, and works offline', async ({ open, page }) => {
  const scripts = [];
  page.on('request', (request) => request.resourceType() === 'script' && scripts.push(request.url()));
  const app = await open([row('J2 1')]);
  await app.untilCached();
  expect(scripts).toEqual([expect.stringMatching(/index-\w+\.js$/)]);
  await app.goOffline();
  await app.row('J2 1').click();
  await expect(page.getByRole('main').locator('svg text')).toHaveText(['Baku', 'Istanbul']);
  await expect(app.byId('weather-tile')).toHaveText([/No weather report/, /No weather report/]);
});

test('weather comes through the backend, and a report over 3 hours old is a placeholder', async ({ open }) => {
  const reports = 'UBBB 010530Z 36010KT 4000 -SN OVC010 M02/M05 Q1015\nLTFM 010230Z 36010KT CAVOK 20/10 Q1015';
  const app = await open([row('J2 1')], {
    path: DEPARTURE,
    env: { WEATHER_FEED: await loopback((_, response) => response.end(reports)) },
  });
  await expect(app.byId('weather-tile')).toHaveText([/Istanbul.*No weather report/, /Baku.*−2°CSnow/]);
});

test('Share uses the sheet, and copies the text where there is none', async ({ open, page, context }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write', 'notifications']);
  const app = await open([row('J2 1', { terminal: 'T1', gate: 'A5', status: 'boarding' })], { path: DEPARTURE });
  const link = `${app.server.url}/flight/J2%201-2025-06-01-dep`;
  const text = `J2 1 to Istanbul\nSun 1 Jun, 14:00 (Baku time) · Terminal 1 · Gate A5\nBoarding (as of 10:00)\n${link}`;
  await page.evaluate(() => (navigator.share = undefined));
  await app.button('Share').click();
  await expect(app.text('Copied to the clipboard')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(text);
  await page.evaluate(() => void (navigator.share = async (data) => (window.shared = data)));
  await app.button('Share').click();
  expect(await page.evaluate(() => window.shared)).toEqual({ text });
  await page.goto(link);
  await expect(app.byId('gate-sign')).toHaveText('GATEA5');
});

test('a flight that the source has stopped listing says so', async ({ open }) => {
  const app = await open([row('J2 1', { status: 'boarding' }), row('J2 2')], { path: DEPARTURE });
  await expect(app.text('No changes so far.')).toBeVisible();
  await app.server.list([row('J2 2')]);
  await app.moveTo(ms('10:04'));
  await expect(app.byId('status')).toHaveText('Unconfirmed');
  await expect(app.text('has not listed this flight since 10:00')).toBeVisible();
  await expect(app.text('Be at the airport by')).toHaveCount(0);
});

test('a weather tile that is loading does not say that there is no report', async ({ open, page }) => {
  const held = [];
  await page.route(/\/weather\?/, (route) => held.push(route));
  const app = await open([row('J2 1')], { path: DEPARTURE });
  await expect.poll(() => held).toHaveLength(2);
  await expect(app.byId('weather-tile')).toHaveText([/Loading…/, /Loading…/]);
  for (const route of held) await route.continue();
  await expect(app.byId('weather-tile')).toHaveText([/No weather report/, /No weather report/]);
});

test('the map says how far an arrival has come, and Back leads to Detail after a link', async ({ open }) => {
  const app = await open([arrival({ status: 'en_route', position })], { path: `${ARRIVAL}/map` });
  await expect(app.byId('progress')).toHaveText('448 km to go');
  await app.moveTo(ms('10:12'));
  await expect(app.byId('progress')).toHaveText('Remaining distance: Not available');
  await app.server.change('J2 1', { status: 'landed', actual: at('10:12') });
  await app.moveTo(ms('10:14'));
  await expect(app.byId('progress')).toHaveText('Landed 10:12');
  await app.back();
  await app.button('Open the route map').click();
  await expect(app.byId('progress')).toBeVisible();
  await app.back();
  await expect(app.byId('boarding-pass')).toBeVisible();
  await app.back();
  await expect(app.byId('board-search')).toBeVisible();
});

test('a flight put off past midnight says how late it is, and names the days as they turn', async ({ open }) => {
  const late = row('J2 1', { scheduled: at('23:50'), revised: at('02:50', TOMORROW) });
  const app = await open([late], { path: DEPARTURE, now: ms('21:00') });
  await expect(app.byId('late-by')).toHaveText('+3 h');
  await expect(app.byId('advice')).toContainText('Be at the airport by 00:50 tomorrow');
  await expect(app.byId('advice')).toContainText('original time, 23:50. To be safe, be there by 21:50.');
  await app.moveTo(ms('00:05', TOMORROW));
  await expect(app.byId('advice')).toContainText('Be at the airport by 00:50 today');
  await app.server.change('J2 1', { status: 'gate_closed' });
  await app.moveTo(ms('02:40', TOMORROW));
  await expect(app.byId('status')).toHaveText('Gate closed');
  await expect(app.byId('advice')).toHaveCount(0);
});

test('an arrival’s terminal comes first, on a sign as large as the gate’s', async ({ open }) => {
  const app = await open([arrival({ terminal: 'T2', gate: '4' })], { path: ARRIVAL });
  await expect(app.byId('terminal-sign')).toHaveText('TERMINALT2');
  const [terminal, gate] = [await app.byId('terminal-sign').boundingBox(), await app.byId('gate-sign').boundingBox()];
  expect(terminal).toEqual({ ...gate, x: expect.any(Number) });
  expect(terminal.x).toBeLessThan(gate.x);
});

test('a cancelled flight says whom to ask, and leads to later flights to its city', async ({ open }) => {
  const app = await open(
    [
      row('J2 1', { status: 'cancelled' }),
      row('TK 2', { scheduled: at('18:00') }),
      row('J2 3', { scheduled: at('19:00'), cityCode: 'DXB' }),
    ],
    { path: DEPARTURE },
  );
  await expect(app.byId('advice')).toContainText('Contact the airline');
  await app.button('Later flights to Istanbul').click();
  await expect(app.row('TK 2')).toBeVisible();
  await expect(app.row('J2 3')).toHaveCount(0);
});

test('the pass tells of a move, and marks a changed gate', async ({ open }) => {
  const app = await open([row('J2 1', { terminal: 'T2', gate: '3' })], { path: DEPARTURE });
  await app.server.change('J2 1', { terminal: 'T1', gate: '5' });
  await app.server.change('J2 1', { gate: '7' });
  await app.moveTo(ms('10:01'));
  await expect(app.byId('move')).toContainText('Moved to Terminal 1 at 10:00, a separate building');
  await expect(app.byId('boarding-pass')).toContainText('GATE7was 5');
});

test('a re-timed flight keeps its first time on the pass, struck through', async ({ open }) => {
  const app = await open([row('J2 1')], { path: DEPARTURE });
  await app.server.list([row('J2 1', { scheduled: at('16:20') })]);
  await app.moveTo(ms('10:01'));
  await expect(app.byId('time')).toHaveText('16:20');
  await expect(app.byId('old-time')).toHaveText('14:00');
  await expect(app.byId('old-time')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(app.byId('late-by')).toHaveText('+2 h 20 min');
});

test('an airport beyond our own table has a map and weather', async ({ open, page }) => {
  const app = await open([row('J2 1', { cityCode: 'SKD', cityName: 'Samarkand' })], {
    path: DEPARTURE,
    env: { WEATHER_FEED: await loopback((_, response) => response.end('UTSS 010530Z 09004KT 4000 FU\n  NSC 27///')) },
  });
  await expect(page.getByRole('main').locator('svg text')).toHaveText(['Baku', 'Samarkand']);
  await expect(app.byId('weather-tile').first()).toHaveText(/Samarkand.*27°CSmoke/);
});
