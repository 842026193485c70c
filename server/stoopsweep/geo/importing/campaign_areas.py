"""Builds a campaign's region and areas from polygons in the database."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from geoalchemy2 import WKBElement
from sqlalchemy import Select, Subquery, false, func, literal, select, text, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.errors import NotFoundError
from stoopsweep.core.schemas import Bounds
from stoopsweep.geo.areas import rebuild_area_parts
from stoopsweep.geo.importing.staging import lock_imports
from stoopsweep.geo.locations import build_area_id
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.geo.names import split_words
from stoopsweep.geo.region_models import FeatureKind, MapFeature
from stoopsweep.geo.spatial import WGS84_SRID, build_point

# Includes piers, beaches and GPS error along the shore.
DEFAULT_REGION_BUFFER_M = 300
# About 5 m. Every saved item is tested against the region, so it must have few vertices.
REGION_TOLERANCE_DEGREES = 0.00005


async def build_box_region(session: AsyncSession, *, bounds: Bounds) -> WKBElement:
    box = func.ST_MakeEnvelope(bounds.west, bounds.south, bounds.east, bounds.north, WGS84_SRID)
    region: WKBElement = (await session.execute(select(func.ST_Multi(box)))).scalar_one()
    return region


async def build_borough_region(
    session: AsyncSession,
    *,
    borough_names: Sequence[str] | None = None,
    buffer_m: int = DEFAULT_REGION_BUFFER_M,
) -> WKBElement:
    """Return the named boroughs of the imported region, or all of them, as one buffered polygon."""
    boroughs = await _select_boroughs(session, borough_names)
    return await build_buffered_region(session, boroughs.subquery(), buffer_m=buffer_m)


async def build_buffered_region(session: AsyncSession, polygons: Subquery, *, buffer_m: int) -> WKBElement:
    """Return the union of the `geometry` column of `polygons`, extended by `buffer_m` meters."""
    parts = select(func.ST_Dump(polygons.c.geometry).geom.label("geometry")).subquery()
    simplified_part = func.ST_SimplifyPreserveTopology(parts.c.geometry, REGION_TOLERANCE_DEGREES)
    union = func.ST_Union(func.geometry(func.ST_Buffer(func.geography(simplified_part), buffer_m)))
    statement = select(func.ST_Multi(func.ST_SimplifyPreserveTopology(union, REGION_TOLERANCE_DEGREES)))
    region: WKBElement = (await session.execute(statement)).scalar_one()
    return region


async def copy_region_areas(
    session: AsyncSession,
    *,
    campaign_id: UUID,
    borough_names: Sequence[str] | None = None,
    kinds: Sequence[AreaKind] = tuple(AreaKind),
) -> None:
    """Give the campaign the region's areas in the named boroughs, or in all of them."""
    await lock_imports(session)
    boroughs = (await _select_boroughs(session, borough_names)).subquery()
    borough_parts = select(func.ST_Subdivide(boroughs.c.geometry).label("geometry")).subquery()
    for kind in kinds:
        features = select(MapFeature).where(MapFeature.kind == FeatureKind(kind))
        if borough_names:
            points = (
                features.add_columns(func.ST_PointOnSurface(MapFeature.geometry).label("point"))
                .cte()
                .prefix_with("MATERIALIZED")
            )
            ids = select(points.c.id).join(
                borough_parts, func.ST_Intersects(borough_parts.c.geometry, points.c.point)
            )
            features = features.where(MapFeature.id.in_(ids))
        await replace_areas(
            session, features.subquery(), campaign_id=campaign_id, kind=kind, is_from_region=True
        )
    await index_areas(session, campaign_id=campaign_id)


async def refresh_region_areas(session: AsyncSession) -> list[str]:
    """Update the areas that were copied from an earlier import. Return the names of their campaigns."""
    campaigns = await session.execute(
        select(
            Campaign.id,
            Campaign.name,
            func.array_agg(Area.kind.distinct()).label("kinds"),
            func.array_agg(Area.name).filter(Area.kind == AreaKind.BOROUGH).label("borough_names"),
        )
        .join(Area, Area.campaign_id == Campaign.id)
        .where(Area.is_from_region, ~Area.is_retired)
        .group_by(Campaign.id)
        .having(func.bool_or(Area.kind == AreaKind.BOROUGH))
        .order_by(Campaign.name)
    )
    campaign_names = []
    for campaign in campaigns:
        await copy_region_areas(
            session, campaign_id=campaign.id, borough_names=campaign.borough_names, kinds=campaign.kinds
        )
        campaign_names.append(campaign.name)
    return campaign_names


async def replace_areas(
    session: AsyncSession, source: Subquery, *, campaign_id: UUID, kind: AreaKind, is_from_region: bool
) -> None:
    """Make the rows of `source` (code, name, geometry) the campaign's areas of `kind`.

    An area keeps its id when its code is in `source`, and is retired otherwise. Call `index_areas` next.
    """
    await session.execute(
        update(Area).where(Area.campaign_id == campaign_id, Area.kind == kind).values(is_retired=True)
    )
    key_values = {"campaign_id": literal(campaign_id), "kind": literal(kind.value), "code": source.c.code}
    updated_values = {
        "name": source.c.name,
        "boundary": source.c.geometry,
        "is_retired": false(),
        "is_from_region": literal(is_from_region),
    }
    values: dict[str, Any] = {"id": func.gen_random_uuid(), **key_values, **updated_values}
    statement = insert(Area).from_select(list(values), select(*values.values()))
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=list(key_values), set_={name: statement.excluded[name] for name in updated_values}
        )
    )


async def index_areas(session: AsyncSession, *, campaign_id: UUID) -> None:
    """Rebuild the campaign's point lookup, and link each neighborhood and ZIP area to its borough."""
    await rebuild_area_parts(session, campaign_id=campaign_id)
    await session.execute(text("ANALYZE area_parts"))
    borough_id = build_area_id(AreaKind.BOROUGH, campaign_id, build_point(lat=Area.lat, lng=Area.lng))
    await session.execute(
        update(Area)
        .where(Area.campaign_id == campaign_id, Area.kind != AreaKind.BOROUGH, ~Area.is_retired)
        .values(borough_id=borough_id)
    )


async def _select_boroughs(session: AsyncSession, borough_names: Sequence[str] | None) -> Select[Any]:
    is_borough = MapFeature.kind == FeatureKind.BOROUGH
    imported_names = await session.scalars(
        select(MapFeature.name).where(is_borough).order_by(MapFeature.name)
    )
    names_by_key = {_build_borough_key(name): name for name in imported_names if name}
    if not names_by_key:
        raise NotFoundError("The database contains no region. Run import-region first.")
    selected_names = []
    for name in borough_names or names_by_key.values():
        if _build_borough_key(name) not in names_by_key:
            raise NotFoundError(f"Borough '{name}' is not in the region: {', '.join(names_by_key.values())}")
        selected_names.append(names_by_key[_build_borough_key(name)])
    return select(MapFeature.geometry).where(is_borough, MapFeature.name.in_(selected_names))


def _build_borough_key(name: str) -> str:
    return "".join(word for word in split_words(name) if word != "the")
