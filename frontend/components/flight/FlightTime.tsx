import type { Flight } from '@gyd/domain/flights/flight';
import { shownTime } from '@gyd/domain/flights/progress';
import { bakuClock, dayShift, shiftedClock } from '@gyd/domain/time';
import { StyleSheet } from 'react-native';
import type { TypeRole } from '../../theme/scales';
import { troubleTone } from '../../theme/statusLooks';
import { Text } from '../ui/Text';

export const hasNewTime = (flight: Flight) =>
  shiftedClock(shownTime(flight), flight.scheduled) !== bakuClock(flight.scheduled);

/** The time that counts, then the scheduled one struck through if it differs. The parent lays the two out. */
export function FlightTime({ flight, type }: { flight: Flight; type: TypeRole }) {
  const time = shownTime(flight);
  const shift = dayShift(time, flight.scheduled);
  const color = troubleTone(flight) ?? 'text';
  return (
    <>
      <Text type={type} color={color} tabular testID="time" style={flight.status === 'cancelled' && styles.struck}>
        {bakuClock(time)}
        {shift ? <Text type="tag" color={color}>{` ${shift}`}</Text> : null}
      </Text>
      {hasNewTime(flight) && (
        <Text type="secondary" color="faint" tabular testID="old-time" style={styles.struck}>
          {bakuClock(flight.scheduled)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
