from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from stoopsweep.core.context import Context
from stoopsweep.notifications.models import MutedNotificationKind
from stoopsweep.notifications.schemas import NotificationPreferences, NotificationPreferencesUpdate


async def get_preferences(context: Context, *, user_id: UUID) -> NotificationPreferences:
    muted_kinds = await context.session.scalars(
        select(MutedNotificationKind.kind)
        .where(MutedNotificationKind.user_id == user_id)
        .order_by(MutedNotificationKind.kind)
    )
    return NotificationPreferences(muted_kinds=list(muted_kinds))


async def update_preferences(context: Context, *, user_id: UUID, body: NotificationPreferencesUpdate) -> None:
    if body.is_muted:
        await context.session.execute(
            insert(MutedNotificationKind)
            .values([{"user_id": user_id, "kind": kind} for kind in sorted(body.kinds)])
            .on_conflict_do_nothing()
        )
    else:
        await context.session.execute(
            delete(MutedNotificationKind).where(
                MutedNotificationKind.user_id == user_id, MutedNotificationKind.kind.in_(body.kinds)
            )
        )
