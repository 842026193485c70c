import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useEffect } from 'react';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';

import { createThemedStyles } from '../../styles/createThemedStyles';
import { darkTheme } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useAnnouncement } from './useAnnouncement';

const ICONS = { plain: Check, points: Sparkles, error: CircleAlert };
const SLIDE_DISTANCE = 24;
const MAX_FONT_SCALE = 1.5;

export interface ToastContent {
  title: string;
  message?: string;
  variant?: keyof typeof ICONS;
}

/** Appears below the screen's header, and lets touches pass through. */
export function Toast({ title, message, variant = 'plain' }: ToastContent): ReactElement {
  const styles = useStyles();
  const { top: topInset } = useSafeAreaInsets();
  const progress = useSharedValue(0);
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));

  useAnnouncement(message ? `${title}. ${message}` : title);
  useEffect(() => {
    progress.set(withTiming(1, { duration: 200 }));
  }, [progress]);

  const toast = (
    <View style={[styles.container, { top: topInset + sizes.header }]}>
      <Animated.View style={entranceStyle}>
        <Row role="status" style={styles.toast}>
          <View style={[styles.icon, styles[variant]]}>
            <Icon icon={ICONS[variant]} color="onPrimary" />
          </View>
          <Stack grow gap="none">
            <AppText variant="subheading" color="onInverse" maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {title}
            </AppText>
            {message ? (
              <AppText
                variant="caption"
                color="onInverseMuted"
                maxFontSizeMultiplier={MAX_FONT_SCALE}
              >
                {message}
              </AppText>
            ) : null}
          </Stack>
        </Row>
      </Animated.View>
    </View>
  );

  // iOS presents modal screens above the root view, where they would cover the toast.
  if (Platform.OS !== 'ios') return toast;
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {toast}
    </FullWindowOverlay>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg, pointerEvents: 'none' },
  toast: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    // Separates the toast from an inverse card under it.
    borderWidth: 1,
    borderColor: colors.accent,
    borderRadius: radii.sheet,
    backgroundColor: colors.inverse,
    boxShadow: shadows.floating,
  },
  icon: { padding: 6, borderRadius: radii.full },
  plain: { backgroundColor: colors.primary },
  points: { padding: spacing.md, backgroundColor: colors.gold },
  error: { backgroundColor: darkTheme.tones.error.text },
}));
