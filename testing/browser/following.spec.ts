import { expect } from '@playwright/test';
import { at, idOf, row, TOMORROW } from '../flights';
import { test } from './app';

const followByLink = async (app, id) => {
  await app.goTo(`/flight/${id}`);
  await app.byId('follow-button').click();
};

test('My Flights is in order of time, survives a restart, and unfollows by swipe or button', async ({ open, page }) => {
  const app = await open([
    row('J2 1', { scheduled: at('23:50') }),
    row('J2 2', { scheduled: at('00:10', TOMORROW) }),
    row('J2 3', { scheduled: at('09:00'), status: 'departed' }),
  ]);
  for (const id of [idOf('J2 2', 'dep', TOMORROW), idOf('J2 3'), idOf('J2 1')]) await followByLink(app, id);
  await app.goTo('/follows');
  const followed = app.byId('followed-flight');
  await expect(followed).toHaveText([/J2 1/, /Mon 2 Jun.*J2 2/, /J2 3/]);

  const swipe = async (by) => {
    const { x, y } = await app.row('J2 2').boundingBox();
    await page.mouse.move(x + 280, y + 20);
    await page.mouse.down();
    await page.mouse.move(x + 280 - by, y + 20, { steps: 12 });
    await page.mouse.up();
  };
  await swipe(60);
  await expect(followed).toHaveCount(3);
  await swipe(220);
  await expect(followed).toHaveText([/J2 1/, /J2 3/]);
  await app.button('Undo').click();
  await expect(followed).toHaveCount(3);
  for (const number of ['J2 3', 'J2 2', 'J2 1']) await app.button(`Unfollow ${number}`).click();
  await expect(app.text('Follow a flight to get alerts.')).toBeVisible();
  await expect.poll(app.server.registrations).toEqual([]);
});

test('the 21st follow is refused with a clear message', async ({ open }) => {
  const rows = Array.from({ length: 21 }, (_, index) => row(`J2 ${index + 10}`));
  const app = await open(rows);
  for (const { number } of rows) {
    await app.search(number);
    await app.follow(number);
    await app.back();
  }
  await expect(app.text('You can follow up to 20 flights')).toBeVisible();
  await expect.poll(async () => (await app.server.registrations())[0].flightIds).toHaveLength(20);
});

test('an alert that is switched off refreshes the flight unseen; a cancellation shows anyway', async ({
  open,
  page,
}) => {
  const app = await open([row('J2 1', { gate: 'A5' })], { path: '/settings' });
  await page.getByRole('switch', { name: 'Gate changes' }).click();
  await followByLink(app, idOf('J2 1'));
  await expect.poll(app.server.registrations).toHaveLength(1);
  await app.server.change('J2 1', { gate: 'B2' });
  await expect(app.byId('gate-sign')).toHaveText('GATEB2');
  await app.server.change('J2 1', { status: 'cancelled' });
  await expect(page.getByTestId('alert')).toHaveText([/The flight is cancelled/]);
});

test('a followed flight and its history open offline', async ({ open }) => {
  const app = await open([row('J2 1', { gate: 'A5' })]);
  await app.follow('J2 1');
  await expect.poll(app.server.registrations).toHaveLength(1);
  await app.server.change('J2 1', { gate: 'B2' });
  await expect(app.byId('history-entry')).toHaveCount(1);
  await app.goOffline();
  await app.goTo('/follows');
  await app.byId('boarding-pass').click();
  await expect(app.byId('history-entry')).toHaveText([/A5 → B2/]);
  await expect(app.text('Offline – showing data from 10:00')).toBeVisible();
});

test('two tabs keep each other’s follows', async ({ open, context }) => {
  const app = await open([row('J2 1'), row('J2 2')]);
  await app.untilCached();
  const other = await context.newPage();
  await other.goto(`${app.server.url}/flight/${idOf('J2 2')}`);
  await other.getByTestId('follow-button').click();
  await expect(app.row('J2 2')).toHaveAccessibleName(/Following/);
  await app.follow('J2 1');
  await expect.poll(app.server.registrations).toMatchObject([{ flightIds: [idOf('J2 1'), idOf('J2 2')] }]);
});
