import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform, View } from 'react-native';

import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { IconButton } from '../../components/common/IconButton';
import { Row } from '../../components/common/Row';
import {
  SHEET_CLOSE_DURATION_MS,
  SheetBackground,
  SheetHandle,
  useIsSheetMounted,
} from '../../components/common/Sheet';
import { LayerContext } from '../../context/LayerContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { computeSheetTopInset, LIST_HEIGHT_FRACTION } from './sheetLayout';

const LIST_SNAP_POINTS = [`${100 * LIST_HEIGHT_FRACTION}%`];
const HANDLE_HEIGHT = 24;

interface MapSheetProps {
  visible: boolean;
  /** With a title the sheet has a fixed height for a list. Without, it fits and scrolls its content. */
  listTitle?: string;
  /** The height of the map's header, which the sheet leaves uncovered. */
  headerHeight: number;
  /** Reports the height that would fit the content. Not called for a list. */
  onPreferredHeightChange: (height: number) => void;
  /** Must keep its identity. */
  onClose: () => void;
  children: ReactNode;
}

function MountedMapSheet({
  visible,
  listTitle,
  headerHeight,
  onPreferredHeightChange,
  onClose,
  children,
}: MapSheetProps): ReactElement {
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const isList = listTitle !== undefined;

  useEffect(() => {
    if (visible) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close({ duration: SHEET_CLOSE_DURATION_MS });
  }, [visible]);

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  // The header is part of the handle, so that dragging it moves the sheet while the list scrolls.
  const renderHandle = useCallback(
    () =>
      isList ? (
        <View>
          <SheetHandle />
          <Row justify="space-between" style={styles.header}>
            <AppText role="heading" variant="heading">
              {listTitle}
            </AppText>
            <IconButton icon={X} aria-label="Close" onPress={onClose} />
          </Row>
        </View>
      ) : (
        <AppPressable aria-label="Close" hitSlop={spacing.md} onPress={onClose}>
          <SheetHandle />
        </AppPressable>
      ),
    [isList, listTitle, onClose, styles],
  );

  return (
    <LayerContext value="elevated">
      <BottomSheet
        ref={sheetRef}
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        topInset={computeSheetTopInset(headerHeight)}
        snapPoints={isList ? LIST_SNAP_POINTS : undefined}
        enableDynamicSizing={!isList}
        enableContentPanningGesture={!isList}
        enablePanDownToClose
        enableOverDrag={false}
        overDragResistanceFactor={0}
        handleComponent={renderHandle}
        backgroundComponent={SheetBackground}
        backgroundStyle={styles.shadow}
        onClose={onClose}
      >
        {isList ? (
          <View style={styles.list}>{children}</View>
        ) : (
          <BottomSheetScrollView>
            <View
              style={styles.content}
              onLayout={({ nativeEvent }) =>
                onPreferredHeightChange(HANDLE_HEIGHT + nativeEvent.layout.height)
              }
            >
              {children}
            </View>
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </LayerContext>
  );
}

/** A bottom sheet without a backdrop: the map above it stays usable. */
export function MapSheet(props: MapSheetProps): ReactElement | null {
  return useIsSheetMounted(props.visible) ? <MountedMapSheet {...props} /> : null;
}

const useStyles = createThemedStyles(({ shadows }) => ({
  shadow: { boxShadow: shadows.floating },
  header: { marginTop: -spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.xs },
  list: { flex: 1 },
  content: { paddingHorizontal: spacing.screen, paddingBottom: spacing.lg },
}));
