import pytest

from tests.attendance.steps import delete_roster_check_in, put_roster_check_in
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.events.steps import (
    delete_rsvp,
    fetch_event,
    list_display_names,
    list_field,
    post_cancellation,
    post_code_check_in,
    post_rsvp,
)
from tests.groups.factories import add_member, create_group
from tests.groups.steps import remove_member
from tests.support.database import update_row
from tests.support.responses import get_status_and_code


@pytest.fixture
async def member_client(client, runtime, host_group):
    await add_member(runtime, host_group, client.user)
    return client


def get_roster_path(event):
    return f"/events/{event.id}/roster"


async def test_roster_lists_respondents_and_members_by_name(
    member_client, create_client, host_client, live_event
):
    await post_rsvp(await create_client(display_name="émile"), live_event.id)

    assert await list_display_names(host_client, get_roster_path(live_event)) == ["Ada", "émile", "Maya"]


async def test_roster_continues_on_next_page(member_client, host_client, live_event):
    path = get_roster_path(live_event)
    cursor = (await host_client.get(path, params={"limit": 1})).json()["nextCursor"]

    assert await list_display_names(host_client, path, cursor=cursor) == ["Maya"]


async def test_roster_lists_responding_member_once(member_client, host_client, live_event):
    await post_rsvp(member_client, live_event.id)

    assert await list_display_names(host_client, get_roster_path(live_event)) == ["Ada", "Maya"]


async def test_roster_lists_respondent_from_another_group(client, host_client, runtime, campaign, live_event):
    await create_group(runtime, campaign, organizer=client.user)
    await post_rsvp(client, live_event.id)

    assert await list_display_names(host_client, get_roster_path(live_event)) == ["Ada", "Maya"]


async def test_roster_omits_member_of_another_group(client, host_client, runtime, campaign, live_event):
    await create_group(runtime, campaign, organizer=client.user)

    assert await list_display_names(host_client, get_roster_path(live_event)) == ["Maya"]


async def test_roster_sorts_renamed_member_by_new_name(member_client, host_client, live_event):
    await member_client.patch("/me", json={"displayName": "Zoë"})

    assert await list_display_names(host_client, get_roster_path(live_event)) == ["Maya", "Zoë"]


async def test_roster_search_ignores_case_and_accents(create_client, host_client, live_event):
    await post_rsvp(await create_client(display_name="José Núñez"), live_event.id)

    assert await list_display_names(host_client, get_roster_path(live_event), query=" NUNEZ ") == [
        "José Núñez"
    ]


async def test_roster_omits_non_member_who_cancelled(client, host_client, live_event):
    await post_rsvp(client, live_event.id)
    await delete_rsvp(client, live_event.id)

    assert await list_display_names(host_client, get_roster_path(live_event)) == ["Maya"]


async def test_roster_states_check_in_time_in_campaign_time_zone(client, host_client, live_event, clock):
    clock.advance_time(minutes=7)
    await post_code_check_in(client, live_event.id)

    check_in_times = await list_field(host_client, get_roster_path(live_event), "checkedInAt")

    assert check_in_times == ["2027-01-13T10:07:00-05:00", None]


async def test_member_cannot_read_roster(member_client, live_event):
    assert get_status_and_code(await member_client.get(get_roster_path(live_event))) == (
        403,
        "organizer_required",
    )


@pytest.mark.parametrize("send_request", [put_roster_check_in, delete_roster_check_in])
async def test_member_cannot_change_roster(member_client, live_event, send_request):
    response = await send_request(member_client, live_event.id, member_client.user)

    assert get_status_and_code(response) == (403, "organizer_required")


async def test_organizer_checks_in_member_until_24_hours_after_end(
    member_client, host_client, live_event, clock
):
    clock.advance_time(hours=26)

    await put_roster_check_in(host_client, live_event.id, member_client.user)

    assert (await fetch_event(member_client, live_event.id))["checkInMethod"] == "organizer"


@pytest.mark.parametrize("send_request", [put_roster_check_in, delete_roster_check_in])
async def test_roster_closes_24_hours_after_end(member_client, host_client, live_event, clock, send_request):
    clock.advance_time(hours=26, minutes=1)

    response = await send_request(host_client, live_event.id, member_client.user)

    assert get_status_and_code(response) == (409, "roster_closed")


async def test_manual_check_in_refuses_time_before_window(member_client, host_client, scheduled_event):
    response = await put_roster_check_in(host_client, scheduled_event.id, member_client.user)

    assert get_status_and_code(response) == (409, "check_in_too_early")


async def test_manual_check_in_refuses_cancelled_event(member_client, host_client, live_event):
    await post_cancellation(host_client, live_event.id)

    response = await put_roster_check_in(host_client, live_event.id, member_client.user)

    assert get_status_and_code(response) == (409, "event_cancelled")


async def test_manual_check_in_refuses_user_outside_roster(client, host_client, live_event):
    assert get_status_and_code(await put_roster_check_in(host_client, live_event.id, client.user)) == (
        404,
        "not_found",
    )


async def test_manual_check_in_keeps_existing_check_in(client, host_client, live_event):
    await post_code_check_in(client, live_event.id)

    await put_roster_check_in(host_client, live_event.id, client.user)

    assert (await fetch_event(client, live_event.id))["checkInMethod"] == "code"


async def test_manual_check_in_after_end_attaches_contribution(
    member_client, host_client, campaign, live_event, clock
):
    contribution = await log_contribution(member_client, campaign)
    clock.advance_time(hours=5)

    await put_roster_check_in(host_client, live_event.id, member_client.user)

    response = await member_client.get(get_contribution_path(contribution))
    assert response.json()["eventTitle"] == "Washington Park sweep"


async def test_undo_detaches_contribution(member_client, host_client, campaign, live_event):
    await put_roster_check_in(host_client, live_event.id, member_client.user)
    contribution = await log_contribution(member_client, campaign)

    await delete_roster_check_in(host_client, live_event.id, member_client.user)

    assert (await member_client.get(get_contribution_path(contribution))).json()["eventId"] is None


async def test_undo_restores_counts(member_client, host_client, live_event):
    await put_roster_check_in(host_client, live_event.id, member_client.user)

    await delete_roster_check_in(host_client, live_event.id, member_client.user)

    event = await fetch_event(member_client, live_event.id)
    assert (event["goingCount"], event["attendeeCount"]) == (0, 0)


async def test_undo_restores_waitlist_position(client, other_client, host_client, runtime, live_event):
    await update_row(runtime, live_event, capacity=1)
    for respondent in (host_client, client, other_client):
        await post_rsvp(respondent, live_event.id)
    await put_roster_check_in(host_client, live_event.id, client.user)

    await delete_roster_check_in(host_client, live_event.id, client.user)

    assert (await fetch_event(client, live_event.id))["waitlistPosition"] == 1


async def test_undo_removes_guests_of_attendee_without_rsvp(member_client, host_client, live_event):
    await post_code_check_in(member_client, live_event.id)
    await post_rsvp(member_client, live_event.id, guest_count=2)

    await delete_roster_check_in(host_client, live_event.id, member_client.user)

    assert (await fetch_event(member_client, live_event.id))["guestCount"] == 0


async def test_undo_cancels_rsvp_of_member_removed_from_approval_group(
    client, host_client, runtime, members_only_group, members_only_event
):
    await add_member(runtime, members_only_group, client.user)
    await post_rsvp(client, members_only_event.id)
    await post_code_check_in(client, members_only_event.id)
    await remove_member(host_client, members_only_group, client.user)

    await delete_roster_check_in(host_client, members_only_event.id, client.user)

    assert (await fetch_event(host_client, members_only_event.id))["goingCount"] == 0
