export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Azerbaijan keeps UTC+4 all year. */
const BAKU_OFFSET = 4 * HOUR;

/** Milliseconds since the epoch, or an ISO string. */
export type Instant = number | string;
/** A calendar date in Baku, `YYYY-MM-DD`. */
export type BakuDate = string;
export type Clock = () => number;

export const DAYS = ['yesterday', 'today', 'tomorrow'] as const;
export type Day = (typeof DAYS)[number];

export const toMs = (time: Instant): number => (typeof time === 'number' ? time : Date.parse(time));
/** The start of the minute, which is all that people are shown. */
export const toMinute = (time: Instant): number => Math.floor(toMs(time) / MINUTE) * MINUTE;
export const toIso = (time: Instant): string => new Date(time).toISOString().replace('.000Z', 'Z');

const wallClock = (time: Instant): string => new Date(toMs(time) + BAKU_OFFSET).toISOString();

export const bakuDate = (time: Instant): BakuDate => wallClock(time).slice(0, 10);
export const bakuClock = (time: Instant): string => wallClock(time).slice(11, 16);
export const bakuMidnight = (date: BakuDate): number => Date.parse(date) - BAKU_OFFSET;
export const addDays = (date: BakuDate, days: number): BakuDate => bakuDate(bakuMidnight(date) + days * DAY);
const daysBetween = (from: BakuDate, to: BakuDate): number => (Date.parse(to) - Date.parse(from)) / DAY;

export const dateOfDay = (day: Day, today: BakuDate): BakuDate => addDays(today, DAYS.indexOf(day) - 1);

/** Reads a day's name or a date; null when it is none of the board's three days. */
export const readDay = (text: string, today: BakuDate): Day | null =>
  DAYS.find((day) => day === text || dateOfDay(day, today) === text) ?? null;

export function isDate(text: string): boolean {
  const ms = /^\d{4}-\d\d-\d\d$/.test(text) ? Date.parse(text) : NaN;
  return !Number.isNaN(ms) && new Date(ms).toISOString().startsWith(text);
}

const TIME_TEXT =
  /^(2\d{3}-\d\d-\d\d)[T ]([01]?\d|2[0-3]):([0-5]\d)(?::([0-5]\d)(?:\.\d+)?)? ?(Z|([+-](?:0\d|1[0-4])):?([0-5]\d)?)?$/;

/** Reads an ISO 8601 time to the second. One with no offset is Baku time. */
export function parseTime(text: string): number | null {
  const parts = TIME_TEXT.exec(text.trim().toUpperCase());
  if (!parts) return null;
  const [, date = '', hour = '', minute, second = '00', zone, zoneHours, zoneMinutes = '00'] = parts;
  if (!isDate(date)) return null;
  const offset = zoneHours ? `${zoneHours}:${zoneMinutes}` : 'Z';
  return Date.parse(`${date}T${hour.padStart(2, '0')}:${minute}:${second}${offset}`) - (zone ? 0 : BAKU_OFFSET);
}

/** "+1" or "−1" for a time that falls on another Baku day than `base`, else "". */
export function dayShift(time: Instant, base: Instant): string {
  const days = daysBetween(bakuDate(base), bakuDate(time));
  if (days === 0) return '';
  return days > 0 ? `+${days}` : `−${-days}`;
}

/** "00:20 +1" */
export const shiftedClock = (time: Instant, base: Instant): string =>
  `${bakuClock(time)} ${dayShift(time, base)}`.trim();

/** The moment that a bare "HH:MM" means beside a scheduled time: up to 6 hours before it, else after it. */
export function timeNear(clock: string, scheduled: Instant): number | null {
  const sameDay = parseTime(`${bakuDate(scheduled)}T${clock}`);
  return sameDay && sameDay + Math.ceil((toMs(scheduled) - 6 * HOUR - sameDay) / DAY) * DAY;
}
