import { MINUTE, toIso } from '@gyd/domain/time';
import { ms, row } from '../flights';

/** A departure every five minutes from 10:05, in T1 and T2 by turns. */
export const longDay = Array.from({ length: 160 }, (_, index) =>
  row(`J2 ${index + 1}`, { scheduled: toIso(ms('10:05') + index * 5 * MINUTE), terminal: index % 2 ? 'T2' : 'T1' }),
);
