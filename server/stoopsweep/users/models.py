from datetime import datetime
from decimal import Decimal
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Numeric, UniqueConstraint, column, func
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.core.search_keys import build_search_key_column

DEFAULT_DISPLAY_NAME = "Volunteer"


class LocationShare(StrEnum):
    OFF = auto()
    LOGGING = auto()
    NEARBY = auto()


class User(Base):
    __tablename__ = "users"
    # The target of the foreign key from `memberships`.
    __table_args__ = (UniqueConstraint("id", "search_key"),)

    id: Mapped[UuidPrimaryKey]
    # Normalized e-mail address or E.164 number. Null once deletion is requested.
    identifier: Mapped[str | None] = mapped_column(unique=True)
    display_name: Mapped[str | None]
    search_key: Mapped[str] = build_search_key_column(
        func.coalesce(column("display_name"), DEFAULT_DISPLAY_NAME)
    )
    avatar_url: Mapped[str | None]
    active_campaign_id: Mapped[UUID | None] = mapped_column(ForeignKey("campaigns.id"))
    # Spendable balance: the sum of the user's ledger rows.
    points: Mapped[int] = mapped_column(default=0)
    total_bags: Mapped[int] = mapped_column(default=0)
    total_pounds: Mapped[Decimal] = mapped_column(Numeric(12, 1), default=Decimal(0))
    location_share: Mapped[LocationShare] = mapped_column(default=LocationShare.LOGGING)
    created_at: Mapped[datetime]
    suspended_at: Mapped[datetime | None]
    deletion_requested_at: Mapped[datetime | None]


class UserBlock(Base):
    __tablename__ = "user_blocks"
    __table_args__ = (CheckConstraint("blocker_id <> blocked_id", name="distinct_users"),)

    blocker_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    blocked_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    created_at: Mapped[datetime]
