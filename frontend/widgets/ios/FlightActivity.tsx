import { HStack, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  activityBackgroundTint,
  font,
  foregroundStyle,
  lineLimit,
  minimumScaleFactor,
  padding,
} from '@expo/ui/swift-ui/modifiers';
import { ACTIVITY_NAME, type Card } from '@gyd/domain/glance/card';
import { createLiveActivity, type LiveActivityEnvironment } from 'expo-widgets';

/** This runs in the widget extension: it can use no constant or helper from outside its body. */
function FlightActivity(card: Card, { isStale }: LiveActivityEnvironment) {
  'widget';
  const { flight } = card;
  if (!flight) return { banner: <Text>{card.title}</Text> };
  const hasNoNews = isStale === true || flight.isStale;
  const color = hasNoNews ? card.faint : flight.color;
  const line = (text: string, size: number, ink: string, weight: 'regular' | 'semibold' = 'semibold') => (
    <Text modifiers={[font({ size, weight }), foregroundStyle(ink), lineLimit(1), minimumScaleFactor(0.6)]}>
      {text}
    </Text>
  );
  const asOf = [flight.label, flight.asOf, hasNoNews && flight.staleNote].filter(Boolean).join(' · ');
  const details = (
    <VStack alignment="leading" spacing={2}>
      {line(flight.when, 20, card.ink)}
      {flight.place ? line(flight.place, 16, card.ink) : null}
      {line(asOf, 12, card.faint, 'regular')}
    </VStack>
  );
  return {
    banner: (
      <VStack
        alignment="leading"
        spacing={6}
        modifiers={[padding({ all: 16 }), activityBackgroundTint(card.background)]}
      >
        <HStack>
          {line(card.title, 15, card.ink)}
          <Spacer />
          {line(flight.status, 15, color)}
        </HStack>
        {details}
      </VStack>
    ),
    // With room for two words, a gate that may be invented or out of date gives way to saying so.
    compactLeading: line(flight.clock, 14, color),
    compactTrailing: line(flight.label || (hasNoNews ? flight.asOf : flight.brief), 14, card.ink),
    minimal: line(flight.clock, 11, color),
    expandedLeading: line(flight.number, 15, card.ink),
    expandedTrailing: line(flight.status, 15, color),
    expandedBottom: details,
  };
}

export const flightActivity = createLiveActivity(ACTIVITY_NAME, FlightActivity);
