import { expect } from '@playwright/test';
import { FIRST_VISIT_KB, firstVisit } from '../firstVisit';
import { row } from '../flights';
import { startServer } from '../serverProcess';
import { test } from './app';

test('a first visit stays within its download budget', async ({ page, open: _cleansUp }) => {
  const server = await startServer({});
  expect(await firstVisit(page, server.url)).toBeLessThan(FIRST_VISIT_KB);
});

test('the trimmed fonts draw every letter and icon, and keep tabular digits', async ({ open, page }) => {
  const app = await open([row('J2 1', { gate: 'A5' })]);
  await app.follow('J2 1');
  await expect(app.byId('boarding-pass')).toBeVisible();
  await page.evaluate(() => {
    for (const weight of ['400Regular', '600SemiBold', '800ExtraBold']) {
      for (const textContent of ['ƏəİıĞğŞşÇçÖöÜü ЁёЪъЩщЫыЭэЮюЯя ŁódźȚãñßÅø →−–·°«»…’', '11:11', '08:40']) {
        const sample = Object.assign(document.createElement('span'), { textContent, className: 'sample' });
        sample.style.cssText = `position: fixed; font: 20px Inter_${weight}; font-variant-numeric: tabular-nums`;
        document.body.append(sample);
      }
    }
    return document.fonts.ready;
  });
  const widths = await page.locator('.sample').evaluateAll((samples) => samples.map((it) => it.offsetWidth));
  for (const first of [1, 4, 7]) expect(widths[first]).toBe(widths[first + 1]);

  // A glyph that our fonts lack is drawn in one of the system's.
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('DOM.enable');
  await devTools.send('CSS.enable');
  const { root } = await devTools.send('DOM.getDocument');
  const selector = '.sample, [dir][aria-hidden]';
  const fonts = new Set();
  for (const nodeId of (await devTools.send('DOM.querySelectorAll', { nodeId: root.nodeId, selector })).nodeIds) {
    for (const font of (await devTools.send('CSS.getPlatformFontsForNode', { nodeId })).fonts)
      fonts.add(font.isCustomFont ? font.familyName.split(' ')[0] : `${font.glyphCount} in ${font.familyName}`);
  }
  expect([...fonts].sort()).toEqual(['Inter', 'Ionicons']);
});
