"""Group changes that also change the group's events, which the groups feature cannot import."""

from uuid import UUID

from sqlalchemy import delete, select, update

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError
from stoopsweep.events.models import Event
from stoopsweep.events.rsvps import cancel_non_member_rsvps
from stoopsweep.events.schemas import SeriesScope
from stoopsweep.events.service import cancel_event
from stoopsweep.events.visibility import IS_EVENT_NOT_HIDDEN, build_unfinished_filter
from stoopsweep.groups import memberships
from stoopsweep.groups import service as group_service
from stoopsweep.groups.access import get_group, lock_organized_group
from stoopsweep.groups.models import Group, MemberRemoval
from stoopsweep.groups.notifications import notify_non_member_rsvps_cancelled
from stoopsweep.groups.schemas import GroupUpdate
from stoopsweep.groups.succession import lock_user_groups, remove_with_succession


async def update_group(context: Context, *, organizer_id: UUID, group_id: UUID, body: GroupUpdate) -> None:
    await group_service.update_group(context, organizer_id=organizer_id, group_id=group_id, body=body)
    if user_ids := await cancel_non_member_rsvps(context, group_id=group_id):
        group = await get_group(context, group_id=group_id)
        await notify_non_member_rsvps_cancelled(context, group=group, user_ids=user_ids)


async def leave_group(context: Context, *, user_id: UUID, group_id: UUID) -> None:
    await memberships.leave_group(context, user_id=user_id, group_id=group_id)
    await cancel_non_member_rsvps(context, group_id=group_id)


async def remove_member(context: Context, *, organizer_id: UUID, group_id: UUID, user_id: UUID) -> None:
    await memberships.remove_member(context, organizer_id=organizer_id, group_id=group_id, user_id=user_id)
    await cancel_non_member_rsvps(context, group_id=group_id)


async def close_group(context: Context, *, organizer_id: UUID, group_id: UUID) -> None:
    """Remove the group's only member, who has nobody to promote, and cancel its unfinished events."""
    group = await lock_organized_group(context, group_id=group_id, user_id=organizer_id)
    if group.member_count > 1:
        raise ConflictError(f"Group {group_id} has other members", code=ErrorCode.GROUP_HAS_MEMBERS)
    await _cancel_unfinished_events(context, organizer_id=organizer_id, group=group)
    await remove_with_succession(context, group=group, user_id=organizer_id)


async def remove_user_from_groups(context: Context, *, user_id: UUID) -> None:
    """Delete every group record of a locked user whose account is being deleted.

    The longest-standing member succeeds a sole organizer. A group with no other member is closed.
    """
    for group in await lock_user_groups(context, user_id=user_id):
        if group.member_count == 1 and await memberships.find_membership(
            context, group=group, user_id=user_id
        ):
            await _cancel_unfinished_events(context, organizer_id=user_id, group=group)
        await remove_with_succession(context, group=group, user_id=user_id)
    await context.session.execute(delete(MemberRemoval).where(MemberRemoval.user_id == user_id))


async def _cancel_unfinished_events(context: Context, *, organizer_id: UUID, group: Group) -> None:
    """Cancel each series from its first date, so that a respondent gets one notification for it."""
    is_unfinished = (Event.group_id == group.id) & build_unfinished_filter(context.now)
    event_ids = await context.session.scalars(
        select(Event.id).where(is_unfinished, IS_EVENT_NOT_HIDDEN).order_by(Event.starts_at)
    )
    for event_id in event_ids:
        await cancel_event(context, user_id=organizer_id, event_id=event_id, scope=SeriesScope.FOLLOWING)
    # The remaining events are hidden, so nobody is notified. Restored, they would have no organizer.
    await context.session.execute(
        update(Event).where(is_unfinished).values(cancelled_at=context.now, revision=Event.revision + 1)
    )
