import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Row } from './Row';

interface SectionHeaderProps {
  title: string;
  actionLabel?: string;
  onAction?: () => void;
}

export function SectionHeader({ title, actionLabel, onAction }: SectionHeaderProps): ReactElement {
  return (
    <Row wrap justify="space-between" style={styles.header}>
      <AppText role="heading" variant="subheading" style={styles.title}>
        {title}
      </AppText>
      {actionLabel && onAction ? (
        <AppPressable
          aria-label={`${actionLabel}: ${title}`}
          onPress={() => onAction()}
          style={styles.action}
        >
          <AppText variant="captionStrong" color="contribution" align="right">
            {actionLabel}
          </AppText>
        </AppPressable>
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  header: { marginTop: spacing.xs, minHeight: 28 },
  title: { flexShrink: 1 },
  action: {
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    marginVertical: -spacing.sm,
  },
});
