"""Blocking a user must not reveal which of a private group's anonymous cleanups are theirs."""

import pytest

from tests.activity.steps import fetch_feed_values, fetch_marker_values
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.groups.factories import add_member
from tests.users.factories import create_block


@pytest.fixture
async def cleanup(runtime, campaign, client, host_client, members_only_group):
    """A private group's cleanup, by a user whom `client` has blocked."""
    await create_block(runtime, blocker=client.user, blocked=host_client.user)
    return await log_contribution(host_client, campaign, groupId=members_only_group.id)


async def test_anonymous_cleanup_stays_readable(client, cleanup):
    response = await client.get(get_contribution_path(cleanup))

    assert response.json()["anonymityReason"] == "private_group"


async def test_anonymous_cleanup_stays_in_the_feed(client, cleanup):
    assert await fetch_feed_values(client, "id") == [cleanup["id"]]


@pytest.mark.parametrize(("period", "zoom"), [("all", 17), ("7d", 17), ("7d", 10)])
async def test_anonymous_cleanup_stays_on_the_map(client, cleanup, period, zoom):
    assert await fetch_marker_values(client, "itemId", period=period, zoom=zoom) == [cleanup["id"]]


async def test_block_hides_the_cleanup_from_a_member(runtime, client, members_only_group, cleanup):
    await add_member(runtime, members_only_group, client.user)

    assert (await client.get(get_contribution_path(cleanup))).status_code == 404
