import type { Flight } from '@gyd/domain/flights/flight';
import { plannedTime, shownTime } from '@gyd/domain/flights/phase';
import {
  alsoText,
  buildingName,
  cityText,
  flightTitle,
  inBakuTime,
  statusText,
  wasMark,
} from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { unbroken } from '@gyd/domain/text';
import { shiftedClock } from '@gyd/domain/time';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRoom } from '../../hooks/useRoom';
import { size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FlightPlace, spokenStand } from './FlightPlace';
import { FlightTime, hasNewTime } from './FlightTime';
import { StatusPill } from './StatusPill';

const TIMES_WIDTH = 70;

interface Props {
  flight: Flight;
  words: Translator;
  onOpen: (id: string) => void;
  isFollowed?: boolean;
  /** Set in My Flights, where days and directions mix and a button takes the row's corner. */
  context?: { date: string | null; distance: string | null };
}

export const FlightRow = memo(function FlightRow({ flight, words, isFollowed, context, onOpen }: Props) {
  const palette = usePalette();
  const { isNarrow, fontScale } = useRoom();
  const { t } = words;
  const city = cityText(words, flight);
  const place = { flight, words, extra: context?.distance };
  const also = alsoText(words, { ...flight, codeShares: flight.codeShares.map(unbroken) });
  const spoken = [
    flightTitle(words, flight),
    context?.date,
    inBakuTime(words, shiftedClock(shownTime(flight), flight.scheduled)),
    hasNewTime(flight) && t('flight.scheduledAt', { time: shiftedClock(plannedTime(flight), flight.scheduled) }),
    statusText(words, flight),
    buildingName(words, flight),
    wasMark(words, flight),
    ...spokenStand(place),
    flight.airlineName,
    also,
    isFollowed && t('flight.followed'),
  ];
  const times = (
    <>
      <FlightTime flight={flight} type="row" />
      {context?.date ? (
        <Text type="tag" color="faint">
          {context.date}
        </Text>
      ) : null}
    </>
  );

  // With no room for a column of times, they lead the first line.
  return (
    <Touchable
      testID="flight-row"
      spoken={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(flight.id)}
      style={[styles.row, { borderColor: palette.outline }]}
    >
      {!isNarrow && <View style={{ width: TIMES_WIDTH * Math.min(fontScale, 2) }}>{times}</View>}
      <View style={styles.lines}>
        <View style={styles.line}>
          {isNarrow && times}
          <Text type="row" style={styles.city}>
            {context && flight.direction === 'arr' ? t('flight.fromCity', { city }) : city}
            {isFollowed && (
              <>
                {'\u00a0'}
                <Icon name="notifications" size={14} color="accent" />
              </>
            )}
          </Text>
          <StatusPill flight={flight} words={words} />
        </View>
        <Text type="secondary" color="soft" numberOfLines={3} style={context && styles.besideButton}>
          {[flight.number, flight.airlineName, also].filter(Boolean).join(' · ')}
        </Text>
        <FlightPlace {...place} style={context && styles.besideButton} />
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingVertical: 7, borderBottomWidth: 1 },
  lines: { flex: 1 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  city: { flexGrow: 1, maxWidth: '100%' },
  besideButton: { marginRight: size.target },
});
