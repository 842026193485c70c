import asyncio
from collections import Counter

import pytest

from stoopsweep.core.context import open_context
from stoopsweep.events.rsvps import cancel_non_member_rsvps, cancel_user_rsvps
from tests.events.steps import (
    delete_rsvp,
    fetch_event,
    fetch_rsvp_status,
    post_cancellation,
    post_rsvp,
    put_event,
)
from tests.support.database import update_row
from tests.support.responses import get_status_and_code


@pytest.fixture
async def full_event(runtime, scheduled_event, host_client):
    """An event whose three spots are taken by the organizer and two guests."""
    await update_row(runtime, scheduled_event, capacity=3)
    await post_rsvp(host_client, scheduled_event.id, guest_count=2)
    return scheduled_event


async def test_non_member_responds_to_event_of_open_group(client, scheduled_event):
    assert (await post_rsvp(client, scheduled_event.id)).json()["rsvpStatus"] == "going"


async def test_going_count_includes_guests(client, scheduled_event):
    assert (await post_rsvp(client, scheduled_event.id, guest_count=5)).json()["goingCount"] == 6


async def test_rsvp_refuses_six_guests(client, scheduled_event):
    response = await post_rsvp(client, scheduled_event.id, guest_count=6)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["guestCount"])


async def test_repeated_rsvp_counts_once(client, scheduled_event):
    await asyncio.gather(*(post_rsvp(client, scheduled_event.id) for _ in range(3)))

    assert (await fetch_event(client, scheduled_event.id))["goingCount"] == 1


async def test_cancelled_rsvp_frees_spots_of_whole_party(host_client, full_event):
    assert (await delete_rsvp(host_client, full_event.id)).json()["spotsLeft"] == 3


async def test_rsvp_refuses_ended_event(client, live_event, clock):
    clock.advance_time(hours=3)

    assert get_status_and_code(await post_rsvp(client, live_event.id)) == (409, "event_ended")


async def test_rsvp_refuses_cancelled_event(client, host_client, scheduled_event):
    await post_cancellation(host_client, scheduled_event.id)

    assert get_status_and_code(await post_rsvp(client, scheduled_event.id)) == (409, "event_cancelled")


async def test_rsvp_refuses_ended_campaign(client, runtime, campaign, scheduled_event, clock):
    await update_row(runtime, campaign, ends_at=clock.now)

    assert get_status_and_code(await post_rsvp(client, scheduled_event.id)) == (409, "campaign_ended")


async def test_20_concurrent_rsvps_fill_one_free_spot(create_client, host_client, full_event):
    await post_rsvp(host_client, full_event.id, guest_count=1)
    clients = [await create_client() for _ in range(20)]

    responses = await asyncio.gather(*(post_rsvp(client, full_event.id) for client in clients))

    assert Counter(response.json()["rsvpStatus"] for response in responses) == {"going": 1, "waitlisted": 19}


async def test_party_larger_than_free_spots_is_waitlisted_whole(client, host_client, full_event):
    await post_rsvp(host_client, full_event.id, guest_count=1)

    event = (await post_rsvp(client, full_event.id, guest_count=1)).json()

    assert (event["rsvpStatus"], event["goingCount"], event["waitlistCount"]) == ("waitlisted", 2, 2)


async def test_rsvp_refuses_party_larger_than_capacity(client, full_event):
    assert get_status_and_code(await post_rsvp(client, full_event.id, guest_count=3)) == (409, "event_full")


async def test_extra_guest_beyond_capacity_is_refused_and_keeps_spot(host_client, full_event):
    response = await post_rsvp(host_client, full_event.id, guest_count=3)

    assert get_status_and_code(response) == (409, "event_full")
    assert await fetch_rsvp_status(host_client, full_event.id) == "going"


async def test_waitlist_is_promoted_in_order(client, other_client, host_client, full_event):
    await post_rsvp(client, full_event.id)
    await post_rsvp(other_client, full_event.id)

    await post_rsvp(host_client, full_event.id, guest_count=1)

    assert await fetch_rsvp_status(client, full_event.id) == "going"
    assert (await fetch_event(other_client, full_event.id))["waitlistPosition"] == 1


async def test_smaller_party_does_not_pass_waiting_party(client, other_client, host_client, full_event):
    await post_rsvp(client, full_event.id, guest_count=1)
    await post_rsvp(host_client, full_event.id, guest_count=1)

    assert (await post_rsvp(other_client, full_event.id)).json()["waitlistPosition"] == 2


async def test_cancellation_promotes_every_party_that_fits(client, other_client, host_client, full_event):
    await post_rsvp(client, full_event.id, guest_count=1)
    await post_rsvp(other_client, full_event.id)

    event = (await delete_rsvp(host_client, full_event.id)).json()

    assert (event["goingCount"], event["waitlistCount"]) == (3, 0)


async def test_waitlisted_party_that_shrinks_to_fit_is_promoted(client, host_client, full_event):
    await post_rsvp(host_client, full_event.id, guest_count=1)
    await post_rsvp(client, full_event.id, guest_count=1)

    assert (await post_rsvp(client, full_event.id)).json()["rsvpStatus"] == "going"


async def test_changing_guests_keeps_waitlist_position(client, other_client, full_event):
    await post_rsvp(client, full_event.id)
    await post_rsvp(other_client, full_event.id)

    assert (await post_rsvp(client, full_event.id, guest_count=1)).json()["waitlistPosition"] == 1


async def test_responding_again_joins_end_of_waitlist(client, other_client, full_event):
    await post_rsvp(client, full_event.id)
    await post_rsvp(other_client, full_event.id)
    await delete_rsvp(client, full_event.id)

    assert (await post_rsvp(client, full_event.id)).json()["waitlistPosition"] == 2


@pytest.mark.parametrize("capacity", [4, None])
async def test_higher_capacity_promotes_waitlist(client, host_client, full_event, capacity):
    await post_rsvp(client, full_event.id)

    await put_event(host_client, full_event.id, capacity=capacity)

    assert await fetch_rsvp_status(client, full_event.id) == "going"


async def test_lower_capacity_removes_nobody(host_client, full_event):
    event = (await put_event(host_client, full_event.id, capacity=1)).json()

    assert (event["goingCount"], event["spotsLeft"]) == (3, 0)


async def test_party_above_lowered_capacity_does_not_block_waitlist(
    client, other_client, host_client, full_event
):
    await post_rsvp(client, full_event.id, guest_count=2)
    await post_rsvp(other_client, full_event.id)
    await put_event(host_client, full_event.id, capacity=2)

    await delete_rsvp(host_client, full_event.id)

    assert await fetch_rsvp_status(other_client, full_event.id) == "going"


async def test_cancel_user_rsvps_promotes_waitlist(client, host_client, runtime, full_event):
    await post_rsvp(client, full_event.id)

    async with open_context(runtime) as context:
        await cancel_user_rsvps(context, user_id=host_client.user.id)

    assert await fetch_rsvp_status(client, full_event.id) == "going"


async def test_cancel_user_rsvps_keeps_rsvp_of_ended_event(client, runtime, live_event, clock):
    await post_rsvp(client, live_event.id)
    clock.advance_time(hours=3)

    async with open_context(runtime) as context:
        await cancel_user_rsvps(context, user_id=client.user.id)

    assert await fetch_rsvp_status(client, live_event.id) == "going"


@pytest.mark.parametrize(("requires_approval", "expected_going_count"), [(True, 1), (False, 2)])
async def test_cancel_non_member_rsvps_applies_to_approval_only_group(
    client, host_client, runtime, host_group, scheduled_event, requires_approval, expected_going_count
):
    await post_rsvp(client, scheduled_event.id)
    await post_rsvp(host_client, scheduled_event.id)
    await update_row(runtime, host_group, requires_approval=requires_approval)

    async with open_context(runtime) as context:
        await cancel_non_member_rsvps(context, group_id=host_group.id)

    assert (await fetch_event(host_client, scheduled_event.id))["goingCount"] == expected_going_count
