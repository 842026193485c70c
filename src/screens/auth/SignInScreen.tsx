import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IdentifierForm } from '../../components/auth/IdentifierForm';
import { AppPressable } from '../../components/common/AppPressable';
import { AppText } from '../../components/common/AppText';
import { Notice } from '../../components/common/Notice';
import { Stack } from '../../components/common/Stack';
import { StreetIllustration } from '../../components/illustrations/StreetIllustration';
import { Wordmark } from '../../components/illustrations/Wordmark';
import type { RootScreenProps } from '../../navigation/routeTypes';
import { useAppSelector } from '../../store/hooks';
import { selectSessionStatus } from '../../store/sessionSlice';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { sizes, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';

/** Keeps the field's error and the button under it above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.button + 72;

/** The compact illustration's height divided by its width. The status bar stays above it. */
const SKYLINE_RATIO = 0.68;
const TALL_SCREEN_RATIO = 2.1;

const SESSION_NOTICES: Partial<Record<ReturnType<typeof selectSessionStatus>, string>> = {
  accountDeleted: 'Your account was deleted. Sign in to start a new one.',
  expired: 'You were signed out. Sign in again, and anything unsent will be sent.',
};

export function SignInScreen({ navigation }: RootScreenProps<'SignIn'>): ReactElement {
  const styles = useStyles();
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const sessionNotice = SESSION_NOTICES[useAppSelector(selectSessionStatus)];

  return (
    <View style={[styles.screen, { paddingBottom: bottomInset }]}>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[styles.hero, { minHeight: topInset + width * SKYLINE_RATIO }]}>
          <View style={StyleSheet.absoluteFill}>
            <StreetIllustration isCompact={isLargeText || height / width < TALL_SCREEN_RATIO} />
          </View>
        </View>
        <Stack gap="lg" style={styles.content}>
          <Stack gap="none">
            <Wordmark />
            {!sessionNotice && (
              <AppText color="muted">Clean your block. Put it on the map.</AppText>
            )}
          </Stack>
          {sessionNotice ? <Notice message={sessionNotice} /> : null}
          <IdentifierForm
            onCodeSent={(identifier) => navigation.navigate('VerifyCode', { identifier })}
          />
          <AppPressable onPress={() => navigation.navigate('CommunityRules')} style={styles.terms}>
            <AppText variant="caption" color="muted" align="center">
              No password. We send a 6-digit code.{'\n'}By continuing you accept the{' '}
              <AppText variant="caption" color="muted" style={styles.link}>
                community rules
              </AppText>
              .
            </AppText>
          </AppPressable>
        </Stack>
      </KeyboardAwareScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  scrollContent: { flexGrow: 1 },
  hero: { flexGrow: 1, overflow: 'hidden' },
  content: { paddingTop: spacing.xl, paddingBottom: spacing.sm, paddingHorizontal: spacing.xxl },
  terms: { justifyContent: 'center', minHeight: sizes.touchTarget },
  link: { textDecorationLine: 'underline' },
}));
