"""What happens to a group when its last organizer or its last member goes."""

from uuid import UUID

from sqlalchemy import delete, select

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError
from stoopsweep.groups.access import lock_organized_group
from stoopsweep.groups.joining import decline_all_join_requests, delete_join_requests
from stoopsweep.groups.memberships import (
    delete_membership,
    find_membership,
    is_last_organizer,
    select_user_group_ids,
)
from stoopsweep.groups.messages import notify_organizer_assigned
from stoopsweep.groups.models import Group, JoinRequest, MemberRemoval, Membership, MembershipRole
from stoopsweep.users.models import User


async def close_group(context: Context, *, organizer_id: UUID, group_id: UUID) -> None:
    """Remove the group's only member, who has no one to promote."""
    group = await lock_organized_group(context, group_id=group_id, user_id=organizer_id)
    if group.member_count > 1:
        raise ConflictError(f"Group {group_id} has other members", code=ErrorCode.GROUP_HAS_MEMBERS)
    await _remove_with_succession(context, group=group, user_id=organizer_id)


async def delete_user_memberships(context: Context, *, user_id: UUID) -> list[Group]:
    """Delete the user's memberships, requests and removals. Return the groups that closed as a result."""
    result = await context.session.scalars(
        select(Group)
        .where(Group.id.in_(select_user_group_ids(user_id)))
        .order_by(Group.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    groups = result.all()
    for group in groups:
        await delete_join_requests(context, group=group, condition=JoinRequest.user_id == user_id)
        await _remove_with_succession(context, group=group, user_id=user_id)
    await context.session.execute(delete(MemberRemoval).where(MemberRemoval.user_id == user_id))
    return [group for group in groups if group.is_closed]


async def _remove_with_succession(context: Context, *, group: Group, user_id: UUID) -> None:
    membership = await find_membership(context, group=group, user_id=user_id)
    if membership is None:
        return
    needs_successor = await is_last_organizer(context, membership=membership)
    await delete_membership(context, group=group, membership=membership)
    if group.is_closed:
        await decline_all_join_requests(context, group=group)
    elif needs_successor:
        await _promote_longest_standing_member(context, group=group)


async def _promote_longest_standing_member(context: Context, *, group: Group) -> None:
    """A suspended account cannot sign in, so it is chosen only when no other member remains."""
    result = await context.session.scalars(
        select(Membership)
        .join(User)
        .where(Membership.group_id == group.id)
        .order_by(User.suspended_at.is_not(None), Membership.joined_at, Membership.user_id)
        .limit(1)
    )
    successor = result.one()
    successor.role = MembershipRole.ORGANIZER
    await notify_organizer_assigned(context, group=group, user_id=successor.user_id)
