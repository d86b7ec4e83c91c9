import type { Flight } from '../flights/flight';
import { formerBuilding } from '../flights/advice';
import { outcomeOf, phaseOf, shownTime } from '../flights/phase';
import { type Building, buildingOf, type Hall, HALLS, type MaybeBuilding, terminalNumber } from '../flights/terminal';
import { bakuClock, bakuDate, type Instant, MINUTE, shiftedClock } from '../time';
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

/** "Wed 6 Jan" */
export function dateText({ t }: Translator, time: Instant): string {
  const date = new Date(bakuDate(time));
  return `${t('format.weekdays').split(',')[date.getUTCDay()]} ${date.getUTCDate()} ${t('format.months').split(',')[date.getUTCMonth()]}`;
}

/** "14:05", with its date when that is not today's, so that an old time never passes for a recent one. */
export const momentText = (words: Translator, time: Instant, now: number): string =>
  bakuDate(time) === bakuDate(now) ? bakuClock(time) : `${dateText(words, time)}, ${bakuClock(time)}`;

export const inBakuTime = ({ t }: Translator, text: string): string => t('app.labelled', { text });

export function durationText({ t }: Translator, ms: number): string {
  const total = Math.ceil(ms / MINUTE);
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return hours > 0 ? t('format.hours', { hours, minutes }) : t('format.minutes', { minutes });
}

export const distanceText = ({ t }: Translator, km: number): string =>
  t('format.km', { km: String(km).replace(/\B(?=(\d{3})+$)/g, t('format.thousands')) });

export const statusText = ({ t }: Translator, flight: Flight): string => t(`status.${phaseOf(flight)}`);

export const gateText = ({ t }: Translator, flight: Flight): string =>
  t('flight.gate', { gate: flight.gate ?? NO_VALUE });

export const deskText = ({ t }: Translator, flight: Flight): string =>
  t('flight.desk', { desk: flight.checkInDesk ?? NO_VALUE });

/** "J2 075 to Istanbul" */
export const flightTitle = ({ t, language }: Translator, flight: Flight): string =>
  t(flight.direction === 'dep' ? 'flight.to' : 'flight.from', {
    number: flight.number,
    city: flight.cityNames[language],
  });

export const withDemoLabel = ({ t }: Translator, { demo }: Flight, text: string): string =>
  demo ? `${t('app.demo')} · ${text}` : text;

/** When and where, as far as they are known. A flight that is called off has no place to go to. */
export function flightFacts(words: Translator, flight: Flight): string[] {
  const time = inBakuTime(words, shiftedClock(shownTime(flight), flight.scheduled));
  if (outcomeOf(flight) === 'calledOff') return [time];
  const departs = flight.direction === 'dep';
  return [
    time,
    buildingName(words, flight),
    ...(departs || flight.gate ? [gateText(words, flight)] : []),
    ...(departs && flight.checkInDesk ? [deskText(words, flight)] : []),
  ];
}

export const shareText = (words: Translator, flight: Flight, fetchedAt: string): string =>
  [
    withDemoLabel(words, flight, flightTitle(words, flight)),
    `${dateText(words, flight.scheduled)}, ${flightFacts(words, flight).join(' · ')}`,
    `${statusText(words, flight)} (${words.t('detail.asOf', { time: momentText(words, fetchedAt, Date.parse(flight.scheduled)) })})`,
  ].join('\n');
