from typing import Any
from uuid import UUID

from pydantic_core import from_json
from sqlalchemy import (
    ScalarSelect,
    SQLColumnExpression,
    delete,
    func,
    insert,
    select,
)
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.context import Context
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.pagination import PageRequest, fetch_page
from stoopsweep.core.search_keys import build_all_words_filter
from stoopsweep.geo.models import Area, AreaKind, AreaPart, Location
from stoopsweep.geo.region_models import GeodataRevision
from stoopsweep.geo.schemas import AreaNames, AreaOutline, AreaPage, build_area_read

MAX_PART_VERTICES = 400

# An alias, so that the subquery is not correlated with an enclosing query on areas.
NAMED_AREAS = Area.__table__.alias("named_areas")


async def get_area(context: Context, *, campaign_id: UUID, area_id: UUID) -> Area:
    area = await context.session.get(Area, area_id)
    if area is None or area.campaign_id != campaign_id:
        raise NotFoundError(f"Area {area_id} does not exist in campaign {campaign_id}")
    return area


async def fetch_area_names(context: Context, *, location: Location) -> AreaNames:
    rows = await context.session.execute(select(Area.kind, Area.name).where(Area.id.in_(location.area_ids)))
    return AreaNames(**{row.kind: row.name for row in rows})


def select_area_name(area_id: SQLColumnExpression[Any]) -> ScalarSelect[str | None]:
    return select(NAMED_AREAS.c.name).where(NAMED_AREAS.c.id == area_id).scalar_subquery()


async def list_areas(
    context: Context, *, campaign_id: UUID, kind: AreaKind | None, query: str, page: PageRequest
) -> AreaPage:
    """List areas by name. Each word of `query` must occur in the area's name or in its borough's name."""
    borough_name = select_area_name(Area.borough_id)
    statement = select(Area, borough_name).where(Area.campaign_id == campaign_id, ~Area.is_retired)
    if kind is not None:
        statement = statement.where(Area.kind == kind)
    borough_key = select(NAMED_AREAS.c.search_key).where(NAMED_AREAS.c.id == Area.borough_id)
    search_key = func.concat(Area.search_key, borough_key.scalar_subquery())
    statement = statement.where(build_all_words_filter(search_key, query.replace("-", " ")))
    rows, next_cursor = await fetch_page(
        context.session, statement, page=page, sort_columns=[Area.name, Area.id], descending=False
    )
    return AreaPage(items=[build_area_read(row[0], row[1]) for row in rows], next_cursor=next_cursor)


async def list_area_outlines(context: Context, *, campaign_id: UUID, kind: AreaKind) -> list[AreaOutline]:
    rows = await context.session.execute(
        select(Area.id, Area.name, Area.outline)
        .where(Area.campaign_id == campaign_id, Area.kind == kind, ~Area.is_retired)
        .order_by(Area.name)
    )
    return [
        AreaOutline(id=row.id, name=row.name, coordinates=from_json(row.outline)["coordinates"])
        for row in rows
    ]


async def rebuild_area_parts(session: AsyncSession, *, campaign_id: UUID) -> None:
    """Make the campaign's current boundaries the ones that area assignment and address search use."""
    await session.execute(delete(AreaPart).where(AreaPart.campaign_id == campaign_id))
    parts = select(
        Area.id, Area.campaign_id, Area.kind, func.ST_Subdivide(Area.boundary, MAX_PART_VERTICES)
    ).where(Area.campaign_id == campaign_id, ~Area.is_retired)
    await session.execute(insert(AreaPart).from_select(["area_id", "campaign_id", "kind", "geometry"], parts))
    await replace_geodata_revision(session)


async def replace_geodata_revision(session: AsyncSession) -> None:
    await session.execute(delete(GeodataRevision))
    await session.execute(insert(GeodataRevision))
