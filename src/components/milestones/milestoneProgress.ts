import type {
  MilestoneLadder,
  MilestoneMetric,
  MilestoneRead,
} from '../../api/generated/endpoints';

export interface MilestoneProgress {
  milestone: MilestoneRead;
  total: number;
}

/** Returns each ladder's lowest unreached milestone, or its last one when all are reached. */
export function listCurrentProgress(ladders: readonly MilestoneLadder[]): MilestoneProgress[] {
  return ladders.flatMap(({ milestones, total }) => {
    const milestone = milestones.find(({ isReached }) => !isReached) ?? milestones.at(-1);
    return milestone ? [{ milestone, total }] : [];
  });
}

/** Returns the most nearly reached milestone among the ladders that `amounts` advanced. */
export function findClosestProgress(
  ladders: readonly MilestoneLadder[],
  amounts: Record<MilestoneMetric, number>,
): MilestoneProgress | undefined {
  const getFraction = ({ milestone, total }: MilestoneProgress): number =>
    total / milestone.threshold;
  return listCurrentProgress(ladders)
    .filter(({ milestone }) => !milestone.isReached && amounts[milestone.metric] > 0)
    .sort((first, second) => getFraction(second) - getFraction(first))[0];
}
