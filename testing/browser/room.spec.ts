import { expect } from '@playwright/test';
import { ms, row } from '../flights';
import { test } from './app';

const AFTERNOON = { env: { FEED: 'demo' }, now: ms('14:32') };
const tabBarTop = async (page) => (await page.getByRole('navigation').boundingBox()).y;

async function wholeRows(app, page) {
  const boxes = await app.rows.evaluateAll((rows) => rows.map((it) => it.getBoundingClientRect().bottom));
  const limit = await tabBarTop(page);
  return boxes.filter((bottom) => bottom <= limit).length;
}

for (const [screen, width, height, locale, all, filtered] of [
  ['a usual phone', 390, 844, 'en', 5, 4],
  ['a usual phone in Russian', 390, 844, 'ru', 5, 4],
  ['a small phone in Russian', 320, 568, 'ru', 2, 2],
  ['a small phone in Azerbaijani', 320, 568, 'az', 2, 2],
  ['a usual phone zoomed to 150%', 260, 563, 'en', 2, 2],
]) {
  test.describe(screen, () => {
    test.use({ viewport: { width, height }, locale });

    test(`opens on ${all} whole rows, and ${filtered} when filtered`, async ({ open, page }) => {
      const app = await open([], AFTERNOON);
      await expect.poll(() => wholeRows(app, page)).toBeGreaterThanOrEqual(all);
      for (const chip of ['T1', 'T2', 'T2-North', 'T2-South']) {
        await app.chip(chip).dispatchEvent('click');
        await expect(app.chip(chip)).toHaveAttribute('aria-selected', 'true');
        await expect(app.chip(chip)).toBeInViewport({ ratio: 0.99 });
        // Terminal 2 North has only three flights left.
        if (chip !== 'T2-North') expect(await wholeRows(app, page), chip).toBeGreaterThanOrEqual(filtered);
      }
      await page.reload();
      await expect(app.chip('T2-South')).toBeInViewport({ ratio: 0.99 });

      await app.search('tk333');
      const button = await app.byId('empty-state').getByRole('button').boundingBox();
      expect(button.y + button.height).toBeLessThan(await tabBarTop(page));
    });
  });
}

test('no flight number wraps, and no row shows below the tab bar', async ({ open, page }) => {
  await page.setViewportSize({ width: 320, height: 700 });
  const shared = (index) => ['TK', 'QR', 'LH'].map((airline) => `${airline} ${10 ** (index % 4) + index}`);
  const rows = Array.from({ length: 12 }, (_, index) =>
    row(`J2 ${index + 1}`, { airlineName: `Air ${'m'.repeat(index)}`, codeShares: shared(index) }),
  );
  const app = await open(rows);
  await expect(app.rows).toHaveCount(12);
  const linesOfEachNumber = await app.text(/Also:/).evaluateAll((lines) =>
    lines.flatMap(({ firstChild: text }) =>
      [...text.data.matchAll(/\b[A-Z][A-Z\d]\s\d+/g)].map(({ index, 0: number }) => {
        const range = new Range();
        range.setStart(text, index);
        range.setEnd(text, index + number.length);
        return range.getClientRects().length;
      }),
    ),
  );
  expect(linesOfEachNumber).toEqual(Array(48).fill(1));
  await expect(page.getByRole('navigation')).toHaveCSS('background-color', 'rgb(15, 17, 21)');
  expect(await page.evaluate(() => document.elementFromPoint(160, innerHeight - 1).role)).toBe('navigation');
});
