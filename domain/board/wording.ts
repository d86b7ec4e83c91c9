import type { Flight } from '../flights/flight';
import { shownTime } from '../flights/phase';
import { buildingName, buildingTag, dateText, dayName, flightTitle, statusText } from '../i18n/phrases';
import type { Translator } from '../i18n/translator';
import type { Names } from '../language';
import { unbroken } from '../text';
import { type BakuDate, bakuClock, bakuMidnight, dateOfDay, type Day } from '../time';
import type { Choice } from './choice';
import type { Line } from './lines';
import type { Pointer } from './pointers';

/** The board that a line stands on. */
export type Setting = Omit<Choice, 'query'> & { now: number };

export const dateOfDayText = (words: Translator, day: Day, today: BakuDate): string =>
  dateText(words, bakuMidnight(dateOfDay(day, today)));

/** "Today, Wed 6 Jan" */
export const datedDay = (words: Translator, day: Day, today: BakuDate): string =>
  `${words.t(`day.${day}`)}, ${dateOfDayText(words, day, today)}`;

export function headingText(
  words: Translator,
  { heading, count }: Line & { kind: 'heading' },
  today: BakuDate,
): string {
  if (heading === 'today') return datedDay(words, 'today', today);
  if (heading === 'yesterday') return words.t('board.fromYesterday', { date: dateOfDayText(words, heading, today) });
  return words.t(heading === 'earlier' ? 'board.earlier' : `pointer.${heading}`, { count });
}

export const guessText = ({ t, language }: Translator, guesses: Names[]): string =>
  t('board.guess', { text: [...new Set(guesses.map((names) => names[language]))].join(', ') });

function aboutFlight(words: Translator, { kind, flight }: Extract<Pointer, { flight: Flight }>, now: number): string {
  const { t } = words;
  const number = unbroken(flight.number);
  const title = flightTitle(words, { ...flight, number });
  const name = buildingName(words, flight);
  const clock = bakuClock(shownTime(flight));
  const time = `${dayName(words, shownTime(flight), now)} ${clock}`;
  switch (kind) {
    case 'next':
      return [t('pointer.next', { time }), number, flight.terminal && unbroken(buildingTag(words, flight))]
        .filter(Boolean)
        .join(' · ');
    case 'tomorrow':
      return t('pointer.tomorrow', { time: clock });
    case 'followed':
      return flight.terminal ? t('pointer.followed', { number, name }) : t('pointer.followedUnplaced', { number });
    case 'moved':
      return t('pointer.moved', { number, name });
    case 'unplaced':
      return t(flight.terminal ? 'pointer.flightNoHall' : 'pointer.flightNoTerminal', { flight: title });
    case 'grouped':
      return [title, time, statusText(words, flight), name].join(', ');
  }
}

/** What a pointer says, the word for its tap, and the name of where it leads if that is a terminal or board. */
export function pointerWording(words: Translator, pointer: Pointer, { day, terminal, now }: Setting) {
  const { t } = words;
  const leading = (text: string, name: string) => ({ text, action: t('pointer.show'), name });
  switch (pointer.kind) {
    case 'terminalNamed': {
      const name = buildingName(words, pointer.to.terminal);
      return leading(t('pointer.offer', { name }), name);
    }
    case 'otherTerminal': {
      const name = buildingName(words, pointer.to.terminal);
      return leading(t('pointer.elsewhere', { count: pointer.count, name }), name);
    }
    case 'otherBoard': {
      const { count, to } = pointer;
      const name = t(`direction.${to.direction}`);
      const text =
        to.day === day
          ? t('pointer.elsewhere', { count, name })
          : t('pointer.otherDay', { count, name, day: t(`format.${to.day}`) });
      return leading(text, to.day === day ? name : t(`day.${to.day}`));
    }
    case 'manyFollowed':
      return { text: t('pointer.manyFollowed', { number: pointer.count }), action: t('pointer.showAll'), name: null };
    case 'allHidden':
      return {
        text: terminal ? t('board.noneIn', { name: buildingName(words, terminal) }) : '',
        action: t('pointer.showAll'),
        name: null,
      };
    default: {
      const text = aboutFlight(words, pointer, now);
      return { text, action: t(pointer.to ? 'pointer.show' : 'app.open'), name: null };
    }
  }
}

/** An empty list always says why, and offers the way to whatever it hides. */
export function emptyWording(words: Translator, { reason, pointer }: Line & { kind: 'empty' }, setting: Setting) {
  const { t } = words;
  const title = t('board.noMatch');
  if (!pointer) return { title, hint: t(`board.${reason}Hint`), action: null };
  const { text, name, ...tap } = pointerWording(words, pointer, setting);
  const action = name ? t('pointer.showNamed', { name }) : tap.action;
  const chosen = setting.terminal && { name: buildingName(words, setting.terminal) };
  if (pointer.kind === 'terminalNamed') return { title: text, hint: '', action };
  if (pointer.kind === 'otherTerminal' && chosen) return { title, hint: `${t('board.notIn', chosen)} ${text}`, action };
  return { title, hint: text, action };
}
