"""Adds and removes members and changes their roles. A `group` argument must be locked."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import CompoundSelect, Select, func, select

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ConflictError, ForbiddenError, NotFoundError
from stoopsweep.groups.access import lock_group, lock_organized_group, select_member_ids
from stoopsweep.groups.models import Group, JoinRequest, MemberRemoval, Membership, MembershipRole
from stoopsweep.groups.notifications import (
    notify_member_removed,
    notify_organizer_assigned,
    notify_organizer_demoted,
)
from stoopsweep.users.models import User

MAX_GROUPS_PER_USER = 50


def select_user_group_ids(user_id: UUID) -> CompoundSelect[UUID]:
    """Select the groups that the user belongs to or has asked to join."""
    return (
        select(Membership.group_id)
        .where(Membership.user_id == user_id)
        .union_all(select(JoinRequest.group_id).where(JoinRequest.user_id == user_id))
    )


def select_active_organizer_ids(group_id: UUID) -> Select[UUID]:
    """Omits suspended organizers, who cannot sign in."""
    organizer_ids = select_member_ids(group_id, role=MembershipRole.ORGANIZER)
    return organizer_ids.join(User, User.id == Membership.user_id).where(User.suspended_at.is_(None))


async def enforce_group_limit(context: Context, *, user_id: UUID, campaign_id: UUID) -> None:
    result = await context.session.execute(
        select(func.count()).where(
            Group.id.in_(select_user_group_ids(user_id)),
            Group.campaign_id == campaign_id,
            Group.hidden_at.is_(None),
        )
    )
    if result.scalar_one() >= MAX_GROUPS_PER_USER:
        raise ConflictError(
            f"A user can have at most {MAX_GROUPS_PER_USER} groups and join requests in a campaign",
            code=ErrorCode.GROUP_LIMIT_REACHED,
        )


def add_members(
    context: Context,
    *,
    group: Group,
    user_ids: Collection[UUID],
    role: MembershipRole = MembershipRole.MEMBER,
) -> None:
    context.session.add_all(
        Membership(group_id=group.id, user_id=user_id, role=role, joined_at=context.now)
        for user_id in user_ids
    )
    group.member_count += len(user_ids)


async def find_membership(context: Context, *, group: Group, user_id: UUID) -> Membership | None:
    return await context.session.get(Membership, (group.id, user_id))


async def delete_membership(context: Context, *, group: Group, membership: Membership) -> None:
    await _lock_member_name(context, membership)
    await context.session.delete(membership)
    group.member_count -= 1
    await context.session.flush()


async def update_membership_role(context: Context, *, membership: Membership, role: MembershipRole) -> None:
    await _lock_member_name(context, membership)
    membership.role = role


async def is_last_organizer(context: Context, *, membership: Membership) -> bool:
    if membership.role is not MembershipRole.ORGANIZER:
        return False
    organizer_ids = select_active_organizer_ids(membership.group_id)
    other_organizer_id = await context.session.scalar(
        organizer_ids.where(Membership.user_id != membership.user_id).limit(1)
    )
    return other_organizer_id is None


async def leave_group(context: Context, *, user_id: UUID, group_id: UUID) -> None:
    group = await lock_group(context, group_id=group_id)
    membership = await find_membership(context, group=group, user_id=user_id)
    if membership is not None:
        await _require_revocable_role(context, group=group, membership=membership, actor_id=user_id)
        await delete_membership(context, group=group, membership=membership)


async def remove_member(context: Context, *, organizer_id: UUID, group_id: UUID, user_id: UUID) -> None:
    group = await lock_organized_group(context, group_id=group_id, user_id=organizer_id)
    membership = await find_membership(context, group=group, user_id=user_id)
    if membership is not None:
        await _require_revocable_role(context, group=group, membership=membership, actor_id=organizer_id)
        await delete_membership(context, group=group, membership=membership)
        context.session.add(MemberRemoval(group_id=group_id, user_id=user_id))
        if user_id != organizer_id:
            await notify_member_removed(context, group=group, user_id=user_id)


async def set_member_role(
    context: Context, *, organizer_id: UUID, group_id: UUID, user_id: UUID, role: MembershipRole
) -> None:
    group = await lock_organized_group(context, group_id=group_id, user_id=organizer_id)
    membership = await find_membership(context, group=group, user_id=user_id)
    if membership is None:
        raise NotFoundError(
            f"User {user_id} is not a member of group {group_id}", code=ErrorCode.MEMBER_NOT_FOUND
        )
    if membership.role is role:
        return
    await _require_revocable_role(context, group=group, membership=membership, actor_id=organizer_id)
    await update_membership_role(context, membership=membership, role=role)
    if role is MembershipRole.ORGANIZER:
        await notify_organizer_assigned(context, group=group, user_id=user_id)
    elif user_id != organizer_id:
        await notify_organizer_demoted(context, group=group, user_id=user_id)


async def _lock_member_name(context: Context, membership: Membership) -> None:
    """A rename locks the user and then the memberships, so notifying the member could otherwise deadlock."""
    await context.session.execute(
        select(User.id).where(User.id == membership.user_id).with_for_update(read=True, key_share=True)
    )


async def _require_revocable_role(
    context: Context, *, group: Group, membership: Membership, actor_id: UUID
) -> None:
    if await is_last_organizer(context, membership=membership):
        raise ConflictError(
            f"The last organizer of group {group.id} must promote another member first",
            code=ErrorCode.LAST_ORGANIZER,
        )
    is_creator = membership.user_id == group.creator_id
    if is_creator and membership.role is MembershipRole.ORGANIZER and actor_id != membership.user_id:
        raise ForbiddenError(
            f"Other organizers cannot demote or remove the creator of group {group.id}",
            code=ErrorCode.GROUP_CREATOR_PROTECTED,
        )
