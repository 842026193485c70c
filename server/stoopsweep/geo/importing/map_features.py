from collections.abc import Sequence
from typing import Any

from sqlalchemy import ColumnElement, func, insert, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.geo.importing.staging import StagedFeature, build_valid_polygons, stage_features
from stoopsweep.geo.region_models import FeatureKind, MapFeature
from stoopsweep.geo.spatial import WGS84_SRID


async def insert_map_features(
    session: AsyncSession,
    kind: FeatureKind,
    features: Sequence[StagedFeature],
    *,
    file_name: str,
    srid: int = WGS84_SRID,
) -> None:
    staged = await stage_features(session, features, file_name=file_name, srid=srid)
    column_names = ["code", "name", "category", "street_id"]
    rows = select(
        literal(kind.value),
        _build_geometry(kind, staged.c.geometry),
        *(staged.c[name] for name in column_names),
    )
    await session.execute(insert(MapFeature).from_select(["kind", "geometry", *column_names], rows))


def _build_geometry(kind: FeatureKind, staged_geometry: ColumnElement[Any]) -> ColumnElement[Any]:
    if kind is FeatureKind.STATION:
        return staged_geometry
    if kind in (FeatureKind.STREET, FeatureKind.PATH):
        lines: ColumnElement[Any] = func.ST_Dump(func.ST_LineMerge(staged_geometry)).geom
        return lines
    return build_valid_polygons(staged_geometry)


async def insert_neighborhood_parks(session: AsyncSession) -> None:
    """Add the neighborhoods that are parks or cemeteries. The parks dataset has only the city's own."""
    rows = select(
        literal(FeatureKind.PARK.value),
        MapFeature.name,
        func.nullif(MapFeature.category, "park"),
        MapFeature.geometry,
    ).where(MapFeature.kind == FeatureKind.NEIGHBORHOOD, MapFeature.category.in_(["park", "cemetery"]))
    await session.execute(insert(MapFeature).from_select(["kind", "name", "category", "geometry"], rows))
