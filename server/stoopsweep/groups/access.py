"""Who belongs to a group and who may see its content, as checks and as SQL conditions."""

from uuid import UUID

from sqlalchemy import BindParameter, ColumnElement, Select, SQLColumnExpression, and_, exists, select
from sqlalchemy.orm import aliased

from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import ForbiddenError, NotFoundError
from stoopsweep.groups.models import Group, Membership, MembershipRole

GroupIdColumn = SQLColumnExpression[UUID] | SQLColumnExpression[UUID | None]

# The alias keeps a subquery independent of a caller that joins the same table.
_membership = aliased(Membership)

# PostgreSQL hashes such a list once for NOT IN, where a join would look up each row's group.
HIDDEN_GROUP_IDS = select(Group.id).where(Group.hidden_at.is_not(None)).correlate(None)
APPROVAL_GROUP_IDS = select(Group.id).where(Group.requires_approval).correlate(None)


async def get_group(context: Context, *, group_id: UUID) -> Group:
    return _require_visible_group(await context.session.get(Group, group_id), group_id)


async def lock_group(context: Context, *, group_id: UUID) -> Group:
    """Lock the group's row until the transaction ends. Every membership change holds this lock."""
    group = await context.session.get(
        Group, group_id, with_for_update={"key_share": True}, populate_existing=True
    )
    return _require_visible_group(group, group_id)


def _require_visible_group(group: Group | None, group_id: UUID) -> Group:
    if group is None or group.hidden_at is not None:
        raise NotFoundError(f"Group {group_id} does not exist")
    return group


async def get_membership_role(context: Context, *, group_id: UUID, user_id: UUID) -> MembershipRole | None:
    """Return None for a non-member, and for a group that is hidden or does not exist."""
    return await context.session.scalar(
        select(Membership.role)
        .join(Group)
        .where(Membership.group_id == group_id, Membership.user_id == user_id, Group.hidden_at.is_(None))
    )


async def require_organizer(context: Context, *, group_id: UUID, user_id: UUID) -> Group:
    group = await get_group(context, group_id=group_id)
    if await get_membership_role(context, group_id=group_id, user_id=user_id) is not MembershipRole.ORGANIZER:
        raise ForbiddenError(
            f"User is not an organizer of group {group_id}", code=ErrorCode.ORGANIZER_REQUIRED
        )
    return group


async def lock_organized_group(context: Context, *, group_id: UUID, user_id: UUID) -> Group:
    """Lock the group before checking the role, so that a concurrent demotion takes effect."""
    group = await lock_group(context, group_id=group_id)
    return await require_organizer(context, group_id=group.id, user_id=user_id)


async def require_group_access(context: Context, *, group_id: UUID, viewer_id: UUID) -> Group:
    """Return the group if the viewer may see its members and events."""
    group = await get_group(context, group_id=group_id)
    if group.requires_approval and not await get_membership_role(
        context, group_id=group_id, user_id=viewer_id
    ):
        raise ForbiddenError(f"User is not a member of group {group_id}", code=ErrorCode.MEMBERSHIP_REQUIRED)
    return group


def select_member_ids(group_id: UUID, *, role: MembershipRole | None = None) -> Select[UUID]:
    statement = select(Membership.user_id).where(Membership.group_id == group_id)
    return statement if role is None else statement.where(Membership.role == role)


def build_membership_filter(
    group_id: GroupIdColumn, *, user_id: UUID | BindParameter[UUID], role: MembershipRole | None = None
) -> ColumnElement[bool]:
    """Return a SQL condition that is true when the user belongs to the group in `group_id`."""
    condition = exists().where(_membership.group_id == group_id, _membership.user_id == user_id)
    if role is not None:
        condition = condition.where(_membership.role == role)
    return condition.correlate_except(_membership)


def build_restricted_group_filter(
    group_id: GroupIdColumn, *, viewer_id: UUID | BindParameter[UUID]
) -> ColumnElement[bool]:
    """Return a SQL condition: the group in `group_id` requires approval and the viewer is no member.

    The condition is false when `group_id` is null.
    """
    viewer_group_ids = select(Membership.group_id).where(Membership.user_id == viewer_id).correlate(None)
    return and_(group_id.in_(APPROVAL_GROUP_IDS), group_id.not_in(viewer_group_ids)).is_(True)
