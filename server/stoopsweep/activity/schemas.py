from datetime import datetime
from enum import StrEnum, auto
from typing import Annotated, Literal, Self
from uuid import UUID

from pydantic import Field, model_validator

from stoopsweep.contributions.schemas import RouteOutline
from stoopsweep.core.pagination import DEFAULT_PAGE_SIZE, MAX_PAGE_SIZE, Page
from stoopsweep.core.schemas import ApiModel, Bounds, DecimalNumber, Latitude, Longitude
from stoopsweep.reports.models import ReportSize
from stoopsweep.stats.map_grid import MAX_GRID_ZOOM, MIN_GRID_ZOOM
from stoopsweep.users.schemas import UserSummary

MAX_STACK_CELLS = 9
CELL_KEY_PATTERN = r"-?[0-9]{1,6}_-?[0-9]{1,6}"


class ActivityKind(StrEnum):
    CLEANUP = auto()
    REPORT = auto()
    EVENT = auto()


class MapPeriod(StrEnum):
    DAY = "24h"
    WEEK = "7d"
    ALL = "all"


class ActivityQuery(ApiModel):
    campaign_id: UUID
    include_cleanups: bool = True
    include_reports: bool = True
    include_events: bool = True

    @property
    def kinds(self) -> tuple[ActivityKind, ...]:
        is_included = {
            ActivityKind.CLEANUP: self.include_cleanups,
            ActivityKind.REPORT: self.include_reports,
            ActivityKind.EVENT: self.include_events,
        }
        return tuple(kind for kind in ActivityKind if is_included[kind])


class MapQuery(ActivityQuery, Bounds):
    zoom: int = Field(ge=0, le=24)
    period: MapPeriod = Field(default=MapPeriod.ALL, description="Applies to cleanups and reports.")

    @model_validator(mode="after")
    def check_bounds_order(self) -> Self:
        if self.west > self.east or self.south > self.north:
            raise ValueError("west must not exceed east, and south must not exceed north")
        return self


class FeedQuery(ActivityQuery):
    cursor: str | None = Field(default=None, max_length=1000)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class StackQuery(FeedQuery):
    grid_zoom: int = Field(ge=MIN_GRID_ZOOM, le=MAX_GRID_ZOOM)
    cells: str = Field(
        pattern=f"^{CELL_KEY_PATTERN}(,{CELL_KEY_PATTERN}){{0,{MAX_STACK_CELLS - 1}}}$",
        description=f"Up to {MAX_STACK_CELLS} comma-separated `cell` values of one map response.",
    )
    period: MapPeriod = MapPeriod.ALL


class MapMarker(ApiModel):
    """The items of one grid cell, at their mean position."""

    cell: str
    lat: float
    lng: float
    cleanup_count: int
    report_count: int
    claimed_report_count: int
    event_count: int
    item_id: Annotated[UUID | None, Field(description="Set when the cell holds exactly one item.")]


class MapRoute(ApiModel):
    id: UUID
    segments: list[list[list[float]]] = Field(description="GeoJSON MultiLineString coordinates.")


class MapActivity(ApiModel):
    grid_zoom: int = Field(description="Lower than the requested zoom where the markers would be too many.")
    markers: list[MapMarker]
    routes: list[MapRoute]


class ActivityItemBase(ApiModel):
    id: UUID
    lat: float
    lng: float
    location_label: str | None
    neighborhood_name: str | None
    occurred_at: datetime


class CleanupActivity(ActivityItemBase):
    kind: Literal["cleanup"]
    author_name: str | None = Field(description="Null for a deleted account or a private group's cleanup.")
    bags: int
    pounds: DecimalNumber
    distance_m: float | None
    route_outline: RouteOutline | None


class ReportActivity(ActivityItemBase):
    kind: Literal["report"]
    size: ReportSize
    is_claimed: bool


class EventActivity(ActivityItemBase):
    kind: Literal["event"]
    title: str
    group_name: str
    starts_at: datetime = Field(description="Has the offset of the campaign's time zone.")


ActivityItem = Annotated[CleanupActivity | ReportActivity | EventActivity, Field(discriminator="kind")]


class ActivityPage(Page[ActivityItem]):
    pass


class PresenceReport(ApiModel):
    campaign_id: UUID
    lat: Latitude
    lng: Longitude


class PresenceQuery(Bounds):
    campaign_id: UUID


class PresenceRead(ApiModel):
    user: UserSummary
    neighborhood_name: str


class PresencePage(Page[PresenceRead]):
    pass
