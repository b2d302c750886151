import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/** A view whose opacity rises and falls while something loads. */
export function Pulse({ delayMs = 0, style, ...props }: ViewProps & { delayMs?: number }) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withDelay(delayMs, withRepeat(withTiming(0.4, { duration: 650 }), -1, true)));
  }, [opacity, delayMs]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return <Animated.View style={[style, pulseStyle]} {...props} />;
}
