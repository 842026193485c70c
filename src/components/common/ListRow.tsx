import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ForegroundColor } from '../../styles/foregroundColor';
import type { Tone } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Icon, type IconComponent } from './Icon';
import { IconTile } from './IconTile';
import { Row } from './Row';

interface ListRowProps {
  title: string;
  titleColor?: ForegroundColor;
  titleLines?: number;
  subtitle?: string | null;
  subtitleLines?: number;
  icon?: IconComponent;
  tone?: Tone;
  /** Replaces the icon tile. */
  leading?: ReactNode;
  value?: string;
  /** Non-interactive content that replaces the chevron. */
  trailing?: ReactNode;
  /** Replaces the chevron, and moves under the subtitle when the text is large. */
  badge?: ReactElement;
  /** A control rendered beside the pressable area, so that controls are never nested. */
  action?: ReactNode;
  onPress?: () => void;
  disabled?: boolean;
  'aria-label'?: string;
  /** Rendered under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  titleColor,
  titleLines = 2,
  subtitle,
  subtitleLines,
  icon,
  tone,
  leading,
  value,
  trailing,
  badge,
  action,
  onPress,
  disabled,
  'aria-label': ariaLabel,
  children,
}: ListRowProps): ReactElement {
  // Large text takes the width of the decorative icon, and twice the lines.
  const isLargeText = useIsLargeText();
  const lineMultiplier = isLargeText ? 2 : 1;
  const hasChevron = onPress !== undefined && trailing === undefined && !badge && !action;
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <IconTile icon={icon} tone={tone} />)}
      <View style={styles.text}>
        <AppText variant="label" color={titleColor} numberOfLines={titleLines * lineMultiplier}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            variant="caption"
            color="muted"
            numberOfLines={subtitleLines && subtitleLines * lineMultiplier}
          >
            {subtitle}
          </AppText>
        ) : null}
        {badge && isLargeText && <View style={styles.stackedBadge}>{badge}</View>}
        {children}
      </View>
      {value ? (
        <AppText color="muted" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing ? <View>{trailing}</View> : null}
      {!isLargeText && badge}
      {hasChevron && <Icon icon={ChevronRight} color="muted" />}
    </>
  );

  return (
    <Row gap="sm">
      {onPress ? (
        <AppPressable
          aria-label={ariaLabel}
          disabled={disabled}
          onPress={() => onPress()}
          style={[styles.content, disabled && styles.disabled]}
        >
          {content}
        </AppPressable>
      ) : (
        <View style={styles.content}>{content}</View>
      )}
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: 6,
  },
  text: { flex: 1, gap: 1 },
  stackedBadge: { marginTop: spacing.xs },
  value: { maxWidth: '45%' },
  disabled: { opacity: 0.5 },
});
