import { expect } from '@playwright/test';
import { at, idOf, ms, row, TOMORROW } from '../flights';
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
  // A bell now lies where Undo was, and a tap on it this soon would count as half of a double tap.
  await page.clock.fastForward(1000);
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

const followAll = async (app, ids) => {
  for (const id of ids) await followByLink(app, id);
  await expect.poll(async () => (await app.server.registrations())[0]?.flightIds).toHaveLength(ids.length);
};

test('a double tap on Follow or Unfollow acts once', async ({ open }) => {
  const app = await open([row('J2 1'), row('J2 2'), row('J2 3')]);
  await followAll(app, [idOf('J2 1'), idOf('J2 2')]);
  await app.goTo(`/flight/${idOf('J2 3')}`);
  await app.byId('follow-button').dblclick({ delay: 40 });
  await app.goTo('/follows');
  const followed = app.byId('followed-flight');
  await expect(followed).toHaveCount(3);
  for (const number of ['J2 1', 'J2 2']) {
    await app.button(`Unfollow ${number}`).dblclick({ delay: 40 });
    await expect(app.text(`Unfollowed ${number}`)).toBeVisible();
    await expect(followed).toHaveCount(2);
    await app.button('Undo').dblclick({ delay: 40 });
    await expect(followed).toHaveCount(3);
  }
});

test('the pass goes to the flight that operates, with its advice, and keeps one that has just landed', async ({
  open,
}) => {
  const position = { lat: 41.67, lon: 44.95, updatedAt: at('23:30') };
  const app = await open(
    [
      row('J2 1', { scheduled: at('23:45'), status: 'cancelled' }),
      row('J2 2', { scheduled: at('23:55'), direction: 'arr', status: 'en_route', position }),
      row('J2 3', { scheduled: at('07:25', TOMORROW) }),
    ],
    { now: ms('23:30') },
  );
  await followAll(app, [idOf('J2 1'), idOf('J2 2', 'arr'), idOf('J2 3', 'dep', TOMORROW)]);
  await app.goTo('/follows');
  await expect(app.byId('followed-flight')).toHaveText([/J2 2.*448 km to go/, /J2 1/, /J2 3/]);
  await app.moveTo(ms('23:56'));
  await app.server.change('J2 2', { status: 'landed', actual: at('23:55') });
  await app.moveTo(ms('00:30', TOMORROW));
  await expect(app.byId('brief-advice')).toHaveText('Landed 23:55 yesterday');
  await app.moveTo(ms('00:45', TOMORROW));
  await expect(app.byId('brief-advice')).toHaveText('Be at the airport by 05:25');
});

test('each flight has one toast with all its news, and those that do not fit wait their turn', async ({
  open,
  page,
}) => {
  const numbers = ['J2 1', 'J2 2', 'J2 3', 'J2 4'];
  const app = await open(numbers.map((number) => row(number, { terminal: 'T1', gate: 'A5' })));
  await followAll(
    app,
    numbers.map((number) => idOf(number)),
  );
  const toasts = page.getByTestId('alert');
  // Five minutes later is a quiet alert.
  await app.server.change('J2 1', { revised: at('14:05') });
  await app.server.change('J2 1', { status: 'checkin_open' });
  await app.server.change('J2 1', { terminal: 'T2' });
  await expect(toasts).toHaveText([/14:05.*\sCheck-in is open\.\sMoved from Terminal 1 to Terminal 2\./]);
  await expect(toasts).not.toContainText('· Terminal 1');
  for (const number of numbers.slice(1)) await app.server.change(number, { gate: 'B2' });
  await expect(app.text('More flights with news: 1')).toBeVisible();
  await expect(toasts).toHaveText([/J2 1/, /J2 2/, /J2 3/]);
  await page.clock.fastForward(21_000);
  await expect(toasts).toHaveText([/J2 4.*A5 → B2/]);
});

test('a followed row’s bell is the ringing one of the Follow button, not a muted one', async ({ open }) => {
  const app = await open([row('J2 1'), row('J2 2')], { path: `/flight/${idOf('J2 1')}` });
  const [bell] = await app.byId('follow-button').textContent();
  await followAll(app, [idOf('J2 1'), idOf('J2 2')]);
  await app.goTo('/follows');
  await expect(app.button('Unfollow J2 2')).toHaveText(bell);
});
