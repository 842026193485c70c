import { type ReactElement, useEffect } from 'react';
import { Pressable, StatusBar, StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import type { MilestoneRead } from '../../api/generated/endpoints';
import { createThemedStyles } from '../../styles/createThemedStyles';
import { radii, spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { Row } from '../common/Row';
import { useAnnouncement } from '../common/useAnnouncement';
import { Confetti } from './Confetti';
import { LabeledBadge } from './LabeledBadge';

interface CelebrationOverlayProps {
  milestones: MilestoneRead[];
  onDismiss: () => void;
}

export function CelebrationOverlay({
  milestones,
  onDismiss,
}: CelebrationOverlayProps): ReactElement {
  const styles = useStyles();
  const scale = useSharedValue(0.6);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const isSingle = milestones.length === 1;
  const title = isSingle ? 'Milestone reached' : `${milestones.length} milestones reached`;
  const summary = `${title}: ${milestones.map(({ label }) => label).join(', ')}`;

  useAnnouncement(summary);
  useEffect(() => {
    scale.set(withSpring(1, { duration: 450, dampingRatio: 0.6 }));
  }, [scale]);

  return (
    <Pressable
      role="button"
      aria-label={`${summary}. Dismiss`}
      onPress={onDismiss}
      style={[StyleSheet.absoluteFill, styles.scrim]}
    >
      <StatusBar barStyle="light-content" />
      <Confetti />
      <Animated.View style={[styles.container, isSingle && styles.narrow, scaleStyle]}>
        <Card variant="inverse" style={styles.card}>
          <AppText variant="subheading" color="onInverse" align="center">
            {title}
          </AppText>
          <Row gap="sm" align="flex-start">
            {milestones.map((milestone) => (
              <LabeledBadge
                key={milestone.id}
                milestone={milestone}
                isLarge={isSingle}
                isOnInverse
                style={styles.badge}
              />
            ))}
          </Row>
          <AppText variant="captionStrong" color="onInverseMuted" align="center">
            Tap to continue
          </AppText>
        </Card>
      </Animated.View>
    </Pressable>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: spacing.xxl,
    backgroundColor: colors.scrim,
  },
  container: { width: '100%', maxWidth: 340 },
  narrow: { maxWidth: 270 },
  card: {
    gap: spacing.lg,
    paddingVertical: spacing.xxl,
    borderRadius: radii.sheet,
    boxShadow: shadows.floating,
  },
  badge: { flex: 1 },
}));
