import { inBakuTime, momentText } from '@gyd/domain/i18n/phrases';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { Failure } from '../../services/api/transport';
import { useClock, useMinute } from '../../stores/clock';
import type { DataState } from '../../stores/dataState';
import type { Received } from '../../stores/flights';
import { space } from '../../theme/scales';
import { Strip } from '../ui/Strip';

export const DOUBT_LOOKS = {
  offline: { icon: 'cloud-offline-outline', tone: 'blue' },
  error: { icon: 'alert-circle-outline', tone: 'blue' },
  updating: { icon: 'sync-outline', tone: 'grey' },
} as const;

function doubtAbout({ freshness, receivedAt }: Received, failure: Failure | undefined, now: number) {
  if (failure === 'offline') return 'offline';
  if (failure || freshness.staleAt <= receivedAt) return 'error';
  return now >= freshness.staleAt ? 'updating' : null;
}

/** Says so whenever what is on screen cannot be called live. It stands outside any scrolling content. */
export function FreshnessBanner({ state: { received, failure } }: { state: DataState }) {
  const words = useWords();
  const now = useMinute();
  const doubt = useClock((clock) => received && doubtAbout(received, failure, clock.now));
  if (!received || !doubt) return null;
  const text = words.t(`freshness.${doubt}`, { time: momentText(words, received.freshness.fetchedAt, now) });
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Strip {...DOUBT_LOOKS[doubt]} text={inBakuTime(words, text)} testID="freshness-banner" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
