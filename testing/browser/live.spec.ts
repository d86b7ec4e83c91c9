import { MINUTE } from '@gyd/domain/time';
import { expect } from '@playwright/test';
import { at, idOf, ms, row, TOMORROW } from '../flights';
import { loopback } from '../scratch';
import { test } from './app';

const ONE = idOf('J2 1');
const paths = (app) => app.apiRequests().map(({ url }) => url.pathname);
const untilListening = (app) => expect.poll(() => paths(app)).toContain('/changes');

/** A proxy before the backend, which leaves to `intercept` the requests for which that returns true. */
const proxyTo = (server, intercept) =>
  loopback(async (request, response) => {
    if (intercept(request.url, response)) return;
    const answer = await fetch(server.url + request.url, { headers: { 'accept-encoding': 'identity' } });
    response.writeHead(answer.status, Object.fromEntries(answer.headers)).end(Buffer.from(await answer.arrayBuffer()));
  });

test('a gate change reaches an untouched board and an untouched pass', async ({ open }) => {
  const app = await open([row('J2 1', { gate: 'A5' })]);
  await untilListening(app);
  app.requests.length = 0;
  await app.server.change('J2 1', { gate: 'B2' });
  await expect(app.row('J2 1')).toContainText('Gate B2');
  expect(paths(app)).not.toContain('/flights');
  await app.row('J2 1').click();
  await app.server.change('J2 1', { gate: 'C1' });
  await expect(app.byId('gate-sign')).toContainText('C1');
  await expect(app.byId('history-entry')).toHaveText([/B2 → C1/, /A5 → B2/]);
});

test('a page out of view lets go of its request', async ({ open, page }) => {
  const app = await open([row('J2 1')]);
  await untilListening(app);
  const [dropped] = await Promise.all([page.waitForEvent('requestfailed'), app.hide()]);
  app.requests.length = 0;
  await page.clock.fastForward(5 * MINUTE);
  await app.server.change('J2 1', { gate: 'B2' });
  expect([new URL(dropped.url()).pathname, paths(app)]).toEqual(['/changes', []]);
});

test('23:50 re-timed to 00:20 with a new gate shows one gate everywhere', async ({ open }) => {
  const other = row('J2 2', { scheduled: at('23:55') });
  const app = await open([row('J2 1', { scheduled: at('23:50'), gate: 'A5' }), other], { now: ms('22:00') });
  await app.follow('J2 1');
  await app.server.list([row('J2 1', { scheduled: at('00:20', TOMORROW), gate: 'B2' }), other]);
  await expect(app.byId('gate-sign')).toContainText('B2');
  await app.back();
  await expect.poll(app.numbers).toEqual(['J2 2']);
  await app.tab(/^Tomorrow/).click();
  await expect(app.row('J2 1')).toContainText('Gate B2');
  await app.tab('My Flights').click();
  await expect(app.byId('gate-sign')).toContainText('B2');
  await app.goOffline();
  await app.goTo(`/flight/${ONE}`);
  await expect(app.byId('gate-sign')).toContainText('B2');
});

test('when a day’s only flight moves away its row goes, with no banner, also after a reload', async ({
  open,
  page,
}) => {
  const app = await open([row('J2 1', { scheduled: at('23:50') })]);
  await expect(app.rows).toHaveCount(1);
  await app.server.list([row('J2 1', { scheduled: at('00:20', TOMORROW) })]);
  await expect(app.rows).toHaveCount(0);
  app.requests.length = 0;
  await page.reload();
  await untilListening(app);
  await expect(app.text('updated just now')).toBeVisible();
  await expect(app.rows.or(app.byId('freshness-banner'))).toHaveCount(0);
});

test('behind a proxy that cuts held requests, the board refreshes each minute with no banner', async ({
  open,
  page,
}) => {
  const app = await open([row('J2 1', { gate: 'A5' })]);
  let cuts = 0;
  const cut = (response) => response.writeHead(504).end('Gateway Timeout', () => cuts++);
  await page.goto(
    await proxyTo(app.server, (url, response) => url.startsWith('/changes') && setTimeout(cut, 200, response)),
  );
  await expect.poll(() => cuts).toBe(2);
  await app.server.change('J2 1', { gate: 'B2' });
  await expect(app.row('J2 1')).toContainText('Gate A5');
  await expect(app.byId('freshness-banner')).toHaveCount(0);
  await page.clock.fastForward(MINUTE);
  await expect(app.row('J2 1')).toContainText('Gate B2');
  await expect.poll(() => cuts).toBe(3);
  await expect(app.byId('freshness-banner')).toHaveCount(0);
});

test('a phone whose clock is 12 minutes fast keeps the time, the distance and the plane', async ({ open }) => {
  const position = { lat: 41.67, lon: 44.95, updatedAt: at('09:59') };
  const app = await open([row('J2 1', { direction: 'arr', status: 'en_route', position })], {
    path: '/?direction=arr',
    clockError: 12 * MINUTE,
  });
  await expect(app.text('10:00 (Baku time) · updated just now')).toBeVisible();
  await app.row('J2 1').click();
  await expect(app.text('Remaining distance: 448 km')).toBeVisible();
  await expect(app.byId('map-aircraft')).toBeVisible();
  await expect(app.byId('freshness-banner')).toHaveCount(0);
});

test('two failed reads show the banner at once, and not "updated just now" beside it', async ({ open }) => {
  const app = await open([row('J2 1')]);
  await expect(app.text('updated just now')).toBeVisible();
  await app.server.fail();
  await app.server.poll();
  await expect(app.text('Can’t update – showing data from 10:00')).toBeVisible();
  await expect(app.text('updated just now')).toHaveCount(0);
  await app.server.fail(false);
  await expect(app.text('updated just now')).toBeVisible();
});

test('a first launch online with the server down does not say "offline", and Try again goes live', async ({
  open,
  page,
}) => {
  const app = await open([row('J2 1', { gate: 'A5' })]);
  let isDown = true;
  await page.goto(
    await proxyTo(app.server, (url, response) => isDown && url.startsWith('/flights') && response.destroy()),
  );
  await expect(app.text('Flight information is unavailable')).toBeVisible();
  isDown = false;
  await app.button('Try again').click();
  await expect(app.row('J2 1')).toContainText('Gate A5');
  await app.server.change('J2 1', { gate: 'B2' });
  await expect(app.row('J2 1')).toContainText('Gate B2');
});

test('a 404 that is not the API’s is an error with Try again, and the API’s is "not found"', async ({ open, page }) => {
  const app = await open([row('J2 1', { gate: 'A5' })]);
  let isLost = true;
  const lose = (url, response) => isLost && url.startsWith('/flights') && response.writeHead(404).end('Not Found');
  const proxy = await proxyTo(app.server, lose);
  await page.goto(`${proxy}/flight/${ONE}`);
  await expect(app.text('Flight information is unavailable')).toBeVisible();
  isLost = false;
  await app.button('Try again').click();
  await expect(app.byId('gate-sign')).toContainText('A5');
  await expect(app.byId('freshness-banner')).toHaveCount(0);
  await page.goto(`${proxy}/flight/${idOf('J2 9')}`);
  await expect(app.text('Flight not found')).toBeVisible();
});
