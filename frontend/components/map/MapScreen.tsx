import { trustedPosition } from '@gyd/domain/flights/advice';
import { flightPath } from '@gyd/domain/flights/id';
import { progressText } from '@gyd/domain/i18n/guidance';
import { flightTitle, inBakuTime } from '@gyd/domain/i18n/phrases';
import { bakuClock } from '@gyd/domain/time';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useFlight } from '../../hooks/useFlight';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { space } from '../../theme/scales';
import { NoFlight } from '../detail/NoFlight';
import { FreshnessBanner } from '../flight/FreshnessBanner';
import { goBack } from '../navigation/links';
import { BackHeader, Screen } from '../navigation/Screen';
import { Text } from '../ui/Text';
import { RouteMap } from './RouteMap';

export function MapScreen() {
  const words = useWords();
  const { t } = words;
  const now = useMinute();
  const { bottom } = useSafeAreaInsets();
  const { flight, dataState, refresh } = useFlight();
  const position = flight && trustedPosition(flight, now);
  return (
    <Screen>
      <BackHeader
        title={flight ? flightTitle(words, flight) : t('map.title')}
        onBack={() => (flight ? router.dismissTo(flightPath(flight.id)) : goBack())}
      />
      <FreshnessBanner state={dataState} />
      {flight ? (
        <View style={[styles.content, { paddingBottom: Math.max(bottom, space.gutter) }]}>
          <RouteMap flight={flight} style={styles.map} />
          <Text type="card" testID="progress">
            {progressText(words, flight, now)}
          </Text>
          {position && (
            <Text type="secondary" color="soft">
              {inBakuTime(words, t('map.aircraft', { time: bakuClock(position.updatedAt) }))}
            </Text>
          )}
        </View>
      ) : (
        <NoFlight state={dataState} retry={refresh} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, paddingHorizontal: space.gutter },
  map: { flex: 1, marginBottom: space.sm },
});
