import CalendarDays from 'lucide-react-native/icons/calendar-days';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ActivityPage, PresenceRead } from '../../api/generated/endpoints';
import type { IconComponent } from '../../components/common/Icon';
import { TrashBagIcon } from '../../components/common/TrashBagIcon';
import { PILE_LABELS } from '../../components/reports/reportText';
import type { Tone } from '../../styles/theme';
import { formatEventStart } from '../../utils/eventTime';
import { formatAmounts } from '../../utils/formatAmount';
import { formatLocatedTitle } from '../../utils/formatLocatedTitle';
import type { ItemKind } from './mapPins';

/** The server truncates its list of presences, so a higher count is only a lower bound. */
const MAX_EXACT_PRESENCE_COUNT = 15;

export type ActivityItem = ActivityPage['items'][number];

export const ITEM_APPEARANCES: Record<ItemKind, { icon: IconComponent; tone: Tone }> = {
  cleanup: { icon: TrashBagIcon, tone: 'contribution' },
  report: { icon: TriangleAlert, tone: 'report' },
  event: { icon: CalendarDays, tone: 'event' },
};

/** Returns "3 bags on 5th Ave", "Large pile in Gowanus" or an event's title. */
export function formatItemTitle(item: ActivityItem): string {
  if (item.kind === 'event') return item.title;
  const subject =
    item.kind === 'report'
      ? PILE_LABELS[item.size]
      : formatAmounts({ ...item, pounds: item.bags > 0 ? null : item.pounds });
  return formatLocatedTitle(subject, item);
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
  if (others.length === 0) {
    return `${first.user.displayName} is out cleaning in ${first.neighborhoodName}`;
  }
  const count = others.length + 1;
  const countText = count > MAX_EXACT_PRESENCE_COUNT ? `${MAX_EXACT_PRESENCE_COUNT}+` : count;
  return `${countText} people are out cleaning`;
}
