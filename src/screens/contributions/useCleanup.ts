import { skipToken } from '@reduxjs/toolkit/query';

import { getErrorCode } from '../../api/apiError';
import { useGetContributionQuery, type ContributionRead } from '../../api/generated/endpoints';
import {
  summarizeContribution,
  summarizeQueueItem,
  type CleanupSummary,
} from '../../components/contributions/cleanupSummary';
import { useLiveMessages } from '../../hooks/useLiveMessages';
import { usePointsToday } from '../../hooks/usePointsToday';
import type { ContributionItem } from '../../offline/queueItem';
import { selectQueueItem } from '../../offline/queueSlice';
import { useAppSelector } from '../../store/hooks';

export type LoadedCleanup =
  | { status: 'queued'; summary: CleanupSummary; item: ContributionItem }
  | { status: 'saved'; summary: CleanupSummary; contribution: ContributionRead };

export type UnloadedCleanup =
  { status: 'loading' | 'removed' } | { status: 'failed'; error: unknown; refetch: () => unknown };

/** Reads a cleanup from the queue until the server has acknowledged it, and then from the API. */
export function useCleanup(contributionId: string): LoadedCleanup | UnloadedCleanup {
  const item = useAppSelector((state) => selectQueueItem(state, contributionId));
  const pointsToday = usePointsToday();
  const {
    currentData: contribution,
    error,
    isError,
    refetch,
  } = useGetContributionQuery(item ? skipToken : { contributionId });

  useLiveMessages((message) => {
    if (message.id === contribution?.id) void refetch();
  });

  if (item?.kind === 'contribution') {
    return { status: 'queued', summary: summarizeQueueItem(item, pointsToday), item };
  }
  if (getErrorCode(error) === 'not_found') return { status: 'removed' };
  if (contribution) {
    return { status: 'saved', summary: summarizeContribution(contribution), contribution };
  }
  return isError ? { status: 'failed', error, refetch } : { status: 'loading' };
}
