// Jest loads modules as a phone does, so the real backend runs beside it, in this process, and takes its calls.
import type { RawRow } from '../../backend/demo/script';
import { startGateway } from '../gateway';
import { cleanUp } from '../scratch';
import { type StandIn, startStandIn } from '../standIn';

let server: StandIn;
let gateway: Awaited<ReturnType<typeof startGateway>>;

const calls = {
  /** Replaces the last test's backend. `env` is laid over settings that name the gateway. */
  async start(rows: RawRow[], env: Record<string, string> = {}) {
    await cleanUp();
    gateway = await startGateway();
    server = await startStandIn(rows, { env: { PUSH_GATEWAY_URL: gateway.url, ...env } });
    return { url: server.url, now: server.clock() };
  },
  change: async (...args: Parameters<StandIn['change']>) => void (await server.change(...args)),
  moveTo: async (time: number) => void (await server.moveTo(time)),
  /** Starts the server again on the same port, now with the gateway. */
  addGateway: () => server.restart({ PORT: new URL(server.url).port, PUSH_GATEWAY_URL: gateway.url }),
  registrations: () => server.registrations(),
  /** What the gateway has been asked to send since the last call. */
  takePushes: () => Promise.resolve(gateway.received.splice(0)),
};
export type BackendCalls = typeof calls;

process.on('message', ({ id, name, args }: { id: number; name: keyof BackendCalls; args: never[] }) => {
  (calls[name] as (...args: never[]) => Promise<unknown>)(...args).then(
    (value) => process.send?.({ id, value }),
    (error) => process.send?.({ id, error: String(error) }),
  );
});
process.on('disconnect', () => void cleanUp().finally(() => process.exit()));
