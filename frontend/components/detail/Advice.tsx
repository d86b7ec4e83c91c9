import type { Flight } from '@gyd/domain/flights/flight';
import { beAtAirportBy, remainingKm } from '@gyd/domain/flights/advice';
import { expectedTime, outcomeOf } from '@gyd/domain/flights/phase';
import { buildingName, distanceText, inBakuTime, statusText } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { shiftedClock } from '@gyd/domain/time';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { useSettings } from '../../stores/settings';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function forDeparture(words: Translator, flight: Flight, leadMinutes: number): string[] {
  const by = beAtAirportBy(flight, leadMinutes);
  if (by === null) return [];
  const lead = words.t('detail.beforeDeparture', { minutes: leadMinutes });
  return [
    words.t('detail.beAt', { time: shiftedClock(by, flight.scheduled) }),
    `${buildingName(words, flight)} · ${lead}`,
  ];
}

function forArrival(words: Translator, flight: Flight, now: number): string[] {
  const { t } = words;
  if (outcomeOf(flight) === 'calledOff') return [];
  const where =
    flight.terminal === null ? t('terminal.none') : t('detail.meetAt', { name: buildingName(words, flight) });
  if (outcomeOf(flight) === 'operated') {
    return [
      flight.actual
        ? t('detail.landed', { time: shiftedClock(flight.actual, flight.scheduled) })
        : statusText(words, flight),
      where,
    ];
  }
  const km = remainingKm(flight, now);
  return [
    inBakuTime(words, t('detail.expected', { time: shiftedClock(expectedTime(flight), flight.scheduled) })),
    t('detail.remaining', { distance: km === null ? t('detail.notAvailable') : distanceText(words, km) }),
    where,
  ];
}

/** When to be where: to catch the flight, or to meet it. */
export function Advice({ flight }: { flight: Flight }) {
  const words = useWords();
  const now = useMinute();
  const leadMinutes = useSettings((settings) => settings.leadMinutes);
  const [headline, ...lines] =
    flight.direction === 'dep' ? forDeparture(words, flight, leadMinutes) : forArrival(words, flight, now);
  if (!headline) return null;
  return (
    <Card testID="advice">
      <Text type="card">{headline}</Text>
      {lines.map((line) => (
        <Text key={line} type="small" color="soft">
          {line}
        </Text>
      ))}
    </Card>
  );
}
