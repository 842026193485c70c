import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface ModalOverlayProps {
  'aria-label': string | undefined;
  /** Called by Android's back action and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Renders `children` above every screen, native modal screens included.
 *
 * On iOS a `Modal` is a view controller, and no other one (a modal screen, the camera) can be
 * presented until it is dismissed. A window overlay has no such restriction.
 */
export function ModalOverlay({
  'aria-label': ariaLabel,
  onRequestClose,
  children,
}: ModalOverlayProps): ReactElement {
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
