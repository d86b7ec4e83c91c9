import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import type { DataState } from '../../stores/dataState';
import { space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Text } from '../ui/Text';
import { DOUBT_LOOKS } from './FreshnessBanner';

/** Stands in for flights of which the device has nothing yet. */
export function NothingYet({ state: { failure }, retry }: { state: DataState; retry: () => unknown }) {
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
    <EmptyState icon={DOUBT_LOOKS[doubt].icon} title={t(`freshness.${doubt}Empty`)} hint={t('freshness.emptyHint')}>
      <Button label={t('app.retry')} onPress={retry} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  loading: { alignItems: 'center', gap: space.md, padding: space.xl },
});
