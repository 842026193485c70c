from datetime import timedelta
from uuid import UUID

import structlog
from sqlalchemy import ColumnElement, delete, select, update

from stoopsweep.adapters.interfaces import PushMessage
from stoopsweep.core.context import Context
from stoopsweep.core.share_links import build_share_url
from stoopsweep.notifications.models import Notification, NotificationKind
from stoopsweep.users.models import User
from stoopsweep.users.tasks import send_account_message

logger = structlog.get_logger()

DELIVERY_BATCH_SIZE = 500
NOTIFICATION_RETENTION = timedelta(days=90)
# Longer than the worker's own retries of one job.
MIN_MESSAGE_RETRY_DELAY = timedelta(minutes=10)
MESSAGE_RETRY_PERIOD = timedelta(days=3)

# A closed app receives no push, so these kinds also go by e-mail or SMS. Their target is an event.
ACCOUNT_MESSAGE_KINDS = {NotificationKind.EVENT_CHANGED, NotificationKind.EVENT_CANCELLED}


async def deliver_notifications(context: Context) -> None:
    """Deliver one batch of the outbox and enqueue the next.

    The job also runs periodically, so no delivery depends on a job that the broker lost.
    """
    push_count = await _send_pending_pushes(context)
    message_count = await _enqueue_due_messages(context)
    if DELIVERY_BATCH_SIZE in (push_count, message_count):
        context.enqueue_job(deliver_notifications)


async def send_notification_message(context: Context, *, notification_id: str) -> None:
    """Send the e-mail or SMS of a notification, unless it was sent or the notification was deleted."""
    is_unsent = (Notification.id == UUID(notification_id)) & Notification.message_due_at.is_not(None)
    result = await context.session.execute(
        select(Notification.title, Notification.body, Notification.target_id, User.identifier)
        .join(User, User.id == Notification.user_id)
        .where(is_unsent, User.identifier.is_not(None))
    )
    if (row := result.one_or_none()) is None:
        return
    event_url = build_share_url(context.settings, f"events/{row.target_id}")
    await send_account_message(
        context, identifier=row.identifier, subject=row.title, body=f"{row.title}\n{row.body}\n{event_url}"
    )
    await context.session.execute(update(Notification).where(is_unsent).values(message_due_at=None))


async def delete_old_notifications(context: Context) -> None:
    await context.session.execute(
        delete(Notification).where(Notification.created_at <= context.now - NOTIFICATION_RETENTION)
    )


async def _send_pending_pushes(context: Context) -> int:
    notifications = await _lock_batch(context, Notification.is_delivery_pending.expression)
    for notification in notifications:
        await context.adapters.push_sender.send_push(
            PushMessage(
                user_id=notification.user_id,
                notification_id=notification.id,
                title=notification.title,
                body=notification.body,
            )
        )
        notification.is_delivery_pending = False
        if notification.kind in ACCOUNT_MESSAGE_KINDS:
            notification.message_due_at = context.now
    return len(notifications)


async def _enqueue_due_messages(context: Context) -> int:
    """Each message becomes due again, after a delay that doubles, until its job has sent it."""
    notifications = await _lock_batch(context, Notification.message_due_at <= context.now)
    for notification in notifications:
        age = context.now - notification.created_at
        if age < MESSAGE_RETRY_PERIOD:
            context.enqueue_job(send_notification_message, notification_id=str(notification.id))
            notification.message_due_at = context.now + max(age, MIN_MESSAGE_RETRY_DELAY)
        else:
            logger.error("notification_message_abandoned", notification_id=str(notification.id))
            notification.message_due_at = None
    return len(notifications)


async def _lock_batch(context: Context, condition: ColumnElement[bool]) -> list[Notification]:
    notifications = await context.session.scalars(
        select(Notification)
        .where(condition)
        .order_by(Notification.sequence_number)
        .limit(DELIVERY_BATCH_SIZE)
        .with_for_update(skip_locked=True)
    )
    return list(notifications)
