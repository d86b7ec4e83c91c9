import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { idOf, row, TODAY } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { startStandIn } from '../../../testing/standIn';

test.each(readdirSync('testing/released'))('what release %s stored on a phone opens whole', async (release) => {
  const app = await launch(
    newPhone(JSON.parse(readFileSync(`testing/released/${release}/phone.json`, 'utf8'))),
    await startStandIn([row('J2 1')]),
  );
  const id = idOf('J2 075');
  expect(app.useSettings.getState()).toMatchObject({
    language: 'az',
    leadMinutes: 150,
    alerts: { checkin: false, gate: true },
    terminal: { terminal: 'T2', terminalHall: 'South' },
  });
  expect(app.useFollows.getState()).toMatchObject({
    follows: [{ flightId: id, serverRegistered: true }],
    serverTokens: ['ios:one'],
  });
  expect(app.useFlights.getState()).toMatchObject({
    watched: { [id]: { flight: { gate: '4' }, history: [{ field: 'terminal' }, { field: 'gate' }] } },
    boards: { [`${TODAY}-dep`]: { flights: [{ id }] } },
  });
});
