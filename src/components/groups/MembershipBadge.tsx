import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import type { GroupSummary } from '../../api/generated/endpoints';
import { Badge } from '../common/Badge';

/** The viewer's relation to a group. Renders nothing for a non-member of an open group. */
export function MembershipBadge({ group }: { group: GroupSummary }): ReactElement | null {
  if (group.myRole === 'organizer') return <Badge label="Organizer" icon={ShieldCheck} />;
  if (group.myRole === 'member') return <Badge label="Member" icon={Check} />;
  if (group.hasPendingRequest) return <Badge label="Requested" icon={Clock} tone="points" />;
  return group.requiresApproval ? <Badge label="By approval" icon={Lock} tone="neutral" /> : null;
}
