from datetime import timedelta

from stoopsweep.reports.models import Report, ReportSize
from tests.geo.factories import PARK_SLOPE_POINT
from tests.support.database import insert_row
from tests.support.responses import list_all_items

PARK_SLOPE_BOUNDS = {"west": -74.0, "south": 40.66, "east": -73.975, "north": 40.68}
CITY_VIEW = {"west": -74.4, "south": 40.4, "east": -73.6, "north": 41.0, "zoom": 10}


async def get_activity(client, path, **params):
    return await client.get(path, params={"campaignId": str(client.user.active_campaign_id), **params})


async def fetch_map(client, **params):
    response = await get_activity(client, "/map", **{**PARK_SLOPE_BOUNDS, "zoom": 17, **params})
    return response.raise_for_status().json()


async def fetch_marker_values(client, field, **params):
    return [marker[field] for marker in (await fetch_map(client, **params))["markers"]]


async def fetch_feed_values(client, field, **params):
    page = (await get_activity(client, "/feed", **params)).raise_for_status().json()
    return [item[field] for item in page["items"]]


async def list_campaign_items(client, path, **params):
    return await list_all_items(client, path, campaignId=str(client.user.active_campaign_id), **params)


async def insert_report(runtime, reporter, **values):
    now = runtime.adapters.clock.get_current_time()
    defaults = {
        "campaign_id": reporter.active_campaign_id,
        "reporter_id": reporter.id,
        "size": ReportSize.MEDIUM,
        **PARK_SLOPE_POINT,
        "created_at": now,
        "expires_at": now + timedelta(days=30),
    }
    return await insert_row(runtime, Report(**defaults | values))
