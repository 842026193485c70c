from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.geo.models import LocatedMixin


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
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    group_id: Mapped[UUID | None] = mapped_column(ForeignKey("groups.id"))
    event_id: Mapped[UUID | None] = mapped_column(ForeignKey("events.id"))
    report_id: Mapped[UUID | None] = mapped_column(ForeignKey("reports.id"))
    kind: Mapped[ContributionKind]
    bags: Mapped[int]
    pounds: Mapped[Decimal] = mapped_column(Numeric(4, 1))
    distance_m: Mapped[float | None]
    note: Mapped[str | None]
    points: Mapped[int]
    status: Mapped[ContributionStatus] = mapped_column(default=ContributionStatus.ACTIVE)
    # Time of Save on the device, clamped between account creation and arrival.
    logged_at: Mapped[datetime]
    created_at: Mapped[datetime]
