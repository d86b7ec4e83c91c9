import { momentText } from '@gyd/domain/i18n/phrases';
import { MINUTE, toMs } from '@gyd/domain/time';
import { useMinute } from '../stores/clock';
import { type DataState, useDoubt } from '../stores/dataState';
import { useWords } from './useWords';

/** "updated just now" or "updated 14:05", for a screen's subline. Beside a banner it is always the time. */
export function useUpdatedText(state: DataState): string | null {
  const words = useWords();
  const now = useMinute();
  const doubt = useDoubt(state);
  const { fetchedAt } = state;
  if (!fetchedAt) return null;
  return !doubt && Math.abs(now - toMs(fetchedAt)) <= MINUTE
    ? words.t('freshness.justNow')
    : words.t('freshness.updated', { time: momentText(words, fetchedAt, now) });
}
