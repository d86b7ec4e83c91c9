import type { BoardNote } from '@gyd/domain/board/notes';
import type { Building } from '@gyd/domain/flights/terminal';
import { buildingName, flightTitle } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { bakuClock } from '@gyd/domain/time';
import { useBoardChoice } from '../../stores/boardChoice';
import { chooseTerminal } from '../../stores/settings';
import { openFlight } from '../navigation/links';
import type { StripProps } from '../ui/Strip';

/** What a note says, and where its one tap leads. */
export function stripFor(
  note: BoardNote,
  words: Translator,
  chosen: Building | null,
): Required<Pick<StripProps, 'icon' | 'text' | 'action'>> {
  const { t } = words;
  const opens = (id: string) => ({ label: t('app.open'), run: () => openFlight(id) });
  switch (note.kind) {
    case 'offer': {
      const run = () => {
        useBoardChoice.setState({ query: '' });
        chooseTerminal(note.building);
      };
      return {
        icon: 'business-outline',
        text: t('note.offer', { name: buildingName(words, note.building) }),
        action: { label: t('note.show'), run },
      };
    }
    case 'elsewhere': {
      const text = t('note.elsewhere', { count: note.count, name: buildingName(words, note.building) });
      return { icon: 'search', text, action: { label: t('note.show'), run: () => chooseTerminal(note.building) } };
    }
    case 'followed':
    case 'moved': {
      const { flight, kind } = note;
      const text = t(flight.terminal === null ? 'note.followedUnplaced' : `note.${kind}`, {
        number: flight.number,
        name: buildingName(words, flight),
      });
      return { icon: kind === 'moved' ? 'swap-horizontal' : 'notifications', text, action: opens(flight.id) };
    }
    case 'overnight': {
      const flight = flightTitle(words, note.flight);
      return {
        icon: 'moon-outline',
        text: note.time
          ? t('note.overnight', { flight, time: bakuClock(note.time) })
          : t('note.overnightUntimed', { flight }),
        action: opens(note.flight.id),
      };
    }
    case 'noTerminal':
    case 'noHall': {
      const wider = note.kind === 'noHall' && chosen ? { ...chosen, terminalHall: null } : null;
      return {
        icon: 'help-circle-outline',
        text: t(`note.${note.kind}`, { count: note.count }),
        action: { label: t(wider ? 'note.show' : 'note.showAll'), run: () => chooseTerminal(wider) },
      };
    }
  }
}
