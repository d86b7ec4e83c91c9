import type { Flight } from '../flights/flight';
import { formerBuilding, formerGate, lateBy, remainingKm } from '../flights/advice';
import { outcomeOf, phaseOf, plannedTime, shownTime } from '../flights/phase';
import { type Building, buildingOf, type Hall, HALLS, type MaybeBuilding, terminalNumber } from '../flights/terminal';
import { bakuClock, bakuDate, type Instant, MINUTE, readDay, toMs } from '../time';
import type { Translator } from './translator';

export const NO_VALUE = '—';

export const hallName = ({ t }: Translator, hall: string): string =>
  HALLS.includes(hall as Hall) ? t(`terminal.${hall as Hall}`) : hall;

const withHall = (words: Translator, name: string, hall: string | null) =>
  hall ? `${name} ${hallName(words, hall)}` : name;

/** "T2 South" */
export const buildingTag = (words: Translator, { terminal, terminalHall }: MaybeBuilding): string =>
  withHall(words, terminal ?? NO_VALUE, terminalHall);

/** "Terminal 2 South" */
export function buildingName(words: Translator, place: MaybeBuilding): string {
  const building: Building | null = buildingOf(place);
  if (!building) return words.t('terminal.none');
  const name = words.t('terminal.named', { name: terminalNumber(building.terminal) ?? building.terminal });
  return withHall(words, name, building.terminalHall);
}

/** "was T1", while that matters. */
export function wasMark(words: Translator, flight: Flight): string | null {
  const former = formerBuilding(flight);
  return former && words.t('terminal.was', { name: buildingTag(words, former) });
}

/** "was 5", while that matters. */
export function wasGateMark({ t }: Translator, flight: Flight): string | null {
  const former = formerGate(flight);
  return former && t('flight.wasGate', { gate: former });
}

/** "Wed 6 Jan" */
export function dateText({ t }: Translator, time: Instant): string {
  const date = new Date(bakuDate(time));
  return `${t('format.weekdays').split(',')[date.getUTCDay()]} ${date.getUTCDate()} ${t('format.months').split(',')[date.getUTCMonth()]}`;
}

/** "yesterday", "today" or "tomorrow", and the date of any other day. */
export function dayName(words: Translator, time: Instant, now: number): string {
  const day = readDay(bakuDate(time), bakuDate(now));
  return day ? words.t(`format.${day}`) : dateText(words, time);
}

/** "07:25" today, else "tomorrow 07:25" or "Fri 8 Jan 07:25", so that no time passes for another day's. */
export const dayTimeText = (words: Translator, time: Instant, now: number): string =>
  bakuDate(time) === bakuDate(now) ? bakuClock(time) : `${dayName(words, time, now)} ${bakuClock(time)}`;

/** Like `dayTimeText`, but with a date: for text that may still be read after midnight. */
export const momentText = (words: Translator, time: Instant, now: number): string =>
  bakuDate(time) === bakuDate(now) ? bakuClock(time) : `${dateText(words, time)}, ${bakuClock(time)}`;

export const inBakuTime = ({ t }: Translator, text: string): string => t('app.labelled', { text });

/** "3 h", "1 h 20 min" or "45 min" */
export function durationText({ t }: Translator, ms: number): string {
  const total = Math.ceil(ms / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  const [hoursText, minutesText] = [t('format.hours', { hours }), t('format.minutes', { minutes })];
  return hours === 0 ? minutesText : minutes === 0 ? hoursText : `${hoursText} ${minutesText}`;
}

export const distanceText = ({ t }: Translator, km: number): string =>
  t('format.km', { km: String(km).replace(/\B(?=(\d{3})+$)/g, t('format.thousands')) });

/** "2,140 km to go", while an arrival's position is known. */
export function toGoText(words: Translator, flight: Flight, now: number): string | null {
  const km = remainingKm(flight, now);
  return km === null ? null : words.t('flight.toGo', { distance: distanceText(words, km) });
}

/** "Also: TK 7701, QR 5512" */
export const alsoText = ({ t }: Translator, { codeShares }: Flight): string | null =>
  codeShares.length > 0 ? t('flight.also', { numbers: codeShares.join(', ') }) : null;

export const statusText = ({ t }: Translator, flight: Flight): string => t(`status.${phaseOf(flight)}`);

export const gateText = ({ t }: Translator, flight: Flight): string =>
  t('flight.gate', { gate: flight.gate ?? NO_VALUE });

export const deskText = ({ t }: Translator, flight: Flight): string =>
  t('flight.desk', { desk: flight.checkInDesk ?? NO_VALUE });

/** A dash stands for a city that the source did not name readably. */
export const cityText = ({ language }: Translator, flight: Flight): string => flight.cityNames[language] || NO_VALUE;

/** "J2 075 to Istanbul" */
export const flightTitle = (words: Translator, flight: Flight): string =>
  words.t(flight.direction === 'dep' ? 'flight.to' : 'flight.from', {
    number: flight.number,
    city: cityText(words, flight),
  });

export const withDemoLabel = ({ t }: Translator, { demo }: Flight, text: string): string =>
  demo ? `${t('app.demo')} · ${text}` : text;

/** Terminal, gate and desk, as far as they are known. A flight that is called off has no place to go to. */
export function placeFacts(words: Translator, flight: Flight): string[] {
  if (outcomeOf(flight) === 'calledOff') return [];
  const departs = flight.direction === 'dep';
  return [
    buildingName(words, flight),
    ...(departs || flight.gate ? [gateText(words, flight)] : []),
    ...(departs && flight.checkInDesk ? [deskText(words, flight)] : []),
  ];
}

/** When and where. */
export function flightFacts(words: Translator, flight: Flight, now: number): string[] {
  return [inBakuTime(words, dayTimeText(words, shownTime(flight), now)), ...placeFacts(words, flight)];
}

/** It is read later and elsewhere, so it gives dates rather than "today". */
export function shareText(words: Translator, flight: Flight, fetchedAt: string, link: string): string {
  const { t } = words;
  const time = toMs(shownTime(flight));
  const planned = lateBy(flight) && t('flight.scheduledAt', { time: momentText(words, plannedTime(flight), time) });
  const status = [statusText(words, flight), planned].filter(Boolean).join(', ');
  return [
    withDemoLabel(words, flight, flightTitle(words, flight)),
    `${dateText(words, time)}, ${flightFacts(words, flight, time).join(' · ')}`,
    `${status} (${t('detail.asOf', { time: momentText(words, fetchedAt, time) })})`,
    link,
  ].join('\n');
}
