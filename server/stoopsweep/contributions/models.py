from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Numeric, text
from sqlalchemy.dialects.postgresql import JSON
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.geo.models import LocatedMixin
from stoopsweep.points.formula import PointsCap


class ContributionKind(StrEnum):
    PIN = auto()
    ROUTE = auto()


class ContributionStatus(StrEnum):
    ACTIVE = auto()
    HIDDEN = auto()
    # The row remains so that a replay of its id creates nothing.
    DELETED = auto()


class Contribution(LocatedMixin, Base):
    __tablename__ = "contributions"
    __table_args__ = (
        CheckConstraint("bags BETWEEN 0 AND 50", name="bags_range"),
        CheckConstraint("pounds BETWEEN 0 AND 500", name="pounds_range"),
        CheckConstraint("bonus_points BETWEEN 0 AND points", name="bonus_within_points"),
        CheckConstraint("kind = 'route' OR bags > 0 OR pounds > 0", name="pin_has_amount"),
        # The map reads the included columns of every cleanup of a blocked user.
        Index(
            None,
            "user_id",
            "logged_at",
            "id",
            postgresql_include=["campaign_id", "lat", "lng", "group_id", "status"],
        ),
        Index(None, "user_id", "cap_date"),
        Index(None, "event_id", "logged_at", "id", postgresql_where=text("event_id IS NOT NULL")),
        Index(
            None,
            "report_id",
            unique=True,
            postgresql_where=text("report_id IS NOT NULL AND status = 'active'"),
        ),
        Index(
            "ix_contributions_missing_area",
            "campaign_id",
            postgresql_where=text("neighborhood_id IS NULL OR zip_id IS NULL OR borough_id IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    # The group that the contribution counts for: the event's host, else `chosen_group_id`.
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id"))
    # The author's choice. It has no foreign key, so that a join to groups is unambiguous.
    chosen_group_id: Mapped[UUID | None]
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"))
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"))
    kind: Mapped[ContributionKind]
    bags: Mapped[int]
    pounds: Mapped[Decimal] = mapped_column(Numeric(4, 1))
    distance_m: Mapped[float | None]
    # A route as the shared map draws it: trimmed, simplified GeoJSON MultiLineString coordinates.
    map_line: Mapped[list[list[list[float]]] | None] = mapped_column(JSON(none_as_null=True), deferred=True)
    note: Mapped[str | None]
    # After both caps, including `bonus_points`. Counts only while the status is active.
    points: Mapped[int]
    bonus_points: Mapped[int] = mapped_column(default=0)
    points_cap: Mapped[PointsCap | None]
    status: Mapped[ContributionStatus] = mapped_column(default=ContributionStatus.ACTIVE)
    # Time of Save on the device, clamped between account creation and arrival.
    logged_at: Mapped[datetime]
    # Date of `logged_at` in the campaign's time zone, which determines the week and the month.
    logged_date: Mapped[date]
    # The day whose cap the points count against.
    cap_date: Mapped[date]
    created_at: Mapped[datetime]


class RouteTrack(Base):
    """The accepted fixes of a route contribution. Only the author may see them untrimmed."""

    __tablename__ = "route_tracks"

    contribution_id: Mapped[UUID] = mapped_column(ForeignKey("contributions.id"), primary_key=True)
    # Each point is [lat, lng, epoch milliseconds].
    segments: Mapped[list[list[list[float]]]] = mapped_column(JSON)
