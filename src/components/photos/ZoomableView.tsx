import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

const MAX_SCALE = 4;
const DOUBLE_TAP_SCALE = 2.5;
const MIN_SWIPE_DISTANCE = 70;

export type SwipeDirection = 'left' | 'right' | 'down';

interface ZoomableViewProps {
  'aria-label': string;
  /** Called only while the content is not zoomed. */
  onSwipe: (direction: SwipeDirection) => void;
  children: ReactNode;
}

/** Zooms its content on a pinch or a double tap, and pans it while zoomed. */
export function ZoomableView({
  'aria-label': label,
  onSwipe,
  children,
}: ZoomableViewProps): ReactElement {
  const { width, height } = useWindowDimensions();
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  /** Animates to `targetScale`, with the offset limited so that the content stays on screen. */
  const animateToScale = (targetScale: number): void => {
    'worklet';
    const overflow = (targetScale - 1) / 2;
    scale.set(withTiming(targetScale));
    offsetX.set(withTiming(clamp(offsetX.get(), -width * overflow, width * overflow)));
    offsetY.set(withTiming(clamp(offsetY.get(), -height * overflow, height * overflow)));
  };

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange }) => scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE)))
    .onEnd(() => animateToScale(scale.get()));

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(MIN_SWIPE_DISTANCE / 2)
    .onStart(() => animateToScale(scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE));

  const pan = Gesture.Pan()
    .maxPointers(1)
    .onChange(({ changeX, changeY }) => {
      offsetX.set(offsetX.get() + changeX);
      offsetY.set(offsetY.get() + changeY);
    })
    .onEnd(({ translationX, translationY }, isCompleted) => {
      animateToScale(scale.get());
      const distance = Math.max(Math.abs(translationX), translationY);
      if (!isCompleted || scale.get() > 1 || distance < MIN_SWIPE_DISTANCE) return;
      const horizontalDirection = translationX < 0 ? 'left' : 'right';
      scheduleOnRN(onSwipe, distance === translationY ? 'down' : horizontalDirection);
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View accessible role="img" aria-label={label} collapsable={false} style={styles.frame}>
        <Animated.View style={[styles.content, transformStyle]}>{children}</Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, overflow: 'hidden' },
  content: { flex: 1, justifyContent: 'center' },
});
