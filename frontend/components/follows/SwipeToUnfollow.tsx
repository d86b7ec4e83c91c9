import { parseFlightId } from '@gyd/domain/flights/id';
import { type ReactNode, useMemo, useState } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useWords } from '../../hooks/useWords';
import { unfollowWithUndo } from '../../services/flows/following';
import { space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { openFlight } from '../navigation/links';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const SWIPE_TO_UNFOLLOW = 110;

interface Props {
  id: string;
  /** The button is a lit bell in the row's corner, rather than a line of its own. */
  isRow?: boolean;
  /** Is given the way to open the flight. */
  children: (open: () => void) => ReactNode;
}

/** A followed flight that a swipe to the left unfollows, with a button that does the same. */
export function SwipeToUnfollow({ id, isRow, children }: Props) {
  const { t } = useWords();
  const { page } = usePalette();
  const [shift] = useState(() => new Animated.Value(0));
  const [isSwiping, setIsSwiping] = useState(false);
  const swipe = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .activeOffsetX(-12)
        .failOffsetY([-12, 12])
        .onStart(() => setIsSwiping(true))
        .onUpdate(({ translationX }) => shift.setValue(Math.min(0, translationX)))
        .onEnd(
          ({ translationX }, wasReleased) => wasReleased && translationX <= -SWIPE_TO_UNFOLLOW && unfollowWithUndo(id),
        )
        .onFinalize(() => {
          shift.setValue(0);
          // A mouse's release also counts as a click, which must still find the swipe under way.
          setTimeout(setIsSwiping, 50, false);
        }),
    [id, shift],
  );

  return (
    <View testID="followed-flight">
      {isSwiping && (
        <View style={styles.behind}>
          <Icon name="notifications-off" size={24} color="accent" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={{ backgroundColor: page, transform: [{ translateX: shift }] }}>
          {children(() => isSwiping || openFlight(id))}
        </Animated.View>
      </GestureDetector>
      <Touchable
        once
        aria-label={t('follows.unfollowNamed', { number: parseFlightId(id)?.number ?? id })}
        onPress={() => unfollowWithUndo(id)}
        style={[styles.button, isRow && styles.corner]}
      >
        <Icon name={isRow ? 'notifications' : 'notifications-off-outline'} size={isRow ? 20 : 14} color="accent" />
        {!isRow && (
          <Text type="control" color="accent">
            {t('detail.unfollow')}
          </Text>
        )}
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  behind: { position: 'absolute', inset: 0, alignItems: 'flex-end', justifyContent: 'center', padding: space.lg },
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', alignSelf: 'flex-end', gap: 6 },
  corner: { position: 'absolute', right: 0, bottom: 0 },
});
