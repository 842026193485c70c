from datetime import date, datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, DecimalNumber, Latitude, Longitude
from stoopsweep.events.models import CheckInMethod, RsvpStatus
from stoopsweep.events.schemas import EventSummary
from stoopsweep.users.schemas import UserSummary

ExportDate = Annotated[date, Field(ge=date(2000, 1, 1), le=date(2200, 1, 1))]


class GpsCheckIn(ApiModel):
    """The position is compared with the event's and then discarded."""

    method: Literal["gps"]
    lat: Latitude
    lng: Longitude
    accuracy_m: Annotated[float, Field(ge=0)]


class CodeCheckIn(ApiModel):
    """`code` ignores case, spaces and hyphens."""

    method: Literal["code"]
    code: Annotated[str, Field(max_length=40)]


class CurrentCheckIn(ApiModel):
    """`event` is the one that a contribution logged now counts for."""

    event: EventSummary | None


class RosterEntry(ApiModel):
    """`rsvpStatus` is null for a member of the host group who has not responded."""

    user: UserSummary
    rsvp_status: RsvpStatus | None
    guest_count: int
    checked_in_at: datetime | None
    check_in_method: CheckInMethod | None


class RosterPage(Page[RosterEntry]):
    pass


class EventRecap(ApiModel):
    bags: int
    pounds: DecimalNumber
    points: int
    contribution_count: int
    attendee_count: int
    volunteer_hours: float
    photo_count: int


class EventPhoto(ApiModel):
    contribution_id: UUID
    url: str
    thumbnail_url: str


class EventPhotoPage(Page[EventPhoto]):
    pass


class ExportRange(ApiModel):
    """Both dates are inclusive and in the campaign's time zone."""

    start_date: ExportDate
    end_date: ExportDate
