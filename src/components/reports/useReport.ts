import { useIsFocused } from '@react-navigation/native';

import { getErrorCode } from '../../api/apiError';
import { useGetReportQuery, type ReportRead } from '../../api/generated/endpoints';
import { useLiveMessages } from '../../hooks/useLiveMessages';

/** A claim lapses without a live message. */
const POLLING_INTERVAL_MS = 30_000;

export interface ReportQuery {
  /** Undefined while loading, after a failed first load, and once the report is removed. */
  report: ReportRead | undefined;
  error: unknown;
  refetch: () => unknown;
}

export function useReport(reportId: string): ReportQuery {
  const { currentData, error, refetch } = useGetReportQuery(
    { reportId },
    { pollingInterval: useIsFocused() ? POLLING_INTERVAL_MS : 0, skipPollingIfUnfocused: true },
  );

  useLiveMessages((message) => {
    if (message.id === reportId) void refetch();
  });

  return { report: getErrorCode(error) === 'not_found' ? undefined : currentData, error, refetch };
}
