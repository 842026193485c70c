import type { ReactElement } from 'react';

import { CleanupRow } from '../../components/contributions/CleanupRow';
import { EventRow } from '../../components/events/EventRow';
import { QueueItemRow } from '../../components/offline/QueueItemRow';
import { ReportRow } from '../../components/reports/ReportRow';
import type { HistoryEntry } from './useHistory';

export function HistoryRow({ entry }: { entry: HistoryEntry }): ReactElement {
  switch (entry.type) {
    case 'queued':
      return <QueueItemRow item={entry.value} />;
    case 'cleanup':
      return <CleanupRow contribution={entry.value} />;
    case 'report':
      return <ReportRow report={entry.value} />;
    case 'event':
      return <EventRow event={entry.value} />;
  }
}
