import { SWITCHED_KINDS } from '@gyd/domain/alerts/alert';
import { freshnessSchema } from '@gyd/domain/api/freshness';
import { flightSchema, historyEntrySchema, timeSchema } from '@gyd/domain/flights/flight';
import { LEAD_MINUTES } from '@gyd/domain/flights/advice';
import { LANGUAGES } from '@gyd/domain/language';
import type { StoreApi } from 'zustand';
import * as z from 'zod/mini';
import { useFlights } from '../../stores/flights';
import { followedIds, useFollows } from '../../stores/follows';
import { currentWords, useSettings } from '../../stores/settings';
import { showToast } from '../../stores/toasts';
import { services } from '../services';
import { keyOf, readRecord, recordNames, removeRecord, writeRecord } from './records';

const BOARDS = 'board/';
const FLIGHTS = 'flight/';
/** Android cannot read back a value over about 2 MB. */
const CACHE_CHARACTERS = 800_000;

const settingsSchema = z.object({
  language: z.catch(z.nullable(z.enum(LANGUAGES)), null),
  leadMinutes: z.catch(z.number().check(z.gte(LEAD_MINUTES.least), z.lte(LEAD_MINUTES.most)), LEAD_MINUTES.initial),
  alerts: z.record(z.enum(SWITCHED_KINDS), z.catch(z.boolean(), true)),
  terminal: z.catch(z.nullable(z.object({ terminal: z.string(), terminalHall: z.nullable(z.string()) })), null),
});
const followsSchema = z.object({
  follows: z.array(
    z.object({
      flightId: z.string(),
      addedAt: timeSchema,
      serverRegistered: z.boolean(),
      liveActivityId: z.nullable(z.string()),
    }),
  ),
  serverTokens: z.array(z.string()),
});
const received = { freshness: freshnessSchema, receivedAt: z.number() };
const boardSchema = z.object({ ...received, flights: z.array(flightSchema) });
const watchedSchema = z.object({ ...received, flight: flightSchema, history: z.nullable(z.array(historyEntrySchema)) });

/** What the user made outranks what can be fetched again: on a full device the cached boards give way. */
async function saveOwn(name: string, data: unknown) {
  if (await writeRecord(name, data)) return;
  await Promise.all((await recordNames(BOARDS)).map((key) => removeRecord(BOARDS + key)));
  if (!(await writeRecord(name, data))) showToast({ text: currentWords().t('follows.notSaved') });
}

/** Loads a store, saves each change to it, and takes in what another tab saves. */
async function keepStore<State extends object>(name: string, store: StoreApi<State>, schema: z.ZodMiniType<State>) {
  let loaded: State | undefined;
  const load = async () => (loaded = await readRecord(name, schema)) && store.setState(loaded, true);
  await load();
  store.subscribe((state) => state !== loaded && void saveOwn(name, state));
  services.storage.onChange((key) => key === keyOf(name) && void load());
}

/** Loads a group of cached records, and gives the function that makes storage hold just the ones passed to it. */
async function openCache<Entry>(group: string, schema: z.ZodMiniType<Entry>) {
  const entries: Record<string, Entry> = {};
  await Promise.all(
    (await recordNames(group)).map(async (key) => {
      const entry = await readRecord(group + key, schema);
      if (entry) entries[key] = entry;
      else await removeRecord(group + key);
    }),
  );
  let saved = entries;
  function save(wanted: Record<string, Entry>) {
    for (const key of Object.keys(saved)) if (!wanted[key]) void removeRecord(group + key);
    for (const [key, entry] of Object.entries(wanted)) {
      if (entry !== saved[key]) void writeRecord(group + key, entry, CACHE_CHARACTERS);
    }
    saved = wanted;
  }
  return { entries, save };
}

async function keepFlights() {
  const [boards, followed] = await Promise.all([openCache(BOARDS, boardSchema), openCache(FLIGHTS, watchedSchema)]);
  const watched = followed.entries;
  const newest = [...Object.values(boards.entries), ...Object.values(watched)].sort(
    (a, b) => b.receivedAt - a.receivedAt,
  )[0];
  useFlights.setState({ boards: boards.entries, watched, demo: newest?.freshness.demo ?? null });

  function save() {
    const state = useFlights.getState();
    const ids = followedIds();
    boards.save(state.boards);
    followed.save(Object.fromEntries(Object.entries(state.watched).filter(([id]) => ids.includes(id))));
  }
  useFlights.subscribe(save);
  useFollows.subscribe(save);
}

export async function restoreAndKeepStores(): Promise<void> {
  await Promise.all([
    keepStore('settings', useSettings, settingsSchema),
    keepStore('follows', useFollows, followsSchema),
  ]);
  await keepFlights();
}
