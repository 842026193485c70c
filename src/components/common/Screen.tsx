import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { spacing } from '../../styles/tokens';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

/** Space kept under the caret of a focused field, for its border and error message. */
const CARET_CLEARANCE = 48;

interface ScreenProps extends ScreenHeaderProps {
  /** Replaces the default header. */
  header?: ReactNode;
  footer?: ReactNode;
  /** When false, `children` fill an unpadded container and scroll themselves. */
  scroll?: boolean;
  scrollViewRef?: Ref<KeyboardAwareScrollViewRef>;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function Screen({
  header,
  footer,
  scroll = true,
  scrollViewRef,
  onRefresh,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasHeader = Object.values(headerProps).some(Boolean);

  return (
    <View
      style={[styles.screen, { paddingTop: topInset, paddingBottom: footer ? 0 : bottomInset }]}
    >
      {header ?? (hasHeader && <ScreenHeader {...headerProps} />)}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scrollViewRef}
          bottomOffset={CARET_CLEARANCE + (footer ? footerHeight : 0)}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          tabIndex={0}
          style={styles.body}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingBottom: spacing.xl,
    paddingHorizontal: spacing.screen,
  },
}));
