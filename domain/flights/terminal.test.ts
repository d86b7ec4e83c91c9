import fc from 'fast-check';
import { expect, test } from 'vitest';
import { buildingCode, buildingInQuery, compareTerminals, foldTerminal } from './terminal';

const code = (text) => {
  const building = foldTerminal(text);
  return building && buildingCode(building);
};

test.each([
  '1',
  'T1',
  't-1',
  'Terminal 1',
  'Терминал 1',
  'Т1',
  ' TERMİNAL 01 ',
  'Терминал №1',
  '1-ci terminal',
  '1-й терминал',
  'Terminal I',
  '1 saylı terminal',
  '1.0',
  'T1 Pier B',
])('"%s" is T1', (text) => expect(foldTerminal(text)).toEqual({ terminal: 'T1', terminalHall: null }));

test.each([
  [
    'South',
    [
      'T2 South',
      'terminal 2 (south)',
      'South Terminal 2',
      'Т2 Юг',
      'Терминал 2, Южный зал',
      'T2 Cənub',
      'T2 CƏNUB',
      'Terminal 2 cenub zalı',
      'T2S',
      'Т2 Ҹәнуб',
    ],
  ],
  ['North', ['T2 North', 'T2-NORTH', 'Т2 Север', 'Северный терминал 2', 'T2 Şimal', 'T2 ŞİMAL', 'T2 shimal', '2N']],
  [null, ['Terminal 2', '2', 'т 2', '2,00', 'T2 Satellite']],
])('hall %s of T2', (terminalHall, spellings) => {
  for (const text of spellings) expect(foldTerminal(text), text).toEqual({ terminal: 'T2', terminalHall });
});

test.each(['', ' ', '-', '—', 'TBA', 'tbd', 'N/A', 'Terminal', 'Terminal TBA', 'Terminal -', null])(
  '"%s" is no terminal',
  (text) => expect(foldTerminal(text)).toBeNull(),
);

test('other terminals keep a name of their own, numbers in order and names last', () => {
  const names = ['VIP', 'T10', 'Terminal A', 't3', '2', 'вип', 'Терминал А', '2E'].map(code);
  expect([...new Set(names)].sort(compareTerminals)).toEqual(['T2', 'T2E', 'T3', 'T10', 'A', 'VIP']);
});

test('two terminals in one cell are neither of them', () => expect(code('T1 or T2')).toBe('1 OR 2'));

test('a search names a terminal only when it says so', () => {
  expect(buildingInQuery('t2')).toEqual({ terminal: 'T2', terminalHall: null });
  expect(buildingInQuery('терминал 2 юг')).toEqual({ terminal: 'T2', terminalHall: 'South' });
  expect(buildingInQuery('2')).toBeNull();
});

test('folding twice equals folding once', () => {
  const words = fc.constantFrom(
    'T',
    't',
    'Т',
    'terminal',
    'терминал',
    '1',
    '02',
    '10',
    'south',
    'Şimal',
    'юг',
    'VIP',
    'A',
    'в',
    'с',
    'S',
    'n',
    'hall',
    '-',
    'II',
    'ci',
    'tba',
    '.0',
    'Satellite',
  );
  const spellings = fc
    .tuple(fc.array(words, { maxLength: 4 }), fc.constantFrom(' ', '', '-'))
    .map(([parts, gap]) => parts.join(gap));
  fc.assert(
    fc.property(
      fc.oneof(spellings, spellings, fc.string(), fc.string({ unit: 'binary' })),
      (text) => void expect(foldTerminal(code(text))).toEqual(foldTerminal(text)),
    ),
    { numRuns: 20_000 },
  );
});
