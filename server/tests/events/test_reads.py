from datetime import timedelta

import pytest

from tests.campaigns.factories import create_campaign
from tests.events.factories import create_check_in, create_event
from tests.events.steps import (
    delete_rsvp,
    fetch_event,
    list_display_names,
    list_field,
    list_group_field,
    post_cancellation,
    post_event,
    post_rsvp,
)
from tests.groups.factories import add_member, create_group
from tests.support.database import update_row
from tests.support.responses import get_status_and_code
from tests.users.factories import create_block


async def list_event_titles(client, campaign):
    return await list_field(client, "/events", "title", campaignId=str(campaign.id))


@pytest.mark.parametrize(
    ("minutes_after_start", "expected_status"),
    [(-1, "scheduled"), (0, "live"), (120, "live"), (121, "ended")],
)
async def test_status_follows_clock(client, scheduled_event, clock, minutes_after_start, expected_status):
    clock.advance_time(days=3, minutes=minutes_after_start)

    assert (await fetch_event(client, scheduled_event.id))["status"] == expected_status


async def test_list_events_covers_next_30_days_by_date(client, runtime, campaign, host_group, clock):
    for day_offset in (31, 30, 0, -1, 2):
        starts_at = clock.now + timedelta(days=day_offset)
        await create_event(runtime, host_group, title=f"Day {day_offset}", starts_at=starts_at)

    assert await list_event_titles(client, campaign) == ["Day 0", "Day 2", "Day 30"]


async def test_list_events_is_unpaged(client, runtime, campaign, host_group):
    for _ in range(101):
        await create_event(runtime, host_group)

    assert len(await list_event_titles(client, campaign)) == 101


async def test_list_events_states_date_in_campaign_time_zone(client, campaign, clock):
    clock.advance_time(hours=13)

    response = await client.get("/events", params={"campaignId": str(campaign.id)})

    assert response.json()["today"] == "2027-01-13"


async def test_list_events_omits_other_campaign(client, runtime, campaign):
    other_campaign = await create_campaign(runtime, name="Bronx River Days")
    await create_event(runtime, await create_group(runtime, other_campaign))

    assert await list_event_titles(client, campaign) == []


async def test_cancelled_event_is_listed_only_for_respondents(
    client, other_client, host_client, campaign, scheduled_event
):
    await post_rsvp(client, scheduled_event.id)
    await post_cancellation(host_client, scheduled_event.id)

    assert await list_event_titles(client, campaign) == ["Washington Park sweep"]
    assert await list_event_titles(other_client, campaign) == []


async def test_list_events_omits_event_of_blocked_creator(client, host_client, host_group, runtime, campaign):
    await post_event(host_client, host_group)
    await create_block(runtime, blocker=client.user, blocked=host_client.user)

    assert await list_event_titles(client, campaign) == []


async def test_members_only_event_is_listed_only_for_members(
    client, other_client, runtime, campaign, members_only_group, members_only_event
):
    await add_member(runtime, members_only_group, client.user)

    assert await list_event_titles(client, campaign) == ["After-school litter walk"]
    assert await list_event_titles(other_client, campaign) == []


@pytest.mark.parametrize("subpath", ["", "/attendees", "/calendar.ics"])
async def test_non_member_cannot_read_members_only_event(client, members_only_event, subpath):
    response = await client.get(f"/events/{members_only_event.id}{subpath}")

    assert get_status_and_code(response) == (403, "membership_required")


async def test_non_member_cannot_respond_to_members_only_event(client, members_only_event):
    assert get_status_and_code(await post_rsvp(client, members_only_event.id)) == (403, "membership_required")


async def test_non_member_cannot_list_events_of_members_only_group(client, members_only_group):
    response = await client.get(f"/groups/{members_only_group.id}/events", params={"period": "past"})

    assert get_status_and_code(response) == (403, "membership_required")


async def test_hidden_event_is_unreadable(host_client, runtime, campaign, live_event, clock):
    await update_row(runtime, live_event, hidden_at=clock.now)

    assert await list_event_titles(host_client, campaign) == []
    assert (await host_client.get(f"/events/{live_event.id}")).status_code == 404


async def test_event_of_hidden_group_is_unreadable(
    host_client, runtime, campaign, host_group, live_event, clock
):
    await update_row(runtime, host_group, hidden_at=clock.now)

    assert await list_event_titles(host_client, campaign) == []
    assert (await host_client.get(f"/events/{live_event.id}")).status_code == 404


async def test_organizer_reads_join_code(host_client, live_event):
    assert (await fetch_event(host_client, live_event.id))["joinCode"] == "K7M4QX"


async def test_no_response_to_member_contains_join_code(client, runtime, campaign, host_group, live_event):
    await add_member(runtime, host_group, client.user)

    responses = [
        await post_rsvp(client, live_event.id),
        await client.get(f"/events/{live_event.id}"),
        await client.get(f"/events/{live_event.id}/calendar.ics"),
        await client.get(f"/events?campaignId={campaign.id}"),
        await client.get(f"/groups/{host_group.id}/events?period=upcoming"),
        await client.get("/me/events"),
    ]

    assert {(response.status_code, "K7M4QX" in response.text) for response in responses} == {(200, False)}


async def test_past_group_events_are_latest_first_without_cancelled(client, runtime, host_group, clock):
    for day_offset in (-14, -7, 1):
        starts_at = clock.now + timedelta(days=day_offset)
        await create_event(runtime, host_group, title=f"Day {day_offset}", starts_at=starts_at)
    await create_event(runtime, host_group, starts_at=clock.now - timedelta(days=3), cancelled_at=clock.now)

    assert await list_group_field(client, host_group, "title", period="past") == ["Day -7", "Day -14"]


async def test_history_lists_own_events_latest_first(
    client, runtime, host_group, scheduled_event, live_event, clock
):
    past_event = await create_event(
        runtime, host_group, title="Last week", starts_at=clock.now - timedelta(days=7)
    )
    await create_check_in(runtime, past_event, client.user)
    await post_rsvp(client, scheduled_event.id)

    assert await list_field(client, "/me/events", "title") == ["Washington Park sweep", "Last week"]


async def test_history_omits_cancelled_rsvp(client, scheduled_event):
    await post_rsvp(client, scheduled_event.id)
    await delete_rsvp(client, scheduled_event.id)

    assert await list_field(client, "/me/events", "title") == []


async def test_attendees_omit_waitlist(client, other_client, runtime, scheduled_event):
    await update_row(runtime, scheduled_event, capacity=1)
    await post_rsvp(client, scheduled_event.id)
    await post_rsvp(other_client, scheduled_event.id)

    assert await list_display_names(client, f"/events/{scheduled_event.id}/attendees") == ["Ada"]


async def test_attendees_omit_blocked_user(client, other_client, runtime, scheduled_event):
    await post_rsvp(other_client, scheduled_event.id)
    await create_block(runtime, blocker=client.user, blocked=other_client.user)

    assert await list_display_names(client, f"/events/{scheduled_event.id}/attendees") == []


async def test_attendees_of_ended_event_are_those_who_checked_in(
    client, other_client, runtime, live_event, clock
):
    await post_rsvp(client, live_event.id)
    await create_check_in(runtime, live_event, other_client.user)
    clock.advance_time(hours=3)

    assert await list_display_names(client, f"/events/{live_event.id}/attendees") == ["Ben"]
