import { Platform } from 'react-native';
import { FLIGHT_ID, FLIGHT_LINK, handsets } from '../../testing/handset/setUp';

const newPhone = handsets();
const { OS } = Platform;
const ALERTS_OFF = /^Alerts off/;

async function answering(answer, env) {
  const phone = await newPhone(env);
  phone.notifications.answer = answer;
  const ui = phone.launch(FLIGHT_LINK);
  const button = await ui.screen.findByTestId('follow-button');
  expect(phone.notifications).toMatchObject({ dialogs: 0, tokenRequests: 0 });
  ui.fireEvent.press(button);
  await ui.waitFor(() => expect(phone.notifications.dialogs).toBe(1));
  const isRegistered = (token = 'first') =>
    ui.waitFor(async () =>
      expect(await phone.registrations()).toEqual([
        { token: `${OS}:${token}`, language: 'en', flightIds: [FLIGHT_ID] },
      ]),
    );
  return { phone, ui, isRegistered };
}

test('the first Follow asks; once allowed it registers, and a new token replaces the old', async () => {
  const { phone, ui, isRegistered } = await answering('allow');
  await isRegistered();
  expect(ui.screen.queryByText(ALERTS_OFF)).toBeNull();
  phone.notifications.changeToken('second');
  await isRegistered('second');
});

test('a refusal saves the follow with no call, and leads to the system’s settings', async () => {
  const { phone, ui, isRegistered } = await answering('deny');
  await ui.waitFor(() => {
    ui.fireEvent.press(ui.screen.getByText(ALERTS_OFF));
    expect(phone.opened).toEqual(['system settings']);
  });
  expect([phone.writes, phone.notifications.tokenRequests]).toEqual([[], 0]);
  phone.leave();
  phone.notifications.permission = 'allow';
  phone.comeBack();
  await isRegistered();
});

test('a dismissed dialog can be brought back from the notice', async () => {
  const { phone, ui, isRegistered } = await answering('dismiss');
  const notice = await ui.screen.findByText(ALERTS_OFF);
  expect(phone.writes).toEqual([]);
  phone.notifications.answer = 'allow';
  ui.fireEvent.press(notice);
  await isRegistered();
  expect([phone.notifications.dialogs, phone.opened]).toEqual([2, []]);
});

test('a server with no gateway: three screens say so, the follow stays, and it registers once there is one', async () => {
  const { phone, ui, isRegistered } = await answering('allow', { NODE_ENV: 'production', PUSH_GATEWAY_URL: '' });
  const notice = /^Alerts are unavailable/;
  await ui.screen.findByText(notice);
  ui.fireEvent.press(ui.screen.getByLabelText('Back'));
  ui.fireEvent.press(await ui.screen.findByLabelText('My Flights'));
  await ui.screen.findByLabelText('Unfollow J2 075');
  expect(ui.screen.getByText(notice)).toBeTruthy();
  const tries = phone.writes.length;
  ui.fireEvent.press(ui.screen.getByLabelText('Settings'));
  await ui.screen.findByText(/the server can’t send alerts/);
  await phone.change('J2 075', { gate: 'B2' });
  await ui.waitFor(() => expect(phone.lockScreen.widget.flight.brief).toBe('Gate B2'));
  expect([tries <= 3, phone.writes.length]).toEqual([true, tries]);

  phone.leave();
  await phone.addGateway();
  phone.comeBack();
  await isRegistered();
  await ui.screen.findByText('Allowed');
});

test('Settings leads to the system’s settings, and to the privacy page in the app’s language', async () => {
  const phone = await newPhone();
  phone.language = 'az';
  const ui = phone.launch('bakuflights://settings');
  ui.fireEvent.press(await ui.screen.findByText('Sistem ayarlarını aç'));
  ui.fireEvent.press(ui.screen.getByText('Məxfilik siyasətini oxu'));
  expect(phone.opened).toEqual(['system settings', `${phone.serverUrl}/privacy?lang=az`]);
});

test('links open a terminal’s board and a flight, which goes to the share sheet', async () => {
  const phone = await newPhone();
  const ui = phone.launch('bakuflights:///?terminal=T2');
  await phone.layOutBoard();
  await ui.screen.findByLabelText(/^J2 9 to Istanbul/);
  expect(ui.screen.queryByLabelText(/^J2 075 to Istanbul/)).toBeNull();

  phone.openLink(FLIGHT_LINK);
  ui.fireEvent.press(await ui.screen.findByLabelText('Share'));
  expect(phone.shared).toEqual([{ message: expect.stringMatching(/^J2 075 to Istanbul\n.*14:00.*Gate A5/) }]);

  phone.openLink('bakuflights://no/such/page');
  expect(await ui.screen.findByText('This page doesn’t exist')).toBeTruthy();
});
