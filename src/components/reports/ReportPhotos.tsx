import type { ReactElement } from 'react';

import type { ReportRead } from '../../api/generated/endpoints';
import { Badge } from '../common/Badge';
import { LabeledPhotos } from './LabeledPhotos';
import { ReportStatusBadge } from './ReportStatusBadge';

/** The report's photo with its status, or before and after once it is cleaned. */
export function ReportPhotos({
  report,
  height,
}: {
  report: ReportRead;
  height: number;
}): ReactElement {
  const items =
    report.status === 'cleaned'
      ? [
          {
            photo: report.beforePhotoUrl ?? report.photoUrl,
            name: 'before photo',
            badge: <Badge label="Before" tone="report" />,
          },
          { photo: report.afterPhotoUrl, name: 'after photo', badge: <Badge label="After" /> },
        ]
      : [{ photo: report.photoUrl, name: 'photo', badge: <ReportStatusBadge report={report} /> }];

  return <LabeledPhotos items={items} height={height} />;
}
