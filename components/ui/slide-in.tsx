import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, Animated } from 'react-native';

const DISTANCE = 48;
const DURATION_MS = 200;

/** Rises a little as it appears, unless the user has asked for reduced motion. */
export function SlideIn({ children }: { children: ReactNode }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(DISTANCE));
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) =>
      Animated.timing(translateY, {
        toValue: 0,
        duration: reduced ? 0 : DURATION_MS,
        useNativeDriver: true,
      }).start(),
    );
  }, [translateY]);
  return (
    <Animated.View pointerEvents="box-none" style={{ flexShrink: 1, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
