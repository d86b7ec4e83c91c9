import { MINUTE, toIso } from '@gyd/domain/time';
import { expect } from '@playwright/test';
import { at, ms, row } from '../flights';
import { test } from './app';
import { longDay } from './longDay';

const topRow = (page) =>
  page.evaluate(() => {
    const row = document
      .elementFromPoint(
        200,
        document.querySelector('[data-testid=terminal-chip-all]').getBoundingClientRect().bottom + 40,
      )
      ?.closest('[data-testid=flight-row]');
    return (
      row && {
        number: Number(/\d+(?= to)/.exec(row.firstElementChild.ariaLabel)),
        top: Math.round(row.getBoundingClientRect().top),
      }
    );
  });

async function scrolledTo(app, page, y) {
  await expect(app.rows.first()).toBeVisible();
  await app.scrollBoardTo(y);
  await expect.poll(async () => (await topRow(page))?.number).toBeGreaterThan(y / 150);
  return topRow(page);
}

test('a row in view that moves out leaves a line in its place', async ({ open, page }) => {
  const app = await open(longDay, { path: '/?terminal=T1' });
  await expect(app.byId('terminal-summary')).toBeVisible();
  await app.scrollBoardTo(3000);
  await expect.poll(async () => (await topRow(page))?.number).toBeGreaterThan(20);
  const before = await topRow(page);
  const moving = `J2 ${before.number + 4}`;
  const { y } = await app.row(moving).boundingBox();
  await app.server.change(moving, { terminal: 'T2' });
  await app.moveTo(ms('10:01'));
  const line = app.button(`${moving} moved to Terminal 2`);
  await expect(line).toBeInViewport({ ratio: 1 });
  expect((await line.boundingBox()).y - y).toBeLessThan(8);
  expect(await topRow(page)).toEqual(before);
});

test('another chip keeps the list at the same time of day', async ({ open, page }) => {
  const app = await open(longDay);
  const { number } = await scrolledTo(app, page, 8000);
  for (const [chip, expected] of [
    ['T1', number | 1],
    ['T2', number + (number % 2)],
    ['all', number],
  ]) {
    await app.chip(chip).click();
    await expect.poll(async () => (await topRow(page))?.number).toBe(expected);
  }
});

test('a refresh that adds or finishes rows above does not move the list', async ({ open, page }) => {
  const app = await open(longDay);
  const before = await scrolledTo(app, page, 3000);
  const justAbove = toIso(Date.parse(longDay[before.number - 1].scheduled) - MINUTE);
  await app.server.list([
    ...longDay.map((it, index) => (index < 1 ? { ...it, status: 'departed' } : it)),
    row('TK 1', { scheduled: at('10:12') }),
    row('TK 2', { scheduled: justAbove }),
  ]);
  await app.moveTo(ms('10:06'));
  await expect(app.chip('all')).toHaveText('All162');
  await expect.poll(() => topRow(page)).toEqual(before);
});

test('a visit to a flight or another tab keeps the list’s place, and draws no more rows', async ({ open, page }) => {
  const app = await open(longDay);
  const before = await scrolledTo(app, page, 3000);
  await app.row(`J2 ${before.number + 2}`).click();
  await expect(app.byId('map-route')).toBeVisible();
  expect(await page.getByTestId('flight-row').count()).toBeLessThan(40);
  await app.back();
  await app.tab('My Flights').click();
  await app.tab('Board').click();
  await expect.poll(() => topRow(page)).toEqual(before);
});

test('a flight opened while the list still scrolls leaves no gap to come back to', async ({ open, page }) => {
  const app = await open(longDay);
  const { number } = await scrolledTo(app, page, 3000);
  await app.row(`J2 ${number + 2}`).evaluate(async (row) => {
    row.closest('[data-testid=board-list]').scrollBy(0, 77);
    await new Promise(requestAnimationFrame);
    row.click();
  });
  await expect(app.byId('map-route')).toBeVisible();
  await page.clock.runFor(1000);
  await app.back();
  await page.clock.runFor(1000);
  await expect.poll(async () => (await topRow(page))?.number).toBeGreaterThanOrEqual(number);
});

test('passing through a short list does not lose the time of day', async ({ open, page }) => {
  const app = await open([
    ...longDay.map((it) => (it.terminal === 'T2' ? { ...it, terminal: 'T2 South' } : it)),
    row('TK 1', { terminal: 'T2 North', scheduled: at('10:30') }),
  ]);
  const before = await scrolledTo(app, page, 8000);
  for (const chip of ['T2', 'T2-North']) await app.chip(chip).click();
  await expect(app.row('TK 1')).toBeInViewport();
  await page.clock.runFor(1000);
  await app.chip('all').click();
  await expect.poll(() => topRow(page)).toEqual(before);
});

test('a row added above while a flight covers the board does not move the list', async ({ open, page }) => {
  const app = await open(longDay);
  const before = await scrolledTo(app, page, 3000);
  await app.row(`J2 ${before.number + 2}`).click();
  await app.server.list([...longDay, row('TK 1', { scheduled: at('10:12') })]);
  await app.moveTo(ms('10:01'));
  await app.back();
  await expect(app.chip('all')).toHaveText('All161');
  await expect.poll(() => topRow(page)).toEqual(before);
});

test('scrolling up through tall rows that were never drawn moves the list only as far as asked', async ({
  open,
  page,
}) => {
  const codeShares = ['TK 9001', 'QR 9001', 'LH 9001', 'BA 9001'];
  const app = await open(
    longDay.map((it, index) => ({ ...it, codeShares: codeShares.map((code) => code.replace('9001', 9000 + index)) })),
  );
  await scrolledTo(app, page, 8000);
  for (let step = 0; step < 4; step++) {
    // The first row that is drawn goes halfway down the screen, with the gap for the others in view above it.
    const number = await page.getByTestId('board-list').evaluate((list) => {
      const first = list.querySelector('[data-testid=flight-row]');
      list.scrollBy(0, first.getBoundingClientRect().top - 500);
      return Number(/\d+(?= to)/.exec(first.firstElementChild.ariaLabel));
    });
    await expect(app.row(`J2 ${number - 6}`)).toBeAttached();
    expect((await app.row(`J2 ${number}`).boundingBox()).y).toBeCloseTo(500, 0);
  }
});

test('after any scrolling, the Tab key and the document meet the rows in order', async ({ open, page }) => {
  const app = await open(longDay);
  await scrolledTo(app, page, 8000);
  await app.scrollBoardTo(7000);
  await expect.poll(async () => (await topRow(page))?.number).toBeLessThan(95);
  const numbers = (await app.numbers()).map((text) => Number(text.slice(3)));
  expect(numbers).toEqual(numbers.map((_, index) => numbers[0] + index));
  const { number } = await topRow(page);
  await app.row(`J2 ${number + 1}`).focus();
  for (let next = number + 2; next < number + 30; next++) {
    await page.keyboard.press('Tab');
    await expect(app.row(`J2 ${next}`)).toBeFocused();
  }
});

test('the bar that stays says the direction and day, and the Board tab returns to the top', async ({ open, page }) => {
  const app = await open(longDay);
  await expect(app.tab('Today')).toHaveText('TodaySun 1 Jun');
  await scrolledTo(app, page, 3000);
  await expect(app.byId('board-caption')).toHaveText('Departures · Today, Sun 1 Jun');
  await expect(app.byId('board-caption')).toBeInViewport({ ratio: 1 });
  await app.tab('Board').click();
  await expect(app.text('Baku · GYD')).toBeInViewport();
  await expect(app.row('J2 1')).toBeInViewport();
  await expect(app.byId('board-caption')).toHaveCount(0);
});

test('earlier flights fold again when the board or the search changes', async ({ open }) => {
  const app = await open([row('TK 1', { scheduled: at('08:00'), status: 'departed' }), row('J2 1')]);
  const detours = [
    () =>
      app
        .tab('Arrivals')
        .click()
        .then(() => app.tab('Departures').click()),
    () => app.search('dubai').then(() => app.search('')),
  ];
  for (const detour of detours) {
    await app.button('1 earlier flight').click();
    await expect.poll(app.numbers).toEqual(['TK 1', 'J2 1']);
    await detour();
    await expect.poll(app.numbers).toEqual(['J2 1']);
  }
});

test('a search set by another screen starts at the top', async ({ open, page }) => {
  const app = await open(longDay.map((it, index) => (index % 5 ? it : { ...it, status: 'cancelled' })));
  const { number } = await scrolledTo(app, page, 3000);
  await app.row(`J2 ${number - (number % 5) + 6}`).click();
  await app.button(/later flights/i).click();
  await expect(page.getByTestId('board-search')).toHaveValue('Istanbul');
  await expect(page.getByTestId('board-search')).toBeInViewport();
});
