"""Creates and edits groups."""

from uuid import UUID

from limits import RateLimitItemPerDay
from sqlalchemy import select

from stoopsweep.campaigns.service import get_active_campaign
from stoopsweep.core.client_ids import build_id_conflict, insert_with_client_id
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.core.rate_limits import enforce_rate_limit
from stoopsweep.core.search_keys import build_search_key
from stoopsweep.geo.models import Area
from stoopsweep.groups.access import lock_organized_group
from stoopsweep.groups.joining import approve_open_group_requests
from stoopsweep.groups.memberships import add_members, enforce_group_limit
from stoopsweep.groups.models import Group, GroupType, MembershipRole
from stoopsweep.groups.schemas import GroupCreate, GroupFields, GroupUpdate
from stoopsweep.users.service import lock_author

GROUP_CREATION_RATE_LIMIT = RateLimitItemPerDay(20)


async def create_group(context: Context, *, user_id: UUID, body: GroupCreate) -> Group:
    """Create a group with the user as its organizer. A replayed id returns the existing group."""
    await lock_author(context, user_id=user_id)
    existing_group = await context.session.get(Group, body.id)
    if existing_group is not None:
        if existing_group.creator_id != user_id:
            raise build_id_conflict(Group, body.id)
        return existing_group
    await _validate_fields(context, campaign_id=body.campaign_id, group_id=body.id, fields=body)
    await enforce_group_limit(context, user_id=user_id, campaign_id=body.campaign_id)
    await enforce_rate_limit(context, limit=GROUP_CREATION_RATE_LIMIT, scope="new groups", key=str(user_id))
    group = Group(
        id=body.id,
        campaign_id=body.campaign_id,
        creator_id=user_id,
        requires_approval=(
            body.type is GroupType.SCHOOL if body.requires_approval is None else body.requires_approval
        ),
        created_at=context.now,
    )
    _apply_fields(group, body)
    await insert_with_client_id(context, row=group, row_id=group.id)
    add_members(context, group=group, user_ids=[user_id], role=MembershipRole.ORGANIZER)
    return group


async def update_group(context: Context, *, organizer_id: UUID, group_id: UUID, body: GroupUpdate) -> None:
    group = await lock_organized_group(context, group_id=group_id, user_id=organizer_id)
    await _validate_fields(context, campaign_id=group.campaign_id, group_id=group_id, fields=body)
    _apply_fields(group, body)
    if group.requires_approval and not body.requires_approval:
        await approve_open_group_requests(context, group=group)
    group.requires_approval = body.requires_approval


def _apply_fields(group: Group, fields: GroupFields) -> None:
    group.name = fields.name
    group.type = fields.type
    group.home_area_id = fields.home_area_id
    group.description = fields.description


async def _validate_fields(
    context: Context, *, campaign_id: UUID, group_id: UUID, fields: GroupFields
) -> None:
    await get_active_campaign(context, campaign_id=campaign_id)
    area = await context.session.get(Area, fields.home_area_id)
    if area is None or area.campaign_id != campaign_id:
        raise InvalidInputError(f"homeAreaId is not an area of campaign {campaign_id}", field="homeAreaId")
    duplicate_id = await context.session.scalar(
        select(Group.id).where(
            Group.home_area_id == area.id,
            Group.search_key == build_search_key(fields.name),
            Group.id != group_id,
            Group.member_count > 0,
            Group.hidden_at.is_(None),
        )
    )
    if duplicate_id is not None:
        raise InvalidInputError(
            f"name is already used by a group in {area.name}", field="name", code=ErrorCode.GROUP_NAME_TAKEN
        )
