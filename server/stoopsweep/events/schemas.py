from datetime import date, datetime, time
from enum import StrEnum, auto
from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field, WithJsonSchema

from stoopsweep.core.pagination import Page
from stoopsweep.core.schemas import ApiModel, Latitude, Longitude, SingleLine
from stoopsweep.events.models import MAX_GUEST_COUNT, CheckInMethod, EventStatus, RepeatRule, RsvpStatus
from stoopsweep.groups.models import GroupType
from stoopsweep.users.schemas import UserSummary

DEFAULT_RADIUS_M = 150
MAX_SERIES_LENGTH = 12


def _require_wall_clock_time(value: time) -> time:
    if value.tzinfo is not None or value.second or value.microsecond:
        raise ValueError("must be HH:mm without seconds or an offset")
    return value


WallClockTime = Annotated[
    time,
    AfterValidator(_require_wall_clock_time),
    WithJsonSchema({"type": "string", "pattern": r"^([01]\d|2[0-3]):[0-5]\d$"}),
]


class SeriesScope(StrEnum):
    SINGLE = auto()
    # The event and the later dates of its series.
    FOLLOWING = auto()


class EventPeriod(StrEnum):
    UPCOMING = auto()
    PAST = auto()


class EventFields(ApiModel):
    """The date and times are in the campaign's time zone. An end before the start is on the next day."""

    title: Annotated[str, Field(min_length=1, max_length=80), SingleLine]
    description: Annotated[str, Field(max_length=2000)] = ""
    lat: Latitude
    lng: Longitude
    meeting_point: Annotated[str, Field(max_length=80), SingleLine] = ""
    radius_m: Annotated[int, Field(ge=50, le=2000)] = DEFAULT_RADIUS_M
    capacity: Annotated[int, Field(ge=1, le=5000)] | None = None
    start_date: date
    start_time: WallClockTime
    end_time: WallClockTime


class EventRepeat(ApiModel):
    rule: RepeatRule
    count: Annotated[int, Field(ge=2, le=MAX_SERIES_LENGTH)]


class EventCreate(EventFields):
    """A replay of `id` returns the first result."""

    id: UUID
    group_id: UUID
    repeat: EventRepeat | None = None


class EventUpdate(EventFields):
    """With the scope `following`, later dates take only the fields that this request changes."""

    scope: SeriesScope = SeriesScope.SINGLE


class EventCancellation(ApiModel):
    scope: SeriesScope = SeriesScope.SINGLE


class RsvpUpdate(ApiModel):
    guest_count: Annotated[int, Field(ge=0, le=MAX_GUEST_COUNT)] = 0


class EventSummary(ApiModel):
    """An event in a list. Datetimes have the campaign's offset, so they also state the wall-clock time."""

    id: UUID
    group_id: UUID
    group_name: str
    title: str
    lat: float
    lng: float
    location_label: str | None
    starts_at: datetime
    ends_at: datetime
    status: EventStatus
    going_count: int
    attendee_count: int
    spots_left: int | None
    rsvp_status: RsvpStatus | None
    is_checked_in: bool
    is_member: bool


class EventPage(Page[EventSummary]):
    pass


class EventList(EventPage):
    """`today` is the current date in the campaign's time zone."""

    today: date


class EventRead(EventSummary):
    """`joinCode` is null unless the viewer organizes the host group."""

    campaign_id: UUID
    creator_id: UUID | None
    description: str
    meeting_point: str
    neighborhood_name: str | None
    radius_m: int
    capacity: int | None
    waitlist_count: int
    series_id: UUID | None
    repeat_rule: RepeatRule | None
    later_date_count: int
    group_type: GroupType
    group_member_count: int
    is_members_only: bool
    is_organizer: bool
    join_code: str | None
    guest_count: int
    waitlist_position: int | None
    check_in_method: CheckInMethod | None
    going_preview: list[UserSummary]


class AttendeeRead(ApiModel):
    user: UserSummary
    guest_count: int
    is_checked_in: bool


class AttendeePage(Page[AttendeeRead]):
    pass
