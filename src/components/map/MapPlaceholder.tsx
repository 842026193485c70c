import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from '../../styles/createThemedStyles';

const FADE_DURATION_MS = 200;

/** Covers a loading map, which the native renderer fills with a color that ignores the theme. */
export function MapPlaceholder({ visible }: { visible: boolean }): ReactElement {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(visible ? 1 : 0, { duration: FADE_DURATION_MS }),
  }));

  return <Animated.View style={[StyleSheet.absoluteFill, styles.placeholder, fadeStyle]} />;
}

const useStyles = createThemedStyles((theme) => ({
  placeholder: { backgroundColor: theme.map.land, pointerEvents: 'none' },
}));
