import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import { radii } from '../../styles/tokens';

export function StatusDot({ isLive }: { isLive: boolean }): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.dot, { backgroundColor: isLive ? colors.live : colors.gold }]} />;
}

const styles = StyleSheet.create({ dot: { width: 9, height: 9, borderRadius: radii.full } });
