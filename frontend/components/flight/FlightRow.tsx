import type { Flight } from '@gyd/domain/flights/flight';
import { shownTime } from '@gyd/domain/flights/phase';
import {
  buildingName,
  buildingTag,
  deskText,
  flightTitle,
  gateText,
  inBakuTime,
  statusText,
  wasMark,
} from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { bakuClock, shiftedClock } from '@gyd/domain/time';
import { memo } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { radius, size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { FlightTime, hasNewTime } from './FlightTime';
import { StatusPill } from './StatusPill';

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
  const { t, language } = words;
  const departs = flight.direction === 'dep';
  const city = flight.cityNames[language];
  const was = wasMark(words, flight);
  const also = flight.codeShares.length > 0 && t('flight.also', { numbers: flight.codeShares.join(', ') });
  const stand = [gateText(words, flight), departs && deskText(words, flight), context?.distance]
    .filter(Boolean)
    .join(' · ');
  const spoken = [
    flightTitle(words, flight),
    context?.date,
    inBakuTime(words, shiftedClock(shownTime(flight), flight.scheduled)),
    hasNewTime(flight) && t('flight.scheduledAt', { time: bakuClock(flight.scheduled) }),
    statusText(words, flight),
    buildingName(words, flight),
    was,
    stand,
    flight.airlineName,
    also,
    isFollowed && t('flight.followed'),
  ];

  return (
    <Touchable
      testID="flight-row"
      spoken={spoken.filter(Boolean).join(', ')}
      onPress={() => onOpen(flight.id)}
      style={[styles.row, { borderColor: palette.outline }]}
    >
      <View style={styles.times}>
        <FlightTime flight={flight} type="row" />
        {context?.date ? (
          <Text type="tag" color="faint">
            {context.date}
          </Text>
        ) : null}
      </View>
      <View style={styles.lines}>
        <View style={[styles.line, styles.apart]}>
          <Text type="row" style={styles.shrinks}>
            {context && !departs ? t('flight.fromCity', { city }) : city}
            {isFollowed && (
              <>
                {' '}
                <Icon name="notifications" size={14} color="accent" />
              </>
            )}
          </Text>
          <StatusPill flight={flight} words={words} />
        </View>
        <Text type="secondary" color="soft" numberOfLines={3} style={context && styles.besideButton}>
          {[flight.number, flight.airlineName, also].filter(Boolean).join(' · ')}
        </Text>
        <View style={[styles.line, context && styles.besideButton]}>
          <Text type="tag" testID="terminal" style={[styles.tag, { backgroundColor: palette.raised }]}>
            {buildingTag(words, flight)}
          </Text>
          {was && (
            <Text type="secondary" color="accent">
              {was}
            </Text>
          )}
          <Text type="secondary" style={styles.shrinks}>
            {stand}
          </Text>
        </View>
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.xs, paddingVertical: 10, borderBottomWidth: 1 },
  times: { width: 70 * Math.min(PixelRatio.getFontScale(), 2), paddingTop: 1 },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6, rowGap: 2 },
  apart: { justifyContent: 'space-between' },
  besideButton: { marginRight: size.target },
  shrinks: { maxWidth: '100%' },
  tag: { maxWidth: '100%', paddingHorizontal: 6, paddingVertical: 2, borderRadius: radius.tag, overflow: 'hidden' },
});
