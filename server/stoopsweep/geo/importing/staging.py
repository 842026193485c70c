"""Copies rows into PostgreSQL, and reprojects and repairs their geometries there."""

from collections.abc import Iterable, Sequence
from typing import Any, NamedTuple

from sqlalchemy import (
    Column,
    ColumnElement,
    Integer,
    LargeBinary,
    MetaData,
    Subquery,
    Table,
    Text,
    case,
    func,
    select,
    text,
)
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from stoopsweep.geo.importing.geojson import InvalidFileError
from stoopsweep.geo.spatial import WGS84_SRID

POLYGON_TYPE_CODE = 3

STAGED_FEATURES = Table(
    "staged_features",
    MetaData(),
    Column("wkb", LargeBinary),
    Column("code", Text),
    Column("name", Text),
    Column("category", Text),
    Column("street_id", Integer),
    prefixes=["TEMPORARY"],
    postgresql_on_commit="DROP",
)


class StagedFeature(NamedTuple):
    wkb: bytes
    code: str | None = None
    name: str | None = None
    category: str | None = None
    street_id: int | None = None


async def lock_imports(session: AsyncSession) -> None:
    """Wait for any other import to end. The lock lasts until the transaction ends and blocks no reader."""
    await session.execute(select(func.pg_advisory_xact_lock(func.hashtext("geodata import"))))


async def copy_records(
    session: AsyncSession, table_name: str, column_names: Sequence[str], records: Iterable[Sequence[object]]
) -> None:
    """Insert `records` with COPY, in the session's transaction."""
    connection = await (await session.connection()).get_raw_connection()
    assert connection.driver_connection is not None
    await connection.driver_connection.copy_records_to_table(
        table_name, columns=column_names, records=records
    )


async def stage_features(
    session: AsyncSession, features: Sequence[StagedFeature], *, file_name: str, srid: int = WGS84_SRID
) -> Subquery:
    """Replace the staged rows with `features`. Return them with a `geometry` column in WGS84."""
    await session.execute(CreateTable(STAGED_FEATURES, if_not_exists=True))
    await session.execute(text("TRUNCATE staged_features"))
    # Compressing large geometries would take longer than the rest of the import.
    await session.execute(text("ALTER TABLE staged_features ALTER wkb SET STORAGE EXTERNAL"))
    await copy_records(session, STAGED_FEATURES.name, StagedFeature._fields, features)
    geometry = func.ST_Transform(func.ST_GeomFromWKB(STAGED_FEATURES.c.wkb, srid), WGS84_SRID)
    await _validate_coordinates(session, geometry, file_name=file_name, srid=srid)
    return select(STAGED_FEATURES, geometry.label("geometry")).subquery()


async def _validate_coordinates(
    session: AsyncSession, geometry: ColumnElement[Any], *, file_name: str, srid: int
) -> None:
    if not await session.scalar(text("SELECT true FROM spatial_ref_sys WHERE srid = :srid"), {"srid": srid}):
        raise InvalidFileError(f"{file_name}: coordinate system EPSG:{srid} is unknown")
    world = func.ST_MakeEnvelope(-180, -90, 180, 90, WGS84_SRID)
    error = InvalidFileError(
        f"{file_name}: coordinates are out of range for EPSG:{srid}; export the file in WGS84 (EPSG:4326) "
        "or name its coordinate system in a crs member or with --crs"
    )
    try:
        is_in_range = await session.scalar(select(func.bool_and(geometry.bool_op("@")(world))))
    except DBAPIError as database_error:
        if "transform" not in str(database_error.orig):
            raise
        raise error from database_error
    if is_in_range is False:
        raise error


def build_valid_polygons(geometry: ColumnElement[Any]) -> ColumnElement[Any]:
    """Return `geometry` as a valid MultiPolygon. The structure method unites overlapping parts."""
    repaired_geometry = func.ST_MakeValid(geometry, "method=structure keepcollapsed=false")
    return case(
        (func.ST_IsValid(geometry, 0), geometry),
        else_=func.ST_Multi(func.ST_CollectionExtract(repaired_geometry, POLYGON_TYPE_CODE)),
    )
