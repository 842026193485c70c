import icalendar

from tests.events.steps import post_cancellation, post_event, put_event


async def fetch_calendar_event(client, event_id):
    response = await client.get(f"/events/{event_id}/calendar.ics")
    (component,) = icalendar.Calendar.from_ical(response.content).events
    return component


async def test_calendar_file_states_start_in_utc(host_client, host_group):
    event_id = (await post_event(host_client, host_group, startDate="2027-03-14")).json()["id"]

    response = await host_client.get(f"/events/{event_id}/calendar.ics")

    assert response.headers["content-type"] == "text/calendar; charset=utf-8"
    assert "\r\nDTSTART:20270314T140000Z\r\n" in response.text


async def test_calendar_file_keeps_user_text_as_text(host_client, scheduled_event):
    await put_event(
        host_client, scheduled_event.id, title="Café; bags, gloves", description="Hi\r\nEND:VEVENT"
    )

    component = await fetch_calendar_event(host_client, scheduled_event.id)

    assert component["summary"] == "Café; bags, gloves"
    assert component["description"].startswith("Hi\nEND:VEVENT\n\nHosted by 3rd Street Block Club")


async def test_edit_keeps_uid_and_raises_sequence(host_client, scheduled_event):
    await put_event(host_client, scheduled_event.id, startTime="09:00")

    component = await fetch_calendar_event(host_client, scheduled_event.id)

    assert (component["uid"], component["sequence"]) == (str(scheduled_event.id), 1)


async def test_calendar_file_marks_cancelled_event(host_client, scheduled_event):
    await post_cancellation(host_client, scheduled_event.id)

    assert (await fetch_calendar_event(host_client, scheduled_event.id))["status"] == "CANCELLED"


async def test_summary_states_cancellation(host_client, scheduled_event):
    await post_cancellation(host_client, scheduled_event.id)

    component = await fetch_calendar_event(host_client, scheduled_event.id)

    assert component["summary"] == "Cancelled: Washington Park sweep"


async def test_backslash_in_title_is_not_a_line_break(host_client, scheduled_event):
    await put_event(host_client, scheduled_event.id, title="Park\\North")

    component = await fetch_calendar_event(host_client, scheduled_event.id)

    assert component["summary"] == "Park\\\u2060North"


async def test_description_has_no_control_characters(host_client, scheduled_event):
    await put_event(host_client, scheduled_event.id, description="Gloves\vBags\a")

    component = await fetch_calendar_event(host_client, scheduled_event.id)

    assert component["description"].startswith("Gloves\nBags\n\nHosted by")


async def test_calendar_location_falls_back_to_coordinates(client, scheduled_event):
    assert (await fetch_calendar_event(client, scheduled_event.id))["location"] == "40.67270, -73.98330"
