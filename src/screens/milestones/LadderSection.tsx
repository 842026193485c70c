import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { MilestoneLadder } from '../../api/generated/endpoints';
import { Card } from '../../components/common/Card';
import { Row } from '../../components/common/Row';
import { SectionHeader } from '../../components/common/SectionHeader';
import { LabeledBadge } from '../../components/milestones/LabeledBadge';
import { MILESTONE_METRICS } from '../../components/milestones/milestoneMetrics';
import { listCurrentProgress } from '../../components/milestones/milestoneProgress';
import { MilestoneProgressBar } from '../../components/milestones/MilestoneProgressBar';
import { spacing } from '../../styles/tokens';
import { useIsLargeText } from '../../styles/useIsLargeText';

export function LadderSection({ ladder }: { ladder: MilestoneLadder }): ReactElement {
  const isLargeText = useIsLargeText();
  const [progress] = listCurrentProgress([ladder]);

  return (
    <>
      <SectionHeader title={MILESTONE_METRICS[ladder.metric].title} />
      <Card style={styles.card}>
        <Row>{progress && <MilestoneProgressBar progress={progress} showsRemainder />}</Row>
        <Row gap="none" align="flex-start" wrap style={styles.grid}>
          {ladder.milestones.map((milestone) => (
            <LabeledBadge
              key={milestone.id}
              milestone={milestone}
              style={[styles.cell, isLargeText && styles.wideCell]}
            />
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
  grid: { margin: -spacing.sm },
  cell: { width: '33.3%', paddingHorizontal: 2, paddingVertical: spacing.sm },
  wideCell: { width: '50%' },
});
