import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../styles/tokens';
import { AppText } from '../common/AppText';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../common/Row';
import { Stack } from '../common/Stack';
import { formatNumber } from '../../utils/formatNumber';
import { formatMetricAmount } from './milestoneMetrics';
import type { MilestoneProgress } from './milestoneProgress';

interface MilestoneProgressBarProps {
  progress: MilestoneProgress;
  /** Titles the bar "4 bags to Block Captain" instead of "Block Captain". */
  showsRemainder?: boolean;
}

function describeProgress({ progress, showsRemainder }: MilestoneProgressBarProps): {
  title: string;
  detail: string;
} {
  const { total } = progress;
  const { metric, threshold, label, isReached } = progress.milestone;
  if (isReached)
    return { title: label, detail: `${formatMetricAmount(metric, total)} · Top badge` };
  if (showsRemainder) {
    return {
      title: `${formatMetricAmount(metric, threshold - total)} to ${label}`,
      detail: `${formatNumber(total)} / ${formatNumber(threshold)}`,
    };
  }
  return {
    title: label,
    detail: `${formatNumber(total)} / ${formatMetricAmount(metric, threshold)}`,
  };
}

/** Fills the remaining width of a `Row`. */
export function MilestoneProgressBar(props: MilestoneProgressBarProps): ReactElement {
  const { milestone, total } = props.progress;
  const { title, detail } = describeProgress(props);

  return (
    <Stack grow gap="xs">
      <Row gap="none" justify="space-between" wrap>
        <AppText variant="label" style={styles.title}>
          {title}
        </AppText>
        <AppText variant="caption" color="muted" style={styles.detail}>
          {detail}
        </AppText>
      </Row>
      <ProgressBar value={total} max={milestone.threshold} aria-label={milestone.label} />
    </Stack>
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1, marginRight: spacing.sm },
  detail: { flexShrink: 1 },
});
