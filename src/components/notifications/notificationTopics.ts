import type { NotificationKind } from '../../api/generated/endpoints';

export interface NotificationTopic {
  title: string;
  subtitle: string;
  kinds: NotificationKind[];
}

/** One switch in Settings each. */
export const NOTIFICATION_TOPICS: NotificationTopic[] = [
  {
    title: 'New events',
    subtitle: 'When one of your groups plans a cleanup',
    kinds: ['event_created'],
  },
  {
    title: 'Changes and cancellations',
    subtitle: 'For your events, also by email or text',
    kinds: ['event_changed', 'event_cancelled'],
  },
  { title: 'Waitlist', subtitle: 'When a spot opens up for you', kinds: ['waitlist_promoted'] },
  { title: 'Join requests', subtitle: 'For groups you organize', kinds: ['join_requested'] },
  {
    title: 'Your memberships',
    subtitle: 'Answers to your requests, and role changes',
    kinds: ['join_approved', 'join_declined', 'organizer_assigned'],
  },
  {
    title: 'Your reports',
    subtitle: 'When a spot you reported is cleaned',
    kinds: ['report_cleaned'],
  },
  { title: 'Your claims', subtitle: 'Before a claim runs out', kinds: ['claim_expiring'] },
  {
    title: 'Reward refunds',
    subtitle: 'When an unused code expires',
    kinds: ['redemption_refunded'],
  },
];
