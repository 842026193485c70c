import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { radii, sizes, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { Row } from './Row';
import { Stack } from './Stack';
import { useAnnouncement } from './useAnnouncement';

interface NoticeProps {
  message: string;
  title?: string;
  /** Screen readers announce the `error` and `report` tones. */
  tone?: Tone;
  icon?: IconComponent;
  actionLabel?: string;
  onAction?: () => unknown;
}

export function Notice({
  message,
  title,
  tone = 'points',
  icon,
  actionLabel,
  onAction,
}: NoticeProps): ReactElement {
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();
  const isAlert = tone === 'error' || tone === 'report';
  useAnnouncement(isAlert ? message : null);

  return (
    <Row style={[styles.notice, { backgroundColor: tones[tone].tint }]}>
      {!isLargeText && <Icon icon={icon ?? (isAlert ? CircleAlert : Info)} color={tone} />}
      <Stack grow gap="none">
        {title ? (
          <AppText variant="label" color={tone}>
            {title}
          </AppText>
        ) : null}
        <AppText role={isAlert ? 'alert' : undefined} variant="caption" color={tone}>
          {message}
        </AppText>
        {actionLabel && onAction ? (
          <AppPressable onPress={() => onAction()} style={styles.action}>
            <AppText variant="captionStrong" color={tone} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </AppPressable>
        ) : null}
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: 14, paddingVertical: spacing.md, borderRadius: radii.card },
  action: {
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.md,
    marginTop: -spacing.xs,
    marginBottom: -spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
