import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useWords } from '../../hooks/useWords';
import { dismissToast, type Toast, useToasts } from '../../stores/toasts';
import { radius, size, space } from '../../theme/scales';
import { usePalette } from '../../theme/usePalette';
import { FadeIn } from '../ui/FadeIn';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { openFlight } from './links';
import { useTabBarClearance } from './TabBar';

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
    if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(`${alert?.title ?? ''} ${text}`);
  }, [alert, text]);

  return (
    <View
      role="alert"
      aria-live="polite"
      testID={alert ? 'alert' : 'notice'}
      style={[styles.card, { backgroundColor: palette.card, borderColor: palette.accent }]}
    >
      <Icon name={alert ? 'notifications' : 'information-circle'} color="accent" />
      <Touchable onPress={closing(alert && (() => openFlight(alert.flightId)))} style={styles.words}>
        {alert && <Text type="control">{alert.title}</Text>}
        <Text type="small">{text}</Text>
      </Touchable>
      <Touchable aria-label={action?.label ?? t('app.close')} onPress={closing(action?.run)} style={styles.end}>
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
  const { toasts } = useToasts();
  return (
    <View style={[styles.stack, { bottom: useTabBarClearance() }]}>
      {toasts.map((toast) => (
        <FadeIn key={toast.tag}>
          <ToastCard toast={toast} />
        </FadeIn>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.widest,
    paddingHorizontal: space.gutter,
    gap: space.sm,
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
