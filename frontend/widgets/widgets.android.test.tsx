import { buildWidgetTree } from 'react-native-android-widget/src/api/build-widget-tree';
import { ms } from '../../testing/flights';
import { GLANCE_CASES } from '../../testing/glances';
import { NextFlightWidget } from './android/NextFlightWidget';
import { glanceOf } from '@gyd/domain/glance/glance';

test.each(GLANCE_CASES)('$language, $state: the Home Screen', ({ followed, words, texts, color }) => {
  const [{ card }] = glanceOf(followed, words, ms('10:00')).timeline;
  const tree = buildWidgetTree(<NextFlightWidget card={card} />);
  expect(tree.props).toMatchObject({ clickAction: 'OPEN_URI', clickActionData: { uri: card.url } });
  for (const text of [...texts, color]) expect(JSON.stringify(tree.children)).toContain(text);
});

test('a stale widget says so, and loses its status colour', () => {
  const [{ followed, words, color }] = GLANCE_CASES;
  const [{ card }] = glanceOf(followed, words, ms('10:30')).timeline;
  const drawn = JSON.stringify(buildWidgetTree(<NextFlightWidget card={card} />).children);
  expect([drawn.includes('No recent news'), drawn.includes(color)]).toEqual([true, false]);
});
