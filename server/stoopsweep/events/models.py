from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.geo.models import LocatedMixin

# The event window, for check-in and attribution, opens this long before the start.
EVENT_WINDOW_LEAD_TIME = timedelta(minutes=30)
# An organizer can correct the roster for this long after the end.
ROSTER_GRACE_PERIOD = timedelta(hours=24)
MAX_GUEST_COUNT = 5
JOIN_CODE_LENGTH = 6


class EventStatus(StrEnum):
    SCHEDULED = auto()
    LIVE = auto()
    ENDED = auto()
    CANCELLED = auto()


class RsvpStatus(StrEnum):
    GOING = auto()
    WAITLISTED = auto()
    CANCELLED = auto()


class CheckInMethod(StrEnum):
    GPS = auto()
    CODE = auto()
    ORGANIZER = auto()


class RepeatRule(StrEnum):
    WEEKLY = auto()
    # The same ordinal weekday of each month, such as the second Saturday.
    MONTHLY = auto()
    # The last such weekday of each month.
    MONTHLY_LAST = auto()


class Event(LocatedMixin, Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="start_before_end"),
        Index(
            "ix_events_upcoming",
            "ends_at",
            "campaign_id",
            "starts_at",
            "lat",
            "lng",
            postgresql_include=["id", "group_id", "creator_id", "cancelled_at", "hidden_at"],
        ),
        Index(None, "group_id", "starts_at", "ends_at"),
        Index("ix_events_unannounced", "created_at", postgresql_where=text("is_announcement_pending")),
        UniqueConstraint("series_id", "series_index"),
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    series_id: Mapped[UUID | None]
    series_index: Mapped[int] = mapped_column(server_default="0")
    repeat_rule: Mapped[RepeatRule | None]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    # The organizer's name for the location. When empty, `location_label` is shown.
    meeting_point: Mapped[str] = mapped_column(server_default="")
    radius_m: Mapped[int]
    capacity: Mapped[int | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    join_code: Mapped[str]
    # Rollups of `rsvps`, written under the row lock. The first two include guests.
    going_count: Mapped[int] = mapped_column(server_default="0")
    waitlist_count: Mapped[int] = mapped_column(server_default="0")
    attendee_count: Mapped[int] = mapped_column(server_default="0")
    # Number of edits, which calendars read as the iCalendar SEQUENCE.
    revision: Mapped[int] = mapped_column(server_default="0")
    # True until the worker has notified the members of the group.
    is_announcement_pending: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]

    def get_status(self, now: datetime) -> EventStatus:
        if self.cancelled_at is not None:
            return EventStatus.CANCELLED
        if now < self.starts_at:
            return EventStatus.SCHEDULED
        return EventStatus.LIVE if now <= self.ends_at else EventStatus.ENDED

    @property
    def window_opens_at(self) -> datetime:
        return self.starts_at - EVENT_WINDOW_LEAD_TIME

    @property
    def roster_closes_at(self) -> datetime:
        return self.ends_at + ROSTER_GRACE_PERIOD

    @property
    def duration_hours(self) -> float:
        return (self.ends_at - self.starts_at) / timedelta(hours=1)

    @property
    def meeting_point_label(self) -> str | None:
        return self.meeting_point or self.location_label

    @property
    def spots_left(self) -> int | None:
        """Spots that a new RSVP can take. Free spots are held while a party is on the waitlist."""
        if self.capacity is None:
            return None
        return 0 if self.waitlist_count else max(0, self.capacity - self.going_count)


class Rsvp(Base):
    __tablename__ = "rsvps"
    __table_args__ = (
        CheckConstraint(f"guest_count BETWEEN 0 AND {MAX_GUEST_COUNT}", name="guest_count_range"),
        CheckConstraint("checked_in_at IS NULL OR status = 'going'", name="checked_in_is_going"),
        Index(None, "user_id", "event_id", postgresql_include=["status"]),
        Index(
            "ix_rsvps_check_ins",
            "user_id",
            "checked_in_at",
            postgresql_where=text("checked_in_at IS NOT NULL"),
        ),
    )

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    status: Mapped[RsvpStatus]
    guest_count: Mapped[int] = mapped_column(default=0)
    responded_at: Mapped[datetime]
    # Order of joining the waitlist. Concurrent requests can share a `responded_at`.
    waitlist_index: Mapped[int | None]
    checked_in_at: Mapped[datetime | None]
    check_in_method: Mapped[CheckInMethod | None]
    # Restored when an organizer undoes the check-in.
    status_before_check_in: Mapped[RsvpStatus | None]

    @property
    def party_size(self) -> int:
        return 1 + self.guest_count
