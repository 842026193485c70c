import type { UnknownAction } from '@reduxjs/toolkit';

import { generatedApi, type ReportRead } from './generated/endpoints';

/** Puts a mutation's result in the cache, so that the report shows it before the refetch returns. */
export function cacheReport(report: ReportRead): UnknownAction {
  return generatedApi.util.upsertQueryEntries([
    { endpointName: 'getReport', arg: { reportId: report.id }, value: report },
  ]);
}
