import { readdirSync, readFileSync } from 'node:fs';
import { MINUTE } from '@gyd/domain/time';
import { expect, test } from 'vitest';
import { at, idOf, ms, row, TODAY, TOMORROW } from '../../../testing/flights';
import { launch, newPhone } from '../../../testing/phone';
import { startStandIn } from '../../../testing/standIn';

const id = idOf('J2 075');
const phoneOf = (release) => newPhone(JSON.parse(readFileSync(`testing/released/${release}/phone.json`, 'utf8')));

test.each(readdirSync('testing/released'))(
  'what release %s stored on a phone opens whole offline, and then catches up',
  async (release) => {
    const phone = { ...phoneOf(release), isOnline: false };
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
  },
);

test('release 0.2.0 also kept the clock’s error, the direction, its live activities and the alerts seen', async () => {
  const phone = { ...phoneOf('0.2.0'), clockError: 12 * MINUTE };
  const server = await startStandIn([row('J2 075')]);
  const app = await launch(phone, server);
  expect([app.currentTime(), app.useBoardChoice.getState().direction]).toEqual([ms('10:00'), 'arr']);

  const { createSeenAlerts } = await import('../push/seenAlerts');
  const older = { id: 'older', at: at('09:00'), kind: 'terminal', flightId: id };
  expect(await createSeenAlerts()(older)).toMatchObject({ at: at('09:59') });

  // The stored start tells that iOS ended the activity after its 8 hours, and not the user.
  const { syncActivities } = await import('../flows/activities');
  const glance = { flightId: id, canStart: true, fetchedAt: at('18:00') };
  await server.moveTo(ms('18:00'));
  await syncActivities({ running: () => [], start: () => 'activity-two' }, [glance]);
  expect(app.useFollows.getState().follows).toMatchObject([{ liveActivityId: 'activity-two' }]);
});
