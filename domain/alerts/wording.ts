import type { Flight } from '../flights/flight';
import { expectedTime } from '../flights/phase';
import { type Building, buildingOf, foldTerminal, isMove } from '../flights/terminal';
import { buildingName, flightFacts, flightTitle, NO_VALUE, withDemoLabel } from '../i18n/phrases';
import type { Translator } from '../i18n/translator';
import { shiftedClock, toMs } from '../time';
import type { Change } from './announce';

function headline(words: Translator, { kind, from }: Change, flight: Flight): string {
  const { t } = words;
  const gate = flight.gate ?? NO_VALUE;
  switch (kind) {
    case 'gate':
      return from && from !== flight.gate
        ? t('alert.gateChanged', { from, to: gate })
        : t('alert.gateAssigned', { to: gate });
    case 'terminal': {
      const [before, building] = [foldTerminal(from), buildingOf(flight) as Building];
      const to = buildingName(words, building);
      return before && isMove(before, building)
        ? t('alert.terminalMoved', { from: buildingName(words, before), to })
        : t('alert.terminalAssigned', { to });
    }
    case 'time': {
      const time = expectedTime(flight);
      if (time === flight.scheduled && from && toMs(from) > toMs(time)) return t('alert.onTimeAgain');
      return t('alert.newTime', { to: shiftedClock(time, flight.scheduled) });
    }
    default:
      return t(`alert.${kind}`);
  }
}

/** Each alert also states the time, terminal and gate, since a phone that was offline may get only the last. */
export function wordAlert(words: Translator, change: Change, flight: Flight): { title: string; body: string } {
  return {
    title: withDemoLabel(words, flight, flightTitle(words, flight)),
    body: `${headline(words, change, flight)} ${flightFacts(words, flight).join(' · ')}`,
  };
}
