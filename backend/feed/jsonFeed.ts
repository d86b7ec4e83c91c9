import { toMs } from '@gyd/domain/time';
import { download } from '../core/download';
import { LIMITS } from '../core/limits';
import { messageOf } from '../core/log';
import { readRows } from './rows';
import type { Snapshot, Source } from './source';
import { fieldsOf, isRecord, readText, readTime } from './values';

/** Parsing takes many times a text's size where its values are tiny, so they are counted first. */
function refuseTooManyValues(text: string): void {
  const opener = /[[{,]/g;
  for (let values = 0; opener.test(text); values++)
    if (values > LIMITS.feedValues) throw new Error(`the feed holds over ${LIMITS.feedValues} values`);
}

function parseJson(text: string): unknown {
  if (text.trim() === '') throw new Error('the feed is empty');
  if (text.trimStart().startsWith('<')) throw new Error('the feed is an HTML page, not JSON');
  if (text.includes('\uFFFD')) throw new Error('the feed is not UTF-8 text; save it as UTF-8');
  refuseTooManyValues(text);
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new Error(`the feed is not valid JSON, or is cut short: ${messageOf(error).replace(/\s+/g, ' ')}`, {
      cause: error,
    });
  }
}

/** Anything but a plain no counts as demo: the safe mistake is to label real flights, not to pass off invented ones. */
const isMarkedDemo = (value: unknown) =>
  value === true || (value !== false && !/^(false|no|0)$/i.test(readText(value, 'demo') ?? 'no'));

export function parseJsonFeed(text: string): Snapshot {
  const feed = parseJson(text);
  const field = fieldsOf(isRecord(feed) ? feed : {});
  const flights = field('flights');
  if (!Array.isArray(flights)) throw new Error('the feed must be an object with a "flights" list');
  const generatedAt = readTime(field('generatedAt'), 'generatedAt');
  return {
    ...readRows(flights),
    scope: isMarkedDemo(field('demo')) ? 'sample' : 'live',
    generatedAt: generatedAt === null ? null : toMs(generatedAt),
  };
}

export const jsonFeedSource = (location: string): Source => ({
  name: 'json',
  read: async (signal) => parseJsonFeed(await download(location, signal)),
});
