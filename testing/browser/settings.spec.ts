import { expect } from '@playwright/test';
import { row } from '../flights';
import { test } from './app';

test('a switch turns by a tap on it, a tap on its row, and the keyboard', async ({ open, page }) => {
  const app = await open([], { path: '/settings' });
  const gate = page.getByRole('switch', { name: 'Gate changes' });
  await gate.click();
  await expect(gate).not.toBeChecked();
  await app.text('Gate changes').click();
  await expect(gate).toBeChecked();
  await gate.press('Space');
  await expect(gate).not.toBeChecked();
  await page.keyboard.press('Tab');
  await expect(page.getByRole('switch', { name: 'Check-in opens' })).toBeFocused();
});

test('Settings opens the privacy page in the app’s language', async ({ open, page }) => {
  await open([row('J2 1')], { path: '/settings' });
  await page.getByRole('radio', { name: 'Русский' }).click();
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  const opening = page.context().waitForEvent('page');
  await page.getByRole('link', { name: 'Открыть политику конфиденциальности' }).click();
  const privacy = await opening;
  await expect(privacy).toHaveURL(/\/privacy\?lang=ru$/);
  await expect(privacy.getByRole('heading', { level: 1 })).toContainText(/конфиденциальност/i);
});
