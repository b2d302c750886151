import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 5;
const DOUBLE_TAP_SCALE = 2.5;
const SWIPE_DISTANCE = 60;

export interface ZoomHandle {
  toggleZoom(): void;
}

interface ZoomableViewProps {
  ref: Ref<ZoomHandle>;
  children: ReactNode;
  /** Called for a horizontal swipe while not zoomed: 1 for a swipe to the left, else -1. */
  onSwipe: (direction: number) => void;
}

/** Keeps content of length `length`, enlarged by `scale`, from leaving the viewport. */
function clampOffset(offset: number, length: number, scale: number): number {
  'worklet';
  const limit = (length * (scale - 1)) / 2;
  return Math.min(Math.max(offset, -limit), limit);
}

/** Fills its parent, and zooms by pinch or double tap around the touched point. */
export function ZoomableView({ ref, children, onSwipe }: ZoomableViewProps) {
  const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function toggleZoomAt(x: number, y: number) {
    'worklet';
    const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
    scale.set(withTiming(nextScale));
    offsetX.set(withTiming((width / 2 - x) * (nextScale - 1)));
    offsetY.set(withTiming((height / 2 - y) * (nextScale - 1)));
  }

  useImperativeHandle(ref, () => ({ toggleZoom: () => toggleZoomAt(width / 2, height / 2) }));

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    'worklet';
    const nextScale = Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE);
    const ratio = nextScale / scale.get();
    const nextX = offsetX.get() * ratio + (focalX - width / 2) * (1 - ratio);
    const nextY = offsetY.get() * ratio + (focalY - height / 2) * (1 - ratio);
    scale.set(nextScale);
    offsetX.set(clampOffset(nextX, width, nextScale));
    offsetY.set(clampOffset(nextY, height, nextScale));
  });

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      'worklet';
      offsetX.set(clampOffset(offsetX.get() + changeX, width, scale.get()));
      offsetY.set(clampOffset(offsetY.get() + changeY, height, scale.get()));
    })
    .onEnd(({ translationX }, hasSucceeded) => {
      'worklet';
      const isSwipe = hasSucceeded && scale.get() === 1 && Math.abs(translationX) > SWIPE_DISTANCE;
      if (isSwipe) scheduleOnRN(onSwipe, -Math.sign(translationX));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(SWIPE_DISTANCE / 2)
    .onEnd(({ x, y }) => {
      'worklet';
      toggleZoomAt(x, y);
    });

  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        onLayout={(event) => setSize(event.nativeEvent.layout)}
        style={styles.viewport}
      >
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
});
