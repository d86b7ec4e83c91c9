import { type Kysely, type Migration, sql } from 'kysely';

// This describes two released formats, so it uses none of the types and rules that later releases may change.

type Building = { terminal: string; terminalHall: string | null } | null;

interface OldRecord {
  flight: Record<'id' | 'direction' | 'status' | 'scheduled' | 'cityCode', string> &
    Record<'revised' | 'actual' | 'gate' | 'checkInDesk', string | null> & { cityNames: { en: string } };
  announced: Record<'time' | 'timeAloud', string> &
    Record<'gate' | 'stage' | 'calledOff', string | null> & { building: Building };
  missingSince: number | null;
}

interface Tables {
  readings: Record<'scope' | 'feed', string> &
    Record<'polled_at' | 'read_at' | 'changed_at' | 'rows_skipped', number> & { generated_at: number | null };
  sources: { scope: string; revision: number; status: string };
  flights: { scope: string; id: string; record: string };
  history: { scope: string; flight_id: string; field: string; at: number; seq: number; from_value: string | null };
  follows: { token: string; flight_id: string; scope: string | null; told: string | null; told_revision: number };
  owed_alerts: { token: string; flight_id: string; scope: string; kind: string; from_value: string | null };
}

const DAY = 86_400_000;

/** "1.0" and "T2 Satellite" were terminals of their own. They are T1 and T2 now, which must not pass for a move. */
const respelled = (terminal: string) => terminal.replace(/^T?(\d+) (0|SATELLITE)$/, 'T$1');

function newRecord({ flight: old, announced, missingSince }: OldRecord, readAt: number, statusChangedAt?: number) {
  const plausible = (time: string | null) =>
    time && Math.abs(Date.parse(time) - Date.parse(old.scheduled)) <= 3 * DAY ? time : null;
  const [revised, actual] = [plausible(old.revised), plausible(old.actual)];
  const finishedStatus = announced.calledOff ?? (announced.stage === 'landed' ? 'landed' : null);
  const status = old.status === 'unknown' ? (finishedStatus ?? old.status) : old.status;
  const hasFinished =
    ['cancelled', 'diverted', 'landed', 'arrived'].includes(status) ||
    (old.direction === 'dep'
      ? actual !== null || ['departed', 'en_route'].includes(status)
      : actual !== null && status !== 'departed');
  const finishedAt = statusChangedAt ?? Math.min(readAt, Date.parse(actual ?? revised ?? old.scheduled));
  return {
    flight: {
      ...old,
      ...{ status, revised, actual, cityPosition: null, firstScheduled: null, movedAt: null, formerGate: null },
      finishedAt: hasFinished ? new Date(finishedAt).toISOString().replace('.000Z', 'Z') : null,
    },
    missing: missingSince && { since: missingSince, lastListedAt: missingSince },
    said: { status: old.status, actual },
    lastKnown: { building: announced.building, gate: old.gate ?? announced.gate, checkInDesk: old.checkInDesk },
    formerIds: [],
    // Where a re-timed flight was taken for a new one, the one that went missing is the elder.
    ...{ firstRevision: missingSince ? 1 : 2, revision: 1, newsRevision: 1 },
  };
}

/** What was announced of a flight, less the alerts that this follower is still owed, by their kind. */
function toldOf(
  { flight, announced: { calledOff, ...announced } }: OldRecord,
  owed: Map<string, string | null>,
  formerTime?: string | null,
) {
  const isOwed = (...kinds: string[]) => kinds.some((kind) => owed.has(kind));
  const [, terminal, terminalHall = null] =
    /^(.+?)(?: (North|South|East|West))?$/.exec(owed.get('terminal') ?? '') ?? [];
  // A small change was owed from the last time told aloud, to which it may have returned.
  const time = owed.get('time') === announced.time ? formerTime : owed.get('time');
  return JSON.stringify({
    ...announced,
    city: { code: flight.cityCode, name: flight.cityNames.en },
    isDelayUntimed: flight.status === 'delayed' && (flight.revised ?? flight.scheduled) <= flight.scheduled,
    setback: isOwed('cancelled', 'diverted') ? null : isOwed('reinstated') ? 'cancelled' : calledOff,
    ...(isOwed('gate', 'terminal') && { gate: owed.get('gate') ?? null }),
    ...(isOwed('terminal') && { building: terminal ? { terminal: respelled(terminal), terminalHall } : null }),
    ...(time && { time, timeAloud: time }),
    ...(isOwed('checkin', 'boarding', 'landed') && { stage: null }),
  });
}

async function carryFlightsOver(db: Kysely<Tables>, scope: string, readAt: number) {
  const history = await db.selectFrom('history').selectAll().where('scope', '=', scope).orderBy('seq').execute();
  const lastChange = new Map(history.map((entry) => [`${entry.field} ${entry.flight_id}`, entry]));
  const owed = new Map<string, Map<string, Map<string, string | null>>>();
  for (const alert of await db.selectFrom('owed_alerts').selectAll().where('scope', '=', scope).execute()) {
    const followers = owed.get(alert.flight_id) ?? new Map<string, Map<string, string | null>>();
    followers.set(alert.token, new Map(followers.get(alert.token)).set(alert.kind, alert.from_value));
    owed.set(alert.flight_id, followers);
  }

  for (const { id, record } of await db.selectFrom('flights').selectAll().where('scope', '=', scope).execute()) {
    const old = JSON.parse(record, (key, value: unknown) =>
      key === 'terminal' && typeof value === 'string' ? respelled(value) : value,
    ) as OldRecord;
    await db
      .updateTable('flights')
      .set({ record: JSON.stringify(newRecord(old, readAt, lastChange.get(`status ${id}`)?.at)) })
      .where('scope', '=', scope)
      .where('id', '=', id)
      .execute();
    const follows = db
      .updateTable('follows')
      .where('flight_id', '=', id)
      .where((row) => row.or([row('scope', '=', scope), row('scope', 'is', null)]));
    await follows.set({ told: toldOf(old, new Map()), told_revision: 1 }).execute();
    for (const [token, alerts] of owed.get(id) ?? [])
      await follows
        .set({ told: toldOf(old, alerts, lastChange.get(`time ${id}`)?.from_value), told_revision: 0 })
        .where('token', '=', token)
        .execute();
  }
}

/** Keeps what each follower was told, in place of a queue of alerts and one account of each flight. */
export const toldMigration: Migration = {
  async up(db: Kysely<Tables>) {
    for (const statement of [
      'create table sources (scope text primary key, revision bigint not null, status text not null)',
      'alter table flights add column news_revision bigint not null default 1',
      'alter table follows add column told text',
      'alter table follows add column maybe_told text',
      'alter table follows add column told_revision bigint not null default 0',
      'alter table follows add column attempts integer not null default 0',
      'alter table follows add column due_at bigint',
    ])
      await sql.raw(statement).execute(db);

    for (const reading of await db.selectFrom('readings').selectAll().orderBy('polled_at').execute()) {
      const { scope, feed, polled_at: revision } = reading;
      const board = { readAt: reading.read_at, failures: 0 };
      const status = JSON.stringify({
        ...{ scope, feed, revision, earlierRevisions: [], boards: { dep: board, arr: board } },
        ...{ changedAt: reading.changed_at, generatedAt: reading.generated_at, rowsSkipped: reading.rows_skipped },
      });
      await db.insertInto('sources').values({ scope, revision, status }).execute();
      await carryFlightsOver(db, scope, reading.read_at);
    }

    for (const statement of [
      'drop table readings',
      'drop table owed_alerts',
      'drop index follows_by_flight_id',
      'create index follows_by_flight_id on follows (flight_id, told_revision)',
      'create index follows_by_due_at on follows (due_at) where due_at is not null',
    ])
      await sql.raw(statement).execute(db);
  },
};
