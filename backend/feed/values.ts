import { remembered } from '@gyd/domain/remembered';
import { isBlank, latinCapitals } from '@gyd/domain/text';
import { parseTime, toIso } from '@gyd/domain/time';
import { LIMITS } from '../core/limits';

/** A value that cannot be used. */
export class BadValue extends Error {}

export const quote = (value: unknown): string =>
  typeof value === 'object' && value !== null ? 'a list or object' : JSON.stringify(String(value).slice(0, 40));

/** A feed repeats the same few values in every row and read. */
export const readOnce = <T>(read: (text: string) => T) => remembered(read, LIMITS.feedRows);

/** "Check-in Desk", "check_in_desk" and "checkInDesk" are one word. */
export const plainWord = readOnce((text) => text.toLowerCase().replace(/[\s_-]/g, ''));

export const isRecord = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Looks up an object's fields whatever their letter case. */
export function fieldsOf(record: Record<string, unknown>): (name: string) => unknown {
  const fields = new Map<string, unknown>();
  for (const key in record) fields.set(plainWord(key.slice(0, LIMITS.textLength)), record[key]);
  return (name) => fields.get(plainWord(name));
}

const tidy = readOnce((text) =>
  isBlank(text)
    ? null
    : text
        .replace(/\p{Cf}/gu, '')
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
        .normalize(),
);

export function readText(value: unknown, name: string): string | null {
  if (value === undefined || value === null) return null;
  if (typeof value !== 'string' && typeof value !== 'number')
    throw new BadValue(`${name} must be text, not ${quote(value)}`);
  const text = String(value).trim();
  if (text.length > LIMITS.textLength) throw new BadValue(`${name} is longer than ${LIMITS.textLength} characters`);
  return tidy(text);
}

const isoTime = readOnce((text) => {
  const time = parseTime(text);
  return time === null ? null : toIso(time);
});

/** "TBA" is not a blank here: it says that the time is open, where a blank says that it is the scheduled one. */
export function readTime(value: unknown, name: string): string | null {
  const text = typeof value === 'string' && /^\s*tb[acd]/i.test(value) ? value.trim() : readText(value, name);
  const time = text && isoTime(text);
  if (text && !time) throw new BadValue(`${name} ${quote(text)} is not a time such as 2025-06-01T14:00:00+04:00`);
  return time;
}

/** A gate or desk: "a5" and a Cyrillic "А5" are A5. */
export function readSign(value: unknown, name: string): string | null {
  const text = readText(value, name);
  if (text === null || /[^\p{L}\d ,/–-]/u.test(text)) return text;
  return /\p{L}{3}/u.test(text) ? text.toUpperCase() : latinCapitals(text);
}
