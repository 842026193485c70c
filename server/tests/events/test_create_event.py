import asyncio
import re

import pytest

from tests.events.factories import build_event_payload
from tests.events.steps import list_group_field, post_event
from tests.geo.factories import OUTSIDE_POINT
from tests.groups.factories import add_member
from tests.support.database import update_row
from tests.support.responses import get_status_and_code


async def test_create_event_reads_wall_clock_time_in_campaign_time_zone(host_client, host_group):
    response = await post_event(host_client, host_group)

    assert (response.status_code, response.json()["startsAt"]) == (201, "2027-01-16T10:00:00-05:00")


async def test_create_event_uses_offset_of_event_date(host_client, host_group):
    response = await post_event(host_client, host_group, startDate="2027-03-14")

    assert response.json()["startsAt"] == "2027-03-14T10:00:00-04:00"


async def test_create_event_moves_skipped_time_forward(host_client, host_group):
    response = await post_event(
        host_client, host_group, startDate="2027-03-14", startTime="02:30", endTime="03:00"
    )

    event = response.json()
    assert (event["startsAt"], event["endsAt"]) == ("2027-03-14T03:30:00-04:00", "2027-03-14T04:00:00-04:00")


async def test_create_event_ends_after_midnight(host_client, host_group):
    response = await post_event(host_client, host_group, startTime="22:00", endTime="01:00")

    assert response.json()["endsAt"] == "2027-01-17T01:00:00-05:00"


async def test_create_event_accepts_start_in_past(host_client, host_group):
    response = await post_event(host_client, host_group, startDate="2027-01-13", startTime="09:30")

    assert response.json()["status"] == "live"


async def test_create_event_defaults_radius_to_150(host_client, host_group):
    assert (await post_event(host_client, host_group)).json()["radiusM"] == 150


async def test_create_event_generates_code_without_look_alike_characters(host_client, host_group):
    response = await post_event(host_client, host_group)

    assert re.fullmatch("[2-9A-HJKMNP-Z]{6}", response.json()["joinCode"])


async def test_create_event_assigns_neighborhood(host_client, host_group, areas):
    assert (await post_event(host_client, host_group)).json()["neighborhoodName"] == "Park Slope"


async def test_create_event_collapses_whitespace_in_title(host_client, host_group):
    response = await post_event(host_client, host_group, title="  Tree pit\n tidy-up ")

    assert response.json()["title"] == "Tree pit tidy-up"


@pytest.mark.parametrize(
    ("values", "expected_field"),
    [
        ({"title": "   "}, "title"),
        ({"title": "x" * 81}, "title"),
        ({"endTime": "10:00"}, "endTime"),
        ({"endTime": "09:00"}, "endTime"),
        ({"endTime": "22:01"}, "endTime"),
        ({"startTime": "10:00Z"}, "startTime"),
        ({"startDate": "2027-02-30"}, "startDate"),
        ({"startDate": "0001-01-01"}, "startDate"),
        ({"startDate": "9999-12-31"}, "startDate"),
        ({"capacity": 0}, "capacity"),
        ({"radiusM": 10}, "radiusM"),
        ({"repeat": {"rule": "weekly", "count": 13}}, "repeat.count"),
    ],
)
async def test_create_event_names_invalid_field(host_client, host_group, values, expected_field):
    response = await post_event(host_client, host_group, **values)

    assert (response.status_code, list(response.json()["fields"])) == (422, [expected_field])


async def test_create_event_refuses_end_in_past(host_client, host_group):
    response = await post_event(
        host_client, host_group, startDate="2027-01-13", startTime="08:00", endTime="10:00"
    )

    assert get_status_and_code(response) == (422, "event_in_past")


async def test_create_event_refuses_position_outside_region(host_client, host_group):
    response = await post_event(host_client, host_group, **OUTSIDE_POINT)

    assert response.json()["message"] == "Outside this campaign's area"


async def test_create_event_refuses_member_who_is_not_organizer(client, runtime, host_group):
    await add_member(runtime, host_group, client.user)

    assert get_status_and_code(await post_event(client, host_group)) == (403, "organizer_required")


async def test_create_event_refuses_ended_campaign(host_client, host_group, runtime, campaign, clock):
    await update_row(runtime, campaign, ends_at=clock.now)

    assert get_status_and_code(await post_event(host_client, host_group)) == (409, "campaign_ended")


async def test_concurrent_retries_create_one_series(host_client, host_group):
    payload = build_event_payload(host_group, repeat={"rule": "weekly", "count": 2})

    responses = await asyncio.gather(*(host_client.post("/events", json=payload) for _ in range(3)))

    assert [response.status_code for response in responses] == [201, 201, 201]
    assert len(await list_group_field(host_client, host_group, "id")) == 2


async def test_create_event_refuses_id_of_another_user(host_client, client, host_group):
    payload = build_event_payload(host_group)
    await host_client.post("/events", json=payload)

    assert get_status_and_code(await client.post("/events", json=payload)) == (409, "id_conflict")
