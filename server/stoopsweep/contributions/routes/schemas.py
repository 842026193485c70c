from dataclasses import dataclass
from typing import Annotated

from pydantic import BeforeValidator, Field

from stoopsweep.core.schemas import ApiModel, Latitude, Longitude

MAX_ROUTE_FIX_COUNT = 20_000
MAX_TIMESTAMP_MS = 2**53 - 1


class RouteFix(ApiModel):
    lat: Latitude
    lng: Longitude
    t: float = Field(ge=0, le=MAX_TIMESTAMP_MS, description="Epoch milliseconds.")
    accuracy_m: float = Field(default=0, ge=0)


def check_fix_count(segments: object) -> object:
    """Runs before the fixes are validated, so that an oversized route is refused quickly."""
    if isinstance(segments, list):
        fix_count = sum(len(segment) for segment in segments if isinstance(segment, list))
        if fix_count > MAX_ROUTE_FIX_COUNT:
            raise ValueError(f"route has {fix_count} points; the limit is {MAX_ROUTE_FIX_COUNT}")
    return segments


RecordedRoute = Annotated[
    list[Annotated[list[RouteFix], Field(fail_fast=True)]],
    Field(max_length=MAX_ROUTE_FIX_COUNT, fail_fast=True),
    BeforeValidator(check_fix_count),
]


# A response has up to 20,000 points, and a model takes several times longer to construct.
@dataclass(slots=True)
class RoutePoint:
    lat: float
    lng: float
    t: Annotated[float | None, Field(description="Epoch milliseconds; for the author only.")]


class RouteRead(ApiModel):
    segments: list[list[RoutePoint]]
    is_trimmed: bool = Field(description="Whether both ends are cut off, as for everyone but the author.")
