import { expect, test } from 'vitest';
import { at, flight, ms, TOMORROW, YESTERDAY } from '../../testing/flights';
import { LANGUAGES } from '../language';
import { MINUTE } from '../time';
import {
  alsoText,
  dayName,
  dayTimeText,
  durationText,
  flightFacts,
  flightTitle,
  placeFacts,
  shareText,
  wasGateMark,
} from './phrases';
import { translatorFor } from './translator';

const en = translatorFor('en');

test.each([
  [at('07:25'), '07:25'],
  [at('00:00', TOMORROW), 'tomorrow 00:00'],
  [at('23:59', YESTERDAY), 'yesterday 23:59'],
  [at('07:25', '2025-06-03'), 'Tue 3 Jun 07:25'],
])('%s is "%s" all through the Baku day', (time, text) =>
  expect([dayTimeText(en, time, ms('00:00')), dayTimeText(en, time, ms('23:59'))]).toEqual([text, text]),
);

test('a day’s name', () =>
  expect(LANGUAGES.map((language) => dayName(translatorFor(language), at('07:25'), ms('20:30')))).toEqual([
    'today',
    'bu gün',
    'сегодня',
  ]));

test.each([
  [180, '3 h'],
  [80, '1 h 20 min'],
  [45, '45 min'],
  [59.5, '1 h'],
])('%s minutes are "%s"', (minutes, text) => expect(durationText(en, minutes * MINUTE)).toBe(text));

test('a changed gate is marked until the flight has left', () => {
  const mark = (fields) => wasGateMark(en, flight('J2 1', fields, { formerGate: '5' }));
  expect([mark({ gate: 7 }), mark({ gate: null }), mark({ gate: 7, status: 'departed' })]).toEqual([
    'was 5',
    null,
    null,
  ]);
});

test('the facts name the day, and the place stands apart from the time', () => {
  const late = flight('J2 1', { terminal: 'T1', gate: 4, revised: at('00:20', TOMORROW) });
  expect(placeFacts(en, late)).toEqual(['Terminal 1', 'Gate 4']);
  expect(flightFacts(en, late, ms('23:00'))).toEqual(['tomorrow 00:20 (Baku time)', 'Terminal 1', 'Gate 4']);
  expect(flightFacts(en, late, ms('00:05', TOMORROW))[0]).toBe('00:20 (Baku time)');
});

test('a city with no name is a dash', () =>
  expect(flightTitle(en, flight('J2 1', {}, { cityNames: { en: '', az: '', ru: '' } }))).toBe('J2 1 to —'));

test('code-shares are listed only where there are any', () =>
  expect([alsoText(en, flight('J2 1', { codeShares: ['TK 7701'] })), alsoText(en, flight('J2 1'))]).toEqual([
    'Also: TK 7701',
    null,
  ]));

test('shared text has flight, city, Baku time, terminal, gate, status and link, and says when it is demo data', () => {
  const shared = flight('J2 075', { terminal: 'T2 South', gate: 4, revised: at('14:40') }, { demo: true });
  expect(shareText(translatorFor('ru'), shared, at('10:00'), 'link').split('\n')).toEqual([
    'Демо-данные · J2 075 Баку – Стамбул',
    'Вс 1 июн, 14:40 (время Баку) · Терминал 2 Юг · Выход 4',
    'Задержан, по расписанию 14:00 (данные на 10:00)',
    'link',
  ]);
});

test('shared text dates each time of a flight that slips past midnight', () => {
  const shared = flight('J2 1', { scheduled: at('23:50'), revised: at('00:20', TOMORROW) });
  expect(shareText(en, shared, at('23:00'), 'link')).toContain(
    'Mon 2 Jun, 00:20 (Baku time) · Terminal not announced · Gate —\nDelayed, scheduled Sun 1 Jun, 23:50 (as of Sun 1 Jun, 23:00)',
  );
});
