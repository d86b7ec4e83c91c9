import { HOUR, MINUTE } from '@gyd/domain/time';
import { at, ms } from '../../testing/flights';
import { FLIGHT_ID, FLIGHT_LINK, handsets } from '../../testing/handset/setUp';

const newPhone = handsets();

async function open(phone) {
  const ui = phone.launch(FLIGHT_LINK);
  await ui.screen.findByTestId('follow-button');
  const holds = (...tokens) =>
    ui.waitFor(async () => expect((await phone.registrations()).map(({ token }) => token)).toEqual(tokens));
  /** Resolves once the app has read the flight at this time, and given it to the widgets. */
  const hasRead = (clock) => ui.waitFor(() => expect(phone.lockScreen.widget.flight.asOf).toBe(`as of ${clock}`));
  return { ui, holds, hasRead, pressFollow: () => ui.fireEvent.press(ui.screen.getByTestId('follow-button')) };
}

async function withActivity() {
  const phone = await newPhone();
  const app = await open(phone);
  const { activities } = phone.lockScreen;
  app.pressFollow();
  await app.holds('ios:first');
  await app.ui.waitFor(() => expect(activities).toHaveLength(1));
  phone.lockScreen.issueToken(activities[0], 'aa');
  await app.holds('activity:aa', 'ios:first');
  return { phone, app, activities, activity: activities[0] };
}

test('with the app closed, the server updates an activity, renews it and ends it', async () => {
  const { phone, activity } = await withActivity();
  expect((await phone.registrations())[0]).toEqual({ token: 'activity:aa', language: 'en', flightIds: [FLIGHT_ID] });
  phone.quit();
  const deliver = async (sending) => phone.deliver(await sending, { runsApp: false });

  await deliver(phone.change('J2 075', { gate: 'B2' }));
  expect(activity).toMatchObject({ card: { flight: { brief: 'Gate B2' } }, staleAt: ms('10:30') });
  await deliver(phone.moveTo(ms('10:25')));
  expect(activity).toMatchObject({ card: { flight: { asOf: 'as of 10:25' } }, staleAt: ms('10:55') });

  await deliver(phone.moveTo(ms('14:05')));
  await deliver(phone.change('J2 075', { status: 'departed', actual: at('14:04') }));
  expect(activity).toMatchObject({ state: 'ended', card: { flight: { brief: 'Departed' } }, leavesAt: ms('14:35') });
  await (await open(phone)).holds('ios:first');
  expect(phone.lockScreen.activities).toHaveLength(1);
});

test('opening the app offline does not put its older gate back', async () => {
  const { phone, activity } = await withActivity();
  phone.quit();
  await phone.moveTo(ms('10:01'));
  await phone.deliver(await phone.change('J2 075', { gate: 'B2' }), { runsApp: false });
  phone.isOnline = false;
  phone.lockScreen.widget = undefined;
  const app = await open(phone);
  await app.hasRead('10:00');
  await app.ui.screen.findAllByText(/showing data from 10:00/);
  expect(activity.card.flight.brief).toBe('Gate B2');
});

test('a new token replaces the old, and an unfollow made offline deletes it after a restart', async () => {
  const { phone, app, activity } = await withActivity();
  phone.lockScreen.issueToken(activity, 'bb');
  await app.holds('activity:bb', 'ios:first');
  phone.isOnline = false;
  app.pressFollow();
  await app.ui.waitFor(() => expect(activity.state).toBe('dismissed'));
  phone.quit();
  phone.isOnline = true;
  await (await open(phone)).holds();
});

test('a dismissed activity stays dismissed, until the flight is followed anew', async () => {
  const { phone, activity, activities } = await withActivity();
  phone.quit();
  activity.state = 'dismissed';
  await phone.change('J2 075', { revised: at('20:00') });
  let app;
  for (const clock of ['17:30', '18:30']) {
    phone.quit();
    await phone.moveTo(ms(clock));
    app = await open(phone);
    await app.hasRead(clock);
    await app.holds('ios:first');
  }
  expect(activities).toHaveLength(1);
  app.pressFollow();
  await app.holds();
  app.pressFollow();
  await app.ui.waitFor(() => expect(activities).toHaveLength(2));
});

test('an activity that iOS ended after 8 hours starts again for a flight that is still to leave', async () => {
  const { phone, activity, activities } = await withActivity();
  phone.quit();
  await phone.change('J2 075', { revised: at('20:00') });
  await phone.moveTo(ms('18:30'));
  activity.state = 'ended';
  const app = await open(phone);
  await app.ui.waitFor(() => expect(activities[1]).toMatchObject({ card: { flight: { clock: '20:00' } } }));
});

test('with notifications refused, the open app keeps the activity true and its token stays on the phone', async () => {
  const phone = await newPhone();
  phone.notifications.answer = 'deny';
  const app = await open(phone);
  const { activities } = phone.lockScreen;
  app.pressFollow();
  await app.ui.waitFor(() => expect(activities).toHaveLength(1));
  phone.lockScreen.issueToken(activities[0], 'aa');
  phone.leave();
  await phone.moveTo(ms('14:05'));
  await phone.change('J2 075', { status: 'departed', actual: at('14:04') });
  phone.comeBack();
  await app.ui.waitFor(() => expect(activities).toMatchObject([{ state: 'ended', leavesAt: ms('14:35') }]));
  expect(phone.writes).toEqual([]);
});

test('on a phone whose clock is an hour slow, the widget still goes stale after 30 minutes', async () => {
  const phone = await newPhone();
  phone.clockError = -HOUR;
  const app = await open(phone);
  app.pressFollow();
  await app.hasRead('10:00');
  expect(Math.abs(phone.lockScreen.widgetTurns[1] - ms('09:30'))).toBeLessThan(2 * MINUTE);
});
