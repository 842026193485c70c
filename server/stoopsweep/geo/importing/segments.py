"""Reads street segments, and derives the class and borough of those that state none."""

import re
from dataclasses import dataclass
from pathlib import Path

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.geo.importing.geojson import Feature, InvalidFileError, stream_features
from stoopsweep.geo.importing.geometries import Line, read_lines, require_wgs84

STREET_CLASSES = {"highway", "major", "local", "other"}
MIN_HIGHWAY_SPEED_MPH = 40
MIN_MAJOR_SPEED_MPH = 30

# Internal descriptions that appear on no street sign, such as "BELT PARKWAY EB EN 4 AVE".
RAMP_PATTERN = re.compile(r"\b(EN|ET|RP|EXIT|ENTRANCE|RAMP|[NSEW]B|(NORTH|SOUTH|EAST|WEST)BOUND)\b")
GENERIC_NAMES = {"", "ALLEY", "CONNECTOR", "DRIVEWAY", "UNNAMED STREET"}
HIGHWAY_PATTERN = re.compile(r"\b(EXPRESSWAY|EXPWY|EXPY|THRUWAY|TUNNEL|BRIDGE)$")
MAJOR_PATTERN = re.compile(r"\b(BOULEVARD|BLVD|BROADWAY|CONCOURSE|HIGHWAY|PARKWAY|PKWY|TURNPIKE)\b")

CREATE_BOROUGH_PARTS = """
    CREATE TEMPORARY TABLE borough_parts AS
    SELECT code, ST_Subdivide(geometry, 128) AS geometry FROM map_features WHERE kind = 'borough'
"""
# Most grid cells of about 500 m touch one borough, which saves the nearest-neighbor search for their points.
SELECT_NEAREST_BOROUGH_CODES = """
    WITH points AS (
        SELECT *, round(lng * 200) AS x, round(lat * 200) AS y
        FROM unnest(CAST(:lngs AS float8[]), CAST(:lats AS float8[]))
            WITH ORDINALITY AS point (lng, lat, index)
    ), cells AS MATERIALIZED (
        SELECT x, y, min(code) AS code
        FROM (SELECT DISTINCT x, y FROM points) AS cell
        JOIN borough_parts ON geometry && ST_Expand(ST_Point(x / 200, y / 200, 4326), 0.5 / 200)
        GROUP BY x, y HAVING min(code) = max(code)
    )
    SELECT coalesce(
        cells.code, (SELECT code FROM borough_parts ORDER BY geometry <-> ST_Point(lng, lat, 4326) LIMIT 1)
    )
    FROM points LEFT JOIN cells USING (x, y)
    ORDER BY index
"""


@dataclass(slots=True)
class Segment:
    source_name: str | None
    street_class: str
    # Empty until `assign_borough_codes` runs, when the file has no `x_borocode`.
    borough_code: str
    line: Line


def read_segments(path: Path) -> list[Segment]:
    segments = []
    for feature in stream_features(path):
        name = (feature.get_text("street") or "").upper()
        is_ramp = RAMP_PATTERN.search(name) is not None
        source_name = None if is_ramp or name in GENERIC_NAMES else name
        street_class = _classify_street(feature, name, is_ramp=is_ramp)
        for line in read_lines(feature):
            require_wgs84(feature, line[0])
            segments.append(Segment(source_name, street_class, feature.get_text("x_borocode") or "", line))
    if not any(segment.source_name for segment in segments):
        raise InvalidFileError(f"{path.name} has no line with the attribute street")
    return segments


def _classify_street(feature: Feature, name: str, *, is_ramp: bool) -> str:
    stated_class = feature.get_text("x_class")
    if stated_class in STREET_CLASSES:
        return stated_class
    speed_text = feature.get_text("postvz_sl") or ""
    speed_mph = int(speed_text) if speed_text.isdecimal() else 0
    if is_ramp or speed_mph >= MIN_HIGHWAY_SPEED_MPH or HIGHWAY_PATTERN.search(name):
        return "highway"
    return "major" if speed_mph >= MIN_MAJOR_SPEED_MPH or MAJOR_PATTERN.search(name) else "local"


async def assign_borough_codes(session: AsyncSession, segments: list[Segment]) -> None:
    """Give each named segment without a borough code the code of the borough nearest to its midpoint."""
    pending_segments = [segment for segment in segments if segment.source_name and not segment.borough_code]
    if not pending_segments:
        return
    await session.execute(text(CREATE_BOROUGH_PARTS))
    await session.execute(text("CREATE INDEX ON borough_parts USING gist (geometry)"))
    midpoints = {
        name: [(segment.line[0][axis] + segment.line[-1][axis]) / 2 for segment in pending_segments]
        for axis, name in enumerate(["lngs", "lats"])
    }
    codes = await session.scalars(text(SELECT_NEAREST_BOROUGH_CODES), midpoints)
    for segment, code in zip(pending_segments, codes, strict=True):
        segment.borough_code = code
    await session.execute(text("DROP TABLE borough_parts"))
