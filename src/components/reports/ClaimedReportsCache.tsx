import type { ReactElement } from 'react';

import { useGetReportQuery, useListMyClaimsQuery } from '../../api/generated/endpoints';

function ReportSubscription({ reportId }: { reportId: string }): null {
  useGetReportQuery({ reportId });
  return null;
}

/**
 * Keeps the user's claimed reports cached, so that their cleanup can be submitted offline. An
 * invalidation evicts a response that has no subscriber. Renders nothing.
 */
export function ClaimedReportsCache(): ReactElement[] {
  const claims = useListMyClaimsQuery().data?.items ?? [];
  return claims.map(({ id }) => <ReportSubscription key={id} reportId={id} />);
}
