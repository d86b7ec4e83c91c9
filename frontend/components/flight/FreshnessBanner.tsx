import { inBakuTime, momentText } from '@gyd/domain/i18n/phrases';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { Failure } from '../../services/api/transport';
import { useClock, useMinute } from '../../stores/clock';
import type { Received } from '../../stores/flights';
import { space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Strip } from '../ui/Strip';
import { Text } from '../ui/Text';

const LOOKS = {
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
export function FreshnessBanner({
  received,
  failure,
}: {
  received: Received | undefined;
  failure: Failure | undefined;
}) {
  const words = useWords();
  const now = useMinute();
  const doubt = useClock((clock) => received && doubtAbout(received, failure, clock.now));
  if (!received || !doubt) return null;
  const text = words.t(`freshness.${doubt}`, { time: momentText(words, received.freshness.fetchedAt, now) });
  return (
    <View role="status" aria-live="polite" style={styles.banner}>
      <Strip {...LOOKS[doubt]} text={inBakuTime(words, text)} testID="freshness-banner" />
    </View>
  );
}

/** Stands in for flights of which the device has nothing yet. */
export function NothingYet({ failure, retry }: { failure: Failure | undefined; retry: () => unknown }) {
  const { t } = useWords();
  const { accent } = usePalette();
  if (!failure) {
    return (
      <View style={styles.loading}>
        <ActivityIndicator color={accent} aria-label={t('freshness.loading')} />
        <Text type="small" color="soft">
          {t('freshness.loading')}
        </Text>
      </View>
    );
  }
  const doubt = failure === 'offline' ? 'offline' : 'error';
  return (
    <EmptyState icon={LOOKS[doubt].icon} title={t(`freshness.${doubt}Empty`)} hint={t('freshness.emptyHint')}>
      <Button label={t('app.retry')} onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: space.gutter, paddingVertical: space.xs },
  loading: { alignItems: 'center', gap: space.md, padding: space.xl },
});
