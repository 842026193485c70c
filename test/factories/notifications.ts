import type { NotificationRead, UnreadNotifications } from '../../src/api/generated/endpoints';
import { GROUP_ID } from './groups';
import { buildId } from './ids';

export function buildNotification(overrides: Partial<NotificationRead> = {}): NotificationRead {
  const { sequenceNumber = 1 } = overrides;
  return {
    id: buildId(4100 + sequenceNumber),
    sequenceNumber,
    kind: 'join_approved',
    title: 'Welcome to Eco Club',
    body: 'Your request to join was approved.',
    targetId: GROUP_ID,
    isMuted: false,
    createdAt: '2027-01-08T12:00:00Z',
    readAt: null,
    ...overrides,
  };
}

export function buildUnread(latest: NotificationRead[]): UnreadNotifications {
  return { count: latest.length, latest };
}
