import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../styles/tokens';
import { StatusBarFade } from '../../components/map/StatusBarFade';

/** Below this width the four chips need the smaller margin. */
const NARROW_SCREEN_WIDTH = 380;

interface MapControlsProps {
  header: ReactNode;
  notices: ReactNode;
  buttons: ReactNode;
  card: ReactNode;
  /** Hides everything but the header, to leave room for the sheet and the selected pin. */
  isSheetOpen: boolean;
  /** Reports the header's height below the status bar. */
  onHeaderHeightChange: (height: number) => void;
  /** Reports the distance from the bottom of the map to the top of the card. */
  onCardOffsetChange: (offset: number) => void;
}

/** Lays out what floats over the map. Touches between the controls reach the map. */
export function MapControls({
  header,
  notices,
  buttons,
  card,
  isSheetOpen,
  onHeaderHeightChange,
  onCardOffsetChange,
}: MapControlsProps): ReactElement {
  const { top: paddingTop } = useSafeAreaInsets();
  const margin = useWindowDimensions().width < NARROW_SCREEN_WIDTH ? spacing.md : spacing.lg;

  return (
    <>
      <StatusBarFade />
      <View
        style={[
          StyleSheet.absoluteFill,
          styles.controls,
          { paddingTop, paddingHorizontal: margin },
        ]}
      >
        <View
          style={styles.header}
          onLayout={({ nativeEvent }) => onHeaderHeightChange(nativeEvent.layout.height)}
        >
          {header}
          {!isSheetOpen && notices}
        </View>
        {!isSheetOpen && (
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
  header: { flexShrink: 1, gap: 6, paddingTop: spacing.sm, pointerEvents: 'box-none' },
  footer: { gap: spacing.md, pointerEvents: 'box-none' },
  buttons: {
    alignSelf: 'flex-end',
    alignItems: 'center',
    gap: spacing.md,
    pointerEvents: 'box-none',
  },
});
