import pytest
from sqlalchemy import Uuid, literal, select

from stoopsweep.core.context import open_context
from stoopsweep.groups.access import (
    build_restricted_group_filter,
    get_membership_role,
)
from stoopsweep.groups.models import Group
from tests.groups.factories import create_group
from tests.support.database import fetch_scalars


@pytest.fixture
async def viewer(runtime, campaign, clock, client):
    await create_group(runtime, campaign, name="Open")
    await create_group(runtime, campaign, name="Joined", requires_approval=True, members=[client.user])
    await create_group(runtime, campaign, name="Not joined", requires_approval=True)
    await create_group(runtime, campaign, name="Hidden", hidden_at=clock.now, members=[client.user])
    return client.user


async def list_group_names(runtime, condition):
    return await fetch_scalars(runtime, select(Group.name).where(condition).order_by(Group.name))


async def test_restricted_filter_matches_approval_group_of_non_member(runtime, viewer):
    condition = build_restricted_group_filter(Group.id, viewer_id=viewer.id)

    assert await list_group_names(runtime, condition) == ["Not joined"]


async def test_restricted_filter_is_false_without_group(runtime, viewer):
    condition = build_restricted_group_filter(literal(None, Uuid), viewer_id=viewer.id)

    assert await fetch_scalars(runtime, select(condition)) == [False]


async def test_member_of_hidden_group_has_no_role(runtime, campaign, clock, client):
    group = await create_group(runtime, campaign, hidden_at=clock.now, organizer=client.user)

    async with open_context(runtime) as context:
        assert await get_membership_role(context, group_id=group.id, user_id=client.user.id) is None
