import pytest
from sqlalchemy import select

from stoopsweep.contributions.models import RouteTrack
from stoopsweep.contributions.routes.service import erase_user_routes
from stoopsweep.core.context import open_context
from tests.activity.steps import fetch_feed_values, fetch_map
from tests.contributions.factories import get_contribution_path, hide_contribution, post_contribution
from tests.geo.factories import GOWANUS_POINT, OUTSIDE_POINT
from tests.routes.factories import build_segment, get_offset_m, get_route_path, log_route, post_route
from tests.support.database import fetch_scalars
from tests.users.factories import create_block

TRIMMED_OUTLINE = [[[-73.9833, 40.6736], [-73.9833, 40.6772]]]


async def fetch_segments(client, contribution):
    return (await client.get(get_route_path(contribution))).json()["segments"]


async def fetch_segment_ranges(client, contribution):
    segments = await fetch_segments(client, contribution)
    return [(get_offset_m(segment[0]["lat"]), get_offset_m(segment[-1]["lat"])) for segment in segments]


def build_long_segment(fix_count):
    fixes = build_segment(0, 20)
    return [fixes[index % 2] | {"t": index * 20_000} for index in range(fix_count)]


async def test_paused_walk_of_310_m_earns_3_points(client, campaign):
    route = [build_segment(0, 150, step_m=30), build_segment(1150, 1310)]

    contribution = await log_route(client, campaign, route=route)

    assert (contribution["distanceM"], contribution["points"]) == (310, 3)


async def test_distance_in_the_request_is_ignored(client, campaign):
    assert (await log_route(client, campaign, distanceM=9000))["distanceM"] == 600


@pytest.mark.parametrize(("length_m", "expected"), [(99, "route_too_short"), (100, None)])
async def test_route_needs_100_m(client, campaign, length_m, expected):
    response = await post_route(client, campaign, route=[build_segment(0, length_m, step_m=length_m)])

    assert response.json().get("code") == expected


async def test_standing_still_cannot_be_saved_as_a_route(client, campaign):
    fixes = build_segment(0, 9, step_m=9)
    route = [[fixes[second % 2] | {"t": second * 1000} for second in range(600)]]

    assert (await post_route(client, campaign, route=route)).json()["code"] == "route_too_short"


@pytest.mark.parametrize(
    ("values", "expected"),
    [
        ({"photoUrls": []}, "photo_required"),
        ({"route": []}, "route_too_short"),
        ({"route": None}, "invalid_input"),
        ({"route": [build_segment(0, 200, origin=OUTSIDE_POINT)]}, "outside_region"),
    ],
)
async def test_invalid_route_is_refused(client, campaign, values, expected):
    assert (await post_route(client, campaign, **values)).json()["code"] == expected


async def test_pin_needs_a_position(client, campaign):
    assert list((await post_contribution(client, campaign, lat=None)).json()["fields"]) == ["lat"]


async def test_route_of_20000_points_is_accepted(client, campaign):
    assert (await log_route(client, campaign, route=[build_long_segment(20_000)]))["points"] == 300


async def test_route_of_20001_points_names_the_limit(client, campaign):
    response = await post_route(client, campaign, route=[build_long_segment(20_000), build_long_segment(1)])

    assert response.json()["fields"] == {"route": "Value error, route has 20001 points; the limit is 20000"}


async def test_pin_is_at_the_midpoint(client, campaign):
    assert get_offset_m((await log_route(client, campaign))["lat"]) == 300


async def test_author_sees_the_whole_route(client, campaign):
    assert await fetch_segment_ranges(client, await log_route(client, campaign)) == [(0, 600)]


@pytest.mark.parametrize(
    ("ranges", "expected"),
    [
        ([(0, 600)], [(100, 500)]),
        ([(0, 200)], [(50, 150)]),
        ([(0, 60), (500, 800), (1000, 1200)], [(540, 800), (1000, 1100)]),
    ],
)
async def test_others_see_the_route_without_its_ends(client, other_client, campaign, ranges, expected):
    contribution = await log_route(client, campaign, route=[build_segment(*limits) for limits in ranges])

    assert await fetch_segment_ranges(other_client, contribution) == expected


async def test_others_see_no_timestamps(client, other_client, campaign):
    [segment] = await fetch_segments(other_client, await log_route(client, campaign))

    assert {point["t"] for point in segment} == {None}


async def test_map_draws_the_trimmed_outline(client, other_client, campaign):
    await log_route(client, campaign)

    assert [route["segments"] for route in (await fetch_map(other_client))["routes"]] == [TRIMMED_OUTLINE]


async def test_feed_has_the_trimmed_outline(client, other_client, campaign):
    await log_route(client, campaign)

    assert await fetch_feed_values(other_client, "routeOutline") == [TRIMMED_OUTLINE]


async def test_route_of_a_blocked_user_is_not_found(runtime, client, other_client, campaign):
    contribution = await log_route(client, campaign)
    await create_block(runtime, blocker=other_client.user, blocked=client.user)

    assert (await other_client.get(get_route_path(contribution))).status_code == 404


async def test_hidden_route_is_not_found(runtime, client, campaign):
    contribution = await log_route(client, campaign)
    await hide_contribution(runtime, contribution)

    assert (await client.get(get_route_path(contribution))).status_code == 404


async def test_edit_keeps_the_distance_points(client, campaign):
    response = await client.patch(get_contribution_path(await log_route(client, campaign)), json={"bags": 2})

    assert response.json()["points"] == 26


@pytest.mark.parametrize(("changes", "field"), [(GOWANUS_POINT, "lat"), ({"photoUrls": None}, "photoUrls")])
async def test_edit_cannot_move_the_route_or_remove_its_photo(client, campaign, changes, field):
    response = await client.patch(get_contribution_path(await log_route(client, campaign)), json=changes)

    assert list(response.json()["fields"]) == [field]


async def test_delete_erases_the_track(runtime, client, campaign):
    await client.delete(get_contribution_path(await log_route(client, campaign)))

    assert await fetch_scalars(runtime, select(RouteTrack)) == []


async def test_erase_user_routes_keeps_only_the_distance(runtime, client, other_client, campaign):
    contribution = await log_route(client, campaign)

    async with open_context(runtime) as context:
        await erase_user_routes(context, user_id=client.user.id)

    result = (await other_client.get(get_contribution_path(contribution))).json()
    assert (result["distanceM"], result["routeOutline"]) == (600, None)
    assert await fetch_scalars(runtime, select(RouteTrack)) == []
