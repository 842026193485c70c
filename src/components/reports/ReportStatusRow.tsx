import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';

import type { ReportRead } from '../../api/generated/endpoints';
import { useNow } from '../../hooks/useNow';
import { joinDetails, formatAmounts } from '../../utils/formatAmount';
import { formatRelativeTime } from '../../utils/formatTime';
import { REPORT_BONUS_POINTS } from '../../utils/points';
import { ListRow } from '../common/ListRow';
import { TrashBagIcon } from '../common/TrashBagIcon';
import { QueueItemBadge } from '../offline/QueueItemBadge';
import { ReleaseClaimButton } from './ReleaseClaimButton';
import { CLAIM_DURATION_HOURS, formatTimeLeft } from './reportText';
import { useQueuedCleanup } from './useQueuedCleanup';

/** Explains the report's status: the bonus on offer, the claim's countdown or the outcome. */
export function ReportStatusRow({ report }: { report: ReportRead }): ReactElement {
  const now = useNow();
  const queuedCleanup = useQueuedCleanup(report.id);
  const { status, claimer, claimExpiresAt, isClaimedByMe, cleanup, cleanedAt } = report;

  if (cleanedAt) {
    return (
      <ListRow
        icon={Check}
        title={`Cleaned by ${cleanup?.isMine ? 'you' : (cleanup?.author?.displayName ?? 'a neighbor')}`}
        subtitle={joinDetails([
          formatRelativeTime(cleanedAt, now),
          cleanup && formatAmounts(cleanup),
        ])}
      />
    );
  }
  if (queuedCleanup) {
    return (
      <ListRow
        icon={TrashBagIcon}
        title="Your cleanup"
        subtitle="Saved on this phone"
        badge={<QueueItemBadge item={queuedCleanup} />}
      />
    );
  }
  if (claimExpiresAt) {
    return (
      <ListRow
        icon={Hourglass}
        tone="points"
        title={`Claimed by ${isClaimedByMe ? 'you' : (claimer?.displayName ?? 'a neighbor')}`}
        subtitle={formatTimeLeft(claimExpiresAt, now)}
        action={isClaimedByMe && <ReleaseClaimButton reportId={report.id} />}
      />
    );
  }
  return status === 'open' ? (
    <ListRow
      icon={Sparkles}
      tone="points"
      title={`${REPORT_BONUS_POINTS} bonus points`}
      subtitle={`A claim holds it for you for ${CLAIM_DURATION_HOURS} hours`}
    />
  ) : (
    <ListRow
      icon={TimerOff}
      tone="neutral"
      title="No longer on the map"
      subtitle="Nobody claimed it for 30 days"
    />
  );
}
