import { expect } from '@playwright/test';
import { at, ms, row, TOMORROW, YESTERDAY } from '../flights';
import { AMBER, test } from './app';

test('a time on another day is marked, and only 15 minutes late is amber', async ({ open }) => {
  const app = await open(
    [
      row('J2 1', { scheduled: at('00:15'), actual: at('23:58', YESTERDAY), status: 'departed' }),
      row('J2 2', { revised: at('14:14') }),
      row('J2 3', { scheduled: at('23:50'), revised: at('00:20', TOMORROW), codeShares: ['TK 1', 'QR 2'] }),
    ],
    { now: ms('00:20') },
  );
  await app.button('1 earlier flight').click();
  const time = (number) => app.row(number).getByTestId('time');
  for (const [number, text] of [
    ['J2 1', '23:58 −1'],
    ['J2 2', '14:14'],
  ]) {
    await expect(time(number)).toHaveText(text);
    await expect(time(number)).not.toHaveCSS('color', AMBER);
  }
  await expect(time('J2 3')).toHaveText('00:20 +1');
  await expect(time('J2 3')).toHaveCSS('color', AMBER);
  await expect(app.row('J2 3')).toContainText('Also: TK 1, QR 2');
});

test('Today opens at the present, with a late flight in view and finished ones above', async ({ open }) => {
  const gone = Array.from({ length: 40 }, (_, index) =>
    row(`TK ${index + 10}`, { scheduled: at(`13:${index + 10}`), status: 'departed' }),
  );
  const app = await open(
    [...gone, row('J2 1', { scheduled: at('13:00'), revised: at('16:00') }), row('J2 2', { scheduled: at('15:00') })],
    { now: ms('14:32') },
  );
  await expect.poll(app.numbers).toEqual(['J2 1', 'J2 2']);
  await app.button('40 earlier flights').click();
  await expect(app.row('TK 49')).toBeInViewport();
  await expect(app.row('J2 1')).toBeInViewport();
});

const overMidnight = [row('J2 1', { scheduled: at('23:59') }), row('J2 2', { scheduled: at('08:00', TOMORROW) })];

test('open across midnight, Today moves on', async ({ open }) => {
  const app = await open(overMidnight, { now: ms('23:58') });
  await expect.poll(app.numbers).toEqual(['J2 1']);
  await app.moveTo(ms('00:01', TOMORROW));
  await expect.poll(app.numbers).toEqual(['J2 2']);
});

test('offline across midnight, an older day’s cache is never shown as today', async ({ open }) => {
  const app = await open(overMidnight, { now: ms('23:58') });
  await app.untilCached();
  await app.goOffline();
  await app.moveTo(ms('00:01', TOMORROW));
  await expect.poll(app.numbers).toEqual(['J2 2']);
  await expect(app.byId('freshness-banner')).toContainText('Offline – showing data from Sun 1 Jun, 23:58');
  await app.moveTo(ms('00:01', '2025-06-03'));
  await expect(app.text('You’re offline')).toBeVisible();
  await expect(app.rows).toHaveCount(0);
});

test('the board refreshes itself after a minute, and an empty day is not an error', async ({ open }) => {
  const app = await open([row('J2 1', { gate: 'A5' })]);
  await app.untilCached();
  await app.server.change('J2 1', { gate: 'B2' });
  await app.moveTo(ms('10:01'));
  await expect(app.row('J2 1')).toContainText('Gate B2');
  await app.tab('Tomorrow').click();
  await expect(app.text('No flights match.')).toBeVisible();
  await expect(app.byId('freshness-banner')).toHaveCount(0);
});

test('when the source fails at 10:00 and the backend still answers, every screen says 10:00', async ({ open }) => {
  const app = await open([row('J2 1')]);
  await app.untilCached();
  await app.server.fail();
  await app.moveTo(ms('10:04'));
  const banner = 'Can’t update – showing data from 10:00 (Baku time)';
  await expect(app.text(banner)).toBeVisible();
  await app.follow('J2 1');
  await expect(app.text(banner)).toBeVisible();
  await app.goTo('/follows');
  await expect(app.text(banner)).toBeVisible();
  await app.server.fail(false);
  await app.moveTo(ms('10:05'));
  await expect(app.byId('freshness-banner')).toHaveCount(0);
});

test('when the browser says offline and the backend answers, the data is fresh and has no banner', async ({
  open,
  page,
}) => {
  await page.addInitScript(() => Object.defineProperty(navigator, 'onLine', { get: () => false }));
  const app = await open([row('J2 1')]);
  await expect(app.text('updated just now')).toBeVisible();
  await expect(app.byId('freshness-banner')).toHaveCount(0);
});

test('a backend that takes over 10 s, or answers with an error, leaves the cached board under a banner', async ({
  open,
  page,
}) => {
  const app = await open([row('J2 1')]);
  await app.untilCached();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await page.route('**/flights?*', () => {});
  await page.reload();
  await expect(app.row('J2 1')).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.text('Can’t update – showing data from 10:00')).toBeVisible();
  await page.route('**/flights?*', (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(app.text('Can’t update – showing data from 10:00')).toBeVisible();
  await expect(app.row('J2 1')).toBeVisible();
});

test.describe('on an Azerbaijani phone', () => {
  test.use({ locale: 'az-AZ' });

  test('the app starts in Azerbaijani, and search takes any language', async ({ open, page }) => {
    const app = await open([row('J2 1'), row('J2 2', { cityCode: 'GNJ' })]);
    await app.search('стамбул');
    await expect(app.rows).toHaveText([/İstanbul/]);
    await expect(page.locator('html')).toHaveAttribute('lang', 'az');
  });
});

test('a row shows its first scheduled time struck through, and the gate that it left', async ({ open }) => {
  const app = await open([row('J2 1', { gate: '5', terminal: 'T1' })]);
  await expect(app.row('J2 1')).toBeVisible();
  await app.server.list([row('J2 1', { gate: '7', terminal: 'T1', scheduled: at('16:20') })]);
  await app.button('Refresh').click();
  await expect(app.row('J2 1')).toContainText('Gate 7 was 5');
  await expect(app.row('J2 1').getByTestId('old-time')).toHaveText('14:00');
  await expect(app.row('J2 1').getByTestId('old-time')).toHaveCSS('text-decoration-line', 'line-through');
  await expect(app.button(/16:20 \(Baku time\), scheduled 14:00, .*Gate 7, was 5/)).toBeVisible();
});
