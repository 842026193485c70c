from tests.contributions.factories import get_contribution_path, post_contribution
from tests.geo.factories import PARK_SLOPE_POINT
from tests.media.factories import upload_photo

METERS_PER_DEGREE_OF_LATITUDE = 111_195.08


def build_segment(start_m, end_m, *, step_m=20, origin=PARK_SLOPE_POINT):
    """Return the fixes of a walk due north at 1 m/s, between two distances from `origin`."""
    return [
        {
            "lat": origin["lat"] + offset_m / METERS_PER_DEGREE_OF_LATITUDE,
            "lng": origin["lng"],
            "t": offset_m * 1000,
        }
        for offset_m in range(start_m, end_m + 1, step_m)
    ]


def get_offset_m(lat):
    return round((lat - PARK_SLOPE_POINT["lat"]) * METERS_PER_DEGREE_OF_LATITUDE)


async def post_route(client, campaign, **values):
    """Log a walk of 600 m with a photo and no bags."""
    defaults = {"route": [build_segment(0, 600)], "photoUrls": [await upload_photo(client)], "bags": None}
    return await post_contribution(client, campaign, kind="route", **defaults | values)


async def log_route(client, campaign, **values):
    return (await post_route(client, campaign, **values)).raise_for_status().json()


def get_route_path(contribution):
    return f"{get_contribution_path(contribution)}/route"
