import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useTheme } from '../../context/ThemeContext';
import type { Tone } from '../../styles/theme';
import { sizes, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import type { IconComponent } from '../common/Icon';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { LOCATION_CARD_HEIGHT } from './LocationCard';

export interface LocationPrompt {
  title: string;
  message: string;
  /** A spinner is shown without an icon. */
  icon?: IconComponent;
  tone?: Tone;
}

interface LocationPromptCardProps extends LocationPrompt {
  /** Action buttons. */
  children?: ReactNode;
}

/** Replaces `LocationCard`, at the same height, while there is no position. */
export function LocationPromptCard({
  title,
  message,
  icon,
  tone,
  children,
}: LocationPromptCardProps): ReactElement {
  const { colors } = useTheme();

  return (
    <Card style={styles.card}>
      {icon ? (
        <IconTile round icon={icon} tone={tone} />
      ) : (
        <ActivityIndicator aria-hidden color={colors.accent} style={styles.spinner} />
      )}
      <Stack gap="none" aria-live="polite" style={styles.text}>
        <AppText variant="label" align="center">
          {title}
        </AppText>
        <AppText variant="caption" color="muted" align="center">
          {message}
        </AppText>
      </Stack>
      <Row gap="sm" wrap justify="center">
        {children}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: LOCATION_CARD_HEIGHT,
  },
  spinner: { height: sizes.touchTarget },
  text: { alignSelf: 'stretch' },
});
