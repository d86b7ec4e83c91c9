import { activities } from './ios/activities';
import { nextFlightWidget } from './ios/NextFlightWidget';
import type { Widgets } from './widgets';

export const widgets: Widgets = {
  show: (timeline) =>
    nextFlightWidget.updateTimeline(timeline.map(({ at, card }) => ({ date: new Date(at), props: card }))),
  activities,
};
