"""Measures, stores, reads and erases the tracks of route contributions."""

import asyncio
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, delete, select, update

from stoopsweep.contributions.models import Contribution, ContributionKind, RouteTrack
from stoopsweep.contributions.reads import build_visibility_filter
from stoopsweep.contributions.routes.filtering import filter_route
from stoopsweep.contributions.routes.geometry import Position, compute_length_m, find_midpoint, trim_line
from stoopsweep.contributions.routes.outline import build_outline
from stoopsweep.contributions.routes.schemas import RecordedRoute, RoutePoint, RouteRead
from stoopsweep.core.context import Context
from stoopsweep.core.error_codes import ErrorCode
from stoopsweep.core.errors import InvalidInputError, NotFoundError

MIN_ROUTE_DISTANCE_M = 100


@dataclass(frozen=True)
class MeasuredRoute:
    distance_m: float
    midpoint: Position
    track_segments: list[list[list[float]]]
    map_line: list[list[list[float]]]


def measure_route(route: RecordedRoute) -> MeasuredRoute:
    """Takes time linear in the number of fixes, so call it off the event loop."""
    segments = filter_route(route)
    length_m = compute_length_m(segments)
    distance_m = round(length_m, 1)
    if distance_m < MIN_ROUTE_DISTANCE_M:
        raise InvalidInputError(
            f"route measures {distance_m} m; the minimum is {MIN_ROUTE_DISTANCE_M} m",
            field="route",
            code=ErrorCode.ROUTE_TOO_SHORT,
        )
    return MeasuredRoute(
        distance_m=distance_m,
        midpoint=find_midpoint(segments, length_m=length_m),
        track_segments=[[[fix.lat, fix.lng, fix.t] for fix in segment] for segment in segments],
        map_line=build_outline(trim_line(segments, length_m=length_m)),
    )


async def get_route_read(context: Context, *, viewer_id: UUID, contribution_id: UUID) -> RouteRead:
    """Return the whole track to its author, and a trimmed one without timestamps to anyone else."""
    result = await context.session.execute(
        select(RouteTrack.segments, Contribution.user_id, Contribution.distance_m)
        .join(Contribution, Contribution.id == RouteTrack.contribution_id)
        .where(Contribution.id == contribution_id, build_visibility_filter(viewer_id))
    )
    row = result.one_or_none()
    if row is None:
        raise NotFoundError(f"Contribution {contribution_id} has no route")
    if row.user_id == viewer_id:
        points = [[RoutePoint(lat=lat, lng=lng, t=t) for lat, lng, t in segment] for segment in row.segments]
        return RouteRead(segments=points, is_trimmed=False)
    return await asyncio.to_thread(_build_trimmed_read, row.segments, length_m=row.distance_m)


async def erase_route(context: Context, *, contribution_id: UUID) -> None:
    await _erase_routes(context, Contribution.id == contribution_id)


async def erase_user_routes(context: Context, *, user_id: UUID) -> None:
    """Erase the user's tracks and map lines. Distances and midpoints remain, for the totals."""
    await _erase_routes(context, Contribution.user_id == user_id)


def _build_trimmed_read(track_segments: list[list[list[float]]], *, length_m: float) -> RouteRead:
    line = [[Position(lat, lng) for lat, lng, _ in segment] for segment in track_segments]
    trimmed_line = trim_line(line, length_m=length_m)
    points = [[RoutePoint(lat=lat, lng=lng, t=None) for lat, lng in segment] for segment in trimmed_line]
    return RouteRead(segments=points, is_trimmed=True)


async def _erase_routes(context: Context, condition: ColumnElement[bool]) -> None:
    conditions = [condition, Contribution.kind == ContributionKind.ROUTE]
    await context.session.execute(
        delete(RouteTrack).where(RouteTrack.contribution_id.in_(select(Contribution.id).where(*conditions)))
    )
    await context.session.execute(update(Contribution).where(*conditions).values(map_line=None))
