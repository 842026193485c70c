from datetime import timedelta
from uuid import uuid4

import pytest

from tests.contributions.factories import log_contribution, post_contribution
from tests.geo.factories import OUTSIDE_POINT, create_park_slope_streets
from tests.support.database import update_row
from tests.support.responses import get_status_and_code
from tests.support.sockets import receive_message


async def test_contribution_gets_its_areas_and_label(runtime, client, campaign, areas):
    await create_park_slope_streets(runtime)

    contribution = await log_contribution(client, campaign, lat=40.6727, lng=-73.9833)

    assert contribution["areaNames"] == {"neighborhood": "Park Slope", "zip": "11215", "borough": "Brooklyn"}
    assert (contribution["locationLabel"], contribution["isAreaPending"]) == ("5th Ave & 3rd St", False)


async def test_offshore_contribution_takes_the_nearest_areas(client, campaign, areas):
    contribution = await log_contribution(client, campaign, lat=40.7345, lng=-74.0125)

    assert contribution["areaNames"] == {
        "neighborhood": "West Village",
        "zip": "10014",
        "borough": "Manhattan",
    }


@pytest.mark.parametrize("point", [OUTSIDE_POINT, {"lat": 0, "lng": 0}])
async def test_pin_outside_the_region_is_refused(client, campaign, point):
    response = await post_contribution(client, campaign, **point)

    assert (response.status_code, response.json()["message"]) == (422, "Outside this campaign's area")


@pytest.mark.parametrize("amount", [0, None])
async def test_pin_requires_bags_or_pounds(client, campaign, amount):
    response = await post_contribution(client, campaign, bags=amount, pounds=amount)

    assert get_status_and_code(response) == (422, "amount_required")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("bags", 51),
        ("bags", -1),
        ("bags", 1.5),
        ("pounds", 500.1),
        ("pounds", 12.45),
        ("pounds", "NaN"),
        pytest.param("note", "x" * 281, id="note-281-characters"),
        ("photoUrls", ["/media/a.jpg"] * 5),
        ("lat", 91),
        ("loggedAt", "2027-01-13T10:00:00"),
    ],
)
async def test_invalid_value_is_refused_with_its_field_name(client, campaign, field, value):
    response = await post_contribution(client, campaign, **{field: value})

    assert (response.status_code, list(response.json()["fields"])) == (422, [field])


@pytest.mark.parametrize(
    ("note", "expected_note"), [("  Café 🧹 <b>'; --\n", "Café 🧹 <b>'; --"), ("   ", None)]
)
async def test_note_is_trimmed_and_otherwise_unchanged(client, campaign, note, expected_note):
    assert (await log_contribution(client, campaign, note=note))["note"] == expected_note


@pytest.mark.parametrize(
    ("logged_at", "expected_logged_at"),
    [
        (None, "2027-01-13T15:00:00Z"),
        ("2027-01-12T09:30:00-05:00", "2027-01-12T14:30:00Z"),
        ("9999-12-31T23:59:59-12:00", "2027-01-13T15:00:00Z"),
        ("0001-01-01T00:00:00+12:00", "2026-11-14T15:00:00Z"),
    ],
)
async def test_logged_at_is_clamped_between_account_creation_and_now(
    client, campaign, logged_at, expected_logged_at
):
    assert (await log_contribution(client, campaign, loggedAt=logged_at))["loggedAt"] == expected_logged_at


@pytest.mark.parametrize(
    ("saved_hours", "sent_hours", "expected_status"), [(-1, 48, 201), (-1, 49, 409), (1, 2, 409)]
)
async def test_item_saved_before_the_campaign_ended_is_accepted_for_48_hours(
    runtime, client, campaign, clock, saved_hours, sent_hours, expected_status
):
    await update_row(runtime, campaign, ends_at=clock.now)
    logged_at = clock.now + timedelta(hours=saved_hours)
    clock.advance_time(hours=sent_hours)

    response = await post_contribution(client, campaign, loggedAt=logged_at.isoformat())

    assert response.status_code == expected_status


async def test_unknown_campaign_is_not_found(client, campaign):
    assert (await post_contribution(client, campaign, campaignId=uuid4())).status_code == 404


async def test_create_requires_a_token(anonymous_client, campaign):
    assert (await post_contribution(anonymous_client, campaign)).status_code == 401


async def test_create_sends_a_live_message_to_the_campaign(client, other_client, campaign, subscribe_client):
    websocket = await subscribe_client(other_client)

    contribution = await log_contribution(client, campaign, lat=40.6727, lng=-73.9833)

    assert await receive_message(websocket) == {
        "kind": "contribution",
        "id": contribution["id"],
        "lat": 40.6727,
        "lng": -73.9833,
    }
