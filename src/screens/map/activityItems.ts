import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ActivityPage, PresenceRead } from '../../api/generated/endpoints';
import type { IconComponent } from '../../components/common/Icon';
import { TrashBagIcon } from '../../components/common/TrashBagIcon';
import { PILE_LABELS } from '../../components/reports/reportText';
import type { Tone } from '../../styles/theme';
import { formatEventStart } from '../../utils/eventTime';
import { formatAmounts } from '../../utils/formatAmount';
import type { ItemKind } from './mapPins';

export type ActivityItem = ActivityPage['items'][number];

export const ITEM_APPEARANCES: Record<ItemKind, { icon: IconComponent; tone: Tone }> = {
  cleanup: { icon: TrashBagIcon, tone: 'contribution' },
  report: { icon: TriangleAlert, tone: 'report' },
  event: { icon: CalendarDays, tone: 'event' },
};

/** Returns "3 bags at 5th Ave & 3rd St", "Large pile in Gowanus" or an event's title. */
export function formatItemTitle(item: ActivityItem): string {
  if (item.kind === 'event') return item.title;
  const subject =
    item.kind === 'report'
      ? PILE_LABELS[item.size]
      : formatAmounts({ ...item, pounds: item.bags > 0 ? null : item.pounds });
  if (item.locationLabel) return `${subject} at ${item.locationLabel}`;
  return item.neighborhoodName ? `${subject} in ${item.neighborhoodName}` : subject;
}

export function listItemDetails(item: ActivityItem, timeLabel: string): (string | null)[] {
  const neighborhoodName = item.locationLabel ? item.neighborhoodName : null;
  switch (item.kind) {
    case 'cleanup':
      return [item.authorName, timeLabel, neighborhoodName];
    case 'report':
      return [item.isClaimed ? 'Claimed' : 'Needs cleanup', timeLabel, neighborhoodName];
    case 'event':
      return [formatEventStart(item), item.groupName];
  }
}

export function formatPresenceSummary([first, ...others]: PresenceRead[]): string | null {
  if (!first) return null;
  return others.length === 0
    ? `${first.user.displayName} is out cleaning in ${first.neighborhoodName}`
    : `Out cleaning: ${first.user.displayName} +${others.length}`;
}
