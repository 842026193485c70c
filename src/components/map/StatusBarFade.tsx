import { type ReactElement, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { useTheme } from '../../context/ThemeContext';

const FADE_HEIGHT = 48;

/** Fades the map out under the status bar, so that its labels never mix with the clock. */
export function StatusBarFade(): ReactElement {
  const { top: topInset } = useSafeAreaInsets();
  const color = useTheme().map.land;
  const gradientId = useId();
  const height = topInset + FADE_HEIGHT;

  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={(topInset * 0.75) / height} stopColor={color} stopOpacity={0.96} />
            <Stop offset={1} stopColor={color} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
});
