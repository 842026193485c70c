from stoopsweep.groups.models import MembershipRole
from tests.events.factories import create_event
from tests.events.steps import post_cancellation, put_event
from tests.geo.factories import GOWANUS_POINT, OUTSIDE_POINT
from tests.groups.factories import add_member
from tests.support.responses import get_status_and_code


async def test_any_organizer_of_group_edits_event(client, runtime, host_group, scheduled_event):
    await add_member(runtime, host_group, client.user, role=MembershipRole.ORGANIZER)

    response = await put_event(client, scheduled_event.id, title="Tree pit tidy-up")

    assert response.json()["title"] == "Tree pit tidy-up"


async def test_update_event_keeps_join_code(host_client, scheduled_event):
    response = await put_event(host_client, scheduled_event.id, startDate="2027-01-17")

    assert response.json()["joinCode"] == "K7M4QX"


async def test_update_event_assigns_neighborhood_of_new_position(host_client, scheduled_event, areas):
    response = await put_event(host_client, scheduled_event.id, **GOWANUS_POINT)

    assert response.json()["neighborhoodName"] == "Gowanus"


async def test_update_event_extends_live_event(host_client, live_event, clock):
    clock.advance_time(hours=1)

    response = await put_event(host_client, live_event.id, startDate="2027-01-13", endTime="13:00")

    assert response.json()["endsAt"] == "2027-01-13T13:00:00-05:00"


async def test_update_event_refuses_position_outside_region(host_client, scheduled_event):
    response = await put_event(host_client, scheduled_event.id, **OUTSIDE_POINT)

    assert get_status_and_code(response) == (422, "outside_region")


async def test_update_event_refuses_new_date_after_check_in(host_client, runtime, host_group):
    event = await create_event(runtime, host_group, attendee_count=1)

    response = await put_event(host_client, event.id, startDate="2027-01-14")

    assert get_status_and_code(response) == (422, "event_date_locked")


async def test_update_event_refuses_ended_event(host_client, live_event, clock):
    clock.advance_time(hours=3)

    assert get_status_and_code(await put_event(host_client, live_event.id)) == (409, "event_ended")


async def test_update_event_refuses_cancelled_event(host_client, scheduled_event):
    await post_cancellation(host_client, scheduled_event.id)

    assert get_status_and_code(await put_event(host_client, scheduled_event.id)) == (409, "event_cancelled")


async def test_update_event_refuses_member(client, runtime, host_group, scheduled_event):
    await add_member(runtime, host_group, client.user)

    assert get_status_and_code(await put_event(client, scheduled_event.id)) == (403, "organizer_required")


async def test_cancel_event_refuses_member(client, runtime, host_group, scheduled_event):
    await add_member(runtime, host_group, client.user)

    assert get_status_and_code(await post_cancellation(client, scheduled_event.id)) == (
        403,
        "organizer_required",
    )


async def test_cancel_event_refuses_ended_event(host_client, live_event, clock):
    clock.advance_time(hours=3)

    assert get_status_and_code(await post_cancellation(host_client, live_event.id)) == (409, "event_ended")


async def test_61st_write_in_an_hour_is_rate_limited(host_client, scheduled_event):
    responses = [await put_event(host_client, scheduled_event.id) for _ in range(61)]

    assert [response.status_code for response in responses[-2:]] == [200, 429]
