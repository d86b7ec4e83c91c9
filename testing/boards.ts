import type { Boards } from '@gyd/domain/board/choice';
import type { Line } from '@gyd/domain/board/lines';
import { type BoardInput, byScheduled, viewBoard } from '@gyd/domain/board/view';
import { vocabularyOf } from '@gyd/domain/board/vocabulary';
import { emptyWording, guessText, headingText, pointerWording, type Setting } from '@gyd/domain/board/wording';
import type { Direction, Flight } from '@gyd/domain/flights/flight';
import { foldTerminal } from '@gyd/domain/flights/terminal';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { bakuDate, dateOfDay, type Day } from '@gyd/domain/time';
import { ms, TODAY } from './flights';

type Options = Partial<Omit<BoardInput, 'terminal'>> & { terminal?: string };

export function boardsOf(flights: Flight[]): Boards {
  const on = (direction: Direction, day: Day) =>
    flights
      .filter((it) => it.direction === direction && bakuDate(it.scheduled) === dateOfDay(day, TODAY))
      .sort(byScheduled);
  const days = (direction: Direction) => ({
    yesterday: on(direction, 'yesterday'),
    today: on(direction, 'today'),
    tomorrow: on(direction, 'tomorrow'),
  });
  return { dep: days('dep'), arr: days('arr') };
}

function say(line: Line, setting: Setting): string {
  const words = translatorFor('en');
  switch (line.kind) {
    case 'row':
      return line.flight.number;
    case 'pointer':
      return `> ${pointerWording(words, line.pointer, setting).text}`;
    case 'heading':
      return `# ${headingText(words, line, TODAY)}`;
    case 'present':
      return `(${line.earlier} earlier)`;
    case 'guess':
      return guessText(words, line.names);
    case 'empty':
      return Object.values(emptyWording(words, line, setting))
        .filter(Boolean)
        .join(' | ');
    case 'notHeld':
      return '(not held)';
  }
}

/** Today's departures at 10:00, unless told otherwise, with each line as English text. */
export function boardView(flights: Flight[], { terminal, ...options }: Options = {}) {
  const input: BoardInput = {
    boards: boardsOf(flights),
    vocabulary: vocabularyOf(flights),
    day: 'today',
    direction: 'dep',
    query: '',
    terminal: foldTerminal(terminal ?? null),
    followedIds: [],
    showsEarlier: false,
    now: ms('10:00'),
    ...options,
  };
  const view = viewBoard(input);
  return {
    ...view,
    texts: view.lines.map((line) => say(line, input).replaceAll('\u00a0', ' ')),
    rows: view.lines.flatMap((line) => (line.kind === 'row' ? line.flight : [])),
    pointers: view.lines.flatMap((line) => ('pointer' in line && line.pointer) || []),
  };
}
