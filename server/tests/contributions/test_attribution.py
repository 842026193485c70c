from datetime import timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete

from stoopsweep.core.context import open_context
from stoopsweep.groups.models import Membership
from tests.campaigns.factories import create_campaign
from tests.contributions.factories import (
    check_in_user,
    get_contribution_path,
    hide_contribution,
    log_contribution,
    reattribute_contributions,
    restore_contribution,
)
from tests.events.factories import create_event, create_rsvp
from tests.groups.factories import create_group
from tests.stats.queries import fetch_group_points
from tests.support.database import update_row


@pytest.fixture
async def own_group(runtime, campaign, client):
    return await create_group(runtime, campaign, name="Block Club", members=[client.user])


@pytest.fixture
async def host_group(runtime, campaign):
    return await create_group(runtime, campaign, name="Park Friends")


@pytest.fixture
async def event(runtime, host_group):
    """An event from 10:00 to 12:00 in New York, which starts at the clock's time."""
    return await create_event(runtime, host_group, title="Park sweep")


async def test_contribution_counts_for_the_chosen_group(runtime, client, campaign, own_group):
    contribution = await log_contribution(client, campaign, bags=3, groupId=own_group.id)

    assert (contribution["groupName"], await fetch_group_points(runtime, own_group)) == ("Block Club", 30)


async def test_unknown_group_is_dropped(client, campaign):
    assert (await log_contribution(client, campaign, groupId=uuid4()))["groupId"] is None


async def test_group_without_the_user_is_dropped(client, campaign, host_group):
    assert (await log_contribution(client, campaign, groupId=host_group.id))["groupId"] is None


async def test_group_of_another_campaign_is_dropped(runtime, client, own_group):
    other_campaign = await create_campaign(runtime, name="Shoreline")

    assert (await log_contribution(client, other_campaign, groupId=own_group.id))["groupId"] is None


async def test_hidden_group_is_dropped(runtime, client, campaign, clock, own_group):
    await update_row(runtime, own_group, hidden_at=clock.now)

    await log_contribution(client, campaign, groupId=own_group.id)

    assert await fetch_group_points(runtime, own_group) == 0


async def test_edit_moves_the_points_to_another_group(runtime, client, campaign, own_group):
    new_group = await create_group(runtime, campaign, name="Runners", members=[client.user])
    contribution = await log_contribution(client, campaign, bags=3, groupId=own_group.id)

    await client.patch(get_contribution_path(contribution), json={"groupId": str(new_group.id)})

    assert [await fetch_group_points(runtime, group) for group in (own_group, new_group)] == [0, 30]


async def test_edit_after_leaving_keeps_the_group(runtime, client, campaign, own_group):
    contribution = await log_contribution(client, campaign, groupId=own_group.id)
    async with open_context(runtime) as context:
        await context.session.execute(delete(Membership))

    await client.patch(get_contribution_path(contribution), json={"bags": 4, "groupId": str(own_group.id)})

    assert await fetch_group_points(runtime, own_group) == 40


async def test_event_host_overrides_the_chosen_group(runtime, client, campaign, own_group, event):
    await check_in_user(runtime, event, client.user)

    contribution = await log_contribution(client, campaign, groupId=own_group.id)

    assert (contribution["eventTitle"], contribution["groupName"]) == ("Park sweep", "Park Friends")


async def test_edit_cannot_replace_the_event_host(runtime, client, campaign, own_group, event):
    await check_in_user(runtime, event, client.user)
    contribution = await log_contribution(client, campaign)

    response = await client.patch(get_contribution_path(contribution), json={"groupId": str(own_group.id)})

    assert response.json()["groupName"] == "Park Friends"


@pytest.mark.parametrize(
    ("saved_time", "expected_title"),
    [
        ("09:29", None),
        ("09:30", "Park sweep"),
        ("11:00", "Park sweep"),
        ("12:00", "Park sweep"),
        ("12:01", None),
    ],
)
async def test_item_sent_at_15_00_counts_for_the_event_if_saved_in_its_window(
    runtime, client, campaign, clock, event, saved_time, expected_title
):
    await check_in_user(runtime, event, client.user)
    clock.advance_time(hours=5)

    contribution = await log_contribution(client, campaign, loggedAt=f"2027-01-13T{saved_time}:00-05:00")

    assert contribution["eventTitle"] == expected_title


async def test_rsvp_without_check_in_attributes_nothing(runtime, client, campaign, event):
    await create_rsvp(runtime, event, client.user)

    assert (await log_contribution(client, campaign))["eventId"] is None


async def test_cancelled_event_attributes_nothing(runtime, client, campaign, clock, event):
    await check_in_user(runtime, event, client.user)
    await update_row(runtime, event, cancelled_at=clock.now)

    assert (await log_contribution(client, campaign))["eventId"] is None


async def test_late_check_in_attaches_only_contributions_in_the_window(
    runtime, client, campaign, clock, own_group, host_group, event
):
    before_window = (clock.now - timedelta(hours=1)).isoformat()
    await log_contribution(client, campaign, bags=1, groupId=own_group.id, loggedAt=before_window)
    await log_contribution(client, campaign, bags=2, groupId=own_group.id)
    await log_contribution(client, campaign, bags=3)
    clock.advance_time(hours=1)

    await check_in_user(runtime, event, client.user)

    assert [await fetch_group_points(runtime, group) for group in (own_group, host_group)] == [10, 50]


async def test_later_check_in_wins(runtime, client, campaign, clock, own_group, host_group, event):
    await check_in_user(runtime, event, client.user)
    await log_contribution(client, campaign, bags=2)
    clock.advance_time(minutes=10)

    await check_in_user(runtime, await create_event(runtime, own_group), client.user)
    await log_contribution(client, campaign, bags=3)

    assert [await fetch_group_points(runtime, group) for group in (own_group, host_group)] == [50, 0]


async def test_removed_check_in_returns_the_points_to_the_chosen_group(
    runtime, client, campaign, own_group, host_group, event
):
    rsvp = await check_in_user(runtime, event, client.user)
    await log_contribution(client, campaign, bags=3, groupId=own_group.id)

    await update_row(runtime, rsvp, checked_in_at=None, check_in_method=None)
    await reattribute_contributions(runtime, event, client.user)

    assert [await fetch_group_points(runtime, group) for group in (own_group, host_group)] == [30, 0]


async def test_removed_check_in_detaches_contribution_outside_the_edited_window(
    runtime, client, campaign, clock, event
):
    rsvp = await check_in_user(runtime, event, client.user)
    contribution = await log_contribution(client, campaign)
    event.starts_at = clock.now + timedelta(hours=1)
    await update_row(runtime, event, starts_at=event.starts_at)

    await update_row(runtime, rsvp, checked_in_at=None, check_in_method=None)
    await reattribute_contributions(runtime, event, client.user)

    assert (await client.get(get_contribution_path(contribution))).json()["eventId"] is None


async def test_contribution_hidden_during_check_in_counts_for_the_host_once_restored(
    runtime, client, campaign, host_group, event
):
    contribution = await log_contribution(client, campaign, bags=3)
    await hide_contribution(runtime, contribution)
    await check_in_user(runtime, event, client.user)

    await restore_contribution(runtime, contribution)

    assert await fetch_group_points(runtime, host_group) == 30
