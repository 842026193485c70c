import pytest

from stoopsweep.core.worker import run_job
from stoopsweep.events.tasks import announce_new_events
from tests.events.factories import build_event_payload
from tests.events.steps import (
    delete_rsvp,
    list_group_field,
    post_cancellation,
    post_event,
    post_rsvp,
    put_event,
)
from tests.groups.factories import add_member
from tests.support.database import update_row
from tests.support.fakes import raise_connection_error
from tests.support.sockets import receive_message


def list_deliveries(push_sender):
    return [(message.user_id, message.title) for message in push_sender.messages]


async def test_new_series_notifies_other_members_once(
    client, other_client, host_client, host_group, runtime, push_sender
):
    await add_member(runtime, host_group, client.user)
    payload = build_event_payload(host_group, repeat={"rule": "weekly", "count": 3})

    await host_client.post("/events", json=payload)
    await host_client.post("/events", json=payload)

    assert list_deliveries(push_sender) == [(client.user.id, "New event from 3rd Street Block Club")]


@pytest.fixture
async def unannounced_event_id(client, host_client, host_group, runtime, monkeypatch):
    """An event of the client's group that was created while the broker was unreachable."""
    await add_member(runtime, host_group, client.user)
    with monkeypatch.context() as patch:
        patch.setattr(runtime.adapters.job_queue, "enqueue_job", raise_connection_error)
        return (await post_event(host_client, host_group)).json()["id"]


@pytest.mark.usefixtures("unannounced_event_id")
async def test_periodic_job_announces_an_event_once_after_a_broker_outage(client, runtime, push_sender):
    await run_job(runtime, announce_new_events, {})
    await run_job(runtime, announce_new_events, {})

    assert list_deliveries(push_sender) == [(client.user.id, "New event from 3rd Street Block Club")]


async def test_event_cancelled_before_its_announcement_notifies_nobody(
    host_client, unannounced_event_id, runtime, push_sender
):
    await post_cancellation(host_client, unannounced_event_id)

    await run_job(runtime, announce_new_events, {})

    assert list_deliveries(push_sender) == []


@pytest.mark.parametrize(
    "change",
    [{"startDate": "2027-01-17"}, {"endTime": "13:00"}, {"lat": 40.68}, {"meetingPoint": "North gate"}],
)
async def test_change_of_time_or_location_notifies_respondents(
    client, host_client, scheduled_event, push_sender, change
):
    await post_rsvp(client, scheduled_event.id)
    await post_rsvp(host_client, scheduled_event.id)

    await put_event(host_client, scheduled_event.id, **change)

    assert list_deliveries(push_sender) == [(client.user.id, "Event changed: Washington Park sweep")]


async def test_change_of_wording_notifies_nobody(client, host_client, scheduled_event, push_sender):
    await post_rsvp(client, scheduled_event.id)

    await put_event(host_client, scheduled_event.id, title="Park sweep", description="Bring gloves.")

    assert push_sender.messages == []


async def test_change_email_states_new_time_and_meeting_point(
    client, host_client, scheduled_event, email_sender
):
    await post_rsvp(client, scheduled_event.id)

    await put_event(host_client, scheduled_event.id, startTime="09:30", meetingPoint="North gate")

    expected_text = "Washington Park sweep is now Sat, Jan 16, 9:30 AM to 12:00 PM. Meet at North gate."
    assert expected_text in email_sender.messages[0].body


async def test_cancellation_is_sent_by_sms(create_client, host_client, scheduled_event, sms_sender):
    await post_rsvp(await create_client(identifier="+12125550123"), scheduled_event.id)

    await post_cancellation(host_client, scheduled_event.id)

    assert [message.recipient for message in sms_sender.messages] == ["+12125550123"]


async def test_repeated_cancellation_notifies_waitlisted_user_once(
    client, host_client, runtime, scheduled_event, push_sender
):
    await update_row(runtime, scheduled_event, capacity=1)
    await post_rsvp(host_client, scheduled_event.id)
    await post_rsvp(client, scheduled_event.id)

    await post_cancellation(host_client, scheduled_event.id)
    await post_cancellation(host_client, scheduled_event.id)

    assert list_deliveries(push_sender) == [(client.user.id, "Cancelled: Washington Park sweep")]


async def test_cancellation_skips_user_who_cancelled_rsvp(client, host_client, scheduled_event, push_sender):
    await post_rsvp(client, scheduled_event.id)
    await delete_rsvp(client, scheduled_event.id)

    await post_cancellation(host_client, scheduled_event.id)

    assert push_sender.messages == []


async def test_series_cancellation_names_first_date_of_each_respondent(
    client, host_client, host_group, push_sender
):
    await post_event(host_client, host_group, repeat={"rule": "weekly", "count": 3})
    event_ids = await list_group_field(host_client, host_group, "id")
    await post_rsvp(client, event_ids[1])
    await post_rsvp(client, event_ids[2])

    await post_cancellation(host_client, event_ids[0], scope="following")

    assert [message.body for message in push_sender.messages] == [
        "3rd Street Block Club cancelled Washington Park sweep on Sat, Jan 23, 10:00 AM to 12:00 PM."
        " All later dates are cancelled too."
    ]


async def test_promotion_notifies_promoted_user(client, host_client, runtime, scheduled_event, push_sender):
    await update_row(runtime, scheduled_event, capacity=1)
    await post_rsvp(host_client, scheduled_event.id)
    await post_rsvp(client, scheduled_event.id)

    await delete_rsvp(host_client, scheduled_event.id)

    assert list_deliveries(push_sender) == [(client.user.id, "A spot opened up")]


async def test_live_message_locates_new_event(client, host_client, host_group, subscribe_client):
    websocket = await subscribe_client(client)

    event_id = (await post_event(host_client, host_group)).json()["id"]

    assert await receive_message(websocket) == {
        "kind": "event",
        "id": event_id,
        "lat": 40.6727,
        "lng": -73.9833,
    }


async def test_live_message_does_not_locate_members_only_event(
    client, host_client, members_only_group, subscribe_client
):
    websocket = await subscribe_client(client)

    await post_event(host_client, members_only_group)

    assert await receive_message(websocket) == {"kind": "event", "id": None, "lat": None, "lng": None}
