import type { AlertMessage } from '@gyd/domain/alerts/alert';
import type { Edit } from '../backend/demo/script';
import { idOf, ms, row } from './flights';
import { startStandIn } from './standIn';

/** A browser that follows J2 075, by default a 14:00 departure from gate A5, which has a neighbour on its board. */
export async function following(fields: Record<string, unknown> = {}, { language = 'en', now = ms('10:00') } = {}) {
  const followed = row('J2 075', { terminal: 'T1', gate: 'A5', checkInDesk: '21–24', ...fields });
  const neighbour = row('QR 1', { direction: followed.direction, scheduled: followed.scheduled, cityCode: 'DOH' });
  const server = await startStandIn([followed, neighbour], { now });
  const { id } = (await Promise.all(['today', 'tomorrow'].map((day) => server.board(day, followed.direction))))
    .flat()
    .find(({ number }) => number === 'J2 075') ?? { id: idOf('J2 075') };
  await server.register('local:a', [id], language);

  /** Reads each edit in turn, and gives all the messages so far. A list of edits is that many rows for the flight. */
  async function after(...reads: (Edit | Edit[])[]) {
    for (const read of reads) {
      const rows = Array.isArray(read) ? read.map((it) => ({ ...followed, ...it })) : [Object.assign(followed, read)];
      await server.list([...rows, neighbour]);
    }
    return server.messages('local:a');
  }
  return { server, id, after, flight: () => server.flight(id) };
}

export const kinds = (messages: AlertMessage[]) => messages.map(({ kind }) => kind);

/** Without the label that every time carries. */
export const headlines = (messages: AlertMessage[]) =>
  messages.map(({ headline }) => headline?.replace(' (Baku time)', '').slice(0, -1));
