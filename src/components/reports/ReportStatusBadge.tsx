import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import TimerOff from 'lucide-react-native/icons/timer-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps, ReactElement } from 'react';

import type { ReportStatus, ReportSummary } from '../../api/generated/endpoints';
import { Badge } from '../common/Badge';

const BADGES: Record<ReportStatus, ComponentProps<typeof Badge>> = {
  open: { label: 'Needs cleanup', tone: 'report', icon: TriangleAlert },
  claimed: { label: 'Claimed', tone: 'points', icon: Hourglass },
  cleaned: { label: 'Cleaned', tone: 'contribution', icon: Check },
  expired: { label: 'Expired', tone: 'neutral', icon: TimerOff },
  hidden: { label: 'Removed', tone: 'neutral' },
};

interface ReportStatusBadgeProps {
  report: ReportSummary;
  /** One word and no icon, for list rows. */
  compact?: boolean;
}

export function ReportStatusBadge({
  report: { status },
  compact,
}: ReportStatusBadgeProps): ReactElement {
  const badge = BADGES[status];
  if (!compact) return <Badge {...badge} />;
  return <Badge tone={badge.tone} label={status === 'open' ? 'Open' : badge.label} />;
}
