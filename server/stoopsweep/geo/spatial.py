"""SQL expressions for points and distances."""

from typing import Any

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, false, func, literal_column

WGS84_SRID = 4326

# The index orders by distance in degrees, which overstates east-west distances. This many of its
# nearest rows are therefore sorted again by distance in meters.
NEAREST_CANDIDATE_COUNT = 8


def inline_constant(value: int | str) -> ColumnElement[Any]:
    """Render a constant of the program as a literal, so that PostgreSQL reuses the statement's plan."""
    return literal_column(f"'{value}'" if isinstance(value, str) else str(value))


def build_point(*, lat: SQLColumnExpression[float], lng: SQLColumnExpression[float]) -> ColumnElement[Any]:
    return func.ST_SetSRID(func.ST_MakePoint(lng, lat), inline_constant(WGS84_SRID))


def build_distance_m(
    first: SQLColumnExpression[Any], second: SQLColumnExpression[Any]
) -> ColumnElement[float]:
    """Return the distance in meters between two geometries, on a sphere."""
    return func.ST_Distance(func.geography(first), func.geography(second), false(), type_=Double)
