import { momentText } from '@gyd/domain/i18n/phrases';
import { MINUTE, toMs } from '@gyd/domain/time';
import { useMinute } from '../stores/clock';
import type { DataState } from '../stores/dataState';
import { useWords } from './useWords';

/** "updated just now" or "updated 14:05", for a screen's subline. */
export function useUpdatedText({ fetchedAt }: DataState): string | null {
  const words = useWords();
  const now = useMinute();
  if (!fetchedAt) return null;
  return Math.abs(now - toMs(fetchedAt)) <= MINUTE
    ? words.t('freshness.justNow')
    : words.t('freshness.updated', { time: momentText(words, fetchedAt, now) });
}
