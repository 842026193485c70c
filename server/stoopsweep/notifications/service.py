"""Creates and deletes notifications on behalf of other features."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import Select, Uuid, delete, exists, func, insert, literal, or_, select

from stoopsweep.core.context import Context
from stoopsweep.notifications.models import MutedNotificationKind, Notification, NotificationKind
from stoopsweep.notifications.tasks import deliver_notifications
from stoopsweep.users.models import User, UserBlock


async def notify_users(
    context: Context,
    *,
    user_ids: Collection[UUID] | Select[UUID],
    kind: NotificationKind,
    title: str,
    body: str,
    target_id: UUID,
    excluded_user_id: UUID | None = None,
    mentioned_user_id: UUID | None = None,
) -> None:
    """Add a notification to each user's inbox in one statement, and deliver it after the commit.

    Pass `mentioned_user_id` when `title` or `body` names a user. The notification then skips
    recipients who blocked that user, and is deleted with that user's account.
    """
    is_muted = exists().where(MutedNotificationKind.user_id == User.id, MutedNotificationKind.kind == kind)
    values = {
        "id": func.gen_random_uuid(),
        "user_id": User.id.expression,
        "kind": literal(kind.value),
        "title": literal(title),
        "body": literal(body),
        "target_id": literal(target_id),
        "mentioned_user_id": literal(mentioned_user_id, Uuid),
        "is_muted": is_muted,
        "is_delivery_pending": ~is_muted,
        "created_at": literal(context.now),
    }
    rows = select(*values.values()).where(User.id.in_(user_ids), User.deletion_requested_at.is_(None))
    if excluded_user_id is not None:
        rows = rows.where(User.id != excluded_user_id)
    if mentioned_user_id is not None:
        rows = rows.where(
            ~exists().where(UserBlock.blocker_id == User.id, UserBlock.blocked_id == mentioned_user_id)
        )
    await context.session.execute(insert(Notification).from_select(list(values), rows))
    context.enqueue_job(deliver_notifications)


async def delete_target_notifications(
    context: Context, *, target_id: UUID, mentioned_user_ids: Collection[UUID] | None = None
) -> None:
    """Delete the notifications about `target_id`, or only those that name one of `mentioned_user_ids`."""
    statement = delete(Notification).where(Notification.target_id == target_id)
    if mentioned_user_ids is not None:
        statement = statement.where(Notification.mentioned_user_id.in_(mentioned_user_ids))
    await context.session.execute(statement)


async def delete_user_notifications(context: Context, *, user_id: UUID) -> None:
    """Delete the user's inbox and preferences, and every notification that names the user."""
    await context.session.execute(
        delete(Notification).where(
            or_(Notification.user_id == user_id, Notification.mentioned_user_id == user_id)
        )
    )
    await context.session.execute(
        delete(MutedNotificationKind).where(MutedNotificationKind.user_id == user_id)
    )
