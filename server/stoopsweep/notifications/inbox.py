from uuid import UUID

from sqlalchemy import ColumnElement, func, select, update

from stoopsweep.core.context import Context
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.notifications.models import Notification
from stoopsweep.notifications.schemas import NotificationPage, NotificationRead, UnreadNotifications

LATEST_UNREAD_COUNT = 20


async def list_notifications(context: Context, *, user_id: UUID, page: PageRequest) -> NotificationPage:
    rows, next_cursor = await fetch_page(
        context.session,
        select(Notification).where(Notification.user_id == user_id),
        page=page,
        sort_columns=[Notification.sequence_number],
        descending=True,
    )
    return NotificationPage(
        items=[NotificationRead.model_validate(row.Notification) for row in rows], next_cursor=next_cursor
    )


async def get_unread_notifications(context: Context, *, user_id: UUID) -> UnreadNotifications:
    result = await context.session.execute(
        select(Notification, func.count().over().label("unread_count"))
        .where(Notification.user_id == user_id, Notification.read_at.is_(None))
        .order_by(Notification.sequence_number.desc())
        .limit(LATEST_UNREAD_COUNT)
    )
    rows = result.all()
    return UnreadNotifications(
        count=rows[0].unread_count if rows else 0,
        latest=[NotificationRead.model_validate(row.Notification) for row in rows],
    )


async def mark_notification_read(context: Context, *, user_id: UUID, notification_id: UUID) -> None:
    await _mark_read(context, user_id=user_id, condition=Notification.id == notification_id)


async def mark_all_notifications_read(context: Context, *, user_id: UUID, max_sequence_number: int) -> None:
    await _mark_read(context, user_id=user_id, condition=Notification.sequence_number <= max_sequence_number)


async def _mark_read(context: Context, *, user_id: UUID, condition: ColumnElement[bool]) -> None:
    await context.session.execute(
        update(Notification)
        .where(Notification.user_id == user_id, Notification.read_at.is_(None), condition)
        .values(read_at=context.now)
    )
