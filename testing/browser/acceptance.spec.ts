import { expect } from '@playwright/test';
import { at, idOf, ms, row, TOMORROW } from '../flights';
import { AMBER, blockNotifications, RED, test } from './app';

const istanbul = row('J2 075', { terminal: 'T1', gate: 'A5', checkInDesk: '21–24' });
const ID = idOf('J2 075');

test('1. a fresh install shows today’s departures in Baku time, and no follows', async ({ open }) => {
  const app = await open([
    istanbul,
    row('J2 076', { direction: 'arr' }),
    row('J2 077', { scheduled: at('14:00', TOMORROW) }),
  ]);
  await expect(app.rows).toHaveText([
    /14:00Istanbul.*Scheduled.*J2 075 · Azerbaijan Airlines.*T1.*Gate A5 · Desk 21–24/,
  ]);
  await expect(app.text('10:00 (Baku time) · updated just now')).toBeVisible();
  await app.tab('My Flights').click();
  await expect(app.text('Follow a flight to get alerts.')).toBeVisible();
});

test('2. on a phone at UTC−5, 10:00 in Baku shows as 10:00', async ({ open, page }) => {
  const app = await open([row('J2 1', { scheduled: '2025-06-01T10:00:00+04:00' })], { now: ms('08:00') });
  expect(await page.evaluate(() => new Date().getTimezoneOffset())).toBe(300);
  await app.row('J2 1').click();
  await expect(app.byId('time')).toHaveText('10:00');
  await expect(app.text('Sun 1 Jun (Baku time)')).toBeVisible();
});

test('3. a flight 40 minutes late is amber, with its old time struck through', async ({ open }) => {
  const app = await open([row('J2 1', { revised: at('14:40') })]);
  await expect(app.byId('time')).toHaveText('14:40');
  await expect(app.byId('time')).toHaveCSS('color', AMBER);
  await expect(app.byId('status')).toHaveCSS('color', AMBER);
  await expect(app.byId('old-time')).toHaveText('14:00');
  await expect(app.byId('old-time')).toHaveCSS('text-decoration-line', 'line-through');
});

test('4. a cancelled flight has a red pill, and no "Be at the airport by"', async ({ open }) => {
  const app = await open([row('J2 1', { status: 'cancelled', revised: at('16:00') })]);
  await expect(app.byId('status')).toHaveCSS('color', RED);
  await expect(app.row('J2 1')).not.toContainText('16:00');
  await app.row('J2 1').click();
  await expect(app.byId('boarding-pass')).toContainText('Cancelled');
  await expect(app.text('Be at the airport by')).toHaveCount(0);
});

test('5. Tomorrow and T2 list only tomorrow’s T2 flights', async ({ open }) => {
  const tomorrow = { scheduled: at('09:00', TOMORROW) };
  const app = await open([
    row('J2 1', { terminal: 'T2' }),
    row('J2 2', { ...tomorrow, terminal: 'T2 South' }),
    row('J2 3', { ...tomorrow, terminal: 'T1' }),
    row('J2 4', tomorrow),
  ]);
  await app.tab('Tomorrow').click();
  await app.chip('T2').click();
  await expect.poll(app.numbers).toEqual(['J2 2']);
});

test('6. a lower-case number with a space is found', async ({ open }) => {
  const app = await open([row('TK 332'), row('TK 333'), istanbul]);
  await app.search('tk 333');
  await expect.poll(app.numbers).toEqual(['TK 333']);
  await app.search('tk 999');
  await expect(app.text('No flights match.')).toBeVisible();
});

test('7. a 14:00 departure says to be at the airport by 12:00, and follows the lead time', async ({ open, page }) => {
  const app = await open([istanbul]);
  await app.row('J2 075').click();
  await expect(app.text('Be at the airport by 12:00')).toBeVisible();
  await app.goTo('/settings');
  for (let step = 0; step < 4; step++) await app.button('Less time').click();
  await expect(page.getByLabel('Less time')).toBeDisabled();
  await app.goTo(`/flight/${ID}`);
  await expect(app.text('Be at the airport by 13:00')).toBeVisible();
});

test('8. a followed flight’s gate change arrives as an alert that opens it, and is in its history', async ({
  open,
  page,
}) => {
  const app = await open([istanbul]);
  await app.follow('J2 075');
  await expect.poll(app.server.registrations).toMatchObject([{ flightIds: [ID] }]);
  await app.back();
  await app.server.change('J2 075', { gate: 'B2' });
  await expect(page.getByTestId('alert')).toContainText('Gate changed: A5 → B2');
  await expect(app.row('J2 075')).toContainText('Gate B2');
  await page.getByTestId('alert').getByText('J2 075 to Istanbul').click();
  await expect(app.byId('gate-sign')).toHaveText('GATEB2');
  await expect(app.byId('history-entry')).toHaveText([/A5 → B2/]);
});

test('9. with permission denied the follow is kept, alerts are off, and the server is not told', async ({
  open,
  page,
}) => {
  await blockNotifications(page);
  const app = await open([istanbul]);
  await app.follow('J2 075');
  await app.back();
  await app.tab('My Flights').click();
  await expect(app.byId('boarding-pass')).toContainText('J2 075');
  await expect(app.text(/alerts off/i)).toBeVisible();
  await app.moveTo(ms('10:02'));
  expect(app.requests.filter(({ url }) => url.pathname.startsWith('/devices'))).toEqual([]);

  await page.evaluate(
    () => (localStorage.setItem('permission', 'granted'), document.dispatchEvent(new Event('visibilitychange'))),
  );
  await expect.poll(app.server.registrations).toMatchObject([{ flightIds: [ID] }]);
  await expect(app.text(/alerts off/i)).toHaveCount(0);
});

test('10. offline, the cached board opens with its banner, and a follow registers on reconnect', async ({
  open,
  page,
}) => {
  const app = await open([istanbul]);
  await app.untilCached();
  await app.goOffline();
  await page.reload();
  await expect(app.text('Offline – showing data from 10:00')).toBeVisible();
  await app.follow('J2 075');
  await expect(app.text('Saved on this device')).toBeVisible();
  expect(await app.server.registrations()).toEqual([]);
  await app.goOnline();
  await expect.poll(app.server.registrations).toMatchObject([{ flightIds: [ID] }]);
  await expect(app.byId('freshness-banner')).toHaveCount(0);
});

test('11. in Russian, labels, cities and alerts are Russian after reopening', async ({ open, page }) => {
  const app = await open([istanbul]);
  await app.follow('J2 075');
  await app.back();
  await app.tab('Settings').click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await app.goTo('/');
  await expect(app.rows).toHaveText([/Стамбул.*По графику.*Выход A5 · Стойка 21–24/]);
  const latin = (await page.getByRole('main').innerText()).match(/[A-Za-z]{3,}/g);
  expect(latin).toEqual(['GYD', 'Azerbaijan', 'Airlines']);
  await expect.poll(app.server.registrations).toMatchObject([{ language: 'ru' }]);
  await app.server.change('J2 075', { gate: 'B2' });
  await expect(page.getByTestId('alert')).toContainText('Выход изменён: A5 → B2');
});

test('12. an arrival en route shows its distance, and the map shows the route and the plane', async ({ open }) => {
  const position = { lat: 41.67, lon: 44.95, updatedAt: at('09:59') };
  const app = await open([row('J2 076', { direction: 'arr', status: 'en_route', position })], {
    path: '/?direction=arr',
  });
  await app.follow('J2 076');
  await expect(app.text('Remaining distance: 448 km')).toBeVisible();
  await app.button('Open the route map').click();
  await expect(app.text('448 km to go')).toBeVisible();
  await expect(app.byId('map-route')).toHaveAttribute('d', /^M[\d.,]+(L[\d.,]+)+$/);
  await expect(app.byId('map-aircraft')).toBeVisible();
  await app.back();
  await expect(app.byId('boarding-pass')).toBeVisible();
});
