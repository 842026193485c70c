from sqlalchemy import select

from stoopsweep.area_assignment.tasks import assign_pending_item_areas
from stoopsweep.core.worker import run_job
from stoopsweep.events.models import Event
from stoopsweep.geo.areas import select_area_name
from tests.events.factories import create_event
from tests.geo.factories import PARK_SLOPE_POINT, PENDING_POINT, WEST_VILLAGE_POINT, create_areas
from tests.groups.factories import create_group
from tests.support.database import fetch_scalars


async def test_job_assigns_areas_that_were_imported_after_events(runtime, campaign):
    group = await create_group(runtime, campaign)
    for point in (PARK_SLOPE_POINT, WEST_VILLAGE_POINT, PENDING_POINT):
        await create_event(runtime, group, **point)
    await create_areas(runtime, campaign)

    await run_job(runtime, assign_pending_item_areas, {})

    statement = select(select_area_name(Event.neighborhood_id)).select_from(Event).order_by(Event.lat)
    assert await fetch_scalars(runtime, statement) == ["Park Slope", "West Village", None]
