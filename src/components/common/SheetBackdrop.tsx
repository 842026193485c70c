import type { ReactElement } from 'react';
import { Pressable, StatusBar, StyleSheet } from 'react-native';
import Animated, { interpolate, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { useTheme } from '../../context/ThemeContext';

interface SheetBackdropProps {
  /** The sheet's position, from -1 (closed) to 0 (open). */
  animatedIndex: SharedValue<number>;
  onPress: () => void;
}

export function SheetBackdrop({ animatedIndex, onPress }: SheetBackdropProps): ReactElement {
  const { colors } = useTheme();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: interpolate(animatedIndex.get(), [-1, 0], [0, 1], 'clamp'),
  }));

  return (
    <Animated.View style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }, fadeStyle]}>
      <StatusBar barStyle="light-content" />
      <Pressable
        role="button"
        aria-label="Dismiss"
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
