import Bell from 'lucide-react-native/icons/bell';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Hourglass from 'lucide-react-native/icons/hourglass';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TicketCheck from 'lucide-react-native/icons/ticket-check';
import Undo2 from 'lucide-react-native/icons/undo-2';
import UserCheck from 'lucide-react-native/icons/user-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import UserX from 'lucide-react-native/icons/user-x';

import type { addTagTypes, NotificationKind } from '../api/generated/endpoints';
import type { IconComponent } from '../components/common/Icon';
import type { AppNavigation } from '../navigation/routeTypes';
import type { Tone } from '../styles/theme';

interface NotificationTarget {
  tone: Tone;
  /** The cached data that a notification about this target makes stale. */
  staleTags: (typeof addTagTypes)[number][];
  openTarget: (navigation: AppNavigation, targetId: string) => void;
}

interface NotificationKindConfig extends NotificationTarget {
  icon: IconComponent;
}

const EVENT_TARGET: NotificationTarget = {
  tone: 'event',
  staleTags: ['events'],
  openTarget: (navigation, eventId) => navigation.navigate('EventDetail', { eventId }),
};

const GROUP_TARGET: NotificationTarget = {
  tone: 'contribution',
  staleTags: ['groups', 'events'],
  openTarget: (navigation, groupId) => navigation.navigate('GroupDetail', { groupId }),
};

const JOIN_REQUESTS_TARGET: NotificationTarget = {
  tone: 'points',
  staleTags: ['groups'],
  openTarget: (navigation, groupId) => navigation.navigate('JoinRequests', { groupId }),
};

const REPORT_TARGET: NotificationTarget = {
  tone: 'report',
  staleTags: ['reports', 'activity'],
  openTarget: (navigation, reportId) => navigation.navigate('ReportDetail', { reportId }),
};

const REDEMPTION_TARGET: NotificationTarget = {
  tone: 'points',
  staleTags: ['account', 'rewards'],
  openTarget: (navigation, redemptionId) => navigation.navigate('Redemption', { redemptionId }),
};

const UNKNOWN_KIND: NotificationKindConfig = {
  icon: Bell,
  tone: 'neutral',
  staleTags: [],
  openTarget: (navigation) => navigation.navigate('Inbox'),
};

/** `event_reminder` is scheduled on the device and never appears in the inbox. */
const KNOWN_KINDS: Partial<Record<string, NotificationKindConfig>> = {
  event_created: { ...EVENT_TARGET, icon: CalendarPlus },
  event_changed: { ...EVENT_TARGET, icon: CalendarClock },
  event_cancelled: { ...EVENT_TARGET, icon: CalendarX, tone: 'error' },
  event_reminder: { ...EVENT_TARGET, icon: CalendarClock },
  waitlist_promoted: { ...EVENT_TARGET, icon: TicketCheck },
  join_requested: { ...JOIN_REQUESTS_TARGET, icon: UserPlus },
  join_approved: { ...GROUP_TARGET, icon: UserCheck },
  join_declined: { ...GROUP_TARGET, icon: UserX, tone: 'neutral' },
  organizer_assigned: { ...GROUP_TARGET, icon: ShieldCheck },
  report_cleaned: { ...REPORT_TARGET, icon: Sparkles, tone: 'contribution' },
  claim_expiring: { ...REPORT_TARGET, icon: Hourglass },
  redemption_refunded: { ...REDEMPTION_TARGET, icon: Undo2 },
} satisfies Record<NotificationKind | 'event_reminder', NotificationKindConfig>;

/** `kind` is any string, because a newer server can send kinds that this release lacks. */
export function getNotificationKindConfig(kind: string): NotificationKindConfig {
  return KNOWN_KINDS[kind] ?? UNKNOWN_KIND;
}
