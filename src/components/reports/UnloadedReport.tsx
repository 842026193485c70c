import type { ReactElement } from 'react';

import { getErrorCode } from '../../api/apiError';
import { getErrorMessage } from '../../api/errorMessages';
import { radii, sizes } from '../../styles/tokens';
import { EmptyState } from '../common/EmptyState';
import { ErrorState } from '../common/ErrorState';
import { Row } from '../common/Row';
import { Skeleton } from '../common/Skeleton';
import { SkeletonGroup } from '../common/SkeletonGroup';
import { Stack } from '../common/Stack';
import type { ReportQuery } from './useReport';

interface UnloadedReportProps extends Omit<ReportQuery, 'report'> {
  /** Omitted: the skeleton has no photo. */
  photoHeight?: number;
  onBack: () => void;
}

/** The loading, failed and removed states of a report. */
export function UnloadedReport({
  error,
  refetch,
  photoHeight,
  onBack,
}: UnloadedReportProps): ReactElement {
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
    <SkeletonGroup gap="lg">
      {photoHeight !== undefined && <Skeleton height={photoHeight} radius={radii.card} />}
      <Stack gap="sm">
        <Skeleton width="65%" height={26} />
        <Skeleton width="80%" height={13} />
      </Stack>
      <Skeleton height={5} />
      <Row>
        <Skeleton width={sizes.touchTarget} height={sizes.touchTarget} radius={radii.input} />
        <Skeleton width="55%" />
      </Row>
      <Skeleton height={sizes.button} radius={radii.full} />
    </SkeletonGroup>
  );
}
