import type { Flight } from '@gyd/domain/flights/flight';
import { trustedPosition } from '@gyd/domain/flights/advice';
import { HOME, placeByCode, type Point } from '@gyd/domain/reference/places';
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

/** Where the flight's other end is; null for an airport that we cannot place, or a flight from Baku to Baku. */
export function farEndOf({ cityCode, cityPosition }: Flight): Point | null {
  // A record saved by an earlier release has no position.
  return cityCode === HOME.code ? null : (cityPosition ?? placeByCode(cityCode) ?? null);
}

interface DrawingProps {
  geometry: typeof Geometry;
  flight: Flight;
  farEnd: Point;
  box: LayoutRectangle;
}

function Drawing({ geometry, flight, farEnd, box: { width, height } }: DrawingProps) {
  const palette = usePalette();
  const { t, language } = useWords();
  const departs = flight.direction === 'dep';
  const position = trustedPosition(flight, useMinute());
  const { aircraft, ...map } = useMemo(
    () => geometry.drawRoute(departs ? HOME : farEnd, departs ? farEnd : HOME, position, width, height),
    [geometry, departs, farEnd, position, width, height],
  );
  const [home, city] = [HOME.names[language], flight.cityNames[language]];
  const [from, to] = departs ? [home, city] : [city, home];
  return (
    <View role="img" accessible aria-label={t('map.route', { from, to })} style={StyleSheet.absoluteFill}>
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
        {[from, to].map((name, index) => {
          const { x, y } = map.ends[index ? 1 : 0];
          const isUpper = y < map.ends[index ? 0 : 1].y;
          const anchor =
            x < LABEL_ROOM
              ? ({ textAnchor: 'start', x: x - 24 } as const)
              : x > width - LABEL_ROOM
                ? ({ textAnchor: 'end', x: x + 24 } as const)
                : ({ textAnchor: 'middle', x } as const);
          return (
            <G key={index}>
              <Circle cx={x} cy={y} r={5} fill={palette.text} stroke={palette.accent} strokeWidth={2} />
              <SvgText
                {...anchor}
                y={y + (isUpper ? -14 : 24)}
                fill={palette.text}
                fontFamily={FONTS.semibold}
                fontSize={13}
              >
                {name}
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
  const farEnd = farEndOf(flight);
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
      {!farEnd || geometry === 'failed' ? (
        <>
          <Icon name="map-outline" size={28} color="faint" />
          <Text type="small" color="soft">
            {t('map.unavailable')}
          </Text>
        </>
      ) : (
        geometry && box && <Drawing geometry={geometry} flight={flight} farEnd={farEnd} box={box} />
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
