import { toMs } from '../time';
import type { AlertMessage } from './alert';

/** One that is not `isTold` adds no news, but it still outdates what came before it. */
export type Received = AlertMessage & { isTold: boolean };

/** The kinds that answer one question: will it fly here? */
const FATES = ['cancelled', 'diverted', 'reinstated', 'unlisted', 'relisted'];

/** A quiet alert is a small correction, which does not take the place of the news that it corrects. */
const outdates = ({ kind, quiet }: AlertMessage, earlier: AlertMessage): boolean =>
  (kind === earlier.kind && (!quiet || earlier.quiet)) ||
  (kind === 'time' && earlier.kind === 'landed') ||
  (kind === 'terminal' && earlier.kind === 'gate') ||
  (FATES.includes(kind) && FATES.includes(earlier.kind));

/** A push may come without its headline, which is its first sentence. */
const headlineOf = ({ headline, body }: AlertMessage): string => headline ?? /^.*?\.(?= |$)/.exec(body)?.[0] ?? body;

/** One flight's alerts together: the news that still holds, a line each, and the latest facts. Null with no news. */
export function digestOf(received: Received[]): { news: string; facts: string } | null {
  const alerts = [...received].sort((a, b) => toMs(a.at) - toMs(b.at));
  const news = alerts.filter((it, index) => it.isTold && !alerts.slice(index + 1).some((later) => outdates(later, it)));
  const latest = alerts.at(-1);
  if (!latest || news.length === 0) return null;
  return { news: news.map(headlineOf).join('\n'), facts: latest.body.slice(headlineOf(latest).length).trim() };
}
