import { expect, test } from 'vitest';
import { at, flight, ms, TOMORROW, YESTERDAY } from '../../testing/flights';
import { LANGUAGES } from '../language';
import { guidanceOf, moveText, progressText } from './guidance';
import { translatorFor } from './translator';

const en = translatorFor('en');
const guidance = (fields, known = {}, now = ms('10:00'), words = en) =>
  guidanceOf(words, flight('J2 1', fields, known), now, 120);

test.each([
  [{}, 'Be at the airport by 12:00'],
  [{ scheduled: at('07:25', TOMORROW) }, 'Be at the airport by 05:25 tomorrow'],
  [{ scheduled: at('01:00', TOMORROW) }, 'Be at the airport by 23:00 today'],
  [{ scheduled: at('23:40', YESTERDAY), revised: at('18:00') }, 'Be at the airport by 16:00 today'],
  [{ direction: 'arr', scheduled: at('23:50'), revised: at('00:20', TOMORROW) }, 'Expected at 00:20 tomorrow'],
  [{ direction: 'arr', scheduled: at('00:15'), actual: at('23:58', YESTERDAY) }, 'Landed 23:58 yesterday'],
  [{ status: 'cancelled' }, 'Contact the airline'],
  [{ direction: 'arr', status: 'diverted', actual: at('09:00') }, 'Contact the airline'],
  [{ status: 'gate_closed' }, undefined],
])('%j: %s', (fields, headline) => expect(guidance(fields)?.headline).toBe(headline));

test('a delay warns that check-in may close by the original time', () => {
  const caveats = [
    guidance({ revised: at('17:00') }),
    guidance({ scheduled: at('17:00') }, { firstScheduled: at('14:00') }, ms('12:30')),
    guidance({ revised: at('13:30') }),
    guidance({ status: 'delayed' }),
  ].map(({ caveat }) => caveat);
  expect(caveats).toEqual([
    'Check-in may still close by the original time, 14:00. To be safe, be there by 12:00.',
    'Check-in may still close by the original time, 14:00.',
    undefined,
    undefined,
  ]);
});

test.each(['dep', 'arr'])('a dropped flight (%s) gets an explanation, and no time to go by', (direction) => {
  const told = guidance({ direction }, { unconfirmedSince: at('09:40') });
  expect(told.caveat).toContain('has not listed this flight since 09:40,');
  expect(JSON.stringify(told)).not.toMatch(/12:00|14:00/);
});

test.each(LANGUAGES)('in %s a day left unsaid leaves no gap', (language) => {
  const words = translatorFor(language);
  const cases = [[{ revised: at('17:00') }], [{ direction: 'arr' }], [{}, { unconfirmedSince: at('09:40') }]];
  for (const [fields, known] of cases) {
    expect(JSON.stringify(guidance(fields, known, ms('10:00'), words))).not.toMatch(/ {2}| [,.")]|[("] |{{/);
  }
});

test.each([
  ['T1', at('05:30'), 'Moved to Terminal 1 at 05:30, a separate building'],
  ['T1', at('23:40', YESTERDAY), 'Moved to Terminal 1 at 23:40 yesterday, a separate building'],
  ['T1', null, 'Moved to Terminal 1, a separate building'],
  ['T2 North', at('05:30'), 'Moved to Terminal 2 North at 05:30'],
  [null, at('05:30'), null],
])('a move from T2 South to %s at %s', (terminal, movedAt, text) => {
  const moved = flight('J2 1', { terminal }, { movedFrom: { terminal: 'T2', terminalHall: 'South' }, movedAt });
  expect(moveText(en, moved, ms('10:00'))).toBe(text);
});

test.each([
  [{ position: { lat: 41.67, lon: 44.95, updatedAt: at('13:58') } }, '448 km to go'],
  [{}, 'Remaining distance: Not available'],
  [{ actual: at('13:55') }, 'Landed 13:55'],
  [{ status: 'landed' }, 'Landed'],
  [{ status: 'diverted', actual: at('13:55') }, 'Diverted'],
])('an arrival with %j: %s', (fields, text) =>
  expect(progressText(en, flight('J2 1', { direction: 'arr', ...fields }), ms('14:00'))).toBe(text),
);
