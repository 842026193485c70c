import random
from itertools import pairwise
from uuid import uuid4

import pytest
from sqlalchemy import insert, select, update

from stoopsweep.activity.schemas import MapActivity
from stoopsweep.contributions.models import Contribution
from stoopsweep.core.context import open_context
from stoopsweep.stats.map_cell_models import MapCell
from stoopsweep.stats.map_cells import count_map_cell_mismatches, rebuild_map_cells
from tests.activity.steps import (
    CITY_VIEW,
    PARK_SLOPE_BOUNDS,
    fetch_map,
    fetch_marker_values,
    get_activity,
    list_campaign_items,
)
from tests.campaigns.factories import create_campaign
from tests.contributions.factories import get_contribution_path, hide_contribution, log_contribution
from tests.geo.factories import GOWANUS_POINT, WEST_VILLAGE_POINT
from tests.support.database import update_row
from tests.users.factories import create_block

# At the default zoom, "all" reads the rollup and "7d" reads the contributions.
for_each_source = pytest.mark.parametrize("period", ["all", "7d"])

MAP_LINE = [[[-73.984, 40.672], [-73.982, 40.674]]]


async def set_map_lines(runtime):
    async with open_context(runtime) as context:
        await context.session.execute(update(Contribution).values(map_line=MAP_LINE))


async def scatter_route_copies(runtime, *, count):
    """Copy the only contribution to random points in PARK_SLOPE_BOUNDS, each with a 40-vertex line."""
    generator = random.Random(1)

    def generate_position():
        return [round(generator.uniform(-74.0, -73.975), 5), round(generator.uniform(40.66, 40.68), 5)]

    async with open_context(runtime) as context:
        original = (await context.session.execute(select(Contribution.__table__))).one()._asdict()
        lines = [[generate_position() for _ in range(40)] for _ in range(count)]
        copies = [
            original | {"id": uuid4(), "lng": line[0][0], "lat": line[0][1], "map_line": [line]}
            for line in lines
        ]
        await context.session.execute(insert(Contribution), copies)
        await rebuild_map_cells(context.session)


async def test_empty_campaign_has_no_markers(client):
    assert await fetch_map(client) == {"gridZoom": 17, "markers": [], "routes": []}


@for_each_source
async def test_single_cleanup_is_a_pin_with_its_id(client, campaign, period):
    await log_contribution(client, campaign, id="0f8fad5b-d9cb-469f-a165-70867728950e")

    assert (await fetch_map(client, period=period))["markers"] == [
        {
            "cell": "166595_-227277",
            "lat": 40.6727,
            "lng": -73.9833,
            "cleanupCount": 1,
            "reportCount": 0,
            "claimedReportCount": 0,
            "eventCount": 0,
            "itemId": "0f8fad5b-d9cb-469f-a165-70867728950e",
        }
    ]


@for_each_source
async def test_cleanups_cluster_at_their_mean_position_at_low_zoom(client, campaign, period):
    await log_contribution(client, campaign, lat=40.67)
    await log_contribution(client, campaign, lat=40.674)

    (marker,) = (await fetch_map(client, **CITY_VIEW, period=period))["markers"]

    assert (marker["cleanupCount"], marker["lat"], marker["itemId"]) == (2, 40.672, None)


@for_each_source
async def test_cluster_splits_at_high_zoom(client, campaign, period):
    await log_contribution(client, campaign, lat=40.6727)
    await log_contribution(client, campaign, lat=40.6724)

    assert await fetch_marker_values(client, "lat", period=period) == [40.6724, 40.6727]


@for_each_source
async def test_cleanup_outside_bounds_is_omitted(client, campaign, period):
    await log_contribution(client, campaign, **WEST_VILLAGE_POINT)

    assert await fetch_marker_values(client, "lat", period=period) == []


@for_each_source
async def test_other_campaign_is_omitted(client, runtime, period):
    await log_contribution(client, await create_campaign(runtime, name="Other"))

    assert await fetch_marker_values(client, "lat", period=period) == []


@pytest.mark.parametrize("zoom", [12, 17])
@pytest.mark.parametrize(("period", "expected"), [("24h", [3]), ("7d", [6]), ("all", [7])])
async def test_period_is_a_rolling_window(client, campaign, clock, zoom, period, expected):
    # The request is made at 11:00 in New York, so the ages 155 and 11 fall on midnight.
    for age_hours, next_age_hours in pairwise([169, 167, 155, 25, 23, 11, 1, 0]):
        await log_contribution(client, campaign)
        clock.advance_time(hours=age_hours - next_age_hours)

    assert await fetch_marker_values(client, "cleanupCount", period=period, zoom=zoom) == expected


@for_each_source
async def test_deleting_one_of_two_leaves_pin_of_the_other(client, campaign, period):
    deleted = await log_contribution(client, campaign)
    remaining = await log_contribution(client, campaign)

    await client.delete(get_contribution_path(deleted))

    assert await fetch_marker_values(client, "itemId", period=period) == [remaining["id"]]


@for_each_source
@pytest.mark.parametrize("zoom", [9, 17])
async def test_edit_moves_the_pin(client, campaign, period, zoom):
    contribution = await log_contribution(client, campaign)

    await client.patch(get_contribution_path(contribution), json=GOWANUS_POINT)

    (marker,) = (await fetch_map(client, period=period, zoom=zoom))["markers"]
    assert (marker["lng"], marker["itemId"]) == (-73.995, contribution["id"])


@for_each_source
async def test_hidden_cleanup_is_omitted(client, campaign, runtime, period):
    await hide_contribution(runtime, await log_contribution(client, campaign))

    assert await fetch_marker_values(client, "itemId", period=period) == []


@for_each_source
@pytest.mark.parametrize("zoom", [9, 17])
async def test_blocked_users_cleanups_leave_the_cluster(
    client, other_client, campaign, runtime, period, zoom
):
    own_contribution = await log_contribution(client, campaign)
    await log_contribution(other_client, campaign)
    await log_contribution(other_client, campaign)
    await log_contribution(other_client, campaign, **GOWANUS_POINT)

    await create_block(runtime, blocker=client.user, blocked=other_client.user)

    assert await fetch_marker_values(client, "itemId", period=period, zoom=zoom) == [own_contribution["id"]]


async def test_each_of_40_cleanups_at_one_point_can_be_listed(client, campaign):
    for _ in range(40):
        await log_contribution(client, campaign)
    (cell,) = await fetch_marker_values(client, "cell")

    items = await list_campaign_items(client, "/map/items", gridZoom=17, cells=cell)

    assert len({item["id"] for item in items}) == 40


@for_each_source
async def test_dense_viewport_counts_every_cleanup_within_500_features(client, campaign, runtime, period):
    await log_contribution(client, campaign)
    await scatter_route_copies(runtime, count=999)

    activity = await fetch_map(client, period=period)

    assert len(activity["markers"]) + len(activity["routes"]) <= 500
    assert sum(marker["cleanupCount"] for marker in activity["markers"]) == 1000


async def test_largest_response_is_under_25_kb(client, campaign, runtime):
    await log_contribution(client, campaign)
    await scatter_route_copies(runtime, count=479)

    response = await get_activity(client, "/map", **PARK_SLOPE_BOUNDS, zoom=17)

    assert response.json()["gridZoom"] == 17
    assert response.num_bytes_downloaded < 25_000


@pytest.mark.parametrize(
    ("params", "expected"), [({"zoom": 13}, [MAP_LINE]), ({"zoom": 12}, []), ({"includeCleanups": False}, [])]
)
async def test_route_lines_follow_zoom_and_kind_filter(client, campaign, runtime, params, expected):
    await log_contribution(client, campaign)
    await set_map_lines(runtime)

    assert [route["segments"] for route in (await fetch_map(client, **params))["routes"]] == expected


async def test_route_lines_are_the_20_newest(client, campaign, runtime, clock):
    contribution_ids = []
    for _ in range(21):
        clock.advance_time(minutes=1)
        contribution_ids.append((await log_contribution(client, campaign))["id"])
    await set_map_lines(runtime)

    assert {route["id"] for route in (await fetch_map(client))["routes"]} == set(contribution_ids[1:])


async def test_route_line_far_outside_bounds_is_omitted(client, campaign, runtime):
    await log_contribution(client, campaign)
    await set_map_lines(runtime)

    assert (await fetch_map(client, south=40.68, north=40.69))["routes"] == []


async def test_response_has_exactly_the_fields_of_its_schema(client, campaign, runtime):
    await log_contribution(client, campaign)
    await set_map_lines(runtime)

    activity = await fetch_map(client)

    assert MapActivity.model_validate(activity).model_dump(mode="json") == activity


async def test_route_line_of_deleted_account_is_omitted(client, other_client, campaign, runtime, clock):
    await log_contribution(other_client, campaign)
    await set_map_lines(runtime)

    await update_row(runtime, other_client.user, deletion_requested_at=clock.now)

    assert (await fetch_map(client))["routes"] == []


async def test_check_counts_cells_that_differ_from_contributions(client, campaign, runtime):
    await log_contribution(client, campaign)

    async with open_context(runtime) as context:
        await context.session.execute(update(MapCell).where(MapCell.zoom == 15).values(lat_sum=40.0))

        assert await count_map_cell_mismatches(context.session) == 1


@pytest.mark.parametrize("params", [{"west": -73.0}, {"north": 91}, {"south": "nan"}, {"period": "1y"}])
async def test_invalid_query_is_refused(client, params):
    response = await get_activity(client, "/map", **{**PARK_SLOPE_BOUNDS, "zoom": 14, **params})

    assert response.status_code == 422


async def test_map_requires_sign_in(anonymous_client, campaign):
    response = await anonymous_client.get("/map", params={"campaignId": str(campaign.id), **CITY_VIEW})

    assert response.status_code == 401
