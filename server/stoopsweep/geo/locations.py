"""Checks a point against a campaign's region and assigns its areas and label."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Double, Select, SQLColumnExpression, and_, bindparam, func, or_, select

from stoopsweep.campaigns.models import Campaign
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError
from stoopsweep.geo.labels import build_label
from stoopsweep.geo.models import Area, AreaKind, AreaPart, LocatedMixin, Location
from stoopsweep.geo.spatial import NEAREST_CANDIDATE_COUNT, build_distance_m, build_point, inline_constant

MAX_AREA_DISTANCE_M = 2000


async def resolve_location(context: Context, *, campaign_id: UUID, lat: float, lng: float) -> Location:
    """Return the areas and label of a point, or raise InvalidInputError when it is outside the region."""
    location = await find_location(context, campaign_id=campaign_id, lat=lat, lng=lng)
    if location is None:
        raise InvalidInputError("Outside this campaign's area", field="lat", code=ErrorCode.OUTSIDE_REGION)
    return location


async def find_location(context: Context, *, campaign_id: UUID, lat: float, lng: float) -> Location | None:
    """Return the areas and label of a point, or None when it is outside the campaign's region."""
    parameters = {"campaign_id": campaign_id, "lat": lat, "lng": lng}
    row = (await context.session.execute(_get_location_statement(), parameters)).one_or_none()
    return None if row is None else Location(lat=lat, lng=lng, **row._asdict())


async def fill_pending_areas(context: Context, *, item: LocatedMixin) -> None:
    """Set each null area id of `item` for which an area exists now."""
    point = build_point(lat=bindparam("lat", item.lat), lng=bindparam("lng", item.lng))
    statement = select(*(build_area_id(kind, item.campaign_id, point) for kind in AreaKind))
    area_ids = (await context.session.execute(statement)).one()
    for kind, area_id in zip(AreaKind, area_ids, strict=True):
        if getattr(item, kind.column_name) is None:
            setattr(item, kind.column_name, area_id)


def build_assignable_filter(model: type[LocatedMixin]) -> ColumnElement[bool]:
    """Match the rows of `model` that `fill_pending_areas` would change."""
    point = build_point(lat=model.lat, lng=model.lng)
    is_pending = {kind: getattr(model, kind.column_name).is_(None) for kind in AreaKind}
    is_assignable = [
        and_(
            is_pending[kind],
            # Without areas of a kind, all rows of a campaign stay pending. This skips their spatial lookups.
            model.campaign_id.in_(select(Area.campaign_id).where(Area.kind == kind, ~Area.is_retired)),
            build_area_id(kind, model.campaign_id, point).is_not(None),
        )
        for kind in AreaKind
    ]
    # The first condition is redundant, and lets the planner use a partial index of pending rows.
    return and_(or_(*is_pending.values()), or_(*is_assignable))


def build_area_id(
    kind: AreaKind, campaign_id: UUID | SQLColumnExpression[UUID], point: ColumnElement[Any]
) -> ColumnElement[UUID]:
    """Return the id of the area that contains `point`, else of the nearest within 2 km, else NULL."""
    parts = (
        select(AreaPart.area_id)
        .where(AreaPart.campaign_id == campaign_id, AreaPart.kind == inline_constant(kind))
        .correlate_except(AreaPart)
    )
    containing_area = parts.where(func.ST_Intersects(AreaPart.geometry, point)).order_by(AreaPart.area_id)
    candidates = (
        parts.add_columns(build_distance_m(AreaPart.geometry, point).label("distance_m"))
        .order_by(AreaPart.geometry.distance_centroid(point))
        .limit(inline_constant(NEAREST_CANDIDATE_COUNT))
        .lateral()
    )
    nearest_area = (
        select(candidates.c.area_id)
        .where(candidates.c.distance_m <= MAX_AREA_DISTANCE_M)
        .order_by(candidates.c.distance_m, candidates.c.area_id)
    )
    return func.coalesce(
        containing_area.limit(inline_constant(1)).scalar_subquery(),
        nearest_area.limit(inline_constant(1)).scalar_subquery(),
    )


@cache
def _get_location_statement() -> Select[*tuple[Any, ...]]:
    point = build_point(lat=bindparam("lat", type_=Double), lng=bindparam("lng", type_=Double))
    return select(
        build_label(point).label("label"),
        *(build_area_id(kind, Campaign.id, point).label(kind.column_name) for kind in AreaKind),
    ).where(Campaign.id == bindparam("campaign_id"), func.ST_Intersects(Campaign.region, point))
