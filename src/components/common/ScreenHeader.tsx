import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { sizes, spacing } from '../../styles/tokens';
import { AppText } from './AppText';
import { BackButton, type BackButtonHandlers } from './BackButton';
import { Row } from './Row';

export interface ScreenHeaderProps extends BackButtonHandlers {
  title?: string;
  /** The left-aligned title of a tab's root screen. */
  largeTitle?: boolean;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  largeTitle,
  onBack,
  onClose,
  actions,
}: ScreenHeaderProps): ReactElement {
  if (largeTitle) {
    return (
      <Row gap="sm" wrap justify="space-between" style={styles.header}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <Row gap="sm">{actions}</Row>
      </Row>
    );
  }

  return (
    <Row gap="sm" style={styles.header}>
      <Row style={styles.side}>
        <BackButton onBack={onBack} onClose={onClose} />
      </Row>
      <AppText
        role={title ? 'heading' : undefined}
        variant="heading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={styles.title}
      >
        {title}
      </AppText>
      <Row gap="sm" justify="flex-end" style={styles.side}>
        {actions}
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    paddingHorizontal: spacing.screen,
    paddingVertical: spacing.sm,
  },
  side: { minWidth: sizes.touchTarget },
  title: { flex: 1, fontSize: 18, lineHeight: 24 },
});
