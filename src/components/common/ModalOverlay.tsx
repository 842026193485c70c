import { NavigationContext } from '@react-navigation/native';
import {
  type ReactElement,
  type ReactNode,
  useCallback,
  useContext,
  useSyncExternalStore,
} from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalOverlayProps {
  'aria-label': string | undefined;
  /** Called by Android's back action and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Unlike `useIsFocused`, this also works outside a screen, where it returns true. */
function useIsOwnerFocused(): boolean {
  const navigation = useContext(NavigationContext);
  const subscribe = useCallback(
    (listener: () => void) => {
      const removeFocusListener = navigation?.addListener('focus', listener);
      const removeBlurListener = navigation?.addListener('blur', listener);
      return () => {
        removeFocusListener?.();
        removeBlurListener?.();
      };
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

/**
 * Renders `children` above everything while the screen that owns it is focused. A link or a
 * notification can open another screen at any time.
 *
 * On iOS a `Modal` is a view controller, and no other one (a modal screen, the camera) can be
 * presented until it is dismissed. A window overlay has no such restriction, but it covers every
 * view controller: `children` must not open a date picker or the share sheet while it stays open.
 */
export function ModalOverlay({
  'aria-label': ariaLabel,
  onRequestClose,
  children,
}: ModalOverlayProps): ReactElement | null {
  if (!useIsOwnerFocused()) return null;

  const content = <GestureHandlerRootView style={styles.fill}>{children}</GestureHandlerRootView>;

  if (Platform.OS === 'ios') {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
        <View role="dialog" onAccessibilityEscape={onRequestClose} style={styles.fill}>
          {content}
        </View>
      </FullWindowOverlay>
    );
  }
  return (
    <Modal
      aria-label={ariaLabel}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onRequestClose}
    >
      {content}
    </Modal>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
