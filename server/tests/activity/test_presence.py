import pytest
from sqlalchemy import select

from stoopsweep.activity.models import Presence
from stoopsweep.activity.tasks import delete_stale_presences
from stoopsweep.core.worker import run_job
from tests.activity.steps import PARK_SLOPE_BOUNDS, get_activity
from tests.geo.factories import GOWANUS_POINT, OUTSIDE_POINT, PARK_SLOPE_POINT, WEST_VILLAGE_POINT
from tests.support.database import fetch_scalars
from tests.support.sockets import receive_message
from tests.users.factories import create_block


@pytest.fixture
async def sharing_client(create_client, areas):
    return await create_client(display_name="Maya", location_share="nearby")


async def report_presence(client, point=PARK_SLOPE_POINT):
    return await client.put("/me/presence", json={"campaignId": str(client.user.active_campaign_id), **point})


async def fetch_presences(client):
    page = (await get_activity(client, "/presences", **PARK_SLOPE_BOUNDS)).json()
    return [(item["user"]["displayName"], item["neighborhoodName"]) for item in page["items"]]


@pytest.mark.parametrize(("elapsed_minutes", "expected"), [(59, [("Maya", "Park Slope")]), (60, [])])
async def test_presence_lasts_60_minutes(client, sharing_client, clock, elapsed_minutes, expected):
    await report_presence(sharing_client)

    clock.advance_time(minutes=elapsed_minutes)

    assert await fetch_presences(client) == expected


@pytest.mark.parametrize("location_share", ["off", "logging"])
async def test_report_is_refused_at_lower_sharing_levels(create_client, areas, location_share):
    response = await report_presence(await create_client(location_share=location_share))

    assert response.status_code == 403


@pytest.mark.parametrize(("point", "expected"), [(GOWANUS_POINT, [("Maya", "Gowanus")]), (OUTSIDE_POINT, [])])
async def test_new_report_replaces_the_previous(client, sharing_client, point, expected):
    await report_presence(sharing_client)

    await report_presence(sharing_client, point)

    assert await fetch_presences(client) == expected


async def test_lowering_sharing_level_hides_presence_at_once(client, sharing_client):
    await report_presence(sharing_client)

    await sharing_client.patch("/me", json={"locationShare": "logging"})

    assert await fetch_presences(client) == []


async def test_blocked_user_is_omitted(client, sharing_client, runtime):
    await report_presence(sharing_client)

    await create_block(runtime, blocker=client.user, blocked=sharing_client.user)

    assert await fetch_presences(client) == []


async def test_blocked_viewer_does_not_see_the_blocker(client, sharing_client, runtime):
    await report_presence(sharing_client)

    await create_block(runtime, blocker=sharing_client.user, blocked=client.user)

    assert await fetch_presences(client) == []


async def test_presences_near_the_bounds_come_first(client, sharing_client, create_client, clock):
    await report_presence(sharing_client)
    clock.advance_time(minutes=1)
    await report_presence(
        await create_client(display_name="Zoe", location_share="nearby"), WEST_VILLAGE_POINT
    )

    assert await fetch_presences(client) == [("Maya", "Park Slope"), ("Zoe", "West Village")]


async def test_live_message_has_no_position(client, sharing_client, subscribe_client):
    websocket = await subscribe_client(client)

    await report_presence(sharing_client)

    assert await receive_message(websocket) == {"kind": "presence", "id": None, "lat": None, "lng": None}


@pytest.mark.parametrize(("elapsed_minutes", "expected_row_count"), [(59, 1), (60, 0)])
async def test_job_deletes_expired_presence(
    sharing_client, runtime, clock, elapsed_minutes, expected_row_count
):
    await report_presence(sharing_client)
    clock.advance_time(minutes=elapsed_minutes)

    await run_job(runtime, delete_stale_presences, {})

    assert len(await fetch_scalars(runtime, select(Presence))) == expected_row_count
