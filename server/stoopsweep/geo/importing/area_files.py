"""Imports a campaign's region and areas from an operator's GeoJSON files."""

import re
import unicodedata
from collections.abc import Callable
from dataclasses import dataclass
from pathlib import Path

from geoalchemy2 import WKBElement
from sqlalchemy import Subquery, func, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.campaigns.models import Campaign
from stoopsweep.geo.importing.campaign_areas import build_buffered_region, index_areas, replace_areas
from stoopsweep.geo.importing.geojson import Feature, FeatureFile, InvalidFileError, read_feature_file
from stoopsweep.geo.importing.layers import PLACEHOLDER_ZIP, convert_polygons
from stoopsweep.geo.importing.staging import StagedFeature, build_valid_polygons, lock_imports, stage_features
from stoopsweep.geo.models import Area, AreaKind
from stoopsweep.geo.names import fold_text

ZIP_LENGTH = 5
MAX_ATTRIBUTE_LENGTH = 120


@dataclass(frozen=True)
class AreaFileOptions:
    kind: AreaKind
    name_attribute: str
    # None identifies each area by its name.
    code_attribute: str | None
    crs: str | None
    skip_unnamed: bool


@dataclass(frozen=True)
class AreaImportSummary:
    added_count: int
    updated_count: int
    retired_count: int


async def build_file_region(
    session: AsyncSession, *, path: Path, crs: str | None, buffer_m: int
) -> WKBElement:
    file = read_feature_file(path, crs=crs)
    polygons = await _stage_polygons(
        session, file, [row for feature in file.features for row in convert_polygons(feature)]
    )
    return await build_buffered_region(session, polygons, buffer_m=buffer_m)


async def import_area_file(
    session: AsyncSession,
    *,
    campaign: Campaign,
    path: Path,
    options: AreaFileOptions,
    report_progress: Callable[[str], object],
) -> AreaImportSummary:
    """Replace the campaign's areas of one kind. Features with the same code become one area."""
    file = read_feature_file(path, crs=options.crs)
    report_progress(f"Read features: {len(file.features):,}")
    rows = [row for feature in file.features for row in _convert_area(feature, options)]
    if len(rows) < len(file.features):
        report_progress(
            f"Skipped features without a polygon or usable name: {len(file.features) - len(rows):,}"
        )

    await lock_imports(session)
    polygons = await _stage_polygons(session, file, rows)
    region = select(Campaign.region).where(Campaign.id == campaign.id).scalar_subquery()
    areas = (
        select(
            polygons.c.code,
            func.max(polygons.c.name.collate("C")).label("name"),
            func.ST_Multi(func.ST_Union(polygons.c.geometry)).label("geometry"),
        )
        .group_by(polygons.c.code)
        .having(func.bool_or(func.ST_Intersects(region, polygons.c.geometry)))
    )
    current_codes = select(Area.code).where(
        Area.campaign_id == campaign.id, Area.kind == options.kind, ~Area.is_retired
    )
    previous_codes = set(await session.scalars(current_codes))
    await replace_areas(
        session, areas.subquery(), campaign_id=campaign.id, kind=options.kind, is_from_region=False
    )
    codes = set(await session.scalars(current_codes))
    if not codes:
        raise InvalidFileError(
            f"{file.name} has no area in the region of {campaign.name}; check that each position is "
            "longitude then latitude, and the coordinate system (--crs)"
        )
    if skipped_codes := {row.code for row in rows} - codes:
        report_progress(f"Skipped areas that cover no part of the region: {len(skipped_codes):,}")
    report_progress("Indexing the boundaries")
    await index_areas(session, campaign_id=campaign.id)
    return AreaImportSummary(
        added_count=len(codes - previous_codes),
        updated_count=len(codes & previous_codes),
        retired_count=len(previous_codes - codes),
    )


async def _stage_polygons(session: AsyncSession, file: FeatureFile, rows: list[StagedFeature]) -> Subquery:
    staged = await stage_features(session, rows, file_name=file.name, srid=file.srid)
    repaired = select(
        staged.c.code, staged.c.name, build_valid_polygons(staged.c.geometry).label("geometry")
    ).subquery()
    polygons = select(repaired).where(~func.ST_IsEmpty(repaired.c.geometry)).subquery()
    if not await session.scalar(select(select(polygons.c.code).exists())):
        raise InvalidFileError(f"{file.name} has no usable polygon")
    return polygons


def _convert_area(feature: Feature, options: AreaFileOptions) -> list[StagedFeature]:
    if feature.geometry is None or (
        options.skip_unnamed and feature.get_text(options.name_attribute) is None
    ):
        return []
    name = _read_attribute(feature, options.name_attribute, options.kind)
    if options.kind is AreaKind.ZIP and name == PLACEHOLDER_ZIP:
        return []
    code = _read_attribute(feature, options.code_attribute or options.name_attribute, options.kind)
    return list(convert_polygons(feature, code=fold_text(code).upper(), name=name))


def _read_attribute(feature: Feature, attribute: str, kind: AreaKind) -> str:
    text = unicodedata.normalize("NFC", feature.get_required_text(attribute))
    if len(text) > MAX_ATTRIBUTE_LENGTH:
        raise feature.build_error(f"attribute '{attribute}' has more than {MAX_ATTRIBUTE_LENGTH} characters")
    # A numeric column turns the ZIP code 02134 into 2134 or 2134.0.
    is_numeric = not isinstance(feature.get_value(attribute), str) or re.fullmatch(r"[0-9]+\.0+", text)
    return text.partition(".")[0].zfill(ZIP_LENGTH) if kind is AreaKind.ZIP and is_numeric else text
