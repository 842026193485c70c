from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.geo.models import LocatedMixin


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

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    reporter_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"))
    size: Mapped[ReportSize]
    photo_url: Mapped[str | None]
    created_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    claimed_by: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    claim_expires_at: Mapped[datetime | None]
    cleaned_at: Mapped[datetime | None]
    hidden_at: Mapped[datetime | None]

    def get_status(self, now: datetime) -> ReportStatus:
        if self.hidden_at is not None:
            return ReportStatus.HIDDEN
        if self.cleaned_at is not None:
            return ReportStatus.CLEANED
        if self.claim_expires_at is not None and now < self.claim_expires_at:
            return ReportStatus.CLAIMED
        return ReportStatus.OPEN if now < self.expires_at else ReportStatus.EXPIRED
