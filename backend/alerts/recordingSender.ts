import type { AlertMessage } from '@gyd/domain/alerts/alert';
import { toMs } from '@gyd/domain/time';
import { sql } from 'kysely';
import { LIMITS } from '../core/limits';
import type { Database } from '../core/tables';
import type { PushSender } from './sender';

/** Records alerts instead of sending them. Recording one twice keeps one. */
export const recordingSender = (db: Database): PushSender => ({
  async send(deliveries) {
    await db.transaction().execute(async (tx) => {
      for (const { push, tokens } of deliveries) {
        if (!('message' in push)) continue;
        const { message } = push;
        await sql`
          insert into recorded_messages (token, alert_id, at, message)
          select token, ${message.id}, ${toMs(message.at)}, ${JSON.stringify(message)} from devices where token in (${sql.join(tokens)})
          on conflict do nothing
        `.execute(tx);
        await sql`
          delete from recorded_messages where seq in (
            select seq from (
              select seq, row_number() over (partition by token order by seq desc) as age
              from recorded_messages where token in (${sql.join(tokens)})
            ) as aged where age > ${LIMITS.recordedMessages}
          )
        `.execute(tx);
      }
    });
    return [];
  },
});

export async function recordedMessages(db: Database, token: string): Promise<AlertMessage[]> {
  const rows = await db
    .selectFrom('recorded_messages')
    .select('message')
    .where('token', '=', token)
    .orderBy('seq')
    .execute();
  return rows.map(({ message }) => JSON.parse(message) as AlertMessage);
}

export async function deleteMessagesBefore(db: Database, time: number): Promise<void> {
  await db.deleteFrom('recorded_messages').where('at', '<', time).execute();
}
