import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/tokens';
import { StatusBarFade } from '../../components/map/StatusBarFade';

/** Below this width the four chips need the smaller margin. */
const NARROW_SCREEN_WIDTH = 380;

interface MapControlsProps {
  header: ReactNode;
  buttons: ReactNode;
  card: ReactNode;
  /** Hides the buttons and the card, which a sheet covers. */
  isFooterHidden: boolean;
  /** Reports the distance from the top of the map to the bottom of the header. */
  onHeaderHeightChange: (height: number) => void;
  /** Reports the distance from the bottom of the map to the top of the card. */
  onCardOffsetChange: (offset: number) => void;
}

/** Lays out what floats over the map. Touches between the controls reach the map. */
export function MapControls({
  header,
  buttons,
  card,
  isFooterHidden,
  onHeaderHeightChange,
  onCardOffsetChange,
}: MapControlsProps): ReactElement {
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const margin = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? spacing.md : spacing.lg;

  return (
    <>
      <StatusBarFade />
      <View style={[StyleSheet.absoluteFill, styles.controls, { paddingHorizontal: margin }]}>
        <View
          style={[styles.header, { paddingTop }]}
          onLayout={({ nativeEvent }) => onHeaderHeightChange(nativeEvent.layout.height)}
        >
          {header}
        </View>
        {!isFooterHidden && (
          <View style={styles.footer}>
            <View style={styles.buttons}>{buttons}</View>
            <View
              style={{ paddingBottom: margin }}
              onLayout={({ nativeEvent }) => onCardOffsetChange(nativeEvent.layout.height)}
            >
              {card}
            </View>
          </View>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { justifyContent: 'space-between', pointerEvents: 'box-none' },
  header: { flexShrink: 1, gap: 6, pointerEvents: 'box-none' },
  footer: { gap: spacing.md, pointerEvents: 'box-none' },
  buttons: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
