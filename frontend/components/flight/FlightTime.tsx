import type { Flight } from '@gyd/domain/flights/flight';
import { phaseOf, plannedTime, shownTime } from '@gyd/domain/flights/phase';
import { bakuClock, dayShift, type Instant, shiftedClock } from '@gyd/domain/time';
import { StyleSheet } from 'react-native';
import type { TypeRole } from '../../theme/scales';
import { troubleTone } from '../../theme/statusLooks';
import { Text } from '../ui/Text';

export const hasNewTime = (flight: Flight) =>
  shiftedClock(shownTime(flight), flight.scheduled) !== shiftedClock(plannedTime(flight), flight.scheduled);

interface Props {
  flight: Flight;
  type: TypeRole;
  /** The day that "+1" and "−1" count from. */
  day?: Instant;
}

/** The time that counts, then the first scheduled one struck through if it differs. The parent lays the two out. */
export function FlightTime({ flight, type, day = flight.scheduled }: Props) {
  const time = shownTime(flight);
  const shift = dayShift(time, day);
  const color = troubleTone(flight) ?? 'text';
  return (
    <>
      <Text type={type} color={color} tabular testID="time" style={phaseOf(flight) === 'cancelled' && styles.struck}>
        {bakuClock(time)}
        {shift ? <Text type="tag" color={color}>{` ${shift}`}</Text> : null}
      </Text>
      {hasNewTime(flight) && (
        <Text type="secondary" color="faint" tabular testID="old-time" style={styles.struck}>
          {shiftedClock(plannedTime(flight), day)}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ struck: { textDecorationLine: 'line-through' } });
