import BottomSheet, {
  type BottomSheetBackgroundProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { memo, type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LayerContext } from '../../context/LayerContext';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { ModalOverlay } from './ModalOverlay';
import { Row } from './Row';
import { SheetBackdrop } from './SheetBackdrop';
import { Stack } from './Stack';

export const SHEET_CLOSE_DURATION_MS = 200;
const FULL_HEIGHT_SNAP_POINTS = ['100%'];

interface SheetProps {
  visible: boolean;
  onClose: () => void;
  title?: string;
  subtitle?: string;
  /** Names a sheet that has no `title`. */
  'aria-label'?: string;
  /** Fills the screen instead of fitting the content, and pins the title and `header`. */
  fullHeight?: boolean;
  /** When false, dragging, the backdrop and the back action do not close the sheet. */
  dismissible?: boolean;
  header?: ReactNode;
  children?: ReactNode;
}

export function SheetHandle(): ReactElement {
  const styles = useStyles();
  return <View style={styles.handle} />;
}

export function SheetBackground({ style }: BottomSheetBackgroundProps): ReactElement {
  const styles = useStyles();
  return <View style={[style, styles.background]} />;
}

function SheetContent({
  title,
  subtitle,
  fullHeight,
  header,
  onClose,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const { bottom: bottomInset } = useSafeAreaInsets();
  const heading = (
    <>
      {title ? (
        <Row>
          <Stack grow gap="none">
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            {subtitle ? (
              <AppText variant="caption" color="muted">
                {subtitle}
              </AppText>
            ) : null}
          </Stack>
          {fullHeight && <BackButton onClose={onClose} />}
        </Row>
      ) : null}
      {header}
    </>
  );

  return (
    <LayerContext value="elevated">
      {fullHeight && <Stack style={styles.content}>{heading}</Stack>}
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Stack style={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}>
          {!fullHeight && heading}
          {children}
        </Stack>
      </BottomSheetScrollView>
    </LayerContext>
  );
}

/** Keeps the last content during the close animation, so callers can clear their state at once. */
const RetainedSheetContent = memo(SheetContent, (_, nextProps) => !nextProps.visible);

function MountedSheet(props: SheetProps): ReactElement {
  const {
    visible,
    onClose,
    title,
    'aria-label': ariaLabel,
    fullHeight,
    dismissible = true,
  } = props;
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);

  useEffect(() => {
    if (visible) sheetRef.current?.snapToIndex(0);
    else sheetRef.current?.close({ duration: SHEET_CLOSE_DURATION_MS });
  }, [visible]);

  function requestClose(): void {
    if (visible && dismissible) onClose();
  }

  return (
    <ModalOverlay aria-label={ariaLabel ?? title} onRequestClose={requestClose}>
      <View aria-hidden={!visible} style={[styles.fill, !visible && styles.closing]}>
        <KeyboardAvoidingView behavior="padding" style={styles.fill}>
          <View style={styles.fill}>
            <SheetBackdrop animatedIndex={animatedIndex} onPress={requestClose} />
            <BottomSheet
              ref={sheetRef}
              accessible={false}
              accessibilityRole={null}
              accessibilityLabel={null}
              animatedIndex={animatedIndex}
              topInset={topInset + spacing.sm}
              snapPoints={fullHeight ? FULL_HEIGHT_SNAP_POINTS : undefined}
              enableDynamicSizing={!fullHeight}
              enablePanDownToClose={dismissible}
              enableOverDrag={false}
              overDragResistanceFactor={0}
              handleComponent={SheetHandle}
              backgroundComponent={SheetBackground}
              onClose={requestClose}
            >
              <RetainedSheetContent {...props} />
            </BottomSheet>
          </View>
        </KeyboardAvoidingView>
      </View>
    </ModalOverlay>
  );
}

/** Stays true after `visible` turns false, until the close animation has ended. */
export function useIsSheetMounted(visible: boolean): boolean {
  const [isMounted, setIsMounted] = useState(visible);
  if (visible && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (visible || !isMounted) return;
    const timer = setTimeout(() => setIsMounted(false), SHEET_CLOSE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [visible, isMounted]);

  return isMounted;
}

/** A modal bottom sheet. It is mounted only while visible or closing. */
export function Sheet(props: SheetProps): ReactElement | null {
  const { visible } = props;
  const isMounted = useIsSheetMounted(visible);

  useEffect(() => {
    if (visible && Keyboard.isVisible()) Keyboard.dismiss();
  }, [visible]);

  return isMounted ? <MountedSheet {...props} /> : null;
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  fill: { flex: 1 },
  closing: { pointerEvents: 'none' },
  background: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.elevated,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: radii.full,
    backgroundColor: tones.neutral.solid,
    opacity: 0.4,
  },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.screen },
}));
