import type { ReactElement } from 'react';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { radii } from '../../styles/tokens';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Skeleton } from '../common/Skeleton';
import { SkeletonRows } from '../common/SkeletonRows';
import { Stack } from '../common/Stack';
import type { ReportQuery } from './useReport';

interface UnloadedReportProps extends Omit<ReportQuery, 'report'> {
  onBack: () => void;
}

/** The loading, failed and removed states of a report. */
export function UnloadedReport({ error, refetch, onBack }: UnloadedReportProps): ReactElement {
  if (getErrorCode(error) === 'not_found') {
    return (
      <EmptyState
        illustration="search"
        title="This report is no longer here"
        message="It was removed from the map."
        actionLabel="Go back"
        onAction={onBack}
      />
    );
  }
  if (error) {
    return (
      <ErrorState
        title="Couldn't load this report"
        message={getErrorMessage(error)}
        onRetry={refetch}
      />
    );
  }
  return (
    <Stack>
      <Skeleton height={168} radius={radii.card} />
      <SkeletonRows rowCount={3} />
    </Stack>
  );
}
