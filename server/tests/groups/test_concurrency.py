"""A rename locks the user's row and then, through the foreign key, the user's memberships."""

import pytest
from sqlalchemy import true

from stoopsweep.core.context import open_context
from stoopsweep.groups.joining import delete_join_requests
from stoopsweep.groups.notifications import notify_join_declined
from stoopsweep.moderation.accounts import reset_profile
from stoopsweep.users.models import User
from tests.groups.factories import add_member
from tests.groups.steps import join_group, remove_member, set_role
from tests.support.locks import start_blocked_task


@pytest.fixture
async def member(runtime, other_client, open_group):
    await add_member(runtime, open_group, other_client.user)
    return other_client.user


async def send_during_rename(runtime, user, request):
    """Send `request` between the two locks of a rename of `user`."""
    async with open_context(runtime) as context:
        locked_user = await context.session.get_one(User, user.id, with_for_update=True)
        request_task = await start_blocked_task(runtime, request)
        locked_user.display_name = "Grace"
    return await request_task


async def commit_profile_reset(runtime, user):
    async with open_context(runtime) as context:
        await reset_profile(context, user_id=user.id)


async def test_removal_waits_for_a_rename(runtime, client, open_group, member):
    response = await send_during_rename(runtime, member, remove_member(client, open_group, member))

    assert response.status_code == 204


async def test_promotion_waits_for_a_rename(runtime, client, open_group, member):
    response = await send_during_rename(runtime, member, set_role(client, open_group, member, "organizer"))

    assert response.status_code == 204


async def test_succession_waits_for_a_rename(runtime, client, member):
    response = await send_during_rename(runtime, member, client.delete("/me"))

    assert response.status_code == 204


async def test_profile_reset_waits_for_a_declined_request(runtime, other_client, school_group):
    await join_group(other_client, school_group)

    async with open_context(runtime) as context:
        user_ids = await delete_join_requests(context, group=school_group, condition=true())
        reset_task = await start_blocked_task(runtime, commit_profile_reset(runtime, other_client.user))
        await notify_join_declined(context, group=school_group, user_ids=user_ids)
    await reset_task

    assert (await other_client.get("/me")).json()["displayName"] == "Volunteer"
