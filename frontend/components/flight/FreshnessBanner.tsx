import { inBakuTime, momentText } from '@gyd/domain/i18n/phrases';
import { StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { useMinute } from '../../stores/clock';
import { type DataState, useDoubt } from '../../stores/dataState';
import { space } from '../../theme/scales';
import { Strip } from '../ui/Strip';

export const DOUBT_LOOKS = {
  offline: { icon: 'cloud-offline-outline', tone: 'blue' },
  error: { icon: 'alert-circle-outline', tone: 'blue' },
  updating: { icon: 'sync-outline', tone: 'grey' },
} as const;

/** Says so whenever what is on screen cannot be called live. It stands outside any scrolling content. */
export function FreshnessBanner({ state }: { state: DataState }) {
  const words = useWords();
  const now = useMinute();
  const doubt = useDoubt(state);
  if (!state.fetchedAt || !doubt) return null;
  const text = words.t(`freshness.${doubt}`, { time: momentText(words, state.fetchedAt, now) });
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Strip {...DOUBT_LOOKS[doubt]} text={inBakuTime(words, text)} testID="freshness-banner" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
});
