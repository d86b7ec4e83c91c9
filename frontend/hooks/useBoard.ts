import { type Boards, heldFlightsOf } from '@gyd/domain/board/choice';
import { prepareSearch } from '@gyd/domain/board/search';
import { viewBoard } from '@gyd/domain/board/view';
import { vocabularyOf } from '@gyd/domain/board/vocabulary';
import type { Direction } from '@gyd/domain/flights/flight';
import { dateOfDay } from '@gyd/domain/time';
import { useEffect, useMemo, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useBoardChoice } from '../stores/boardChoice';
import { useMinute, useToday } from '../stores/clock';
import { useFollows } from '../stores/follows';
import { useSettings } from '../stores/settings';
import { useBoardDataState, useBoardFlights } from './useBoardFlights';

const IDLE_AFTER = 300;

function useThreeDays(direction: Direction): Boards[Direction] {
  const date = useToday();
  const yesterday = useBoardFlights(dateOfDay('yesterday', date), direction);
  const today = useBoardFlights(date, direction);
  const tomorrow = useBoardFlights(dateOfDay('tomorrow', date), direction);
  return useMemo(() => ({ yesterday, today, tomorrow }), [yesterday, today, tomorrow]);
}

/** The chosen day and direction. Search and terminal are applied here, with no request. */
export function useBoard() {
  const { day, direction, query } = useBoardChoice();
  const terminal = useSettings((settings) => settings.terminal);
  const followedIds = useFollows(useShallow(({ follows }) => follows.map(({ flightId }) => flightId)));
  const now = useMinute();
  const date = dateOfDay(day, useToday());
  const dataState = useBoardDataState(date, direction);
  const dep = useThreeDays('dep');
  const arr = useThreeDays('arr');
  const boards = useMemo(() => ({ dep, arr }), [dep, arr]);
  const vocabulary = useMemo(() => vocabularyOf(heldFlightsOf(boards)), [boards]);

  useEffect(() => {
    const timer = setTimeout(() => prepareSearch(heldFlightsOf(boards)), IDLE_AFTER);
    return () => clearTimeout(timer);
  }, [boards]);

  const subject = `${date} ${direction} ${query}`;
  const [unfoldedOn, setUnfoldedOn] = useState<string | null>(null);
  if (unfoldedOn !== null && unfoldedOn !== subject) setUnfoldedOn(null);
  const showsEarlier = unfoldedOn === subject;

  const view = useMemo(
    () => viewBoard({ boards, vocabulary, day, direction, query, terminal, followedIds, showsEarlier, now }),
    [boards, vocabulary, day, direction, query, terminal, followedIds, showsEarlier, now],
  );
  const toggleEarlier = () => setUnfoldedOn(showsEarlier ? null : subject);
  return { boards, day, direction, terminal, subject, view, followedIds, showsEarlier, toggleEarlier, now, dataState };
}

export type BoardState = ReturnType<typeof useBoard>;
