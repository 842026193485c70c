"""Joining a group, directly or by request. A `group` argument must be locked."""

from collections.abc import Sequence
from uuid import UUID

from limits import RateLimitItemPerHour
from sqlalchemy import ColumnElement, delete, select, true

from stoopsweep.campaigns.service import get_active_campaign
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, NotFoundError
from stoopsweep.core.rate_limits import enforce_rate_limit
from stoopsweep.groups.access import lock_group, lock_organized_group
from stoopsweep.groups.memberships import add_members, enforce_group_limit, find_membership
from stoopsweep.groups.models import Group, JoinRequest, MemberRemoval
from stoopsweep.groups.notifications import notify_join_approved, notify_join_declined, notify_join_requested
from stoopsweep.notifications.service import delete_target_notifications
from stoopsweep.users.models import User
from stoopsweep.users.service import lock_author

JOIN_REQUEST_RATE_LIMIT = RateLimitItemPerHour(20)


async def join_group(context: Context, *, user: User, group_id: UUID) -> None:
    """Add the user, or create a join request when they need approval. A repeated call changes nothing."""
    await lock_author(context, user_id=user.id)
    group = await lock_group(context, group_id=group_id)
    is_member = await find_membership(context, group=group, user_id=user.id) is not None
    has_request = await context.session.get(JoinRequest, (group_id, user.id)) is not None
    if is_member or has_request:
        return
    if group.is_closed:
        raise ConflictError(f"Group {group_id} is closed", code=ErrorCode.GROUP_CLOSED)
    await get_active_campaign(context, campaign_id=group.campaign_id)
    await enforce_group_limit(context, user_id=user.id, campaign_id=group.campaign_id)
    was_removed = await context.session.get(MemberRemoval, (group_id, user.id)) is not None
    if group.requires_approval or was_removed:
        await enforce_rate_limit(
            context, limit=JOIN_REQUEST_RATE_LIMIT, scope="join requests", key=str(user.id)
        )
        context.session.add(JoinRequest(group_id=group_id, user_id=user.id, requested_at=context.now))
        await notify_join_requested(context, group=group, user=user)
    else:
        add_members(context, group=group, user_ids=[user.id])


async def withdraw_join_request(context: Context, *, user_id: UUID, group_id: UUID) -> None:
    group = await lock_group(context, group_id=group_id)
    await delete_join_requests(context, group=group, condition=JoinRequest.user_id == user_id)


async def approve_join_request(
    context: Context, *, organizer_id: UUID, group_id: UUID, user_id: UUID
) -> None:
    group = await lock_organized_group(context, group_id=group_id, user_id=organizer_id)
    if await find_membership(context, group=group, user_id=user_id):
        return
    if not await _approve_join_requests(context, group=group, condition=JoinRequest.user_id == user_id):
        raise _build_missing_request_error(group_id=group_id, user_id=user_id)


async def decline_join_request(
    context: Context, *, organizer_id: UUID, group_id: UUID, user_id: UUID
) -> None:
    """Raises NotFoundError when another organizer has already approved the request."""
    group = await lock_organized_group(context, group_id=group_id, user_id=organizer_id)
    if await find_membership(context, group=group, user_id=user_id):
        raise _build_missing_request_error(group_id=group_id, user_id=user_id)
    user_ids = await delete_join_requests(context, group=group, condition=JoinRequest.user_id == user_id)
    await notify_join_declined(context, group=group, user_ids=user_ids)


async def approve_open_group_requests(context: Context, *, group: Group) -> None:
    """Approve every request but those of removed members, who still need an organizer's answer."""
    removed_user_ids = select(MemberRemoval.user_id).where(MemberRemoval.group_id == group.id)
    await _approve_join_requests(context, group=group, condition=JoinRequest.user_id.not_in(removed_user_ids))


async def decline_all_join_requests(context: Context, *, group: Group) -> None:
    user_ids = await delete_join_requests(context, group=group, condition=true())
    await notify_join_declined(context, group=group, user_ids=user_ids)


async def delete_join_requests(
    context: Context, *, group: Group, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    """Delete the matching requests and the organizers' notifications of them. Return the user ids."""
    result = await context.session.scalars(
        delete(JoinRequest).where(JoinRequest.group_id == group.id, condition).returning(JoinRequest.user_id)
    )
    user_ids = result.all()
    await delete_target_notifications(context, target_id=group.id, mentioned_user_ids=user_ids)
    return user_ids


async def _approve_join_requests(
    context: Context, *, group: Group, condition: ColumnElement[bool]
) -> Sequence[UUID]:
    user_ids = await delete_join_requests(context, group=group, condition=condition)
    await context.session.execute(
        delete(MemberRemoval).where(MemberRemoval.group_id == group.id, MemberRemoval.user_id.in_(user_ids))
    )
    add_members(context, group=group, user_ids=user_ids)
    await notify_join_approved(context, group=group, user_ids=user_ids)
    return user_ids


def _build_missing_request_error(*, group_id: UUID, user_id: UUID) -> NotFoundError:
    return NotFoundError(
        f"User {user_id} has no pending request for group {group_id}", code=ErrorCode.JOIN_REQUEST_NOT_FOUND
    )
