import type { Flight } from '../flights/flight';
import { expectedTime, plannedTime } from '../flights/phase';
import { type Building, buildingOf, isMove } from '../flights/terminal';
import {
  buildingName,
  dayName,
  durationText,
  flightFacts,
  flightTitle,
  inBakuTime,
  NO_VALUE,
  placeFacts,
  withDemoLabel,
} from '../i18n/phrases';
import type { Translator } from '../i18n/translator';
import { bakuClock, bakuDate, toMinute, toMs } from '../time';
import type { AlertMessage } from './alert';
import type { Change, Told } from './told';

type TimeNews = Extract<Change, { kind: 'time' }>['news'];

/** "07:25 → 10:25 tomorrow". A day is named once, after the times that fall on it, and today only beside another. */
function timesText(words: Translator, from: string, to: string, now: number): string {
  const withDay = (time: string, isNamed: boolean) =>
    isNamed ? `${bakuClock(time)} ${dayName(words, time, now)}` : bakuClock(time);
  const [fromDate, toDate, today] = [from, to, now].map(bakuDate);
  const last = withDay(to, toDate !== today || fromDate !== today);
  return toMinute(from) === toMinute(to)
    ? last
    : `${withDay(from, fromDate !== toDate && fromDate !== today)} → ${last}`;
}

function timeHeadline(words: Translator, news: TimeNews, told: Told, flight: Flight, now: number): string {
  const to = expectedTime(flight);
  const from = news === 'moved' || news === 'onTime' ? told.time : to;
  const times = inBakuTime(words, timesText(words, from, to, now));
  if (news !== 'moved') return words.t(`alert.${news}`, { times });
  const shift = toMinute(to) - toMinute(from);
  const way = shift < 0 ? 'earlier' : toMs(to) > toMs(plannedTime(flight)) ? 'delayed' : 'later';
  return words.t(`alert.${way}`, { size: durationText(words, Math.abs(shift)), times });
}

function headlineOf(words: Translator, change: Change, told: Told, flight: Flight, now: number): string {
  const { t } = words;
  switch (change.kind) {
    case 'time':
      return timeHeadline(words, change.news, told, flight, now);
    case 'gate': {
      const to = flight.gate ?? NO_VALUE;
      return told.gate ? t('alert.gateChanged', { from: told.gate, to }) : t('alert.gateAssigned', { to });
    }
    case 'terminal': {
      const building = buildingOf(flight) as Building;
      const to = buildingName(words, building);
      return told.building && isMove(told.building, building)
        ? t('alert.terminalMoved', { from: buildingName(words, told.building), to })
        : t('alert.terminalAssigned', { to });
    }
    case 'destination': {
      // Two airports may share their city's name.
      const [name, code] = [flight.cityNames[words.language], flight.cityCode];
      const to = code && code !== name ? `${name} (${code})` : name;
      return t(flight.direction === 'dep' ? 'alert.destination' : 'alert.origin', { to });
    }
    default:
      return t(`alert.${change.kind}`);
  }
}

/** Each alert also states the time, terminal and gate, since a phone that was offline may get only the last. */
export function wordAlert(
  words: Translator,
  change: Change,
  told: Told,
  flight: Flight,
  now: number,
): Pick<AlertMessage, 'title' | 'body' | 'headline'> {
  const headline = headlineOf(words, change, told, flight, now);
  const facts = change.kind === 'time' ? placeFacts(words, flight) : flightFacts(words, flight, now);
  return {
    title: withDemoLabel(words, flight, flightTitle(words, flight)),
    body: `${headline} ${facts.join(' · ').replace(/^./, (first) => first.toUpperCase())}`,
    headline,
  };
}
