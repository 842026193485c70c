import type { MilestoneLadder, MilestoneMetric } from '../../src/api/generated/endpoints';
import { CAMPAIGN_ID } from './campaigns';
import { buildId } from './ids';

const LABELS_BY_THRESHOLD: Record<MilestoneMetric, [number, string][]> = {
  bags: [
    [5, 'Stoop Sweeper'],
    [50, 'Block Captain'],
  ],
  pounds: [
    [25, 'Warmed Up'],
    [500, 'Heavy Lifter'],
  ],
  points: [
    [100, 'Good Neighbor'],
    [2500, 'Local Legend'],
  ],
};

export function buildLadder(
  metric: MilestoneMetric,
  total: number,
  { isCelebrated = true } = {},
): MilestoneLadder {
  const milestones = LABELS_BY_THRESHOLD[metric].map(([threshold, label], index) => ({
    id: buildId(threshold),
    campaignId: CAMPAIGN_ID,
    metric,
    threshold,
    label,
    level: index + 1,
    isReached: threshold <= total,
    isCelebrationDue: threshold <= total && !isCelebrated,
  }));
  return { metric, total, milestones };
}

export function buildLadders({ bags = 46, pounds = 312, points = 1640 } = {}): MilestoneLadder[] {
  return [buildLadder('bags', bags), buildLadder('pounds', pounds), buildLadder('points', points)];
}
