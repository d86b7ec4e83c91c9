import type { Card } from '@gyd/domain/glance/card';
import type { Glance } from '@gyd/domain/glance/glance';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { restored } from '../services/flows/start';
import { currentGlance } from '../services/flows/widgets';
import type { Widgets } from '../services/services';
import { NextFlightWidget } from './android/NextFlightWidget';

const draw = ({ timeline: [current] }: Glance) => <NextFlightWidget card={current?.card as Card} />;

// Android calls this every half hour, with or without the app, which is how the widget moves on by itself.
registerWidgetTaskHandler(async ({ renderWidget }) => {
  await restored;
  renderWidget(draw(currentGlance()));
});

export const widgets: Widgets = {
  async show(glance) {
    await requestWidgetUpdate({ widgetName: 'NextFlight', renderWidget: () => draw(glance) });
    return {};
  },
};
