import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { MilestoneRead } from '../../api/generated/endpoints';
import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { MilestoneBadge } from '../illustrations/MilestoneBadge';
import { formatMetricAmount } from './milestoneMetrics';

interface LabeledBadgeProps {
  milestone: MilestoneRead;
  isLarge?: boolean;
  isOnInverse?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function LabeledBadge({
  milestone,
  isLarge,
  isOnInverse,
  style,
}: LabeledBadgeProps): ReactElement {
  const { metric, level, label, threshold, isReached } = milestone;
  const amount = formatMetricAmount(metric, threshold);
  const labelColor = isReached ? 'text' : 'muted';

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}, ${amount}, ${isReached ? 'earned' : 'not earned yet'}`}
      style={style}
    >
      <View style={styles.badge}>
        <MilestoneBadge
          metric={metric}
          level={level}
          earned={isReached}
          size={isLarge ? 120 : 64}
        />
      </View>
      <AppText
        variant={isLarge ? 'heading' : 'captionStrong'}
        color={isOnInverse ? 'onInverse' : labelColor}
        align="center"
      >
        {label}
      </AppText>
      <AppText variant="caption" color={isOnInverse ? 'onInverseMuted' : 'muted'} align="center">
        {amount}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { alignSelf: 'center', marginBottom: spacing.sm } });
