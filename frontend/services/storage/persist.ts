import { SWITCHED_KINDS } from '@gyd/domain/alerts/alert';
import { DIRECTIONS, timeSchema } from '@gyd/domain/flights/flight';
import { LEAD_MINUTES } from '@gyd/domain/flights/advice';
import { LANGUAGES } from '@gyd/domain/language';
import type { StoreApi } from 'zustand';
import * as z from 'zod/mini';
import { restoreDirection, useBoardChoice } from '../../stores/boardChoice';
import { useClockOffset } from '../../stores/clock';
import { useFollows } from '../../stores/follows';
import { currentWords, useSettings } from '../../stores/settings';
import { showToast } from '../../stores/toasts';
import { services } from '../services';
import { dropCachedBoards, keepFlightCache } from './flightCache';
import { keyOf, readRecord, writeRecord } from './records';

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
const clockSchema = z.object({ offset: z.number() });
const directionSchema = z.object({ direction: z.enum(DIRECTIONS), directionOn: z.nullable(z.string()) });

/** What the user made outranks what can be fetched again: on a full device the cached boards give way. */
async function saveOwn(name: string, data: unknown) {
  if (await writeRecord(name, data)) return;
  await dropCachedBoards();
  if (!(await writeRecord(name, data))) showToast({ text: currentWords().t('follows.notSaved') });
}

/** Loads a store, saves each change to it, and takes in what another tab saves. */
async function keepStore<State extends object>(
  name: string,
  store: StoreApi<State>,
  schema: z.ZodMiniType<State>,
  save: (name: string, data: unknown) => unknown = saveOwn,
) {
  let loaded: State | undefined;
  const load = async () => (loaded = await readRecord(name, schema)) && store.setState(loaded, true);
  await load();
  store.subscribe((state) => state !== loaded && void save(name, state));
  services.storage.onChange((key) => key === keyOf(name) && void load());
}

async function keepDirection() {
  const remembered = await readRecord('direction', directionSchema);
  if (remembered) restoreDirection(remembered);
  useBoardChoice.subscribe(({ direction, directionOn }, before) => {
    if (direction !== before.direction || directionOn !== before.directionOn)
      void writeRecord('direction', { direction, directionOn });
  });
}

export async function restoreAndKeepStores(): Promise<void> {
  await Promise.all([
    keepStore('settings', useSettings, settingsSchema),
    keepStore('follows', useFollows, followsSchema),
    keepStore('clock', useClockOffset, clockSchema, writeRecord),
  ]);
  await Promise.all([keepFlightCache(), keepDirection()]);
}
