import type { Flight } from '../flights/flight';
import { outcomeOf, troubleOf } from '../flights/phase';
import { compareText } from '../text';
import { toMs } from '../time';
import { type Chip, hallChips, isKnownBuilding, terminalChips } from './chips';
import { type Boards, type Choice, eachBoard } from './choice';
import type { Heading, Line, Summary } from './lines';
import { hasEnded, perFlight } from './perFlight';
import {
  hasMovedOut,
  isShown,
  isUnplaced,
  lastNight,
  type Pointer,
  type Scene,
  toFollowed,
  toOtherBoards,
  toOtherTerminals,
  toTomorrow,
} from './pointers';
import { namesOnlyBuilding, type Query, readQuery } from './query';
import { type Matches, searchFlights } from './search';
import type { Vocabulary } from './vocabulary';

export interface BoardInput extends Choice {
  boards: Boards;
  vocabulary: Vocabulary;
  followedIds: readonly string[];
  showsEarlier: boolean;
  now: number;
}

export interface BoardView {
  /** The count under All; null while the board is not held. */
  total: number | null;
  terminals: Chip[];
  halls: Chip[];
  lines: Line[];
}

/** How many of the day's last flights stay in view once all are over. */
const LAST_KEPT = 3;

export const byScheduled = (a: Flight, b: Flight): number =>
  toMs(a.scheduled) - toMs(b.scheduled) || compareText(a.id, b.id);

const row = (flight: Flight): Line => ({ kind: 'row', flight });
const pointing = (pointer: Pointer): Line => ({ kind: 'pointer', pointer });
const headed = (heading: Heading, lines: Line[]): Line[] =>
  lines.length > 0 ? [{ kind: 'heading', heading, count: lines.length }, ...lines] : [];
const group = (heading: Heading, flights: Flight[]) =>
  headed(
    heading,
    flights.map((flight) => pointing({ kind: 'grouped', flight })),
  );

/** Yesterday's flights, and a heading that tells today's `rest` from them. */
const afterLastNight = (late: Flight[], rest: Line[]): Line[] =>
  late.length > 0 ? [...group('yesterday', late), ...headed('today', rest)] : rest;

/** Names each hidden flight that may yet turn out to be in the chosen terminal. */
function unplacedLines({ terminal }: Scene, hidden: Flight[]): Line[] {
  const unplaced = hidden.filter((flight) => terminal && isUnplaced(flight, terminal));
  const named = (heading: Heading, flights: Flight[]) =>
    flights.length > 1 ? group(heading, flights) : flights.map((flight) => pointing({ kind: 'unplaced', flight }));
  const noHall = unplaced.filter((flight) => flight.terminal !== null);
  const noTerminal = unplaced.filter((flight) => flight.terminal === null);
  return [...named('noHall', noHall), ...named('noTerminal', noTerminal)];
}

/** Each flight's row, or a line in the place of one that has moved out of the chosen terminal. */
const rowsOf = (scene: Scene, flights: Flight[]): Line[] =>
  flights.flatMap((flight) => {
    if (!scene.terminal || isShown(scene, flight)) return row(flight);
    return hasMovedOut(flight, scene.terminal, scene.now) ? pointing({ kind: 'moved', flight }) : [];
  });

const knownTrouble = perFlight(troubleOf);

function summaryOf({ terminal, day }: Scene, flights: Flight[]): Summary | null {
  if (!terminal) return null;
  const isToCome = day === 'today';
  const troubles = flights.filter((flight) => !isToCome || outcomeOf(flight) !== 'operated').map(knownTrouble);
  const count = (trouble: string) => troubles.filter((it) => it === trouble).length;
  return { terminal, isToCome, flights: troubles.length, delayed: count('delayed'), cancelled: count('cancelled') };
}

function browsing(scene: Scene, board: Flight[], { followedIds, showsEarlier }: BoardInput): Line[] {
  const { day, now } = scene;
  const shown = (flights: Flight[]) => flights.filter((flight) => isShown(scene, flight));
  const over = new Set(day === 'today' ? board.filter((flight) => hasEnded(flight, now)) : []);
  const ahead = board.filter((flight) => !over.has(flight));
  const late = lastNight(scene).flights;
  const hidden = [...late, ...ahead].filter((flight) => !isShown(scene, flight));

  const finished = shown([...over]);
  const earlier = shown(ahead).length > 0 ? finished : finished.slice(0, -LAST_KEPT);
  const summary = summaryOf(scene, shown(ahead));
  const allHidden: Pointer = { kind: 'allHidden', count: board.length, to: { terminal: null } };
  const first: Line[] =
    shown(board).length === 0
      ? [{ kind: 'empty', reason: 'noFlights', pointer: board.length > 0 ? allHidden : null }]
      : earlier.length > 0 || summary
        ? [{ kind: 'present', earlier: earlier.length, summary }]
        : [];
  return [
    ...toFollowed(hidden, followedIds, now).map(pointing),
    ...afterLastNight(shown(late), [
      ...(showsEarlier ? earlier.map((flight): Line => ({ kind: 'row', flight, isEarlier: true })) : []),
      ...first,
      ...rowsOf(scene, [...late.filter((it) => !isShown(scene, it)), ...finished.slice(earlier.length), ...ahead]),
    ]),
    ...unplacedLines(scene, hidden),
    ...(day === 'today' ? toTomorrow(scene).map(pointing) : []),
  ];
}

function searching(scene: Scene, query: Query, found: Matches): Line[] {
  const { boards, day, terminal, now } = scene;
  if (query.building && namesOnlyBuilding(query)) {
    const pointer: Pointer = { kind: 'terminalNamed', to: { terminal: query.building, query: '' } };
    return [{ kind: 'empty', reason: 'noMatch', pointer }];
  }
  const late = lastNight(scene);
  const here = { flights: [...late.flights, ...found.flights], exact: [...late.exact, ...found.exact] };
  const hidden = here.flights.filter((flight) => !isShown(scene, flight));
  const pointers = [...(terminal ? toOtherTerminals(hidden, terminal) : []), ...toOtherBoards(scene, here)];
  const unplaced = unplacedLines(scene, hidden);
  const isEmpty = hidden.length === here.flights.length && unplaced.length === 0;
  const reason = eachBoard(boards).every(Boolean) ? 'noMatch' : 'noMatchHeld';

  const exact = new Set(found.exact);
  const rest = found.flights.filter((flight) => !exact.has(flight));
  const isPast = (flight: Flight) => day === 'today' && hasEnded(flight, now);
  const isAhead = (flight: Flight) => !isPast(flight);
  const leading = [...found.exact.filter(isAhead), ...found.exact.filter(isPast), ...rest.filter(isAhead)];
  return [
    ...(query.guesses.length > 0 ? [{ kind: 'guess', names: query.guesses } as const] : []),
    ...(isEmpty ? [{ kind: 'empty', reason, pointer: pointers[0] ?? null } as const] : []),
    ...pointers.slice(isEmpty ? 1 : 0).map(pointing),
    ...afterLastNight(
      late.flights.filter((flight) => isShown(scene, flight)),
      rowsOf(scene, leading),
    ),
    ...headed('earlier', rowsOf(scene, rest.filter(isPast))),
    ...unplaced,
  ];
}

/** Everything that the board shows for one choice of day, direction, search and terminal. */
export function viewBoard(input: BoardInput): BoardView {
  const { boards, direction, day, terminal, vocabulary } = input;
  const held = boards[direction][day];
  const board = held ?? [];
  const query = readQuery(input.query, vocabulary, (building) => isKnownBuilding(building, board));
  const scene = { ...input, query };
  const found = searchFlights(board, query);
  return {
    total: held ? found.flights.length : null,
    terminals: terminalChips(board, found.flights, terminal),
    halls: hallChips(board, found.flights, terminal),
    lines: !held ? [{ kind: 'notHeld' }] : query ? searching(scene, query, found) : browsing(scene, board, input),
  };
}
