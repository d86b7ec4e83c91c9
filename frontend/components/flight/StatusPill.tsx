import type { Flight } from '@gyd/domain/flights/flight';
import { phaseOf } from '@gyd/domain/flights/phase';
import { statusText } from '@gyd/domain/i18n/phrases';
import type { Translator } from '@gyd/domain/i18n/translator';
import { StyleSheet, View } from 'react-native';
import { tinted } from '../../theme/palettes';
import { radius, space } from '../../theme/scales';
import { STATUS_LOOKS } from '../../theme/statusLooks';
import { usePalette } from '../../theme/usePalette';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

export function StatusPill({ flight, words }: { flight: Flight; words: Translator }) {
  const { tone, icon } = STATUS_LOOKS[phaseOf(flight)];
  return (
    <View style={[styles.pill, tinted(usePalette(), tone)]}>
      <Icon name={icon} size={13} color={tone} />
      <Text type="tag" color={tone} testID="status">
        {statusText(words, flight)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radius.pill,
  },
});
