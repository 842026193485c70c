import pytest

from stoopsweep.core.pagination import encode_cursor
from tests.activity.steps import (
    fetch_feed_values,
    fetch_marker_values,
    get_activity,
    insert_report,
    list_campaign_items,
)
from tests.contributions.factories import hide_contribution, log_contribution
from tests.events.factories import create_event
from tests.geo.factories import create_park_slope_streets
from tests.groups.factories import create_group
from tests.support.database import update_row
from tests.users.factories import create_block


async def test_feed_pages_through_all_kinds_newest_first(client, runtime, campaign, clock):
    group = await create_group(runtime, campaign, organizer=client.user)
    await log_contribution(client, campaign)
    clock.advance_time(minutes=1)
    await create_event(runtime, group)
    clock.advance_time(minutes=1)
    await insert_report(runtime, client.user)
    clock.advance_time(minutes=1)
    await log_contribution(client, campaign)

    items = await list_campaign_items(client, "/feed", limit=1)

    assert [item["kind"] for item in items] == ["cleanup", "report", "event", "cleanup"]


async def test_cleanup_item_names_author_and_location(client, other_client, runtime, campaign, areas):
    await create_park_slope_streets(runtime)
    await log_contribution(other_client, campaign)

    (item,) = await list_campaign_items(client, "/feed")

    assert (item["authorName"], item["locationLabel"], item["neighborhoodName"]) == (
        "Ben",
        "5th Ave & 3rd St",
        "Park Slope",
    )


async def test_event_start_has_campaign_offset(client, runtime, campaign):
    await create_event(runtime, await create_group(runtime, campaign, organizer=client.user))

    assert await fetch_feed_values(client, "startsAt") == ["2027-01-13T10:00:00-05:00"]


async def test_private_groups_author_is_shown_only_to_members(
    client, other_client, create_client, runtime, campaign
):
    member_client = await create_client()
    group = await create_group(
        runtime, campaign, organizer=other_client.user, members=[member_client.user], requires_approval=True
    )
    await log_contribution(other_client, campaign, groupId=group.id)

    assert await fetch_feed_values(member_client, "authorName") == ["Ben"]
    assert await fetch_feed_values(client, "authorName") == [None]


async def test_deleted_account_is_anonymous(client, other_client, runtime, campaign, clock):
    await log_contribution(other_client, campaign)

    await update_row(runtime, other_client.user, deletion_requested_at=clock.now)

    assert await fetch_feed_values(client, "authorName") == [None]


async def test_blocked_users_cleanup_is_omitted(client, other_client, runtime, campaign):
    await log_contribution(other_client, campaign)

    await create_block(runtime, blocker=client.user, blocked=other_client.user)

    assert await fetch_feed_values(client, "id") == []


async def test_hidden_cleanup_is_omitted(client, runtime, campaign):
    await hide_contribution(runtime, await log_contribution(client, campaign))

    assert await fetch_feed_values(client, "id") == []


async def test_ended_campaign_stays_readable(client, runtime, campaign, clock):
    await log_contribution(client, campaign)

    await update_row(runtime, campaign, ends_at=clock.now)

    assert await fetch_feed_values(client, "bags") == [3]


@pytest.mark.parametrize(
    "cursor", ["not-a-cursor", encode_cursor(["yesterday", "0f8fad5b-d9cb-469f-a165-70867728950e"])]
)
async def test_invalid_cursor_is_refused(client, cursor):
    response = await get_activity(client, "/feed", cursor=cursor)

    assert response.json()["fields"] == {"cursor": "cursor is not a nextCursor of this list"}


async def test_stack_lists_only_the_named_cells(client, campaign):
    for bags, lat in [(1, 40.6727), (2, 40.67295), (3, 40.6732)]:
        await log_contribution(client, campaign, bags=bags, lat=lat)
    first_cell, _, last_cell = await fetch_marker_values(client, "cell")

    items = await list_campaign_items(client, "/map/items", gridZoom=17, cells=f"{first_cell},{last_cell}")

    assert {item["bags"] for item in items} == {1, 3}


async def test_stack_applies_period(client, campaign, clock):
    await log_contribution(client, campaign, bags=1)
    clock.advance_time(hours=25)
    await log_contribution(client, campaign, bags=2)
    (cell,) = await fetch_marker_values(client, "cell")

    items = await list_campaign_items(client, "/map/items", gridZoom=17, cells=cell, period="24h")

    assert [item["bags"] for item in items] == [2]


@pytest.mark.parametrize("cells", ["", "1", "1_1,900_900", ",".join(["1_1"] * 10)])
async def test_invalid_cells_are_refused(client, cells):
    response = await get_activity(client, "/map/items", gridZoom=17, cells=cells)

    assert list(response.json()["fields"]) == ["cells"]
