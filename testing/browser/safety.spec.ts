import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect } from '@playwright/test';
import { at, idOf, row } from '../flights';
import { blockNotifications, test } from './app';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');
const SCREENS = (id) => ['/', `/flight/${id}`, `/flight/${id}/map`, '/follows', '/settings'];

test('the app talks only to our backend, and registers only language, version and flights', async ({ open, page }) => {
  const app = await open([], { env: { FEED: 'demo' } });
  await app.follow('J2 015');
  await app.button('Open the route map').click();
  await app.goTo('/settings');
  await page.getByRole('switch', { name: 'Time changes' }).click();
  await page.getByRole('radio', { name: 'Русский' }).click();
  await expect.poll(app.server.registrations).toMatchObject([{ language: 'ru' }]);

  expect(new Set(app.requests.map(({ url }) => url.origin))).toEqual(new Set([app.server.url]));
  const bodies = new Set(app.requests.flatMap(({ body }) => body ?? []));
  expect([...bodies].map((body) => JSON.parse(body))).toEqual(
    ['en', 'ru'].map((language) => ({
      language,
      appVersion: expect.stringMatching(/^\d/),
      flightIds: [idOf('J2 015')],
    })),
  );
  expect(new Set(app.apiRequests().flatMap(({ url }) => [...url.searchParams.keys()]))).toEqual(
    new Set(['day', 'direction', 'since', 'place']),
  );
  expect([await page.context().cookies(), app.server.logs]).toEqual([[], []]);
});

test('demo data is labelled on every screen', async ({ open }) => {
  const app = await open([], { env: { FEED: 'demo' } });
  await app.untilCached();
  for (const path of SCREENS(idOf('J2 015'))) {
    await app.goTo(path);
    await expect(app.text(/^Demo data$/), path).toBeVisible();
  }
});

test('markup in a feed’s text stays text on every screen and in an alert', async ({ open, page }) => {
  const markup = '<img src=x onerror="window.ran=1">';
  const app = await open([
    row('ZZ 1', { cityCode: 'ZZZ', cityName: markup, airlineName: markup, checkInDesk: markup, terminal: markup }),
  ]);
  await app.follow('ZZ 1');
  await expect.poll(app.server.registrations).toHaveLength(1);
  await app.server.change('ZZ 1', { gate: markup });
  await expect(page.getByTestId('alert')).toContainText(`Gate assigned: ${markup}`);
  for (const path of SCREENS(idOf('ZZ 1')).slice(0, 4)) {
    await app.goTo(path);
    await expect(app.text(markup).first(), path).toBeVisible();
    expect(await page.evaluate(() => [window.ran, document.querySelectorAll('img[src=x]').length])).toEqual([
      undefined,
      0,
    ]);
  }
});

test('a screen that throws shows a way back', async ({ open, page }) => {
  const position = { lat: 41, lon: 45, updatedAt: at('10:00') };
  const app = await open([row('J2 1', { direction: 'arr', status: 'en_route', position })], {
    path: '/?direction=arr',
  });
  await page.evaluate(() => void (Math.asin = null));
  await app.row('J2 1').click();
  await expect(app.text('Something went wrong')).toBeVisible();
  await app.button('Go to the board').click();
  await expect(app.row('J2 1')).toBeVisible();
});

test('a tab that throws shows a way back too', async ({ open, page }) => {
  const position = { lat: 41, lon: 45, updatedAt: at('10:00') };
  const app = await open([
    row('J2 1'),
    row('J2 2', { direction: 'arr', scheduled: at('15:00'), status: 'en_route', position }),
  ]);
  for (const id of [idOf('J2 1'), idOf('J2 2', 'arr')]) {
    await app.goTo(`/flight/${id}`);
    await app.byId('follow-button').click();
  }
  await app.back();
  await page.evaluate(() => void (Math.asin = null));
  await app.tab('My Flights').click();
  await app.button('Go to the board').click();
  await expect(app.row('J2 1')).toBeVisible();
});

const STATUSES = ['scheduled', 'checkin_open', 'boarding', 'delayed', 'cancelled', 'en_route', 'diverted'];
const everyLook = STATUSES.map((status, index) =>
  row(`J2 ${index + 1}`, {
    status,
    terminal: index ? 'T2 South' : 'T1',
    gate: 'A5',
    checkInDesk: '21–24',
    revised: index === 3 ? at('15:00') : null,
  }),
);

/** Text that is cut off by the window's side, outside the chips, which scroll. */
const clippedText = (page) =>
  page
    .getByRole('main')
    .evaluate((main) =>
      [...main.querySelectorAll('[dir=auto], h1, h2')]
        .filter(
          (text) =>
            !text.closest('[data-testid^=terminal-chip]') &&
            (text.getBoundingClientRect().right > innerWidth || text.scrollWidth > text.clientWidth + 1),
        )
        .map((text) => text.textContent),
    );

for (const [colorScheme, locale, width] of [
  ['dark', 'en', 390],
  ['light', 'ru', 320],
  ['light', 'en', 390],
  ['dark', 'az', 320],
]) {
  test.describe(`${colorScheme}, ${locale}, ${width} wide`, () => {
    test.use({ colorScheme, locale, viewport: { width, height: 1400 } });

    test('no screen has a serious accessibility fault or clipped text', async ({ open, page }) => {
      await blockNotifications(page);
      const app = await open(everyLook);
      await app.server.change('J2 1', { terminal: 'T2 North' });
      for (const number of ['J2 1', 'J2 7']) {
        await app.goTo(`/flight/${idOf(number)}`);
        await app.byId('follow-button').click();
      }
      for (const path of [...SCREENS(idOf('J2 1')), '/?terminal=T2', '/?terminal=T1', '/nowhere']) {
        await app.goTo(path);
        await expect(page.getByRole('main')).toBeVisible();
        if (path.includes('/flight/')) await expect(app.byId('map-route')).toBeVisible();
        await page.evaluate(AXE);
        const { violations } = await page.evaluate(() => window.axe.run());
        const serious = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
        expect(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].failureSummary} ${nodes[0].html.slice(0, 200)}`),
          path,
        ).toEqual([]);
        expect(await clippedText(page), path).toEqual([]);
      }
    });
  });
}
