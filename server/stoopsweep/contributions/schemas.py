from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from typing import Annotated, Self
from uuid import UUID

from pydantic import AwareDatetime, Field, WithJsonSchema, model_validator

from stoopsweep.contributions.models import ContributionKind, ContributionStatus
from stoopsweep.contributions.routes.schemas import RecordedRoute
from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, DecimalNumber, Latitude, Longitude
from stoopsweep.geo.schemas import LocatedRead
from stoopsweep.media.schemas import PhotoUrl
from stoopsweep.points.formula import PointsCap
from stoopsweep.users.schemas import UserSummary

MAX_BAGS = 50
MAX_POUNDS = 500
MAX_NOTE_LENGTH = 280
MAX_PHOTO_COUNT = 4

Bags = Annotated[int, Field(ge=0, le=MAX_BAGS)]
Pounds = Annotated[
    Decimal,
    Field(ge=0, le=MAX_POUNDS, decimal_places=1),
    WithJsonSchema({"type": "number", "minimum": 0, "maximum": MAX_POUNDS}),
]
Note = Annotated[str, Field(max_length=MAX_NOTE_LENGTH)]
PhotoUrls = Annotated[list[PhotoUrl], Field(max_length=MAX_PHOTO_COUNT)]
RouteOutline = Annotated[
    list[list[list[float]]], Field(description="Trimmed and simplified GeoJSON MultiLineString coordinates.")
]


class ContributionFields(ApiModel):
    bags: Bags | None = None
    pounds: Pounds | None = None
    note: Note | None = None
    photo_urls: PhotoUrls | None = None
    group_id: UUID | None = None


class ContributionCreate(ContributionFields):
    """A pin needs `lat` and `lng`. A route needs `route` and a photo, and its pin is the route's midpoint."""

    id: UUID
    campaign_id: UUID
    kind: ContributionKind
    lat: Latitude | None = None
    lng: Longitude | None = None
    route: RecordedRoute | None = Field(default=None, description="Segments; a pause starts a new one.")
    logged_at: AwareDatetime | None = None

    @model_validator(mode="after")
    def check_route_matches_kind(self) -> Self:
        if (self.kind is ContributionKind.ROUTE) != (self.route is not None):
            raise ValueError("route must be given if and only if kind is 'route'")
        return self


class ReportCleanupCreate(ContributionFields):
    """`photoUrls` are the after photos, of which one is required."""

    id: UUID
    before_photo_url: PhotoUrl | None = None
    logged_at: AwareDatetime | None = None


class ContributionUpdate(ContributionFields):
    """An omitted field keeps its value, and null clears it."""

    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class AnonymityReason(StrEnum):
    PRIVATE_GROUP = auto()
    DELETED_ACCOUNT = auto()


class ContributionRead(LocatedRead):
    id: UUID
    campaign_id: UUID
    kind: ContributionKind
    status: ContributionStatus
    is_area_pending: bool
    bags: int
    pounds: DecimalNumber
    distance_m: float | None
    route_outline: RouteOutline | None
    points: int = Field(description="Includes bonusPoints.")
    bonus_points: int
    points_cap: PointsCap | None = Field(description="The cap that lowered the points; for the author only.")
    group_id: UUID | None
    group_name: str | None
    is_mine: bool
    logged_at: datetime
    created_at: datetime
    anonymity_reason: AnonymityReason | None

    # These fields keep their defaults when `anonymity_reason` is set.
    user_id: UUID | None = None
    author: UserSummary | None = None
    note: str | None = None
    photo_urls: list[str] = Field(default_factory=list)
    thumbnail_urls: list[str] = Field(default_factory=list)
    event_id: UUID | None = None
    event_title: str | None = None
    report_id: UUID | None = None


class ContributionPage(Page[ContributionRead]):
    pass


class DailyPoints(ApiModel):
    """The current day, and the user's contributions that count against its cap."""

    starts_at: datetime
    ends_at: datetime
    points_by_contribution_id: dict[UUID, int]
