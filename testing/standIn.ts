import { readConfig } from '../backend/core/config';
import { type Edit, emptyScript, type RawRow, scriptedSource, withEdit } from '../backend/demo/script';
import type { Source } from '../backend/feed/source';
import { type Service, startService } from '../backend/service';
import { clientOf } from './client';
import { ms } from './flights';
import { atCleanUp, scratchStore } from './scratch';

interface Options {
  now?: number;
  /** Settings. With FEED among them, that source is read in place of the rows. */
  env?: Record<string, string>;
  source?: (clock: () => number) => Source;
  webRoot?: string;
}

/**
 * The real backend on a loopback port, with fixed flights held in memory and a clock that only the test moves.
 * A test can change a flight, and make the source fail.
 */
export async function startStandIn(
  initialRows: RawRow[],
  { now = ms('10:00'), env = {}, source: makeSource, webRoot }: Options = {},
) {
  const settings: Record<string, string | undefined> = { PORT: '0', ...(await scratchStore()), ...env };
  const logs: string[] = [];
  let rows = initialRows;
  let script = emptyScript();
  let service: Service;
  const clock = () => now;
  const scripted = scriptedSource(
    () => rows,
    () => script,
  );
  const asIfReal: Source = {
    name: 'json',
    read: async (signal) => ({ ...(await scripted.read(signal)), scope: 'live' }),
  };

  async function start() {
    const source = makeSource?.(clock) ?? (settings.FEED ? undefined : asIfReal);
    service = await startService(readConfig({ FEED: 'stand-in', ...settings }), {
      source,
      clock,
      webRoot,
      manual: true,
      log: (line) => logs.push(line),
    });
  }
  await start();
  atCleanUp(() => service.stop());
  const poll = () => service.jobs.runOnce();

  return {
    ...clientOf(() => service.url),
    logs,
    settings,
    clock,
    poll,
    get url() {
      return service.url;
    },
    get db() {
      return service.db;
    },
    /** Each of these ends with one read of the source, and the alerts that it calls for sent. */
    change(number: string, edit: Edit) {
      script = withEdit(script, rows.find((row) => row.number === number) as RawRow, edit);
      return poll();
    },
    list(newRows: RawRow[], time = now) {
      [rows, now] = [newRows, time];
      return poll();
    },
    fail(failing = true) {
      script = { ...script, failing };
      return poll();
    },
    moveTo(time: number) {
      now = time;
      return poll();
    },
    async restart(newSettings: Record<string, string | undefined> = {}) {
      await service.stop();
      Object.assign(settings, newSettings);
      await start();
    },
    /** The flights that the server holds for each token. */
    async registrations() {
      const devices = await service.db.selectFrom('devices').select(['token', 'language']).orderBy('token').execute();
      const follows = await service.db.selectFrom('follows').selectAll().orderBy('flight_id').execute();
      return devices.map((device) => ({
        ...device,
        flightIds: follows.filter(({ token }) => token === device.token).map((it) => it.flight_id),
      }));
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
