from geoalchemy2 import WKTElement

from stoopsweep.campaigns.models import Campaign
from tests.support.database import insert_row


def build_rectangle(*, west, south, east, north):
    ring = f"{west} {south}, {east} {south}, {east} {north}, {west} {north}, {west} {south}"
    return WKTElement(f"MULTIPOLYGON((({ring})))", srid=4326)


async def create_campaign(runtime, **values):
    defaults = {
        "name": "Clean NYC",
        "description": "A citywide cleanup competition.",
        "region": build_rectangle(west=-74.02, south=40.6, east=-73.9, north=40.8),
        "time_zone": "America/New_York",
        "rewards_enabled": True,
    }
    return await insert_row(runtime, Campaign(**defaults | values))
