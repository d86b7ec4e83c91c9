import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { createContext, runInContext } from 'node:vm';
import { translatorFor } from '@gyd/domain/i18n/translator';
import { ms } from '../../testing/flights';
import { followedFlight, GLANCE_CASES } from '../../testing/glances';
import { glanceOf } from '@gyd/domain/glance/glance';
import { flightActivity } from './ios/FlightActivity';
import { nextFlightWidget } from './ios/NextFlightWidget';

jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
// The layouts reach this as the source text that a phone would be given.
jest.mock('expo-widgets', () => ({
  createWidget: (_, layout) => ({ layout }),
  createLiveActivity: (_, layout) => ({ layout }),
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

test.each(['systemSmall', 'accessoryRectangular'])(
  'a stale %s widget says so, and loses its status colour',
  (widgetFamily) => {
    const [{ followed, words, color }] = GLANCE_CASES;
    const [{ card }] = glanceOf(followed, words, ms('10:30')).timeline;
    const drawn = render(nextFlightWidget, card, { widgetFamily });
    expect([drawn.includes('No recent news'), drawn.includes(color)]).toEqual([true, false]);
  },
);
