import type { EventSummary } from '../api/generated/endpoints';
import type { NotificationsAdapter, ScheduledNotification } from '../platform/types';
import { formatTimeOfDay, HOUR_MS } from './eventTime';

const REMINDER_ID_PREFIX = 'event-reminder:';
/** The system holds 50 scheduled notifications, and other features need some. */
const MAX_REMINDER_COUNT = 40;
/** Scheduling throws for a timestamp that has passed by the time the call is made. */
const MIN_SCHEDULING_DELAY_MS = 10_000;

const REMINDER_LEADS = [
  { leadHours: 24, titlePrefix: 'Tomorrow' },
  { leadHours: 1, titlePrefix: 'In 1 hour' },
];

function buildEventReminders(event: EventSummary): ScheduledNotification[] {
  const meetingPoint = event.locationLabel ? ` Meet at ${event.locationLabel}.` : '';
  return REMINDER_LEADS.map(({ leadHours, titlePrefix }) => ({
    id: `${REMINDER_ID_PREFIX}${event.id}:${leadHours}`,
    title: `${titlePrefix}: ${event.title}`,
    body: `Starts at ${formatTimeOfDay(event.startsAt)}.${meetingPoint}`,
    data: { kind: 'event_reminder', targetId: event.id },
    timestamp: Date.parse(event.startsAt) - leadHours * HOUR_MS,
  }));
}

function isExpectedAtEvent(event: EventSummary): boolean {
  return event.rsvpStatus === 'going' && event.status !== 'cancelled' && !event.isCheckedIn;
}

/** Makes the device's scheduled reminders match `events`, which must be sorted by start. */
export async function syncEventReminders(
  notifications: NotificationsAdapter,
  events: readonly EventSummary[],
): Promise<void> {
  const reminders = events
    .filter(isExpectedAtEvent)
    .flatMap(buildEventReminders)
    .slice(0, MAX_REMINDER_COUNT);
  const scheduledNotifications = await notifications.listScheduledNotifications();

  for (const scheduled of scheduledNotifications) {
    const isCurrent = reminders.some((reminder) => isSameReminder(reminder, scheduled));
    if (scheduled.id.startsWith(REMINDER_ID_PREFIX) && !isCurrent) {
      await notifications.cancelNotification(scheduled.id);
    }
  }
  for (const reminder of reminders) {
    const isScheduled = scheduledNotifications.some((other) => isSameReminder(reminder, other));
    if (!isScheduled && reminder.timestamp > Date.now() + MIN_SCHEDULING_DELAY_MS) {
      await notifications.scheduleNotification(reminder);
    }
  }
}

function isSameReminder(first: ScheduledNotification, second: ScheduledNotification): boolean {
  return (['id', 'title', 'body', 'timestamp'] as const).every((key) => first[key] === second[key]);
}
