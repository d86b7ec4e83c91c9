import { expect } from '@playwright/test';
import { at, ms, row, TOMORROW, YESTERDAY } from '../flights';
import { AMBER, test } from './app';

const arrival = (number, fields) => row(number, { direction: 'arr', terminal: 'T1', ...fields });
const ARRIVALS = '/?direction=arr';

for (const [status, change] of [
  ['Landed', { status: 'landed', actual: at('00:20') }],
  ['Cancelled', { status: 'cancelled' }],
  ['Diverted', { status: 'diverted' }],
]) {
  test(`at 00:25 a search tells that yesterday’s late flight is ${status}, and dates tonight’s`, async ({ open }) => {
    const late = arrival('SU 1850', { cityCode: 'SVO', scheduled: at('22:50', YESTERDAY), revised: at('00:20') });
    const tonight = arrival('SU 1850', { cityCode: 'SVO', scheduled: at('22:50') });
    const app = await open([late, tonight], { now: ms('23:55', YESTERDAY), path: ARRIVALS });
    await app.untilCached();
    await app.moveTo(ms('00:22'));
    await app.server.list([{ ...late, ...change }, tonight]);
    await app.moveTo(ms('00:25'));
    await app.search('SU 1850');
    await expect(app.byId('board-note')).toHaveText([new RegExp(`from Moscow.*T1.*${status}`)]);
    await expect(app.text(/^(FROM YESTERDAY|TODAY),/)).toHaveText(['FROM YESTERDAY, SAT 31 MAY', 'TODAY, SUN 1 JUN']);
    await expect(app.rows).toHaveText([/22:50.*Scheduled/]);
    await app.byId('board-note').click();
    await expect(app.byId('boarding-pass')).toContainText(status);
  });
}

test('at 20:30 a search for this morning’s number leads to tomorrow’s flight in one tap', async ({ open }) => {
  const app = await open(
    [
      row('J2 8223', { scheduled: at('07:25'), status: 'departed' }),
      row('J2 8223', { scheduled: at('07:25', TOMORROW) }),
    ],
    { now: ms('20:30') },
  );
  await app.search('J2 8223');
  await app.button(/Next: tomorrow 07:25/).click();
  await expect(app.byId('boarding-pass')).toContainText('Mon 2 Jun');
});

test('an arrival’s number typed into Departures leads to Arrivals', async ({ open }) => {
  const app = await open([row('J2 1'), arrival('TK 332')]);
  await app.search('tk332');
  await expect(app.text('1 match in Arrivals.')).toBeVisible();
  await app.button('Show Arrivals').click();
  await expect.poll(app.numbers).toEqual(['TK 332']);
});

test('at 23:15 Arrivals ends with tomorrow’s first flight, and the terminal is kept', async ({ open }) => {
  const app = await open(
    [
      arrival('J2 1', { scheduled: at('23:40') }),
      arrival('J2 2', { scheduled: at('00:05', TOMORROW), terminal: 'T2' }),
      arrival('J2 3', { scheduled: at('00:10', TOMORROW) }),
    ],
    { now: ms('23:15'), path: `${ARRIVALS}&terminal=T1` },
  );
  await app.button(/Tomorrow from 00:10/).click();
  await expect(app.tab('Tomorrow')).toHaveAttribute('aria-selected', 'true');
  await expect.poll(app.numbers).toEqual(['J2 3']);
});

test('a flight that lands stays in view for 45 minutes', async ({ open }) => {
  const app = await open([arrival('J2 1', { scheduled: at('02:00') }), arrival('J2 2', { scheduled: at('05:00') })], {
    now: ms('02:00'),
    path: ARRIVALS,
  });
  await app.untilCached();
  await app.server.change('J2 1', { status: 'landed', actual: at('02:00') });
  await app.moveTo(ms('02:44'));
  await expect(app.row('J2 1')).toContainText('Landed');
  await app.moveTo(ms('02:46'));
  await expect.poll(app.numbers).toEqual(['J2 2']);
});

test('at 00:05 yesterday’s flights still to come are a group that obeys the chips and is kept fresh', async ({
  open,
}) => {
  const late = [
    ['03:00', 'T1'],
    ['00:30', 'T2'],
    ['02:00', 'T1'],
    ['01:30', 'T2'],
  ].map(([clock, terminal], index) =>
    row(`J2 ${index + 1}`, { scheduled: at(`23:${index}0`, YESTERDAY), revised: at(clock), terminal }),
  );
  const app = await open([...late, row('TK 1', { terminal: 'T1' })], { now: ms('00:05') });
  const group = app.byId('board-note');
  await expect(group).toHaveText([/^00:30.*T2/, /^01:30.*T2/, /^02:00.*T1/, /^03:00.*T1/]);
  await expect(group.last()).toBeInViewport({ ratio: 1 });
  await expect(group.first().getByTestId('time')).toHaveCSS('color', AMBER);
  await app.chip('T1').click();
  await expect(group).toHaveText([/^02:00/, /^03:00/]);
  await app.server.change('J2 1', { revised: at('01:00'), gate: 'B2' });
  await app.moveTo(ms('00:06'));
  await expect(group).toHaveText([/^01:00.*Gate B2/, /^02:00/]);
});

test('the direction is remembered within a day, and no longer', async ({ open, page }) => {
  const app = await open([row('J2 1'), arrival('TK 332')], { now: ms('23:50') });
  const chosen = page.getByRole('tab', { name: /^(Departures|Arrivals)$/, selected: true });
  await app.tab('Arrivals').click();
  await app.untilCached();
  await page.reload();
  await expect(chosen).toHaveText('Arrivals');
  await page.goto('about:blank');
  await app.moveTo(ms('00:10', TOMORROW));
  await app.goTo('/');
  await expect(chosen).toHaveText('Departures');
});
