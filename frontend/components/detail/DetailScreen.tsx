import type { Flight, HistoryEntry } from '@gyd/domain/flights/flight';
import { flightPath } from '@gyd/domain/flights/id';
import { phaseOf } from '@gyd/domain/flights/phase';
import { shareText } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { useDeferredValue } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useFlight } from '../../hooks/useFlight';
import { useWords } from '../../hooks/useWords';
import { backendAddress } from '../../services/api/address';
import { share } from '../../services/platform/share';
import { showToast } from '../../stores/toasts';
import { space } from '../../theme/scales';
import { BoardingPass } from '../flight/BoardingPass';
import { FreshnessBanner } from '../flight/FreshnessBanner';
import { MapThumbnail } from '../map/MapThumbnail';
import { goBack } from '../navigation/links';
import { BackHeader, Screen } from '../navigation/Screen';
import { RoundButton } from '../ui/Button';
import { Text } from '../ui/Text';
import { Advice } from './Advice';
import { FollowBar } from './FollowBar';
import { History } from './History';
import { NoFlight } from './NoFlight';
import { Timeline } from './Timeline';
import { WeatherTiles } from './WeatherTiles';

async function shareFlight(words: Translator, flight: Flight, fetchedAt: string) {
  // A web app that its own backend serves has no other address for it.
  const link = (backendAddress() || location.origin) + flightPath(flight.id);
  const outcome = await share(shareText(words, flight, fetchedAt, link));
  if (outcome !== 'done') showToast({ text: words.t(outcome === 'copied' ? 'detail.copied' : 'detail.shareFailed') });
}

function Details({
  flight,
  history,
  hasFailed,
}: {
  flight: Flight;
  history: HistoryEntry[] | null;
  hasFailed: boolean;
}) {
  const words = useWords();
  // That the pass cannot be trusted must be read before the pass.
  const isInDoubt = phaseOf(flight) === 'unconfirmed';
  // What lies below the fold waits a frame, so that the pass shows at once.
  const isSettled = useDeferredValue(true, false);
  return (
    <>
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {isInDoubt && <Advice flight={flight} />}
        <BoardingPass flight={flight} />
        {!isInDoubt && <Advice flight={flight} />}
        <Timeline flight={flight} />
        {isSettled && (
          <>
            <MapThumbnail flight={flight} />
            <WeatherTiles flight={flight} />
            <History flight={flight} entries={history} hasFailed={hasFailed} />
            <Text type="secondary" color="faint" style={styles.note}>
              {words.t('detail.disclaimer')}
            </Text>
          </>
        )}
      </ScrollView>
      <FollowBar flight={flight} />
    </>
  );
}

export function DetailScreen() {
  const words = useWords();
  const { flight, history, dataState, refresh } = useFlight();
  const { fetchedAt, failure } = dataState;
  return (
    <Screen>
      <BackHeader title={flight?.airlineName ?? words.t('detail.title')} onBack={() => goBack()}>
        {flight && fetchedAt && (
          <RoundButton
            icon="share-outline"
            label={words.t('detail.share')}
            onPress={() => void shareFlight(words, flight, fetchedAt)}
          />
        )}
      </BackHeader>
      <FreshnessBanner state={dataState} />
      {flight ? (
        <Details key={flight.id} flight={flight} history={history} hasFailed={failure !== undefined} />
      ) : (
        <NoFlight state={dataState} retry={refresh} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.gutter, paddingBottom: space.lg, gap: space.md },
  note: { marginTop: space.sm },
});
