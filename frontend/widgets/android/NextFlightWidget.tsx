import type { Card } from '@gyd/domain/glance/card';
import { FlexWidget, TextWidget, type TextWidgetStyle } from 'react-native-android-widget';
import { radius, space } from '../../theme/scales';

const line = (text: string, style: TextWidgetStyle, maxLines = 1) => (
  <TextWidget text={text} maxLines={maxLines} truncate="END" style={style} />
);

/** Drawn by the widget library, not by React: it can use no hooks. */
export function NextFlightWidget({ card: { url, background, ink, faint, title, flight } }: { card: Card }) {
  const asOf = [flight?.label, flight?.asOf, flight?.isStale && flight.staleNote].filter(Boolean).join(' · ');
  const spoken = [title, flight?.when, flight?.place, flight?.status, asOf].filter(Boolean).join(', ');
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        padding: space.md,
        borderRadius: radius.card,
        backgroundColor: background,
      }}
    >
      {line(title, { fontSize: 14, fontWeight: '600', color: ink })}
      {flight && line(flight.when, { fontSize: 18, fontWeight: '800', color: ink })}
      {!!flight?.place && line(flight.place, { fontSize: 14, fontWeight: '600', color: ink })}
      {flight && line(flight.status, { fontSize: 14, fontWeight: '600', color: flight.isStale ? faint : flight.color })}
      {flight && line(asOf, { fontSize: 12, color: faint }, 2)}
    </FlexWidget>
  );
}
