import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Radio from 'lucide-react-native/icons/radio';
import type { ReactElement } from 'react';

import type { EventSummary } from '../../api/generated/endpoints';
import { type EventPhase, isCheckInOpen, isFinished } from '../../utils/eventTime';
import { formatCount } from '../../utils/formatNumber';
import { Badge } from '../common/Badge';

const FEW_SPOTS_THRESHOLD = 5;

interface PhaseBadgeProps {
  phase: EventPhase;
  /** Uses the short labels of a list row. */
  compact?: boolean;
}

export function PhaseBadge({ phase, compact }: PhaseBadgeProps): ReactElement | null {
  if (phase === 'cancelled') return <Badge tone="error" label="Cancelled" />;
  if (!isCheckInOpen(phase)) return null;
  const [label, shortLabel] =
    phase === 'live' ? ['Happening now', 'Now'] : ['Starting soon', 'Soon'];
  return <Badge solid tone="event" icon={Radio} label={compact ? shortLabel : label} />;
}

interface RsvpBadgeProps extends PhaseBadgeProps {
  event: EventSummary;
}

/** The viewer's status or, before they respond, a warning that the event is filling up. */
export function RsvpBadge({ event, phase, compact }: RsvpBadgeProps): ReactElement | null {
  const { rsvpStatus, spotsLeft } = event;
  if (isFinished(phase)) {
    const hasAttended = phase === 'ended' && event.isCheckedIn;
    return hasAttended ? (
      <Badge icon={Check} label={compact ? 'Attended' : 'You attended'} />
    ) : null;
  }
  if (event.isCheckedIn) return <Badge icon={Check} label="Checked in" />;
  if (rsvpStatus === 'going')
    return <Badge icon={Check} label={compact ? 'Going' : "You're going"} />;
  if (rsvpStatus === 'waitlisted') {
    return (
      <Badge tone="points" icon={Hourglass} label={compact ? 'Waitlist' : 'On the waitlist'} />
    );
  }
  if (spotsLeft === null || spotsLeft > FEW_SPOTS_THRESHOLD) return null;
  return (
    <Badge
      tone="report"
      label={spotsLeft === 0 ? 'Full' : `${formatCount(spotsLeft, 'spot')} left`}
    />
  );
}
