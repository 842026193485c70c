"""What happens to a group when its last organizer or its last member goes."""

from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import select

from stoopsweep.core.context import Context
from stoopsweep.groups.joining import decline_all_join_requests, delete_join_requests
from stoopsweep.groups.memberships import (
    delete_membership,
    find_membership,
    is_last_organizer,
    select_user_group_ids,
    update_membership_role,
)
from stoopsweep.groups.models import Group, JoinRequest, Membership, MembershipRole
from stoopsweep.groups.notifications import notify_organizer_assigned
from stoopsweep.users.models import User


async def lock_user_groups(context: Context, *, user_id: UUID) -> Sequence[Group]:
    """Lock every group that the user belongs to or has asked to join, hidden ones included."""
    groups = await context.session.scalars(
        select(Group)
        .where(Group.id.in_(select_user_group_ids(user_id)))
        .order_by(Group.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return groups.all()


async def remove_with_succession(context: Context, *, group: Group, user_id: UUID) -> None:
    """Remove the user's request or membership from a locked group, even as its last organizer."""
    await delete_join_requests(context, group=group, condition=JoinRequest.user_id == user_id)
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
    await update_membership_role(context, membership=successor, role=MembershipRole.ORGANIZER)
    await notify_organizer_assigned(context, group=group, user_id=successor.user_id)
