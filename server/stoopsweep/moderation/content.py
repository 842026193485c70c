"""Hides and restores content. Both are idempotent."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from stoopsweep.contributions.service import hide_contribution, restore_contribution
from stoopsweep.core.context import Context
from stoopsweep.core.errors import InvalidInputError, NotFoundError
from stoopsweep.core.live_messages import LiveMessage, LiveMessageKind, publish_live_message
from stoopsweep.events.models import Event
from stoopsweep.groups.models import Group
from stoopsweep.media.attachments import set_photo_hidden
from stoopsweep.media.avatars import set_avatar
from stoopsweep.media.models import Media, MediaPurpose
from stoopsweep.media.urls import get_thumbnail_url
from stoopsweep.moderation.flags import close_flags
from stoopsweep.moderation.models import TargetKind
from stoopsweep.moderation.targets import Target, TargetStatus, get_target_details
from stoopsweep.notifications.service import delete_target_notifications
from stoopsweep.reports.service import hide_report, restore_report
from stoopsweep.users.service import lock_user


async def require_content(context: Context, *, target: Target) -> None:
    if target.kind is TargetKind.USER:
        raise InvalidInputError(
            "A user cannot be hidden or restored; use suspend, reinstate or reset-profile", field="kind"
        )
    if (await get_target_details(context, target=target)).status is TargetStatus.DELETED:
        raise NotFoundError(f"Target {target} does not exist or was deleted by its author")


async def hide_content(context: Context, *, target: Target) -> None:
    """Hide a `target` that passed `require_content`, and close its flags."""
    await VISIBILITY_SETTERS[target.kind](context, target.id, is_hidden=True)
    await close_flags(context, target=target)


async def restore_content(context: Context, *, target: Target) -> None:
    """Restore a `target` that passed `require_content`."""
    await VISIBILITY_SETTERS[target.kind](context, target.id, is_hidden=False)


async def _set_cleanup_hidden(context: Context, target_id: UUID, *, is_hidden: bool) -> None:
    change_status = hide_contribution if is_hidden else restore_contribution
    await change_status(context, contribution_id=target_id)


async def _set_report_hidden(context: Context, target_id: UUID, *, is_hidden: bool) -> None:
    if is_hidden:
        await hide_report(context, report_id=target_id)
        await delete_target_notifications(context, target_id=target_id)
    else:
        await restore_report(context, report_id=target_id)


async def _set_photo_hidden(context: Context, target_id: UUID, *, is_hidden: bool) -> None:
    media = await context.session.get_one(Media, target_id)
    user = await lock_user(context, user_id=media.user_id)
    await set_photo_hidden(context, url=media.url, is_hidden=is_hidden)
    if is_hidden and user.avatar_url == get_thumbnail_url(media.url):
        user.avatar_url = None
    if not is_hidden and media.purpose is MediaPurpose.AVATAR:
        # An avatar that the user chose in the meantime replaces the restored one.
        await set_avatar(context, user=user, photo_url=user.avatar_url or media.url)


async def _set_group_hidden(context: Context, target_id: UUID, *, is_hidden: bool) -> None:
    group = await context.session.get_one(Group, target_id, with_for_update={"key_share": True})
    event_ids = await context.session.scalars(select(Event.id).where(Event.group_id == group.id))
    await _set_hidden_at(context, group, is_hidden=is_hidden, notification_target_ids=[group.id, *event_ids])


async def _set_event_hidden(context: Context, target_id: UUID, *, is_hidden: bool) -> None:
    event = await context.session.get_one(Event, target_id, with_for_update={"key_share": True})
    await _set_hidden_at(context, event, is_hidden=is_hidden, notification_target_ids=[event.id])


async def _set_hidden_at(
    context: Context, item: Group | Event, *, is_hidden: bool, notification_target_ids: Sequence[UUID]
) -> None:
    item.hidden_at = context.now if is_hidden else None
    if is_hidden:
        # Notifications quote group names and event titles.
        for target_id in notification_target_ids:
            await delete_target_notifications(context, target_id=target_id)
    publish_live_message(context, topic_id=item.campaign_id, message=LiveMessage(kind=LiveMessageKind.EVENT))


VISIBILITY_SETTERS = {
    TargetKind.CLEANUP: _set_cleanup_hidden,
    TargetKind.REPORT: _set_report_hidden,
    TargetKind.PHOTO: _set_photo_hidden,
    TargetKind.GROUP: _set_group_hidden,
    TargetKind.EVENT: _set_event_hidden,
}
