import { HOUR, MINUTE } from '@gyd/domain/time';
import type { Condition } from '@gyd/domain/weather';
import { CloudQuantity, Descriptive, type IMetar, Intensity, parseMetar, Phenomenon } from 'metar-taf-parser';

export interface Report {
  observedAt: number;
  tempC: number;
  /** Its groups up to the temperature, from which `conditionOf` reads the sky. */
  groups: string;
}

const { SNOW, SNOW_GRAINS, ICE_PELLETS, ICE_CRYSTALS, RAIN, DRIZZLE, HAIL, SMALL_HAIL, UNKNOW_PRECIPITATION } =
  Phenomenon;
const { FOG, MIST, HAZE, SMOKE, WIDESPREAD_DUST, SAND, DUSTSTORM, SANDSTORM } = Phenomenon;

/** The most telling first. */
const BY_PHENOMENON: [Condition, Phenomenon[]][] = [
  ['snow', [SNOW, SNOW_GRAINS, ICE_PELLETS, ICE_CRYSTALS]],
  ['rain', [RAIN, DRIZZLE, HAIL, SMALL_HAIL, UNKNOW_PRECIPITATION]],
  ['dust', [WIDESPREAD_DUST, SAND, DUSTSTORM, SANDSTORM]],
  ['smoke', [SMOKE]],
  ['fog', [FOG, MIST, HAZE]],
];

function skyOf(metar: IMetar): Condition {
  const here = metar.weatherConditions.filter(({ intensity }) => intensity !== Intensity.IN_VICINITY);
  if (
    here.some(
      ({ descriptive, phenomenons }) =>
        descriptive === Descriptive.THUNDERSTORM || phenomenons.includes(Phenomenon.THUNDERSTORM),
    )
  )
    return 'thunderstorm';
  const seen = here.flatMap(({ phenomenons }) => phenomenons);
  const named = BY_PHENOMENON.find(([, phenomena]) => phenomena.some((phenomenon) => seen.includes(phenomenon)));
  if (named) return named[0];
  const covers = (...amounts: CloudQuantity[]) => metar.clouds.some(({ quantity }) => amounts.includes(quantity));
  if (covers(CloudQuantity.BKN, CloudQuantity.OVC) || metar.verticalVisibility !== undefined) return 'cloudy';
  if (covers(CloudQuantity.FEW, CloudQuantity.SCT)) return 'partly_cloudy';
  return /\b(CAVOK|SKC|CLR|NSC|NCD)\b/.test(metar.message) ? 'clear' : 'unknown';
}

/** Worked out for one report at a time: a feed of the whole world has thousands that nobody asks for. */
export function conditionOf({ groups }: Report): Condition {
  try {
    return skyOf(parseMetar(groups));
  } catch {
    return 'unknown';
  }
}

/** A report gives a day of the month and no month: it is the latest such day that is not in the future. */
function momentOf(day: number, time: number, now: number): number {
  const today = new Date(now);
  const candidates = [1, 0, -1, -2].map(
    (months) => new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + months, day) + time),
  );
  return candidates.find((date) => date.getUTCDate() === day && date.getTime() <= now + 30 * MINUTE)?.getTime() ?? 0;
}

/**
 * A station and a time, then groups over any number of lines up to the temperature, whose dew point may be missing.
 * What follows that is pressure, forecast and remarks.
 */
const REPORT =
  /\b(([A-Z][A-Z\d]{3})\s+(\d\d)(\d\d)(\d\d)Z(?:\s+(?!NIL\b|RMK\b|\d{6}Z)[^\s=]+){0,30}?)\s+(M?\d\d)\/(?:M?\d\d|\/\/|XX)?(?![\w/])/g;

/** The latest report of each station in the text. One with no temperature is left out. */
export function latestReports(text: string, now: number): Map<string, Report> {
  const latest = new Map<string, Report>();
  for (const [, groups = '', station = '', day, hour, minute, degrees = ''] of text.toUpperCase().matchAll(REPORT)) {
    const observedAt = momentOf(Number(day), Number(hour) * HOUR + Number(minute) * MINUTE, now);
    if (observedAt < (latest.get(station)?.observedAt ?? 0)) continue;
    // Adding 0 turns the −0 of "M00" into 0.
    const tempC = Number(degrees.replace('M', '-')) + 0;
    latest.set(station, { observedAt, tempC, groups: groups.split(/\s+/).join(' ') });
  }
  return latest;
}
