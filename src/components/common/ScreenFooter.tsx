import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { useBottomInset } from './useBottomInset';

interface ScreenFooterProps {
  /** Receives the height that remains visible above an open keyboard. */
  onHeightChange?: (height: number) => void;
  children: ReactNode;
}

/** Holds a screen's main action at the bottom edge, or above the keyboard while it is open. */
export function ScreenFooter({ onHeightChange, children }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();

  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height - bottomInset)}
        style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.screen,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
