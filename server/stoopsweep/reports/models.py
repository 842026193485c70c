from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.geo.models import LocatedMixin

CLAIM_DURATION = timedelta(hours=48)
# A report expires after it has been open this long without interruption.
OPEN_DURATION = timedelta(days=30)


class ReportSize(StrEnum):
    SMALL = auto()
    MEDIUM = auto()
    LARGE = auto()


class ReportStatus(StrEnum):
    OPEN = auto()
    CLAIMED = auto()
    CLEANED = auto()
    EXPIRED = auto()
    HIDDEN = auto()


class Report(LocatedMixin, Base):
    __tablename__ = "reports"
    __table_args__ = (
        CheckConstraint("(claimed_by IS NULL) = (claim_expires_at IS NULL)", name="claim_has_expiry"),
        CheckConstraint("deleted_at IS NULL OR hidden_at IS NOT NULL", name="deleted_is_hidden"),
        Index(None, "reporter_id", "created_at", "id"),
        Index(None, "claimed_by", postgresql_where=text("claimed_by IS NOT NULL")),
        Index(None, "claim_expires_at", postgresql_where=text("claim_expires_at IS NOT NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    size: Mapped[ReportSize]
    # Time of Save on the device, clamped between account creation and arrival.
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    # The latest claim. It remains after it lapses, until the report is claimed again, cleaned or hidden.
    claimed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    claim_expires_at: Mapped[datetime | None]
    claim_reminded_at: Mapped[datetime | None]
    cleaned_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]
    # The reporter withdrew the report. The row remains so that a replay of its id creates nothing.
    deleted_at: Mapped[datetime | None]

    def get_status(self, now: datetime) -> ReportStatus:
        if self.hidden_at is not None:
            return ReportStatus.HIDDEN
        if self.cleaned_at is not None:
            return ReportStatus.CLEANED
        if self.claim_expires_at is not None and now < self.claim_expires_at:
            return ReportStatus.CLAIMED
        return ReportStatus.OPEN if now < self.expires_at else ReportStatus.EXPIRED

    def is_claimed_by(self, user_id: UUID, now: datetime) -> bool:
        return self.claimed_by == user_id and self.get_status(now) is ReportStatus.CLAIMED

    def clear_claim(self) -> None:
        self.claimed_by = None
        self.claim_expires_at = None
        self.claim_reminded_at = None
