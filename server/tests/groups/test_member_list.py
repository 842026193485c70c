import pytest
from sqlalchemy import update

from stoopsweep.core.context import open_context
from stoopsweep.users.models import User
from tests.groups.factories import add_member
from tests.groups.steps import get_group, join_group, list_member_names
from tests.support.locks import start_blocked_task
from tests.support.responses import get_status_and_code, list_all_items
from tests.users.factories import create_block, create_user


@pytest.fixture
async def member(runtime, open_group):
    user = await create_user(runtime, display_name="Zoë Núñez")
    await add_member(runtime, open_group, user)
    return user


async def test_pages_list_organizers_and_then_the_newest_members(client, runtime, clock, open_group):
    for name in ["Cy", "Di", "Ed", "Flo"]:
        clock.advance_time(minutes=1)
        await add_member(runtime, open_group, await create_user(runtime, display_name=name))

    members = await list_all_items(client, f"/groups/{open_group.id}/members")

    assert [member["user"]["displayName"] for member in members] == ["Ada", "Flo", "Ed", "Di", "Cy"]


async def test_member_search_ignores_case_and_accents(client, open_group, member):
    assert await list_member_names(client, open_group, query="nunez ZOE") == ["Zoë Núñez"]


async def test_member_search_finds_the_new_name_after_a_rename(client, open_group):
    await client.patch("/me", json={"displayName": "Grace"})

    assert await list_member_names(client, open_group, query="grace") == ["Grace"]


async def test_member_search_finds_a_user_who_joined_during_a_rename(
    client, other_client, runtime, open_group
):
    async with open_context(runtime) as context:
        await context.session.execute(
            update(User).filter_by(id=other_client.user.id).values(display_name="Grace")
        )
        join_task = await start_blocked_task(runtime, add_member(runtime, open_group, other_client.user))
    await join_task

    assert await list_member_names(client, open_group, query="grace") == ["Grace"]


async def test_non_member_sees_the_members_of_an_open_group(other_client, open_group):
    assert await list_member_names(other_client, open_group) == ["Ada"]


async def test_member_sees_the_members_of_an_approval_group(other_client, runtime, school_group):
    await add_member(runtime, school_group, other_client.user)

    assert await list_member_names(other_client, school_group) == ["Ada", "Ben"]


async def test_requester_cannot_list_the_members_of_an_approval_group(other_client, school_group):
    await join_group(other_client, school_group)

    response = await other_client.get(f"/groups/{school_group.id}/members")

    assert get_status_and_code(response) == (403, "membership_required")


async def test_approval_group_has_no_member_preview_for_a_non_member(other_client, school_group):
    group = await get_group(other_client, school_group)

    assert (group["canViewContent"], group["memberPreview"]) == (False, [])


async def test_blocked_member_is_omitted_from_list_and_preview(other_client, runtime, open_group, member):
    await create_block(runtime, blocker=other_client.user, blocked=member)

    preview = (await get_group(other_client, open_group))["memberPreview"]

    assert [user["displayName"] for user in preview] == ["Ada"]
    assert await list_member_names(other_client, open_group) == ["Ada"]


async def test_organizer_still_sees_a_member_whom_they_blocked(client, runtime, open_group, member):
    await create_block(runtime, blocker=client.user, blocked=member)

    assert await list_member_names(client, open_group) == ["Ada", "Zoë Núñez"]
