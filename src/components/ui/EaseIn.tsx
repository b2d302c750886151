import { useEffect, type ReactNode } from 'react';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

/** Fades its children in on mount. Reanimated skips this when motion is reduced. */
export function EaseIn({ children }: { children: ReactNode }) {
  const progress = useSharedValue(0);
  useEffect(() => progress.set(withTiming(1, { duration: 220 })), [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * 8 }],
  }));
  return <Animated.View style={style}>{children}</Animated.View>;
}
