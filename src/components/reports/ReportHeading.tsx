import type { ReactElement } from 'react';

import type { ReportRead } from '../../api/generated/endpoints';
import { usePassivePosition } from '../../hooks/usePassivePosition';
import { getDistanceMeters } from '../../utils/distance';
import { joinByline } from '../../utils/joinByline';
import { formatDistance } from '../../utils/formatDistance';
import { AppText } from '../common/AppText';
import { Stack } from '../common/Stack';
import { formatReportByline, formatReportTitle } from './reportText';

/** A shorter distance is within the error of GPS. */
const MIN_DISPLAYED_DISTANCE_M = 10;

/** The title and the byline. Fills the remaining width of a `Row`. */
export function ReportHeading({ report }: { report: ReportRead }): ReactElement {
  const { position } = usePassivePosition();
  const distanceM = position ? getDistanceMeters(position, report) : 0;

  return (
    <Stack grow gap="none">
      <AppText role="heading" variant="heading">
        {formatReportTitle(report)}
      </AppText>
      <AppText variant="caption" color="muted">
        {joinByline([
          formatReportByline(report),
          distanceM >= MIN_DISPLAYED_DISTANCE_M && formatDistance(distanceM),
        ])}
      </AppText>
    </Stack>
  );
}
