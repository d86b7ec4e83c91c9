import { type AddressInfo, connect, createServer } from 'node:net';
import { pipeline } from 'node:stream';
import type { Page } from '@playwright/test';
import { atCleanUp } from './scratch';

export const FIRST_VISIT_KB = 650;

/**
 * Opens a page in a browser that has never seen it, and gives the kilobytes that the server sent until the offline
 * worker had all its files. They are counted on the wire, so headers and the worker's own requests are among them.
 */
export async function firstVisit(page: Page, url: string): Promise<number> {
  const address = new URL(url);
  const serverPort = Number(address.port);
  let bytes = 0;
  const relay = createServer((browser) => {
    const server = connect(serverPort, '127.0.0.1').on('data', ({ length }) => (bytes += length));
    pipeline(browser, server, browser, () => {});
  });
  await new Promise<void>((resolve) => relay.listen(0, '127.0.0.1', resolve));
  atCleanUp(() => relay.close());
  address.port = String((relay.address() as AddressInfo).port);
  await page.goto(address.href);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  return bytes / 1000;
}
