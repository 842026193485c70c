from datetime import datetime, timedelta
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey

CODE_LENGTH = 8
CODE_LIFETIME = timedelta(minutes=15)


class PartnerCategory(StrEnum):
    CAFE = auto()
    RESTAURANT = auto()
    GROCERY = auto()
    BIKES = auto()
    BOOKS = auto()
    PLANTS = auto()
    ENTERTAINMENT = auto()
    OTHER = auto()


class RedemptionStatus(StrEnum):
    ISSUED = auto()
    USED = auto()
    EXPIRED = auto()


class Partner(Base):
    __tablename__ = "partners"
    __table_args__ = (UniqueConstraint("campaign_id", "name"),)

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    name: Mapped[str]
    category: Mapped[PartnerCategory]
    address: Mapped[str | None]
    lat: Mapped[float]
    lng: Mapped[float]


class StaffRole(Base):
    __tablename__ = "staff_roles"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"), primary_key=True)


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("cost_points > 0", name="positive_cost"),
        CheckConstraint("stock >= 0", name="nonnegative_stock"),
        UniqueConstraint("partner_id", "title"),
    )

    id: Mapped[UuidPrimaryKey]
    partner_id: Mapped[UUID] = mapped_column(ForeignKey("partners.id"))
    title: Mapped[str]
    description: Mapped[str | None]
    cost_points: Mapped[int]
    # Excludes the item of every redemption whose stored status is not `expired`.
    stock: Mapped[int]
    expires_at: Mapped[datetime]


class Redemption(Base):
    __tablename__ = "redemptions"
    __table_args__ = (
        CheckConstraint("(status = 'used') = (used_at IS NOT NULL)", name="used_has_time"),
        CheckConstraint("refunded_at IS NULL OR status = 'expired'", name="refunded_is_expired"),
        Index(None, "user_id"),
        Index(None, "offer_id", "status"),
        Index(None, "expires_at", postgresql_where=text("used_at IS NULL AND refunded_at IS NULL")),
    )

    id: Mapped[UuidPrimaryKey]
    offer_id: Mapped[UUID] = mapped_column(ForeignKey("offers.id"))
    # Null after the account is deleted. The row remains for the partner's counts.
    user_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    code: Mapped[str] = mapped_column(unique=True)
    # Copied at issue, so that editing the offer changes neither the reward nor the refund.
    offer_title: Mapped[str]
    offer_description: Mapped[str | None]
    cost_points: Mapped[int]
    # Lags behind the clock until the stock is returned; `get_status` does not.
    status: Mapped[RedemptionStatus]
    issued_at: Mapped[datetime]
    expires_at: Mapped[datetime]
    used_at: Mapped[datetime | None]
    # Identifies the staff request that used the code, so that a replay of it succeeds.
    use_request_id: Mapped[UUID | None]
    refunded_at: Mapped[datetime | None]

    def get_status(self, now: datetime) -> RedemptionStatus:
        is_overdue = self.status is RedemptionStatus.ISSUED and now >= self.expires_at
        return RedemptionStatus.EXPIRED if is_overdue else self.status
