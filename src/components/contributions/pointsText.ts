import type { ContributionRead, PointsCap } from '../../api/generated/endpoints';
import { formatPounds } from '../../utils/formatAmount';
import { formatDistance } from '../../utils/formatDistance';
import { formatCount, formatNumber } from '../../utils/formatNumber';
import { MAX_POINTS_PER_CONTRIBUTION, MAX_POINTS_PER_DAY } from '../../utils/points';
import type { ToastContent } from '../common/Toast';

const CAP_MESSAGES: Record<PointsCap, string> = {
  contribution: `One cleanup earns up to ${MAX_POINTS_PER_CONTRIBUTION} points.`,
  daily: `You reached the daily limit of ${formatNumber(MAX_POINTS_PER_DAY)} points.`,
};

export function describePointsCap(cap: PointsCap): string {
  return `${CAP_MESSAGES[cap]} Every bag and pound still counts.`;
}

function describeImpact({ areaNames, bags, pounds, distanceM }: ContributionRead): string {
  const areaName = areaNames.neighborhood ?? 'Your block';
  if (bags > 0) return `${areaName} is ${formatCount(bags, 'bag')} cleaner`;
  if (pounds > 0) return `${areaName} is ${formatPounds(pounds)} lighter`;
  return `${areaName} is ${formatDistance(distanceM ?? 0)} cleaner`;
}

function describeAward(contribution: ContributionRead): string {
  const { pointsCap, bonusPoints } = contribution;
  if (pointsCap) return describePointsCap(pointsCap);
  if (bonusPoints > 0) return `Includes ${bonusPoints} bonus points for clearing a report`;
  return describeImpact(contribution);
}

export function buildPointsToast(contribution: ContributionRead): ToastContent {
  const { points } = contribution;
  return {
    variant: 'points',
    title: points > 0 ? `+${formatCount(points, 'point')}` : 'Cleanup saved',
    message: describeAward(contribution),
  };
}

export function buildUpdateToast({ points, pointsCap }: ContributionRead): ToastContent {
  return {
    title: 'Cleanup updated',
    message: pointsCap ? describePointsCap(pointsCap) : `It earns ${formatCount(points, 'point')}.`,
  };
}
