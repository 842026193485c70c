import type { ReactElement } from 'react';

import { useListMyClaimsQuery } from '../../api/generated/endpoints';
import { useNow } from '../../hooks/useNow';
import { SectionHeader } from '../common/SectionHeader';
import { Stack } from '../common/Stack';
import { ReportRow } from './ReportRow';
import { formatTimeLeft } from './reportText';

/** The reports that the user has claimed. Renders nothing without any. */
export function MyClaimsSection(): ReactElement | null {
  const now = useNow();
  const reports = useListMyClaimsQuery().data?.items ?? [];
  if (reports.length === 0) return null;

  return (
    <Stack gap="xs">
      <SectionHeader title="Your claims" />
      {reports.map((report) => (
        <ReportRow
          key={report.id}
          report={report}
          timeLabel={report.claimExpiresAt ? formatTimeLeft(report.claimExpiresAt, now) : undefined}
        />
      ))}
    </Stack>
  );
}
