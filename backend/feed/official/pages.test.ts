import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, ms, TOMORROW } from '../../../testing/flights';
import { boardPage, flightPage } from '../../../testing/inventedSite';
import { readBoardPage, readLinkText } from './boardPage';
import { readFlightPage } from './flightPage';

const read = (cells, direction = 'dep', now = ms('10:00')) => readBoardPage(boardPage([cells]), direction, now).rows[0];

test.each([
  [
    '14:00|01 Jun|Moscow|SU 1855|Terminal 1|-',
    {
      number: 'SU 1855',
      cityCode: 'MOW',
      scheduled: at('14:00'),
      revised: null,
      terminal: 'T1',
      status: 'scheduled',
      airlineName: 'Aeroflot',
    },
  ],
  [
    '23:50|00:20|01 июн|Будапешт|W62500|T2 South|Задержан',
    { cityCode: 'BUD', revised: at('00:20', TOMORROW), terminal: 'T2', terminalHall: 'South', status: 'delayed' },
  ],
  [
    '09:00|09:12|1 Jun|ST&nbsp;PETERSBURG|J2-019|Терминал 2 Север|Вылетел',
    { cityCode: 'LED', actual: at('09:12'), revised: null, terminalHall: 'North', status: 'departed' },
  ],
  ['14:00|01 Jun|UFA|J2 8577|-|Отменён', { cityCode: 'UFA', terminal: null, status: 'cancelled' }],
  [
    '14:00|01 Jun|Nowhere &lt;b&gt;|6E 1804|Terminal 1|Что-то новое',
    { cityCode: '', cityNames: { en: 'Nowhere <b>' }, status: 'unknown' },
  ],
  ['14:00|01 Jun|Dubai|J2 10234|Terminal 1|Last call', { number: 'J2 10234', status: 'boarding' }],
  ...['<s>14:00</s>', '<del>14:00</del>', '<span style="text-decoration: line-through">14:00</span>'].flatMap((old) =>
    [`${old}|14:40`, `14:40|${old}`].map((times) => [
      `${times}|01 Jun|Dubai|FZ 710|Terminal 1|-`,
      { scheduled: at('14:00'), revised: at('14:40') },
    ]),
  ),
])('%s', (cells, expected) => expect(read(cells)).toMatchObject(expected));

test('Посадка is boarding for a departure and landing for an arrival', () =>
  expect(
    ['dep', 'arr'].map((direction) => read('14:00|01 Jun|Dubai|FZ 710|Terminal 1|Посадка', direction).status),
  ).toEqual(['boarding', 'landed']));

test('the year is inferred across New Year', () => {
  expect(read('00:30|01 Jan|Dubai|FZ 710|Terminal 1|-', 'dep', ms('23:00', '2025-12-31')).scheduled).toBe(
    at('00:30', '2026-01-01'),
  );
  expect(read('23:30|31 Dec|Dubai|FZ 710|Terminal 1|-', 'dep', ms('01:00', '2026-01-01')).scheduled).toBe(
    at('23:30', '2025-12-31'),
  );
});

test('a flight linked twice is one row, and an odd row is skipped with its text', () => {
  const link = '<a href="/x/?flight=7">14:00 01 Jun Dubai FZ 710 Terminal 1 -</a>';
  const page = readBoardPage(
    `${link}${link}<a href="/x/?flight=7">Details</a><a href="?flight=8">14:00 45 Jun Doha QR 1</a>`,
    'dep',
    ms('10:00'),
  );
  expect([page.rows.length, page.skipped]).toEqual([
    1,
    ['"14:00 45 Jun Doha QR 1": its date or time is not understood'],
  ]);
});

test.each(
  [
    ['<h1>Just a moment…</h1>', 'no link with ?flight='],
    [
      boardPage(['FZ 710|Dubai|14:00', 'QR 1|Doha|15:00', '14:00|01 Jun|Dubai|FZ 710']),
      '2 of the page’s 3 flights are not understood',
    ],
    ['<div>'.repeat(100_000), 'nested more than 256'],
  ].map(([html, cause]) => [cause, html]),
)('a page is refused: %s', (cause, html) => expect(() => readBoardPage(html, 'dep', ms('10:00'))).toThrow(cause));

test.each([
  ['<p>Gate: A5</p><p>Check-in desk: 21-24</p>', 'A5', '21-24'],
  ['<div><b>Выход</b><span>А5</span></div><div><b>Стойки регистрации</b><span>21, 22</span></div>', 'A5', '21, 22'],
  ['<dl><dt>Gate</dt><dd>B2</dd><dt>Check-in</dt><dd>13:10</dd></dl>', 'B2', null],
  ['<table><thead><tr><th>Gate</th><th>Desk</th></tr></thead><tr><td>B2</td><td>7</td></tr></table>', 'B2', '7'],
  ['<div><div>Gate</div><div>Desk</div><div>B2</div><div>7</div></div>', null, null],
  ['<p>Gate A1</p><p>Gate B2</p><p>Gate closes 20 minutes before</p><script>Desk 5</script>', null, null],
])('a flight’s page %s', (body, gate, checkInDesk) =>
  expect(readFlightPage(flightPage('J2 0075', body), 'J2 075')).toEqual({ gate, checkInDesk }),
);

test('another flight’s page is not taken', () =>
  expect(() => readFlightPage(flightPage('J2 751', '<p>Gate A5</p>'), 'J2 075')).toThrow('does not mention'));

test('any link text is a row or a reason, and a well-formed one keeps its parts', () => {
  const word = fc.oneof(
    fc.constantFrom('14:00', '99:99', '01', 'Jun', 'Moscow', 'J2', '075', 'T2', 'South', '-', 'Посадка'),
    fc.string({ maxLength: 6 }),
  );
  fc.assert(
    fc.property(
      fc.array(word, { maxLength: 12 }),
      (words) => void expect(['string', 'object']).toContain(typeof readLinkText(words.join(' '), 'dep', ms('10:00'))),
    ),
    { numRuns: 2000 },
  );
  const parts = fc.tuple(
    fc.constantFrom('Tel Aviv', 'NEW YORK', 'UFA', 'Шарм-эш-Шейх'),
    fc.stringMatching(/^(J2|6E|TK|W6) [1-9]\d{0,3}$/),
    fc.constantFrom('Terminal 1', 'T2 North', '-'),
    fc.constantFrom('-', 'В пути'),
  );
  fc.assert(
    fc.property(
      parts,
      ([city, number, terminal, status]) =>
        void expect(read(`14:00|01 Jun|${city}|${number}|${terminal}|${status}`, 'arr')).toMatchObject({
          number,
          cityCode: expect.stringMatching(/^[A-Z]{3}$/),
          status: status === '-' ? 'scheduled' : 'en_route',
        }),
    ),
  );
});
