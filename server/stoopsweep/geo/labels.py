"""SQL expression for the label of a point: its park, else the nearest intersection or street."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, and_, case, func, select, true
from sqlalchemy.orm import aliased

from stoopsweep.geo.region_models import IS_NAMED_STREET, IS_PARK, Intersection, MapFeature, Street
from stoopsweep.geo.spatial import NEAREST_CANDIDATE_COUNT, build_distance_m, build_point, inline_constant

MAX_STREET_DISTANCE_M = 150
MAX_INTERSECTION_DISTANCE_M = 200
# Within this distance of an intersection the larger street is named first; elsewhere the nearer one.
CORNER_RADIUS_M = 30


def build_label(point: ColumnElement[Any]) -> ColumnElement[str | None]:
    return func.coalesce(_select_park_name(point), _select_street_label(point))


def _select_park_name(point: ColumnElement[Any]) -> ScalarSelect[str | None]:
    return (
        select(MapFeature.name)
        .where(IS_PARK, MapFeature.name.is_not(None), func.ST_Intersects(MapFeature.geometry, point))
        .order_by(func.ST_Area(MapFeature.geometry))
        .limit(inline_constant(1))
        .scalar_subquery()
    )


def _select_street_label(point: ColumnElement[Any]) -> ScalarSelect[str | None]:
    intersection_point = build_point(lat=Intersection.lat, lng=Intersection.lng)
    intersection = (
        select(Intersection.cross_street_id, build_distance_m(intersection_point, point).label("distance_m"))
        .where(Intersection.street_id == Street.id)
        .order_by("distance_m", Intersection.cross_street_id)
        .limit(inline_constant(1))
        .lateral()
    )
    cross_street = aliased(Street)
    is_cross_street_first = and_(
        intersection.c.distance_m <= CORNER_RADIUS_M, cross_street.weight > Street.weight
    )
    label = case(
        (is_cross_street_first, func.concat_ws(" & ", cross_street.name, Street.name)),
        else_=func.concat_ws(" & ", Street.name, cross_street.name),
    )
    return (
        select(label)
        .select_from(Street)
        .outerjoin(intersection, true())
        .outerjoin(
            cross_street,
            and_(
                cross_street.id == intersection.c.cross_street_id,
                intersection.c.distance_m <= MAX_INTERSECTION_DISTANCE_M,
            ),
        )
        .where(Street.id == _select_nearest_street_id(point))
        .scalar_subquery()
    )


def _select_nearest_street_id(point: ColumnElement[Any]) -> ScalarSelect[int]:
    candidates = (
        select(MapFeature.street_id, build_distance_m(MapFeature.geometry, point).label("distance_m"))
        .where(IS_NAMED_STREET)
        .order_by(MapFeature.geometry.distance_centroid(point))
        .limit(inline_constant(NEAREST_CANDIDATE_COUNT))
        .subquery()
    )
    return (
        select(candidates.c.street_id)
        .where(candidates.c.distance_m <= MAX_STREET_DISTANCE_M)
        .order_by(candidates.c.distance_m, candidates.c.street_id)
        .limit(inline_constant(1))
        .scalar_subquery()
    )
