from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.geo.models import LocatedMixin

# The event window, for check-in and attribution, opens this long before the start.
EVENT_WINDOW_LEAD_TIME = timedelta(minutes=30)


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


class Event(LocatedMixin, Base):
    __tablename__ = "events"
    __table_args__ = (
        CheckConstraint("starts_at < ends_at", name="start_before_end"),
        Index(None, "campaign_id", "ends_at"),
        Index(None, "group_id", "starts_at"),
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"))
    series_id: Mapped[UUID | None]
    title: Mapped[str]
    description: Mapped[str] = mapped_column(default="")
    radius_m: Mapped[int]
    capacity: Mapped[int | None]
    starts_at: Mapped[datetime]
    ends_at: Mapped[datetime]
    join_code: Mapped[str]
    created_at: Mapped[datetime]
    cancelled_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]

    def get_status(self, now: datetime) -> EventStatus:
        if self.cancelled_at is not None:
            return EventStatus.CANCELLED
        if now < self.starts_at:
            return EventStatus.SCHEDULED
        return EventStatus.LIVE if now <= self.ends_at else EventStatus.ENDED


class Rsvp(Base):
    __tablename__ = "rsvps"

    event_id: Mapped[UUID] = mapped_column(ForeignKey("events.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    status: Mapped[RsvpStatus]
    guest_count: Mapped[int] = mapped_column(default=0)
    responded_at: Mapped[datetime]
    checked_in_at: Mapped[datetime | None]
    check_in_method: Mapped[CheckInMethod | None]
