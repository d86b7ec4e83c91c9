import type { ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { size } from '../../theme/scales';
import { acceptsTap } from './doubleTap';

interface Props extends Omit<PressableProps, 'style' | 'children'> {
  /** A sentence to read out in place of the abbreviated text inside. */
  spoken?: string;
  /** For a press that changes what lies under the finger: the second tap of a double tap then does nothing. */
  once?: boolean;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<View>;
  children: ReactNode;
}

/** Anything that can be tapped: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ spoken, once = false, onPress, style, disabled, children, ...rest }: Props) {
  // On the web a control's own label is expected to repeat its visible text, so the sentence goes on the content.
  const labelsContent = spoken !== undefined && Platform.OS === 'web';
  return (
    <Pressable
      role="button"
      aria-label={labelsContent ? undefined : spoken}
      disabled={disabled}
      onPress={(event) => acceptsTap(event, once) && onPress?.(event)}
      {...rest}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    >
      {labelsContent ? (
        <View role="group" aria-label={spoken} style={styles.contents}>
          {children}
        </View>
      ) : (
        children
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.target, minWidth: size.target },
  dimmed: { opacity: 0.55 },
  contents: { display: 'contents' },
});
