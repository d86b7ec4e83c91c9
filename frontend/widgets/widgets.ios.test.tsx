import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { at, ms } from '../../testing/flights';
import { followedFlight, GLANCE_CASES } from '../../testing/glances';
import { device } from '../services/platform/device';
import { widgets } from './adapter';
import { glanceOf } from '@gyd/domain/glance/glance';
import { flightActivity } from './ios/FlightActivity';
import { nextFlightWidget } from './ios/NextFlightWidget';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('../services/platform/device', () => ({ device: { isInForeground: () => true } }));
// A stand-in for WidgetKit and ActivityKit. The layouts reach it as the source text that a phone would be given.
jest.mock('expo-widgets', () => ({
  createWidget: (_, layout) => ({ layout, updateTimeline: jest.fn() }),
  createLiveActivity(_, layout) {
    const all = [];
    const start = (card, url, staleDate) => {
      const id = `activity-${all.length}`;
      const activity = { card, url, staleDate, getId: () => id };
      activity.update = async (newCard, newDate) => Object.assign(activity, { card: newCard, staleDate: newDate });
      activity.end = async (policy, last) => Object.assign(activity, { ended: policy, card: last ?? activity.card });
      all.push(activity);
      return activity;
    };
    return { layout, all, start, getInstances: () => all.filter(({ ended }) => !ended) };
  },
}));

let runtime;
beforeAll(() => {
  const library = dirname(require.resolve('expo-widgets/package.json'));
  const env = { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  execFileSync(process.execPath, [join(library, 'scripts/build-bundle.mjs'), join(__dirname, '..')], {
    env,
    stdio: 'pipe',
  });
  runtime = createContext({ console });
  runInContext(readFileSync(join(library, 'bundle/build/ExpoWidgets.bundle'), 'utf8'), runtime);
});

/** Renders in the runtime that the extension itself loads. */
const render = ({ layout }, card, environment) =>
  runInContext(
    `__expoWidgetLayout = (${layout}); JSON.stringify(__expoWidgetRender(${JSON.stringify(card)}, ${JSON.stringify(environment)}))`,
    runtime,
  );

test.each(GLANCE_CASES)(
  '$language, $state: the Home Screen, Lock Screen and activity',
  ({ followed, words, texts, color }) => {
    const { timeline, activities } = glanceOf(followed, words, ms('10:00'));
    const [{ card }] = timeline;
    const home = ['systemSmall', 'systemMedium'].map((widgetFamily) =>
      render(nextFlightWidget, card, { widgetFamily }),
    );
    const live = activities.map((activity) => render(flightActivity, activity.card, {}));
    const lock = render(nextFlightWidget, card, { widgetFamily: 'accessoryRectangular' });
    expect(live).toHaveLength(followed.length);
    for (const tree of [...home, ...live, lock]) for (const text of texts) expect(tree).toContain(text);
    for (const tree of [...home, ...live]) expect(tree).toContain(color);
    for (const tree of [...home, lock]) expect(tree).toContain(card.url);
    expect(JSON.stringify(card)).not.toContain('null');
  },
);

test('a widget renders before the app has written anything, and a stale activity says so', () => {
  expect(render(nextFlightWidget, {}, { widgetFamily: 'systemSmall' })).toContain('—');
  const [{ card }] = glanceOf([followedFlight({})], translatorFor('en'), ms('10:00')).activities;
  expect([true, false].map((isStale) => render(flightActivity, card, { isStale }).includes('No recent news'))).toEqual([
    true,
    false,
  ]);
});

test('an activity starts in its window in the open app, updates, and ends when the flight is over or unfollowed', async () => {
  let ids = {};
  const show = async (clock, fields) =>
    (ids = await widgets.show(
      glanceOf(fields ? [followedFlight(fields, clock)] : [], translatorFor('en'), ms(clock)),
      ids,
    ));
  await show('09:59', {});
  device.isInForeground = () => false;
  await show('10:00', {});
  expect(flightActivity.all).toEqual([]);

  device.isInForeground = () => true;
  await show('10:01', {});
  await show('11:00', { gate: '7' });
  expect(flightActivity.all).toMatchObject([
    {
      card: { flight: { brief: 'Gate 7' } },
      staleDate: new Date(at('11:30')),
      url: expect.stringContaining('/flight/J2%20075'),
    },
  ]);
  await show('11:01', null);
  await show('11:02', {});
  await show('14:05', { status: 'departed', actual: at('14:04') });
  await show('14:06', { status: 'departed', actual: at('14:04') });
  expect(flightActivity.all).toMatchObject([
    { ended: 'immediate' },
    { ended: 'default', card: { flight: { status: 'Departed' } } },
  ]);
  expect([ids, nextFlightWidget.updateTimeline.mock.lastCall[0].at(-1).props.title]).toEqual([
    {},
    'No followed flight',
  ]);
});
