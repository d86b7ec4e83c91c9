import { privacy } from '@gyd/domain/i18n/texts/privacy';
import { LANGUAGES } from '@gyd/domain/language';
import { expect, test } from 'vitest';
import { row } from '../../testing/flights';
import { startStandIn } from '../../testing/standIn';

test('the page holds the whole text in each language, and the contact as text', async () => {
  const server = await startStandIn([row('J2 1')], { env: { PRIVACY_CONTACT: 'Us <us@example.org>' } });
  for (const language of LANGUAGES) {
    const reply = await fetch(`${server.url}/privacy?lang=${language}`);
    const page = await reply.text();
    expect(reply.headers.get('content-type')).toBe('text/html; charset=utf-8');
    for (const text of Object.values(privacy[language].privacy)) expect(page).toContain(text);
    expect(page).toContain('Us &#60;us@example.org&#62;');
  }
});

test.each([
  ['?lang=az', 'ru', 'az'],
  ['', 'de-DE, ru-RU;q=0.9, en;q=0.8', 'ru'],
  ['?lang=<b>', 'az-Latn-AZ', 'az'],
  ['?lang=ru&lang=az', 'de', 'en'],
])('/privacy%s for a browser that takes %s is in %s', async (query, accepted, language) => {
  const server = await startStandIn([row('J2 1')]);
  const reply = await fetch(`${server.url}/privacy${query}`, { headers: { 'accept-language': accepted } });
  expect(await reply.text()).toContain(`<html lang="${language}">`);
});
