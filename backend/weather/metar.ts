import { HOUR, MINUTE } from '@gyd/domain/time';
import type { Condition } from '@gyd/domain/weather';
import { CloudQuantity, Descriptive, type IMetar, Intensity, parseMetar, Phenomenon } from 'metar-taf-parser';

export interface Report {
  tempC: number;
  condition: Condition;
  observedAt: number;
}

const { SNOW, SNOW_GRAINS, ICE_PELLETS, ICE_CRYSTALS, RAIN, DRIZZLE, HAIL, SMALL_HAIL, UNKNOW_PRECIPITATION } =
  Phenomenon;
const { FOG, MIST, HAZE, SMOKE, WIDESPREAD_DUST, SAND, DUSTSTORM, SANDSTORM } = Phenomenon;

/** The most telling first. */
const BY_PHENOMENON: [Condition, Phenomenon[]][] = [
  ['snow', [SNOW, SNOW_GRAINS, ICE_PELLETS, ICE_CRYSTALS]],
  ['rain', [RAIN, DRIZZLE, HAIL, SMALL_HAIL, UNKNOW_PRECIPITATION]],
  ['dust', [WIDESPREAD_DUST, SAND, DUSTSTORM, SANDSTORM]],
  ['fog', [FOG, MIST, HAZE, SMOKE]],
];

function conditionOf(metar: IMetar): Condition {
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

/** A report gives a day of the month and no month: it is the latest such day that is not in the future. */
function observedAt(day: number, time: number, now: number): number {
  const today = new Date(now);
  const candidates = [1, 0, -1, -2].map(
    (months) => new Date(Date.UTC(today.getUTCFullYear(), today.getUTCMonth() + months, day) + time),
  );
  return candidates.find((date) => date.getUTCDate() === day && date.getTime() <= now + 30 * MINUTE)?.getTime() ?? 0;
}

/** Null for text that is no report, or a report with no temperature. */
export function readMetar(text: string, now: number): Report | null {
  try {
    const metar = parseMetar(text);
    const { temperature, day, hour, minute } = metar;
    if (
      temperature === undefined ||
      Number.isNaN(temperature) ||
      day === undefined ||
      hour === undefined ||
      minute === undefined
    )
      return null;
    // Adding 0 turns the −0 of "M00" into 0.
    return {
      tempC: temperature + 0,
      condition: conditionOf(metar),
      observedAt: observedAt(day, hour * HOUR + minute * MINUTE, now),
    };
  } catch {
    return null;
  }
}

/** The latest report of each wanted station, from text with a report a line. */
export function latestReports(text: string, stations: Set<string>, now: number): Map<string, Report> {
  const latest = new Map<string, Report>();
  for (const line of text.toUpperCase().split(/[\r\n]+/)) {
    const [found, station = ''] = /\b([A-Z][A-Z\d]{3})\s+\d{6}Z[^=]{0,500}/.exec(line) ?? [];
    const report = found && stations.has(station) ? readMetar(found.replace(/\s+/g, ' ').trim(), now) : null;
    if (report && report.observedAt >= (latest.get(station)?.observedAt ?? 0)) latest.set(station, report);
  }
  return latest;
}
