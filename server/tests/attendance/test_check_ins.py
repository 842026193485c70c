import asyncio
from collections import Counter

import pytest

from tests.attendance.steps import fetch_current_event, post_gps_check_in
from tests.contributions.factories import get_contribution_path, log_contribution
from tests.events.factories import create_event
from tests.events.steps import delete_rsvp, post_cancellation, post_code_check_in, post_rsvp
from tests.support.database import update_row
from tests.support.responses import get_status_and_code

for_both_methods = pytest.mark.parametrize("post_check_in", [post_gps_check_in, post_code_check_in])


async def post_incorrect_codes(client, event, attempt_count):
    return await asyncio.gather(
        *(post_code_check_in(client, event.id, "AAAAAA") for _ in range(attempt_count))
    )


async def test_gps_check_in_needs_no_rsvp(client, live_event):
    event = (await post_gps_check_in(client, live_event.id, distance_m=149, accuracy_m=100)).json()

    assert (event["checkInMethod"], event["rsvpStatus"], event["attendeeCount"]) == ("gps", "going", 1)


@pytest.mark.parametrize("distance_m", [151, 1000])
async def test_gps_check_in_refuses_position_outside_radius(client, live_event, distance_m):
    response = await post_gps_check_in(client, live_event.id, distance_m=distance_m)

    assert get_status_and_code(response) == (422, "check_in_too_far")


async def test_gps_check_in_uses_radius_of_event(client, runtime, live_event):
    await update_row(runtime, live_event, radius_m=500)

    assert (await post_gps_check_in(client, live_event.id, distance_m=450)).status_code == 200


async def test_gps_check_in_refuses_accuracy_above_100_m(client, live_event):
    response = await post_gps_check_in(client, live_event.id, accuracy_m=101)

    assert get_status_and_code(response) == (422, "check_in_poor_accuracy")


@pytest.mark.parametrize("code", ["K7M4QX", "k7m4qx", " K7M 4QX ", "k7m-4qx"])
async def test_code_ignores_case_spaces_and_hyphens(client, live_event, code):
    assert (await post_code_check_in(client, live_event.id, code)).json()["checkInMethod"] == "code"


async def test_fifth_code_attempt_is_accepted(client, live_event):
    await post_incorrect_codes(client, live_event, 4)

    assert (await post_code_check_in(client, live_event.id)).status_code == 200


async def test_sixth_code_attempt_is_refused_although_correct(client, live_event):
    await post_incorrect_codes(client, live_event, 5)

    assert get_status_and_code(await post_code_check_in(client, live_event.id)) == (
        429,
        "check_in_code_locked",
    )


async def test_concurrent_code_attempts_are_all_counted(client, live_event):
    responses = await post_incorrect_codes(client, live_event, 8)

    codes = Counter(response.json()["code"] for response in responses)
    assert codes == {"check_in_code_incorrect": 5, "check_in_code_locked": 3}


async def test_incomplete_code_uses_no_attempt(client, live_event):
    await post_incorrect_codes(client, live_event, 4)
    await post_code_check_in(client, live_event.id, "K7M")

    assert (await post_code_check_in(client, live_event.id)).status_code == 200


async def test_code_lock_leaves_gps_available(client, live_event):
    await post_incorrect_codes(client, live_event, 5)

    assert (await post_gps_check_in(client, live_event.id)).status_code == 200


async def test_code_lock_does_not_affect_other_user(client, other_client, live_event):
    await post_incorrect_codes(client, live_event, 5)

    assert (await post_code_check_in(other_client, live_event.id)).status_code == 200


@for_both_methods
@pytest.mark.parametrize(
    ("minutes_after_start", "expected_code"),
    [(-31, "check_in_too_early"), (-30, None), (120, None), (121, "event_ended")],
)
async def test_window_runs_from_30_minutes_before_start_until_end(
    client, scheduled_event, clock, post_check_in, minutes_after_start, expected_code
):
    clock.advance_time(days=3, minutes=minutes_after_start)

    assert (await post_check_in(client, scheduled_event.id)).json().get("code") == expected_code


@for_both_methods
async def test_user_checks_in_once(client, live_event, post_check_in):
    responses = await asyncio.gather(*(post_check_in(client, live_event.id) for _ in range(3)))

    assert Counter(response.json().get("code") for response in responses) == {
        None: 1,
        "already_checked_in": 2,
    }


@for_both_methods
async def test_check_in_refuses_cancelled_event(client, host_client, live_event, post_check_in):
    await post_cancellation(host_client, live_event.id)

    assert get_status_and_code(await post_check_in(client, live_event.id)) == (409, "event_cancelled")


@for_both_methods
async def test_non_member_cannot_check_in_to_members_only_event(client, members_only_event, post_check_in):
    assert get_status_and_code(await post_check_in(client, members_only_event.id)) == (
        403,
        "membership_required",
    )


async def test_waitlisted_user_on_site_checks_in_beyond_capacity(client, other_client, runtime, live_event):
    await update_row(runtime, live_event, capacity=1)
    await post_rsvp(other_client, live_event.id)
    await post_rsvp(client, live_event.id)

    event = (await post_code_check_in(client, live_event.id)).json()

    assert (event["goingCount"], event["waitlistCount"]) == (2, 0)


async def test_rsvp_cannot_be_cancelled_after_check_in(client, live_event):
    await post_code_check_in(client, live_event.id)

    assert get_status_and_code(await delete_rsvp(client, live_event.id)) == (409, "already_checked_in")


async def test_late_check_in_attaches_earlier_contribution(client, campaign, live_event, clock):
    contribution = await log_contribution(client, campaign)
    clock.advance_time(hours=1)

    await post_code_check_in(client, live_event.id)

    response = await client.get(get_contribution_path(contribution))
    assert response.json()["eventTitle"] == "Washington Park sweep"


async def test_current_check_in_is_latest_of_two(client, runtime, campaign, host_group, live_event, clock):
    later_event = await create_event(runtime, host_group, title="Tree pit tidy-up")
    await post_code_check_in(client, live_event.id)
    clock.advance_time(minutes=5)
    await post_code_check_in(client, later_event.id)

    assert (await fetch_current_event(client, campaign))["title"] == "Tree pit tidy-up"


async def test_current_check_in_is_null_after_end(client, campaign, live_event, clock):
    await post_code_check_in(client, live_event.id)
    clock.advance_time(minutes=121)

    assert await fetch_current_event(client, campaign) is None
