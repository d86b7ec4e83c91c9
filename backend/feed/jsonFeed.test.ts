import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { flightSchema } from '@gyd/domain/flights/flight';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { at, row } from '../../testing/flights';
import { scratchFolder } from '../../testing/scratch';
import { jsonFeedSource } from './jsonFeed';
import { newFlight } from './merge';
import { readRows } from './rows';

const clean = row('J2 075', {
  cityCode: 'ZZZ',
  cityName: 'Şuşa',
  codeShares: ['TK 8811'],
  terminal: 'T2',
  gate: '5',
  checkInDesk: null,
  status: 'checkin_open',
  position: { lat: 41.5, lon: 45, updatedAt: at('10:00') },
});
const cleanText = JSON.stringify({ flights: [clean] }, null, 2);

function read(bytes) {
  const path = join(scratchFolder(), 'feed.json');
  writeFileSync(path, bytes);
  return jsonFeedSource(path).read(new AbortController().signal);
}

test.each([
  ['with a byte-order mark and CRLF', `\uFEFF${cleanText.replaceAll('\n', '\r\n')}`],
  ['as PowerShell saves it', Buffer.from(`\uFEFF${cleanText}`, 'utf16le')],
  [
    'in other letter case, padding and types',
    JSON.stringify({
      Flights: [
        {
          Number: ' j2075 ',
          DIRECTION: 'DEP',
          Scheduled: '2025-06-01 14:00',
          city_code: 'zzz ',
          CityName: 'Şuşa'.normalize('NFD'),
          codeshares: 'tk8811',
          terminal: 2,
          gate: 5,
          checkInDesk: '-',
          revised: '',
          status: 'Check-In Open',
          position: { Lat: '41.5', Lon: '45', UpdatedAt: '2025-06-01T10:00' },
        },
      ],
    }),
  ],
])('a feed %s reads as a clean one does', async (_, bytes) => expect(await read(bytes)).toEqual(await read(cleanText)));

test('a feed in a legacy code page is refused by name, not misread', () =>
  expect(read(Buffer.from(cleanText.replace('Şuşa', 'Zürich'), 'latin1'))).rejects.toThrow('not UTF-8'));

test.each([
  [true, 'sample'],
  ['TRUE', 'sample'],
  [1, 'sample'],
  [false, 'live'],
  ['false', 'live'],
  [undefined, 'live'],
])('demo: %s is %s', async (demo, scope) =>
  expect((await read(JSON.stringify({ demo, flights: [clean] }))).scope).toBe(scope),
);

test('only a bad number, direction or scheduled time costs a row', () => {
  const { rows, skipped } = readRows([
    null,
    row('??'),
    row('J2 1', { scheduled: '01/06/2025 14:40' }),
    row('J2 2', { direction: 'up' }),
    row('J2 3', { gate: 'x'.repeat(101), revised: 'soon', actual: [], terminal: {}, status: true, cityCode: '$$' }),
  ]);
  expect(rows).toMatchObject([{ number: 'J2 3', gate: null, revised: null, terminal: null, status: 'unknown' }]);
  expect(skipped).toEqual([
    'row 1: it is not an object',
    'row 2: number is missing',
    'row 3: scheduled "01/06/2025 14:40" is not a time such as 2025-06-01T14:00:00+04:00',
    'row 4: direction "up" is not dep or arr',
  ]);
});

test.each([
  ['Final call', 'boarding'],
  ['LAST CALL', 'boarding'],
  ['Estimated', 'scheduled'],
  ['Estimated 14:20', 'scheduled'],
  ['At gate', 'scheduled', 'arrived'],
  ['Посадка', 'boarding', 'landed'],
  ['Отменен', 'cancelled'],
  ['Отменён', 'cancelled'],
  ['Задержан', 'delayed'],
  ['Ləğv edildi', 'cancelled'],
  ['LƏĞV EDİLDİ', 'cancelled'],
  ['gate_closed', 'gate_closed'],
])('the status %s is understood', (status, forDeparture, forArrival = forDeparture) =>
  expect(readRows(['dep', 'arr'].map((direction) => row('J2 1', { status, direction }))).rows).toMatchObject([
    { status: forDeparture },
    { status: forArrival },
  ]),
);

test('what our tables lack shows under the feed’s name, else the airport’s or its code', () => {
  const { rows, doubts } = readRows([
    row('AC 1', { cityCode: 'YUL', cityName: 'Montreal', airlineName: 'Air Canada', status: 'ASK' }),
    row('WS 1', { cityCode: 'SKD', position: { lat: 400 } }),
  ]);
  expect(rows).toMatchObject([
    { airlineName: 'Air Canada', cityNames: { ru: 'Montreal' }, cityPosition: { lat: expect.closeTo(45.5, 0) } },
    { airlineName: 'WS', cityNames: { en: 'Samarkand' }, position: null },
  ]);
  expect(doubts).toHaveLength(2);
});

test('past 50 rows with one number, the rest are skipped', () =>
  expect(readRows(Array(60).fill(row('J2 1'))).skipped).toHaveLength(10));

test('whatever a row holds, it is either skipped or a valid flight', () => {
  const spoiled = fc.dictionary(
    fc.constantFrom(...Object.keys(clean), 'revised', 'actual', 'airlineName'),
    fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })),
    { maxKeys: 3 },
  );
  fc.assert(
    fc.property(
      fc.oneof(
        spoiled.map((fields) => ({ ...clean, ...fields })),
        fc.jsonValue(),
      ),
      (raw) => {
        const { rows, skipped } = readRows([raw]);
        expect(rows.length + skipped.length).toBe(1);
        for (const it of rows)
          expect(flightSchema.parse(newFlight('id', it, false))).toEqual(newFlight('id', it, false));
      },
    ),
    { numRuns: 3000 },
  );
});
