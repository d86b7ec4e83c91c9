import { deepEqual } from 'fast-equals';
import { activities } from './ios/activities';
import { nextFlightWidget } from './ios/NextFlightWidget';
import type { Widgets } from './widgets';

let written: unknown;

export const widgets: Widgets = {
  /** iOS allows a widget few reloads a day, so a timeline that says the same is not written again. */
  show(timeline) {
    const content = timeline.map(({ at, card }, index) => [index && at, card]);
    if (deepEqual(content, written)) return;
    nextFlightWidget.updateTimeline(timeline.map(({ at, card }) => ({ date: new Date(at), props: card })));
    written = content;
  },
  activities,
};
