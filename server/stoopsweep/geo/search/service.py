"""Address search: reads the query in each possible way, and ranks all candidates by one cost."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Double, Select, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.geo.areas import select_area_name
from stoopsweep.geo.locations import build_area_id
from stoopsweep.geo.models import AreaKind
from stoopsweep.geo.schemas import GeocodeResult
from stoopsweep.geo.search.candidates import (
    Candidate,
    find_address_candidates,
    find_intersection_candidates,
    find_name_candidates,
)
from stoopsweep.geo.search.index import SELECT_REVISION, SearchIndex, get_search_index
from stoopsweep.geo.search.localities import AREA_KINDS
from stoopsweep.geo.search.name_index import MAX_COST
from stoopsweep.geo.search.query import normalize_query
from stoopsweep.geo.spatial import build_point

MAX_RESULT_COUNT = 8
# Some candidates turn out to be duplicates or outside the region.
MAX_CANDIDATE_COUNT = 12
# A candidate that costs this much more than the best one is not shown.
MAX_COST_SPREAD = 1.0


async def search_addresses(context: Context, *, campaign_id: UUID, query: str) -> list[GeocodeResult]:
    index = await get_search_index(context.session, campaign_id=campaign_id)
    candidates = await _find_best_candidates(context, index, normalize_query(query))
    if not candidates:
        return []
    parameters = {
        "campaign_id": campaign_id,
        "revision_id": index.revision_id,
        "lats": [candidate.point.lat for candidate in candidates],
        "lngs": [candidate.point.lng for candidate in candidates],
    }
    results: dict[tuple[frozenset[str], str | None], GeocodeResult] = {}
    for number, neighborhood_name in await context.session.execute(_get_neighborhood_statement(), parameters):
        result = _build_result(candidates[number - 1], neighborhood_name)
        results.setdefault((frozenset(result.label.split(" & ")), result.detail), result)
    return list(results.values())[:MAX_RESULT_COUNT]


async def _find_best_candidates(context: Context, index: SearchIndex, query: str) -> list[Candidate]:
    # Each reading lowers the cost that the next must beat, which lets it skip most names.
    candidates = await find_address_candidates(context.session, index, query)
    candidates += find_name_candidates(index, query, max_cost=_get_max_cost(candidates))
    candidates += await find_intersection_candidates(
        context.session, index, query, max_cost=_get_max_cost(candidates)
    )
    max_cost = _get_max_cost(candidates)
    candidates.sort(key=lambda candidate: candidate.cost)
    return [candidate for candidate in candidates[:MAX_CANDIDATE_COUNT] if candidate.cost <= max_cost]


def _get_max_cost(candidates: list[Candidate]) -> float:
    return min([MAX_COST, *(candidate.cost + MAX_COST_SPREAD for candidate in candidates)])


def _build_result(candidate: Candidate, neighborhood_name: str | None) -> GeocodeResult:
    if candidate.kind in AREA_KINDS or neighborhood_name == candidate.label:
        neighborhood_name = None
    locality = ", ".join(filter(None, [neighborhood_name, candidate.entry.borough_name]))
    return GeocodeResult(
        kind=candidate.kind,
        label=candidate.label,
        detail=" · ".join(filter(None, [candidate.entry.station_routes, locality])) or None,
        lat=round(candidate.point.lat, 6),
        lng=round(candidate.point.lng, 6),
    )


@cache
def _get_neighborhood_statement() -> Select[Any, str | None]:
    """Select the one-based number and the neighborhood name of each point that is inside the region."""
    points = (
        func.unnest(bindparam("lats", type_=ARRAY(Double)), bindparam("lngs", type_=ARRAY(Double)))
        .table_valued("lat", "lng", with_ordinality="number")
        .render_derived()
    )
    point = build_point(lat=points.c.lat, lng=points.c.lng)
    return (
        select(points.c.number, select_area_name(build_area_id(AreaKind.NEIGHBORHOOD, Campaign.id, point)))
        .join_from(Campaign, points, func.ST_Intersects(Campaign.region, point))
        .where(Campaign.id == bindparam("campaign_id"))
        # An import that commits during the search renumbers the streets, which invalidates the points.
        .where(SELECT_REVISION.scalar_subquery().is_not_distinct_from(bindparam("revision_id")))
        .order_by(points.c.number)
    )
