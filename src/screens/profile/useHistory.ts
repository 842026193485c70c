import { skipToken } from '@reduxjs/toolkit/query';

import type { ContributionRead, EventSummary, ReportSummary } from '../../api/generated/endpoints';
import type { Page } from '../../api/pagedApi';
import type { Option } from '../../components/common/option';
import { type PagedListState, usePagedList } from '../../hooks/usePagedList';
import type { HistoryKind } from '../../navigation/routeTypes';
import type { QueueItem } from '../../offline/queueItem';
import { selectQueueItems } from '../../offline/queueSlice';
import { useAppSelector } from '../../store/hooks';

export const HISTORY_OPTIONS: Option<HistoryKind>[] = [
  { value: 'cleanups', label: 'Cleanups' },
  { value: 'reports', label: 'Reports' },
  { value: 'events', label: 'Events' },
];

const HISTORY_KIND_BY_QUEUE_KIND: Record<QueueItem['kind'], HistoryKind> = {
  contribution: 'cleanups',
  report: 'reports',
};

export type HistoryEntry =
  | { type: 'queued'; value: QueueItem }
  | { type: 'cleanup'; value: ContributionRead }
  | { type: 'report'; value: ReportSummary }
  | { type: 'event'; value: EventSummary };

export interface HistoryList extends Omit<PagedListState<Page>, 'items'> {
  /** Undefined while the first page is missing and nothing is queued. */
  items: HistoryEntry[] | undefined;
}

/** The user's items of one kind in every campaign: those in the upload queue, then the server's. */
export function useHistory(kind: HistoryKind, args: { limit?: number } = {}): HistoryList {
  const queueItems = useAppSelector(selectQueueItems);
  const lists = {
    cleanups: usePagedList('listMyContributions', kind === 'cleanups' ? args : skipToken),
    reports: usePagedList('listMyReports', kind === 'reports' ? args : skipToken),
    events: usePagedList('listMyEvents', kind === 'events' ? args : skipToken),
  };

  const savedEntries: HistoryEntry[] | undefined = {
    cleanups: lists.cleanups.items?.map((value) => ({ type: 'cleanup' as const, value })),
    reports: lists.reports.items?.map((value) => ({ type: 'report' as const, value })),
    events: lists.events.items?.map((value) => ({ type: 'event' as const, value })),
  }[kind];
  // After a lost response, an item is both queued and saved.
  const savedIds = new Set(savedEntries?.map(({ value }) => value.id));
  const queuedEntries = queueItems
    .filter((item) => HISTORY_KIND_BY_QUEUE_KIND[item.kind] === kind && !savedIds.has(item.id))
    .map((value): HistoryEntry => ({ type: 'queued', value }))
    .reverse();

  const hasContent = savedEntries !== undefined || queuedEntries.length > 0;
  return {
    ...lists[kind],
    items: hasContent ? queuedEntries.concat(savedEntries ?? []) : undefined,
  };
}
