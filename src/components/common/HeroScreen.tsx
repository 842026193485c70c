import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { BackButton, type BackButtonHandlers } from './BackButton';
import { Row } from './Row';
import { ScreenFooter } from './ScreenFooter';
import { useBottomInset } from './useBottomInset';
import { useRefreshControl } from './useRefreshControl';

interface HeroScreenProps extends BackButtonHandlers {
  /** A map, photo or illustration that fills the top of the screen, under the status bar. */
  hero: ReactNode;
  /** The height of `hero` below the status bar. */
  heroHeight?: number;
  /** Displayed in the toolbar once the hero has scrolled out of view. */
  title?: string;
  actions?: ReactNode;
  footer?: ReactNode;
  onRefresh?: () => unknown;
  children?: ReactNode;
}

export function HeroScreen({
  hero,
  heroHeight = 220,
  title,
  onBack,
  onClose,
  actions,
  footer,
  onRefresh,
  children,
}: HeroScreenProps): ReactElement {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const refreshControl = useRefreshControl(onRefresh);
  const [isCollapsed, setIsCollapsed] = useState(false);
  const collapseOffset = heroHeight - radii.sheet - sizes.header;

  return (
    <View style={styles.screen}>
      <Row
        gap="sm"
        style={[
          styles.toolbar,
          isCollapsed && styles.opaqueToolbar,
          { paddingTop: topInset + spacing.sm },
        ]}
      >
        <BackButton variant="floating" onBack={onBack} onClose={onClose} />
        <AppText
          aria-hidden
          variant="subheading"
          align="center"
          numberOfLines={1}
          style={styles.title}
        >
          {isCollapsed && title}
        </AppText>
        <Row gap="sm" style={styles.actions}>
          {actions}
        </Row>
      </Row>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        scrollEventThrottle={32}
        onScroll={(event) => setIsCollapsed(event.nativeEvent.contentOffset.y > collapseOffset)}
        tabIndex={0}
      >
        <View style={[styles.hero, { height: topInset + heroHeight }]}>{hero}</View>
        <View style={[styles.content, { paddingBottom: spacing.xl + (footer ? 0 : bottomInset) }]}>
          {children}
        </View>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    paddingHorizontal: spacing.screen,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  opaqueToolbar: {
    backgroundColor: colors.background,
    boxShadow: shadows.raised,
    pointerEvents: 'auto',
  },
  title: { flex: 1 },
  actions: { minWidth: sizes.touchTarget },
  hero: { overflow: 'hidden', backgroundColor: colors.surface },
  content: {
    gap: spacing.md,
    marginTop: -radii.sheet,
    paddingTop: spacing.xxl,
    paddingHorizontal: spacing.screen,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.background,
  },
}));
