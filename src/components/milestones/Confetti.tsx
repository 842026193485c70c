import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';

const PIECE_COUNT = 36;
const DURATION_MS = 2600;
const FALL_DISTANCE = 180;
/** Consecutive multiples of this angle spread evenly around a circle. */
const GOLDEN_ANGLE_RADIANS = 2.39996;

interface ConfettiPieceProps {
  index: number;
  progress: SharedValue<number>;
}

function ConfettiPiece({ index, progress }: ConfettiPieceProps): ReactElement {
  const { colors, tones } = useTheme();
  const palette = [colors.primary, colors.gold, tones.report.solid, tones.event.solid];
  const angle = index * GOLDEN_ANGLE_RADIANS;
  const radius = 170 + 4 * index;

  const motionStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = radius * (1 - (1 - time) ** 5);
    return {
      opacity: interpolate(time, [0, 0.75, 1], [1, 1, 0]),
      transform: [
        { translateX: 0.75 * distance * Math.cos(angle) },
        { translateY: distance * Math.sin(angle) + FALL_DISTANCE * time ** 2 },
        { rotate: `${angle + 9 * time}rad` },
      ],
    };
  });

  return (
    <Animated.View
      style={[styles.piece, { backgroundColor: palette[index % palette.length] }, motionStyle]}
    />
  );
}

/** Plays one burst from the center of its parent. Renders nothing under Reduce Motion. */
export function Confetti(): ReactElement | null {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);

  if (isMotionReduced) return null;
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} progress={progress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: '50%', left: '50%', width: 8, height: 14, borderRadius: 2 },
});
