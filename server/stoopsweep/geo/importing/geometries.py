"""Validates GeoJSON geometries and encodes them as two-dimensional WKB, which PostGIS reads fastest."""

import struct
from collections.abc import Sequence
from typing import Annotated, Any, TypeVar

from pydantic import Field, FiniteFloat, TypeAdapter, ValidationError

from stoopsweep.geo.importing.geojson import Feature

Position = Annotated[list[FiniteFloat], Field(min_length=2)]
Line = Annotated[list[Position], Field(min_length=2)]
Polygon = list[list[Position]]
Part = TypeVar("Part")

POSITIONS_ADAPTER = TypeAdapter(list[Position])
LINES_ADAPTER = TypeAdapter(list[Line])
POLYGONS_ADAPTER = TypeAdapter(list[Polygon])

WKB_POINT, WKB_LINE, WKB_POLYGON, WKB_MULTILINE, WKB_MULTIPOLYGON = 1, 2, 3, 5, 6


def read_positions(feature: Feature) -> list[Position]:
    return _read_parts(feature, feature.geometry, "Point", POSITIONS_ADAPTER)


def read_lines(feature: Feature) -> list[Line]:
    return _read_parts(feature, feature.geometry, "LineString", LINES_ADAPTER)


def read_polygons(feature: Feature) -> list[Polygon]:
    """Return the polygons of `feature` with closed rings. Rings that enclose nothing are omitted."""
    return [
        [ring if ring[0] == ring[-1] else [*ring, ring[0]] for ring in rings if _has_three_corners(ring)]
        for rings in _read_parts(feature, feature.geometry, "Polygon", POLYGONS_ADAPTER)
        if rings and _has_three_corners(rings[0])
    ]


def _has_three_corners(ring: list[Position]) -> bool:
    return len(ring) > 3 or (len(ring) == 3 and ring[0] != ring[-1])


def require_wgs84(feature: Feature, position: Position) -> None:
    if abs(position[0]) > 180 or abs(position[1]) > 90:
        raise feature.build_error(f"position {position} is not a WGS84 longitude and latitude")


def _read_parts(
    feature: Feature, geometry: dict[str, Any] | None, part_type: str, adapter: TypeAdapter[list[Part]]
) -> list[Part]:
    if geometry is None:
        return []
    geometry_type = geometry.get("type")
    try:
        if geometry_type == part_type:
            return adapter.validate_python([geometry.get("coordinates")])
        if geometry_type == f"Multi{part_type}":
            return adapter.validate_python(geometry.get("coordinates"))
    except ValidationError as error:
        raise feature.build_error(
            f"invalid {geometry_type} coordinates: {error.errors()[0]['msg']}"
        ) from error
    if isinstance(members := geometry.get("geometries"), list):
        return [
            part
            for member in members
            if isinstance(member, dict) and str(member.get("type")).endswith(part_type)
            for part in _read_parts(feature, member, part_type, adapter)
        ]
    raise feature.build_error(f"geometry type is {geometry_type}, expected {part_type} or Multi{part_type}")


def encode_point(position: Position) -> bytes:
    return struct.pack("<BI2d", 1, WKB_POINT, *position[:2])


def encode_lines(lines: Sequence[Line]) -> bytes:
    return _encode_geometry(
        WKB_MULTILINE, [struct.pack("<BI", 1, WKB_LINE) + _encode_positions(line) for line in lines]
    )


def encode_polygons(polygons: Sequence[Polygon]) -> bytes:
    return _encode_geometry(
        WKB_MULTIPOLYGON,
        [_encode_geometry(WKB_POLYGON, [_encode_positions(ring) for ring in rings]) for rings in polygons],
    )


def _encode_geometry(wkb_type: int, members: Sequence[bytes]) -> bytes:
    return struct.pack("<BII", 1, wkb_type, len(members)) + b"".join(members)


def _encode_positions(positions: Sequence[Position]) -> bytes:
    values = [value for position in positions for value in position[:2]]
    return struct.pack(f"<I{len(values)}d", len(positions), *values)
