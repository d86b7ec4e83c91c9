import { Platform } from 'react-native';
import { alertNotification } from '../../../backend/alerts/gatewayPayload';
import { at, ms } from '../../../testing/flights';
import { FLIGHT_LINK, handsets } from '../../../testing/handset/setUp';

const newPhone = handsets();
const isAndroid = Platform.OS === 'android';
const onAndroid = isAndroid ? test : () => {};
const GATE_CHANGE = /^Gate changed: A5 → B2\./;
const starting = (text) => expect.stringMatching(text);

async function following(language = 'en') {
  const phone = await newPhone();
  phone.language = language;
  const ui = phone.launch(FLIGHT_LINK);
  ui.fireEvent.press(await ui.screen.findByTestId('follow-button'));
  await ui.waitFor(async () => expect(await phone.registrations()).toHaveLength(1));
  return { phone, ui, centre: phone.notifications };
}

test('in the foreground an alert shows once, in the app, and the flight changes', async () => {
  const { phone, ui, centre } = await following();
  await phone.deliver(await phone.change('J2 075', { gate: 'B2' }));
  expect(await ui.screen.findAllByText(GATE_CHANGE)).toHaveLength(1);
  await ui.screen.findByText('B2');
  expect(centre.shown()).toEqual(isAndroid ? [] : [starting(GATE_CHANGE)]);
});

test('in the background it sounds once and updates the widget; a tap on it starts the app at its flight', async () => {
  const { phone, centre } = await following();
  phone.quit();
  await phone.deliver(await phone.change('J2 075', { gate: 'B2' }));
  expect([centre.shown(), centre.sounds]).toEqual([[starting(GATE_CHANGE)], 1]);
  expect(phone.lockScreen.widget.flight.place).toBe('T1 · Gate B2');

  phone.quit();
  centre.tapLatest();
  const ui = phone.launch();
  await ui.screen.findByText('Be at the airport by 12:00');
  expect(ui.screen.getByText('B2')).toBeTruthy();
});

test('a cancellation is drawn without the app, is not drawn again by it, and opens its flight', async () => {
  const { phone, centre } = await following();
  phone.quit();
  const pushes = await phone.change('J2 075', { status: 'cancelled' });
  await phone.deliver(pushes, { runsApp: false });
  expect([centre.shown(), centre.sounds]).toEqual([[starting(/cancelled/i)], 1]);

  centre.sounds = 0;
  await phone.deliver(pushes);
  expect([centre.shown().length, centre.sounds]).toEqual([1, 1]);
  expect(phone.lockScreen.widget.flight).toMatchObject({ status: 'Cancelled', place: '' });

  centre.tapLatest();
  expect(await phone.launch().screen.findByTestId('follow-button')).toBeTruthy();
});

test('an alert that is switched off changes the widget unseen', async () => {
  const { phone, ui, centre } = await following();
  phone.openLink('bakuflights://settings');
  ui.fireEvent(await ui.screen.findByLabelText('Gate changes'), 'valueChange', false);
  await phone.deliver(await phone.change('J2 075', { gate: 'B2' }));
  expect([ui.screen.queryByText(GATE_CHANGE), centre.shown()]).toEqual([null, []]);

  phone.quit();
  await phone.deliver(await phone.change('J2 075', { gate: 'C1' }));
  expect(phone.lockScreen.widget.flight.brief).toBe('Gate C1');
  // On iOS it is the extension's Swift that silences it.
  if (isAndroid) expect(centre.shown()).toEqual([]);
  else expect(phone.appGroup).toEqual({ silencedKinds: 'gate' });
});

test('a phone in Russian gets its alert and widget in Russian', async () => {
  const { phone, centre } = await following('ru');
  phone.leave();
  await phone.deliver(await phone.change('J2 075', { gate: 'B2' }));
  expect(centre.shown()).toEqual([starting(/^Выход.*A5 → B2/)]);
  expect(phone.lockScreen.widget.flight.brief).toBe('Выход B2');
  expect(centre.channelNames()).toEqual(isAndroid ? ['Оповещения о рейсах', 'Небольшие изменения'] : []);
});

test('alerts that come just as the app leaves the screen are not lost', async () => {
  const { phone, centre } = await following();
  phone.leave();
  phone.isJustLeft = true;
  await phone.deliver(await phone.change('J2 075', { gate: 'B2' }));
  await phone.deliver(await phone.change('J2 075', { status: 'cancelled' }));
  expect([centre.shown(), centre.sounds]).toEqual([[starting(GATE_CHANGE), starting(/cancelled/i)], 2]);
});

test('a tap on an operator’s test alert opens the board', async () => {
  const { phone, centre } = await following();
  phone.quit();
  const message = { id: '1', at: at('10:00'), kind: 'test', flightId: '', title: 'Test', body: 'Works', quiet: false };
  await phone.deliver([
    alertNotification(Platform.OS, ['first'], { message, expiresAt: ms('11:00') }, '', ms('10:00')),
  ]);
  expect(centre.shown()).toEqual(['Works']);
  centre.tapLatest();
  const ui = phone.launch();
  await phone.layOutBoard();
  expect(await ui.screen.findByLabelText(/^J2 9 to Istanbul/)).toBeTruthy();
});

onAndroid('a second copy makes no sound, even after a swipe and a restart, and nor does a quiet alert', async () => {
  const { phone, centre } = await following();
  phone.quit();
  const pushes = await phone.change('J2 075', { revised: at('14:40') });
  await phone.deliver(pushes);
  centre.clear();
  phone.quit();
  await phone.deliver(pushes);
  expect([centre.shown(), centre.sounds]).toEqual([[], 1]);
  await phone.deliver(await phone.change('J2 075', { revised: at('14:42') }));
  expect([centre.shown(), centre.sounds]).toEqual([[starting(/14:42/)], 1]);
});

onAndroid('an older push does not replace a newer one', async () => {
  const { phone, centre } = await following();
  phone.quit();
  const batches = [];
  for (const edit of [{ gate: 'B2' }, { gate: 'C1' }, { terminal: 'T2' }, { terminal: 'T3' }]) {
    await phone.moveTo(ms(`10:0${batches.length + 1}`));
    batches.unshift(await phone.change('J2 075', edit));
  }
  await phone.deliver(batches.flat());
  expect(centre.shown()).toEqual([starting(/Terminal 3/), starting(/B2 → C1/)]);
});

onAndroid('the widget learns of a departure by itself, though no push tells of it', async () => {
  const { phone } = await following();
  phone.quit();
  await phone.moveTo(ms('14:05'));
  expect(await phone.change('J2 075', { status: 'departed', actual: at('14:04') })).toEqual([]);
  phone.startWithNoScreen();
  await phone.lockScreen.runAndroidTask();
  expect(phone.lockScreen.widget.flight).toMatchObject({ status: 'Departed', asOf: 'as of 14:05' });
});
