from datetime import timedelta

from sqlalchemy import delete, select, update

from stoopsweep.adapters.interfaces import PushMessage
from stoopsweep.core.context import Context
from stoopsweep.core.share_links import build_share_url
from stoopsweep.notifications.models import Notification, NotificationKind
from stoopsweep.users.models import User
from stoopsweep.users.tasks import send_account_message

DELIVERY_BATCH_SIZE = 500
NOTIFICATION_RETENTION = timedelta(days=90)

# A closed app receives no push, so these kinds also go by e-mail or SMS. Their target is an event.
ACCOUNT_MESSAGE_KINDS = {NotificationKind.EVENT_CHANGED, NotificationKind.EVENT_CANCELLED}


async def deliver_notifications(context: Context) -> None:
    """Deliver one batch of the outbox and enqueue the next.

    The job also runs periodically, for notifications created while the broker was unreachable.
    """
    result = await context.session.execute(
        select(Notification, User.identifier)
        .join(User, User.id == Notification.user_id)
        .where(Notification.is_delivery_pending)
        .order_by(Notification.sequence_number)
        .limit(DELIVERY_BATCH_SIZE)
        .with_for_update(of=Notification, skip_locked=True)
    )
    delivered_ids = []
    for notification, identifier in result:
        await _send_push(context, notification)
        if notification.kind in ACCOUNT_MESSAGE_KINDS and identifier is not None:
            _enqueue_account_message(context, notification, identifier)
        delivered_ids.append(notification.id)
    await context.session.execute(
        update(Notification).where(Notification.id.in_(delivered_ids)).values(is_delivery_pending=False)
    )
    if len(delivered_ids) == DELIVERY_BATCH_SIZE:
        context.enqueue_job(deliver_notifications)


async def delete_old_notifications(context: Context) -> None:
    await context.session.execute(
        delete(Notification).where(Notification.created_at <= context.now - NOTIFICATION_RETENTION)
    )


async def _send_push(context: Context, notification: Notification) -> None:
    await context.adapters.push_sender.send_push(
        PushMessage(
            user_id=notification.user_id,
            notification_id=notification.id,
            title=notification.title,
            body=notification.body,
        )
    )


def _enqueue_account_message(context: Context, notification: Notification, identifier: str) -> None:
    event_url = build_share_url(context.settings, f"events/{notification.target_id}")
    context.enqueue_job(
        send_account_message,
        identifier=identifier,
        subject=notification.title,
        body=f"{notification.title}\n{notification.body}\n{event_url}",
    )
