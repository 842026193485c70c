from uuid import uuid4

from sqlalchemy import select, update

from stoopsweep.core.context import open_context
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.groups.models import Group, GroupType, Membership, MembershipRole
from tests.campaigns.factories import build_rectangle
from tests.support.database import fetch_scalars, insert_row


async def create_home_area(runtime, campaign, **values):
    """Create an area far outside the campaign's region, so that no test point is assigned to it."""
    defaults = {
        "campaign_id": campaign.id,
        "kind": AreaKind.NEIGHBORHOOD,
        "code": uuid4().hex,
        "name": "Tottenville",
        "boundary": build_rectangle(west=-74.25, south=40.5, east=-74.24, north=40.51),
    }
    return await insert_row(runtime, Area(**defaults | values))


async def get_default_home_area_id(runtime, campaign):
    area_ids = await fetch_scalars(
        runtime, select(Area.id).where(Area.campaign_id == campaign.id, Area.name == "Tottenville")
    )
    return area_ids[0] if area_ids else (await create_home_area(runtime, campaign)).id


async def create_group(runtime, campaign, *, organizer=None, members=(), **values):
    defaults = {
        "campaign_id": campaign.id,
        "name": "3rd Street Block Club",
        "type": GroupType.BLOCK,
        "home_area_id": values.get("home_area_id") or await get_default_home_area_id(runtime, campaign),
        "requires_approval": False,
        "created_at": runtime.adapters.clock.get_current_time(),
    }
    group = await insert_row(runtime, Group(**defaults | values))
    if organizer is not None:
        await add_member(runtime, group, organizer, role=MembershipRole.ORGANIZER)
    for member in members:
        await add_member(runtime, group, member)
    return group


async def add_member(runtime, group, user, *, role=MembershipRole.MEMBER):
    async with open_context(runtime) as context:
        context.session.add(Membership(group_id=group.id, user_id=user.id, role=role, joined_at=context.now))
        await context.session.execute(
            update(Group).where(Group.id == group.id).values(member_count=Group.member_count + 1)
        )
