import { type Stamp, stampSchema } from '@gyd/domain/api/freshness';
import { flightSchema, historyEntrySchema } from '@gyd/domain/flights/flight';
import { deepEqual } from 'fast-equals';
import * as z from 'zod/mini';
import { parseBoardKey, useFlights } from '../../stores/flights';
import { followedIds, useFollows } from '../../stores/follows';
import { takeIn, takeInHistory } from '../../stores/intake';
import { readRecord, recordNames, removeRecord, writeRecord } from './records';

const BOARDS = 'board/';
const FLIGHTS = 'flight/';
/** Android cannot read back a value over about 2 MB. */
const CACHE_CHARACTERS = 800_000;

/**
 * Flights are written only when they change, and each writing is a `copy` with a name of its own. The small record
 * `stamps` holds each copy's latest stamp, so it cannot vouch for an older copy that a failed write or another tab left.
 */
const written = { copy: z.string(), stamp: stampSchema };
const boardSchema = z.object({ ...written, flights: z.array(flightSchema) });
const followedSchema = z.object({ ...written, flight: flightSchema, history: z.nullable(z.array(historyEntrySchema)) });
const stampsSchema = z.record(z.string(), stampSchema);

/** By record name. */
const saved = new Map<string, { copy: string; content: object }>();
let savedStamps: Record<string, Stamp> = {};

async function readGroup<Content extends object>(
  group: string,
  schema: z.ZodMiniType<Content & { copy: string; stamp: Stamp }>,
) {
  const records = await Promise.all(
    (await recordNames(group)).map(async (key) => {
      const record = await readRecord(group + key, schema);
      if (!record) return removeRecord(group + key).then(() => []);
      const { copy, stamp, ...content } = record;
      saved.set(group + key, { copy, content });
      return [{ ...record, key, stamp: savedStamps[copy] ?? stamp }];
    }),
  );
  return records.flat();
}

async function restore() {
  savedStamps = (await readRecord('stamps', stampsSchema)) ?? {};
  const [followed, boards] = await Promise.all([readGroup(FLIGHTS, followedSchema), readGroup(BOARDS, boardSchema)]);
  for (const record of [...followed, ...boards].sort((a, b) => a.stamp.servedAt - b.stamp.servedAt)) {
    const { key, stamp } = record;
    if ('flights' in record) takeIn({ ...parseBoardKey(key), stamp, flights: record.flights });
    else takeIn({ direction: record.flight.direction, stamp, flights: [record.flight] });
  }
  for (const { key, history, flight } of followed) if (history) takeInHistory(key, history, flight.demo);
}

function save() {
  const { boards, flights } = useFlights.getState();
  const wanted = new Map<string, { stamp: Stamp; content: object }>();
  for (const [key, { stamp, ...content }] of Object.entries(boards)) wanted.set(BOARDS + key, { stamp, content });
  for (const { stamp, flight, history } of followedIds().flatMap((id) => flights.get(id) ?? []))
    wanted.set(FLIGHTS + flight.id, { stamp, content: { flight, history } });

  for (const name of saved.keys()) if (!wanted.has(name) && saved.delete(name)) void removeRecord(name);
  const stamps: Record<string, Stamp> = {};
  for (const [name, { stamp, content }] of wanted) {
    let copy = saved.get(name)?.copy;
    if (!copy || !deepEqual(saved.get(name)?.content, content)) {
      copy = Math.random().toString(36).slice(2);
      void writeRecord(name, { ...content, copy, stamp }, CACHE_CHARACTERS);
    }
    saved.set(name, { copy, content });
    stamps[copy] = stamp;
  }
  if (!deepEqual(stamps, savedStamps)) void writeRecord('stamps', (savedStamps = stamps));
}

/** Loads the boards and followed flights that the device saved, and saves each change to them. */
export async function keepFlightCache(): Promise<void> {
  await restore();
  useFlights.subscribe(save);
  useFollows.subscribe(save);
}

/** Makes room on a full device. */
export async function dropCachedBoards(): Promise<void> {
  await Promise.all((await recordNames(BOARDS)).map((key) => removeRecord(BOARDS + key)));
}
