import { LANGUAGE_NAMES } from '@gyd/domain/i18n/translation';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { type Language, LANGUAGES } from '@gyd/domain/language';
import type { FastifyInstance } from 'fastify';

const SECTIONS = ['device', 'server', 'activity', 'deleting', 'others', 'address'] as const;

const STYLE = `
:root { color-scheme: light dark; font: 1rem/1.5 system-ui, sans-serif }
body { max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 3rem; overflow-wrap: break-word }
nav { display: flex; flex-wrap: wrap; column-gap: 0.875rem }
a { padding: 0.625rem 0 }
a[aria-current] { color: inherit; font-weight: 600; text-decoration: none }
h1 { margin: 1rem 0 0; font-size: min(2rem, 6.5vw) }
h2 { margin: 2rem 0 0; font-size: 1.125rem }
p { margin: 0.5rem 0 0 }`;

const escaped = (text: string) => text.replace(/[&<>"]/g, (sign) => `&#${sign.charCodeAt(0)};`);

function privacyPage(language: Language, contact: string | undefined): string {
  const { t } = translatorFor(language);
  const section = (title: string, text: string) => `<h2>${escaped(title)}</h2>\n<p>${escaped(text)}</p>`;
  const link = (to: Language) =>
    `<a href="?lang=${to}" lang="${to}"${to === language ? ' aria-current="page"' : ''}>${LANGUAGE_NAMES[to]}</a>`;
  return `<!doctype html>
<html lang="${language}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escaped(`${t('privacy.title')} · ${t('app.name')}`)}</title>
<style>${STYLE}</style>
<nav>${LANGUAGES.map(link).join('')}</nav>
<main>
<h1>${escaped(t('privacy.title'))}</h1>
<p><b>${escaped(t('app.name'))}.</b> ${escaped(t('privacy.summary'))}</p>
${SECTIONS.map((name) => section(t(`privacy.${name}Title`), t(`privacy.${name}`))).join('\n')}
${contact ? section(t('privacy.contactTitle'), contact) : ''}
</main>
</html>
`;
}

const isLanguage = (code: unknown): code is Language => LANGUAGES.some((language) => language === code);

/** The page that the app stores ask for, in the language of `?lang=`, else the browser's, else English. */
export function privacyRoute(app: FastifyInstance, { privacyContact }: { privacyContact?: string }): void {
  app.get<{ Querystring: { lang?: unknown } }>('/privacy', ({ query, headers }, reply) => {
    // Browsers list their languages best first.
    const accepted = (headers['accept-language'] ?? '').split(',').map((range) => range.trim().split(/[-;]/)[0]);
    return reply
      .type('text/html; charset=utf-8')
      .header('vary', 'accept-language')
      .header('content-security-policy', "default-src 'none'; style-src 'unsafe-inline'; img-src 'self'")
      .send(privacyPage([query.lang, ...accepted].find(isLanguage) ?? 'en', privacyContact));
  });
}
