import { copyFileSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { idOf, ms } from '../../testing/flights';
import { startGateway } from '../../testing/gateway';
import { scratchFolder } from '../../testing/scratch';
import { startStandIn } from '../../testing/standIn';
import { SQLITE_FILE } from './sqlite';

test.each(readdirSync('testing/released'))('the database of release %s opens whole', async (release) => {
  const [DATA_DIR, gateway] = [scratchFolder(), await startGateway()];
  copyFileSync(join('testing/released', release, SQLITE_FILE), join(DATA_DIR, SQLITE_FILE));
  const server = await startStandIn([], {
    now: ms('10:01'),
    env: { DATA_DIR, DATABASE_URL: '', PUSH_GATEWAY_URL: gateway.url },
  });
  const id = idOf('J2 075');
  expect(await server.board()).toMatchObject([
    { id, gate: '4', terminalHall: 'South', movedFrom: { terminal: 'T1' }, codeShares: ['TK 8811'] },
  ]);
  expect(await server.history(id)).toMatchObject([{ field: 'terminal' }, { field: 'gate', from: 'A5', to: '4' }]);
  expect(await server.registrations()).toEqual([
    ...(release === '0.1.0' ? [] : [{ token: 'activity:ab12', language: 'en', flightIds: [id] }]),
    { token: 'ios:one', language: 'az', flightIds: [id] },
    { token: 'local:a', language: 'ru', flightIds: [id] },
  ]);
  expect(await server.messages('local:a')).toMatchObject([{ kind: 'terminal' }]);
  expect(gateway.received).toMatchObject([{ tokens: ['one'], data: { body: { kind: 'terminal' } } }]);
});
