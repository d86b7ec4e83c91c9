import { SECOND } from '@gyd/domain/time';
import { useEffect } from 'react';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { services } from '../../services/services';
import { dismissToast, type Toast, useToasts } from '../../stores/toasts';
import { radius, size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { FadeIn } from '../ui/FadeIn';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { openFlight } from './links';
import { useTabBarClearance } from './TabBar';

/** Each alert on show needs this much of the window's height, which leaves about half of the screen free. */
const HEIGHT_PER_ALERT = 260;
const SHOWN_FOR = { alert: 20 * SECOND, notice: 7 * SECOND };

function ToastCard({ toast }: { toast: Toast }) {
  const palette = usePalette();
  const { t } = useWords();
  const { text, alert, action } = toast;
  const closing = (then?: () => void) => () => {
    dismissToast(toast);
    then?.();
  };
  useEffect(() => {
    // iOS has no live regions.
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility([alert?.title, text, alert?.facts].join(' '));
  }, [alert, text]);
  useEffect(() => {
    // Its time runs from when it shows or gains news, and does not run out while nobody can see it.
    const expire = () => services.device.isInForeground() && dismissToast(toast);
    const timer = setInterval(expire, SHOWN_FOR[toast.alert ? 'alert' : 'notice']);
    return () => clearInterval(timer);
  }, [toast]);

  return (
    <View
      role="alert"
      aria-live="polite"
      testID={alert ? 'alert' : 'notice'}
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.accent }]}
    >
      <Icon name={alert ? 'notifications' : 'information-circle'} color="accent" />
      <Touchable once onPress={closing(alert && (() => openFlight(alert.flightId)))} style={styles.words}>
        {alert && <Text type="control">{alert.title}</Text>}
        <Text type="small">{text}</Text>
        {alert?.facts ? (
          <Text type="secondary" color="soft">
            {alert.facts}
          </Text>
        ) : null}
      </Touchable>
      <Touchable once aria-label={action?.label ?? t('app.close')} onPress={closing(action?.run)} style={styles.end}>
        {action ? (
          <Text type="control" color="accent">
            {action.label}
          </Text>
        ) : (
          <Icon name="close" color="faint" />
        )}
      </Touchable>
    </View>
  );
}

export function Toasts() {
  const { t } = useWords();
  const { accentFill } = usePalette();
  const { toasts } = useToasts();
  const { height, fontScale } = useWindowDimensions();
  const atOnce = Math.max(1, Math.floor(height / fontScale / HEIGHT_PER_ALERT));
  const waiting = toasts.filter(({ alert }) => alert).slice(atOnce);
  return (
    <View style={[styles.stack, { bottom: useTabBarClearance() }]}>
      {waiting.length > 0 && (
        <Text type="tag" color="onAccent" style={[styles.waiting, { backgroundColor: accentFill }]}>
          {t('follows.moreNews', { waiting: waiting.length })}
        </Text>
      )}
      <ScrollView contentContainerStyle={styles.cards}>
        {toasts
          .filter((toast) => !waiting.includes(toast))
          .map((toast) => (
            <FadeIn key={toast.tag}>
              <ToastCard toast={toast} />
            </FadeIn>
          ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.widest,
    maxHeight: '70%',
    paddingHorizontal: space.gutter,
    gap: space.sm,
  },
  cards: { gap: space.sm },
  waiting: {
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.input,
  },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.md,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  words: { flex: 1, justifyContent: 'center', padding: space.sm, paddingLeft: space.md },
  end: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.md },
});
