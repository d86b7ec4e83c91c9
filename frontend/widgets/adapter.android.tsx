import type { Card } from '@gyd/domain/glance/card';
import type { Glance } from '@gyd/domain/glance/glance';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { loadFlight } from '../services/flows/refresh';
import { restored } from '../services/flows/start';
import { currentGlance } from '../services/flows/widgets';
import { followedIds } from '../stores/follows';
import { NextFlightWidget } from './android/NextFlightWidget';
import type { Widgets } from './widgets';

const draw = ([current]: Glance['timeline']) => <NextFlightWidget card={current?.card as Card} />;

// Android calls this every half hour, with or without the app, which is how the widget keeps up by itself.
registerWidgetTaskHandler(async ({ widgetAction, renderWidget }) => {
  if (widgetAction === 'WIDGET_DELETED') return;
  await restored;
  renderWidget(draw(currentGlance().timeline));
  await Promise.all(followedIds().map(loadFlight));
  renderWidget(draw(currentGlance().timeline));
});

export const widgets: Widgets = {
  show: (timeline) => requestWidgetUpdate({ widgetName: 'NextFlight', renderWidget: () => draw(timeline) }),
};
