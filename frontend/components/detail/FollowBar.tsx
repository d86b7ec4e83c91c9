import type { Flight } from '@gyd/domain/flights/flight';
import { outcomeOf, phaseOf, shownTime } from '@gyd/domain/flights/phase';
import { durationText, statusText } from '@gyd/domain/i18n/phrases';
import { toMs } from '@gyd/domain/time';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useWords } from '../../hooks/useWords';
import { follow, unfollow } from '../../services/flows/following';
import { useMinute } from '../../stores/clock';
import { useIsFollowed } from '../../stores/follows';
import { space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { FollowNotice } from '../follows/FollowNotice';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

export function FollowBar({ flight }: { flight: Flight }) {
  const words = useWords();
  const { t } = words;
  const isFollowed = useIsFollowed(flight.id);
  const left = toMs(shownTime(flight)) - useMinute();
  const countsDown = left > 0 && outcomeOf(flight) === 'pending' && phaseOf(flight) !== 'unconfirmed';
  return (
    <View
      style={[
        styles.bar,
        { borderColor: usePalette().outline, paddingBottom: Math.max(useSafeAreaInsets().bottom, space.md) },
      ]}
    >
      {isFollowed && <FollowNotice />}
      <View style={styles.row}>
        <View accessible>
          <Text type="secondary" color="soft">
            {t(!countsDown ? 'detail.status' : flight.direction === 'dep' ? 'detail.departsIn' : 'detail.arrivesIn')}
          </Text>
          <Text type="row">{countsDown ? durationText(words, left) : statusText(words, flight)}</Text>
        </View>
        <Button
          testID="follow-button"
          once
          outlined={isFollowed}
          icon={isFollowed ? 'notifications-off-outline' : 'notifications'}
          label={t(isFollowed ? 'detail.unfollow' : 'detail.follow')}
          onPress={() => void (isFollowed ? unfollow(flight.id) : follow(flight.id))}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: space.sm, paddingHorizontal: space.gutter, paddingTop: space.md, borderTopWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.sm },
});
