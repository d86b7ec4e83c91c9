import { readdirSync, readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { at, idOf, row, TODAY, TOMORROW } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { startStandIn } from '../../../testing/standIn';

const id = idOf('J2 075');
const releases = readdirSync('testing/released').filter((it) =>
  readdirSync(`testing/released/${it}`).includes('phone.json'),
);

test.each(releases)('what release %s stored on a phone opens whole offline, and then catches up', async (release) => {
  const saved = JSON.parse(readFileSync(`testing/released/${release}/phone.json`, 'utf8'));
  const phone = { ...newPhone(saved), isOnline: false };
  const server = await startStandIn([row('J2 075', { terminal: 'T2 South', gate: '7' })]);

  // The second launch reads what the first has saved.
  for (let launches = 0; launches < 2; launches++) {
    const app = await launch(phone, server);
    await app.refreshNow();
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
    expect(app.held(id)).toMatchObject({
      flight: { gate: '4' },
      stamp: { fetchedAt: at('10:00') },
      history: [{ field: 'terminal' }, { field: 'gate' }],
    });
    expect([`${TODAY}-dep`, `${TODAY}-arr`, `${TOMORROW}-dep`].map(app.board)).toMatchObject([
      [{ id }],
      [{ number: 'J2 076' }],
      [],
    ]);
    expect(app.doubt(`${TODAY}-dep`)).toBe('offline');
    app.useSettings.setState({});
    app.useFollows.setState({});
  }

  phone.isOnline = true;
  const app = await launch(phone, server);
  expect([await app.refreshNow(), app.board(`${TODAY}-dep`), app.held(id).history]).toMatchObject([
    true,
    [{ gate: '7' }],
    [{ from: '4', to: '7' }, { field: 'terminal' }, { field: 'gate' }],
  ]);
});
