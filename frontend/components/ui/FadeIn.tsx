import { type ReactNode, useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Platform } from 'react-native';
import { motion } from '../../theme/scales';

export function FadeIn({ children }: { children: ReactNode }) {
  const [opacity] = useState(() => new Animated.Value(0));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(opacity, {
        toValue: 1,
        duration: isReduced ? 0 : motion.calm,
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
  }, [opacity]);
  return <Animated.View style={{ opacity }}>{children}</Animated.View>;
}
