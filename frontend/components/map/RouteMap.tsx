import type { Flight } from '@gyd/domain/flights/flight';
import { trustedPosition } from '@gyd/domain/flights/advice';
import { HOME, type Place, placeByCode } from '@gyd/domain/reference/places';
import { useEffect, useMemo, useState } from 'react';
import { type LayoutRectangle, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path, Text as SvgText } from 'react-native-svg';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { FONTS, radius, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import type * as Geometry from './geometry';

/** Points east, around the origin. */
const AIRCRAFT =
  'M13 0Q13 2 9 2H3L-4 12H-7L-3.5 2H-9L-11 5.5H-13L-11.8 0L-13 -5.5H-11L-9 -2H-3.5L-7 -12H-4L3 -2H9Q13 -2 13 0Z';
const LABEL_ROOM = 70;

/** The flight's two ends in the order flown; null for an airport that we cannot place, or a flight from Baku to Baku. */
export function endsOf({ cityCode, direction }: Flight): [Place, Place] | null {
  const city = placeByCode(cityCode);
  if (!city || city === HOME) return null;
  return direction === 'dep' ? [HOME, city] : [city, HOME];
}

interface DrawingProps {
  geometry: typeof Geometry;
  flight: Flight;
  ends: [Place, Place];
  box: LayoutRectangle;
}

function Drawing({ geometry, flight, ends: [from, to], box: { width, height } }: DrawingProps) {
  const palette = usePalette();
  const { t, language } = useWords();
  const map = useMemo(() => geometry.drawRoute(from, to, width, height), [geometry, from, to, width, height]);
  const position = trustedPosition(flight, useMinute());
  const aircraft = position && map.placeAircraft(position);
  return (
    <View
      role="img"
      accessible
      aria-label={t('map.route', { from: from.names[language], to: to.names[language] })}
      style={StyleSheet.absoluteFill}
    >
      <Svg width={width} height={height}>
        <Path d={map.land} fill={palette.land} />
        <Path
          testID="map-route"
          d={map.route}
          fill="none"
          stroke={palette.accent}
          strokeWidth={2.5}
          strokeLinecap="round"
        />
        {[from, to].map((place, index) => {
          const { x, y } = map.ends[index ? 1 : 0];
          const isUpper = y < map.ends[index ? 0 : 1].y;
          const anchor =
            x < LABEL_ROOM
              ? ({ textAnchor: 'start', x: x - 24 } as const)
              : x > width - LABEL_ROOM
                ? ({ textAnchor: 'end', x: x + 24 } as const)
                : ({ textAnchor: 'middle', x } as const);
          return (
            <G key={place.code}>
              <Circle cx={x} cy={y} r={5} fill={palette.text} stroke={palette.accent} strokeWidth={2} />
              <SvgText
                {...anchor}
                y={y + (isUpper ? -14 : 24)}
                fill={palette.text}
                fontFamily={FONTS.semibold}
                fontSize={13}
              >
                {place.names[language]}
              </SvgText>
            </G>
          );
        })}
        {aircraft && (
          <Path
            testID="map-aircraft"
            d={AIRCRAFT}
            transform={`translate(${aircraft.x} ${aircraft.y}) rotate(${aircraft.heading})`}
            fill={palette.cyan}
            stroke={palette.sea}
          />
        )}
      </Svg>
    </View>
  );
}

export function RouteMap({ flight, style }: { flight: Flight; style: StyleProp<ViewStyle> }) {
  const palette = usePalette();
  const { t } = useWords();
  const [box, setBox] = useState<LayoutRectangle | null>(null);
  const [geometry, setGeometry] = useState<typeof Geometry | 'failed' | null>(null);
  const ends = endsOf(flight);
  useEffect(() => {
    // The land shapes are large, so the web build fetches them apart from the board.
    import('./geometry').then(setGeometry, () => setGeometry('failed'));
  }, []);

  return (
    // A screen that another covers measures as nothing, and keeps its last size.
    <View
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setBox(layout)}
      style={[styles.map, { backgroundColor: palette.sea, borderColor: palette.outline }, style]}
    >
      {!ends || geometry === 'failed' ? (
        <>
          <Icon name="map-outline" size={28} color="faint" />
          <Text type="small" color="soft">
            {t('map.unavailable')}
          </Text>
        </>
      ) : (
        geometry && box && <Drawing geometry={geometry} flight={flight} ends={ends} box={box} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
});
