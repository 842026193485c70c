import type { NotificationRead } from '../api/generated/endpoints';
import type { LocalNotification } from '../platform/types';
import { formatCount } from '../utils/formatNumber';

const SUMMARY_NOTIFICATION_ID = 'inbox-summary';
const SUMMARY_TITLE_COUNT = 2;

interface DisplayLimits {
  /** More notifications than this are combined into one summary. */
  maxCount: number;
  unreadCount: number;
}

/** Converts `arrivals`, which are newest first, to the notifications to display, oldest first. */
export function buildLocalNotifications(
  arrivals: NotificationRead[],
  { maxCount, unreadCount }: DisplayLimits,
): LocalNotification[] {
  const unmutedArrivals = arrivals.filter(({ isMuted }) => !isMuted);
  if (unmutedArrivals.length <= maxCount) {
    return unmutedArrivals
      .map(({ id, kind, targetId, title, body }) => ({
        id,
        title,
        body,
        data: { id, kind, targetId },
      }))
      .reverse();
  }
  const newestTitles = unmutedArrivals.slice(0, SUMMARY_TITLE_COUNT).map(({ title }) => title);
  return [
    {
      id: SUMMARY_NOTIFICATION_ID,
      title: `${formatCount(unreadCount, 'update')} in your inbox`,
      body: newestTitles.join(' · '),
      data: {},
    },
  ];
}
