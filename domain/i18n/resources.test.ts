import { expect, test } from 'vitest';
import { flight } from '../../testing/flights';
import { capitals, LANGUAGES, pickLanguage } from '../language';
import { distanceText, flightTitle } from './phrases';
import { textsIn } from './resources';
import { translatorFor } from './translator';

const entries = (resource) =>
  Object.entries(resource).flatMap(([group, texts]) =>
    Object.entries(texts).map(([key, text]) => [`${group}.${key}`, text]),
  );
const placeholders = (text) => (text.match(/{{\w+}}/g) ?? []).sort();

test.each(LANGUAGES)('%s has every key, placeholder and plural form', (language) => {
  const forms = new Intl.PluralRules(language).resolvedOptions().pluralCategories;
  const expected = entries(textsIn('en'))
    .filter(([key]) => !key.endsWith('_one'))
    .flatMap(([key, text]) =>
      (key.endsWith('_other') ? forms.map((form) => key.replace(/other$/, form)) : [key]).map((it) => [
        it,
        placeholders(text),
      ]),
    );
  expect(Object.fromEntries(entries(textsIn(language)).map(([key, text]) => [key, placeholders(text)]))).toEqual(
    Object.fromEntries(expected),
  );
});

test('Russian counts', () => {
  expect([1, 3, 11, 21].map((count) => translatorFor('ru').t('terminal.flights', { count }))).toEqual([
    '1 рейс',
    '3 рейса',
    '11 рейсов',
    '21 рейс',
  ]);
});

test('the device’s language if we speak it, else English', () => {
  expect([pickLanguage(['de', 'az', 'ru']), pickLanguage(['de', null])]).toEqual(['az', 'en']);
});

test('Azerbaijani capitals keep their dots', () => expect(capitals('gediş', 'az')).toBe('GEDİŞ'));

test('thousands are grouped', () => expect(distanceText(translatorFor('en'), 2140)).toBe('2,140 km'));

test('a feed’s text is never read as a template', () => {
  const cityName = '{{number}} $t(app.name) <b>$&</b>';
  expect(flightTitle(translatorFor('en'), flight('J2 1', { cityCode: 'XXX', cityName }))).toBe(`J2 1 to ${cityName}`);
});
