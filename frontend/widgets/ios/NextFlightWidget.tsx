import { Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { Card } from '@gyd/domain/glance/card';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';

/** This runs in the widget extension: it can use no constant or helper from outside its body, and `card` may be `{}`. */
function NextFlight(card: Partial<Card>, { widgetFamily }: WidgetEnvironment) {
  'widget';
  const { flight } = card;
  const isOnLockScreen = widgetFamily.startsWith('accessory');
  const line = (
    text: string,
    size: number,
    color: string | undefined,
    weight: 'regular' | 'semibold' | 'heavy' = 'regular',
    lines = 1,
  ) => (
    <Text
      modifiers={[
        font({ size, weight }),
        lineLimit(lines),
        minimumScaleFactor(0.6),
        ...(color && !isOnLockScreen ? [foregroundStyle(color)] : []),
      ]}
    >
      {text}
    </Text>
  );
  const modifiers = [
    frame({ maxWidth: 1000, alignment: 'leading' }),
    containerBackground(isOnLockScreen || !card.background ? 'clear' : card.background, 'widget'),
    ...(card.url ? [widgetURL(card.url)] : []),
  ];
  if (!flight) return <VStack modifiers={modifiers}>{line(card.title ?? '—', 14, card.ink, 'semibold', 2)}</VStack>;

  const asOf = [flight.label, flight.asOf, flight.isStale && flight.staleNote].filter(Boolean).join(' · ');
  if (isOnLockScreen) {
    return (
      <VStack alignment="leading" modifiers={modifiers}>
        {line(`${flight.number} · ${flight.when}`, 14, undefined, 'semibold')}
        {line([flight.place, flight.status].filter(Boolean).join(' · '), 13, undefined)}
        {line(asOf, 11, undefined)}
      </VStack>
    );
  }
  return (
    <VStack alignment="leading" spacing={2} modifiers={modifiers}>
      {line(card.title ?? '', 13, card.ink, 'semibold')}
      {line(flight.when, 20, card.ink, 'heavy', 2)}
      {flight.place ? line(flight.place, 14, card.ink, 'semibold') : null}
      {line(flight.status, 13, flight.isStale ? card.faint : flight.color, 'semibold')}
      <Spacer />
      {line(asOf, 11, card.faint, 'regular', 2)}
    </VStack>
  );
}

export const nextFlightWidget = createWidget('NextFlight', NextFlight);
