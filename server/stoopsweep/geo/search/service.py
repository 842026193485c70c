from uuid import UUID

from stoopsweep.core.context import Context
from stoopsweep.core.pagination import PageRequest
from stoopsweep.geo.areas import list_areas
from stoopsweep.geo.schemas import GeocodeKind, GeocodeResult

MAX_RESULT_COUNT = 8


async def search_addresses(context: Context, *, campaign_id: UUID, query: str) -> list[GeocodeResult]:
    page = await list_areas(
        context, campaign_id=campaign_id, kind=None, query=query, page=PageRequest(limit=MAX_RESULT_COUNT)
    )
    return [
        GeocodeResult(
            kind=GeocodeKind(area.kind), label=area.name, detail=area.borough_name, lat=area.lat, lng=area.lng
        )
        for area in page.items
    ]
