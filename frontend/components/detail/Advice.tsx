import type { Flight } from '@gyd/domain/flights/flight';
import { phaseOf } from '@gyd/domain/flights/phase';
import { guidanceOf } from '@gyd/domain/i18n/guidance';
import { toGoText } from '@gyd/domain/i18n/phrases';
import { bakuDate } from '@gyd/domain/time';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useMinute, useToday } from '../../stores/clock';
import { useSettings } from '../../stores/settings';
import { space } from '../../theme/scales';
import { openBoardAt } from '../navigation/links';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Text } from '../ui/Text';

function useGuidance(flight: Flight) {
  const leadMinutes = useSettings((settings) => settings.leadMinutes);
  return guidanceOf(useWords(), flight, useMinute(), leadMinutes);
}

function LaterFlights({ flight: { direction, scheduled, cityNames } }: { flight: Flight }) {
  const { t, language } = useWords();
  const city = cityNames[language];
  const day = bakuDate(scheduled) > useToday() ? 'tomorrow' : 'today';
  if (!city) return null;
  return (
    <View style={styles.apart}>
      <Button
        outlined
        label={t(direction === 'dep' ? 'detail.laterTo' : 'detail.laterFrom', { city })}
        onPress={() => openBoardAt({ direction, day, query: city })}
      />
    </View>
  );
}

/** What to do about the flight, in full. */
export function Advice({ flight }: { flight: Flight }) {
  const guidance = useGuidance(flight);
  if (!guidance) return null;
  const { headline, details, caveat } = guidance;
  return (
    <Card testID="advice">
      <Text type="card">{headline}</Text>
      {details.map((line) => (
        <Text key={line} type="small" color="soft">
          {line}
        </Text>
      ))}
      {caveat && (
        <Text type="small" style={details.length > 0 && styles.apart}>
          {caveat}
        </Text>
      )}
      {phaseOf(flight) === 'cancelled' && <LaterFlights flight={flight} />}
    </Card>
  );
}

/** The same in a line or two, for the foot of a pass. */
export function BriefAdvice({ flight }: { flight: Flight }) {
  const guidance = useGuidance(flight);
  const toGo = toGoText(useWords(), flight, useMinute());
  if (!guidance) return null;
  const more = guidance.caveat ?? toGo;
  return (
    <View testID="brief-advice">
      <Text type="row">{guidance.headline}</Text>
      {more && (
        <Text type="small" color="soft">
          {more}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ apart: { marginTop: space.sm } });
