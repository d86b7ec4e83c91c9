import type { Flight } from '@gyd/domain/flights/flight';
import { timelineOf } from '@gyd/domain/flights/timeline';
import { shiftedClock } from '@gyd/domain/time';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { radius, space } from '../../theme/scales';
import { STATUS_LOOKS } from '../../theme/statusLooks';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Section } from '../ui/Section';
import { Text } from '../ui/Text';

export function Timeline({ flight }: { flight: Flight }) {
  const palette = usePalette();
  const { t } = useWords();
  const steps = timelineOf(flight);
  return (
    <Section title={t('detail.status')} testID="timeline">
      <View role="list">
        {steps.map(({ status, reached, time }, index) => {
          const isSetback = status === 'cancelled' || status === 'diverted';
          const fill = palette[isSetback ? STATUS_LOOKS[status].tone : 'green'];
          const name = t(status === 'checkin_open' ? 'detail.checkInOpen' : `status.${status}`);
          const clock = time ? shiftedClock(time, flight.scheduled) : '';
          const next = steps[index + 1];
          return (
            <View
              key={status}
              role="listitem"
              accessible
              aria-label={`${name} ${clock}, ${t(reached ? 'detail.stepDone' : 'detail.stepAhead')}`}
              style={styles.step}
            >
              <View style={styles.rail}>
                <View
                  style={[
                    styles.ring,
                    reached ? { backgroundColor: fill, borderColor: fill } : { borderColor: palette.faint },
                  ]}
                >
                  {reached && <Icon name={isSetback ? 'close' : 'checkmark'} size={13} color="page" />}
                </View>
                {next && (
                  <View style={[styles.joint, { backgroundColor: palette[next.reached ? 'green' : 'outline'] }]} />
                )}
              </View>
              <Text type="small" color={reached ? 'text' : 'soft'} style={styles.name}>
                {name}
              </Text>
              <Text type="small" color="soft" tabular>
                {clock}
              </Text>
            </View>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  ring: {
    width: 20,
    height: 20,
    borderWidth: 1.5,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  joint: { flexGrow: 1, width: 2, minHeight: 20 },
  name: { flex: 1 },
});
