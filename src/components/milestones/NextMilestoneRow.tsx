import Medal from 'lucide-react-native/icons/medal';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ContributionRead } from '../../api/generated/endpoints';
import { useMilestoneLadders } from '../../hooks/useMilestoneLadders';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { AppPressable } from '../common/AppPressable';
import { IconTile } from '../common/IconTile';
import { Row } from '../common/Row';
import { findClosestProgress } from './milestoneProgress';
import { MilestoneProgressBar } from './MilestoneProgressBar';

/** Renders nothing unless the user's own `contribution` counts toward an unreached milestone. */
export function NextMilestoneRow({
  contribution,
}: {
  contribution: ContributionRead;
}): ReactElement | null {
  const navigation = useAppNavigation();
  const { ladders = [] } = useMilestoneLadders();
  const progress = findClosestProgress(ladders, contribution);
  if (progress?.milestone.campaignId !== contribution.campaignId) return null;

  return (
    <AppPressable onPress={() => navigation.navigate('Milestones')}>
      <Row style={styles.row}>
        <IconTile icon={Medal} tone="points" />
        <MilestoneProgressBar progress={progress} showsRemainder />
      </Row>
    </AppPressable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: 6 } });
