import { createRequire } from 'node:module';
import { resolve } from 'node:path';
import { expect } from '@playwright/test';
import { at, idOf, row, TOMORROW } from '../flights';
import { test } from './app';
import { longDay } from './longDay';

const glyphs = createRequire(resolve('frontend/index.ts'))(
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json',
);
const VIOLET = 'rgb(165, 138, 255)';
const board = [
  row('TK 333', { terminal: 'Терминал 1', codeShares: ['J2 6333'], gate: 'A5' }),
  row('J2 1', { terminal: 't-1', cityCode: 'DXB' }),
  row('J2 2', { terminal: 'T2 South', revised: at('15:00') }),
  row('J2 3', { terminal: 'T2 Şimal', cityCode: 'NAJ', status: 'cancelled' }),
  row('J2 4', { terminal: 'Terminal 2', cityCode: 'TBS' }),
  row('J2 5', { terminal: 'TBA', cityCode: 'LHR', gate: 'A1' }),
  row('J2 6', { terminal: 'T1', direction: 'arr' }),
  row('J2 7', { terminal: 'T3', scheduled: at('09:00', TOMORROW) }),
];
const chips = (page) => page.getByTestId(/^terminal-chip-/);
const isChosen = (chip) => expect(chip).toHaveAttribute('aria-selected', 'true');

test('1. every spelling is one terminal, and neither airline nor gate gives one', async ({ open, page }) => {
  const app = await open(board);
  await expect(chips(page)).toHaveText(['All6', 'T12', 'T23']);
  await expect(app.row('J2 3').getByTestId('terminal')).toHaveText('T2 North');
  await expect(app.row('J2 5').getByTestId('terminal')).toHaveText('—');
});

test('2. counts follow day, direction and search, and a code-share counts once', async ({ open, page }) => {
  const app = await open(board);
  await app.search('istanbul');
  await expect(chips(page)).toHaveText(['All2', 'T11', 'T21']);
  await app.search('');
  await app.tab('Arrivals').click();
  await expect(chips(page)).toHaveText(['All1', 'T11', 'T20']);
  await app.tab('Departures').click();
  await app.tab('Tomorrow').click();
  await expect(chips(page)).toHaveText(['All1', 'T10', 'T20', 'T31']);
});

test('2. many chips scroll sideways with the chosen one in view, and the row stays as the list scrolls', async ({
  open,
  page,
}) => {
  const others = ['VIP', 'T10', 'T3', 'T4', 'T5', 'T6'].map((terminal, index) => row(`TK ${index + 1}`, { terminal }));
  const app = await open([...longDay, ...others], { path: '/?terminal=vip' });
  await expect(chips(page)).toHaveText([/^All/, /^T1/, /^T2/, /^T3/, /^T4/, /^T5/, /^T6/, /^T10/, /^VIP/]);
  for (const code of ['VIP', 'all']) await expect(app.chip(code)).toBeInViewport({ ratio: 1 });
  await app.chip('all').click();
  await app.scrollBoardTo(3000);
  await expect(app.text('Baku · GYD')).not.toBeInViewport();
  await expect(app.chip('T1')).toBeInViewport({ ratio: 1 });
  expect(await app.rows.count()).toBeLessThan(40);
});

test('3. a terminal with halls offers them, with counts', async ({ open, page }) => {
  const app = await open(board);
  await app.chip('T2').click();
  await expect(chips(page)).toHaveText(['All6', 'T12', 'T23', 'North1', 'South1']);
  await app.chip('T2-South').click();
  await expect.poll(app.numbers).toEqual(['J2 2']);
  await app.button(/J2 4 to Tbilisi has no hall yet/).click();
  await expect(app.byId('boarding-pass')).toContainText('J2 4');
});

test('3. on a narrow phone, a linked hall is in view beside its terminal', async ({ open, page }) => {
  await page.setViewportSize({ width: 320, height: 640 });
  const app = await open([...board, row('J2 8', { terminal: 'VIP' })], { path: '/?terminal=T2 South' });
  for (const code of ['T2-South', 'T2']) await expect(app.chip(code)).toBeInViewport({ ratio: 0.95 });
});

test('4. the choice survives a day, a direction, a flight, a refresh and a restart, and one tap clears it', async ({
  open,
  page,
}) => {
  const app = await open(board);
  await app.tab('Tomorrow').click();
  await app.chip('T3').click();
  await app.row('J2 7').click();
  await app.back();
  await app.button('Refresh').click();
  await app.tab('Arrivals').click();
  await isChosen(app.chip('T3'));
  await page.reload();
  await isChosen(app.chip('T3'));
  await expect(app.chip('T3')).toHaveText('T30');
  await app.chip('all').click();
  await expect.poll(app.numbers).toEqual(['J2 6']);
});

test('4. a link opens the board filtered, or under All if no day has that terminal', async ({ open, page }) => {
  const app = await open(board, { path: '/?terminal=T3' });
  await isChosen(app.chip('T3'));
  await app.goTo('/?terminal=T2');
  await isChosen(app.chip('T2'));
  await app.chip('T1').click();
  await page.reload();
  await isChosen(app.chip('T1'));
  await app.goTo('/?terminal=T9');
  await expect(app.rows).toHaveCount(6);
  await expect(chips(page)).toHaveCount(3);
  await app.goTo(`/?day=${TOMORROW}&direction=dep&terminal=all`);
  await expect.poll(app.numbers).toEqual(['J2 7']);
});

test('5. the chosen terminal is summed up', async ({ open }) => {
  const app = await open(board, { path: '/?terminal=T2' });
  await expect(app.byId('terminal-summary')).toHaveText('Terminal 2 · 3 flights to come · 1 delayed · 1 cancelled');
});

test('6. matches in other terminals are announced and one tap away', async ({ open }) => {
  const app = await open(board, { path: '/?terminal=T2' });
  await app.search('tk333');
  await expect(app.text('Not in Terminal 2. 1 match in Terminal 1.')).toBeVisible();
  await app.button('Show Terminal 1').click();
  await expect.poll(app.numbers).toEqual(['TK 333']);
  await app.search('istanbul');
  await app.button(/1 match in Terminal 2/).click();
  await expect.poll(app.numbers).toEqual(['J2 2']);
});

test('6. flights with no terminal are named in a filtered view, and open with the filter kept', async ({ open }) => {
  const app = await open(board, { path: '/?terminal=T1' });
  await app.search('london');
  await app.button(/J2 5 to London has no terminal yet/).click();
  await expect(app.byId('boarding-pass')).toContainText('J2 5');
  await app.back();
  await isChosen(app.chip('T1'));
});

for (const query of ['t2', 'терминал 2']) {
  test(`6. typing "${query}" offers the chip`, async ({ open, page }) => {
    const app = await open(board);
    await app.search(query);
    await app.button('Show Terminal 2').click();
    await expect(page.getByTestId('board-search')).toHaveValue('');
    await expect.poll(app.numbers).toEqual(['J2 2', 'J2 3', 'J2 4']);
  });
}

test('7. a move alerts once, marks the row and pass even on a new phone, and leaves a note until it is over', async ({
  open,
  page,
}) => {
  const app = await open(board);
  await app.follow('TK 333');
  await expect.poll(app.server.registrations).toHaveLength(1);
  await app.server.change('TK 333', { terminal: 'T2 South', gate: '4', checkInDesk: '5–8' });
  await expect(page.getByTestId('alert')).toHaveText([/Moved from Terminal 1 to Terminal 2 South.*Gate 4 · Desk 5–8/]);
  await expect(app.byId('history')).toContainText('T1 → T2 South');

  await page.evaluate(() => localStorage.clear());
  await app.goTo('/?terminal=T1');
  await expect.poll(app.numbers).toEqual(['J2 1']);
  await app.button(/TK 333 moved to Terminal 2 South/).click();
  await expect(app.byId('boarding-pass')).toContainText('T2 Southwas T1');
  await app.back();
  await app.chip('T2').click();
  await expect(app.row('TK 333')).toContainText('was T1');
  await app.server.change('TK 333', { status: 'departed' });
  await app.button('Refresh').click();
  await expect(app.row('TK 333')).not.toContainText('was T1');
});

test('8. a followed flight has a ringing bell, or one line if the filter hides it', async ({ open }) => {
  const app = await open(board);
  await app.follow('J2 2');
  await app.back();
  await expect(app.row('J2 2').getByText(String.fromCodePoint(glyphs.notifications))).toHaveCSS('color', VIOLET);
  await app.chip('T1').click();
  await expect(app.byId('board-note').first()).toContainText('Your flight J2 2 is in Terminal 2 South');
  await app.chip('T2').click();
  await expect(app.text('Your flight')).toHaveCount(0);
});

test('9. the terminal is named wherever someone acts', async ({ open }) => {
  const app = await open(board, { path: `/flight/${idOf('J2 2')}` });
  await expect(app.byId('boarding-pass')).toContainText('T2 South');
  await expect(app.byId('advice')).toContainText(
    'Be at the airport by 13:00Terminal 2 South · 120 min before departure',
  );
  await app.byId('follow-button').click();
  await app.goTo(`/flight/${idOf('J2 6', 'arr')}`);
  await expect(app.byId('advice')).toContainText('Meet at Terminal 1');
  await app.byId('follow-button').click();
  await app.goTo('/follows');
  await expect(app.byId('followed-flight')).toHaveText([/T1/, /T2 South/]);
});

test('10. a chip is spoken in full, and filtering works offline with no request', async ({ open, page }) => {
  const app = await open(board);
  await app.untilCached();
  await app.goOffline();
  await expect(app.byId('freshness-banner')).toBeVisible();
  const requestsBefore = app.apiRequests().length;
  await app.chip('T2').click();
  await expect(page.getByRole('tab', { name: 'Terminal 2, 3 flights', selected: true })).toBeVisible();
  await app.search('tbilisi');
  await expect.poll(app.numbers).toEqual(['J2 4']);
  expect(app.apiRequests()).toHaveLength(requestsBefore);
});
