from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class TargetKind(StrEnum):
    CLEANUP = auto()
    REPORT = auto()
    PHOTO = auto()
    GROUP = auto()
    EVENT = auto()
    USER = auto()


class FlagReason(StrEnum):
    FAKE = auto()
    OFFENSIVE = auto()
    PRIVACY = auto()
    SPAM = auto()
    OTHER = auto()


class Flag(Base):
    """An open flag. The operator's decision on its target deletes the row."""

    __tablename__ = "flags"
    __table_args__ = (UniqueConstraint("target_kind", "target_id", "flagger_id"),)

    id: Mapped[UuidPrimaryKey]
    target_kind: Mapped[TargetKind]
    target_id: Mapped[UUID]
    # Null once that account is deleted.
    flagger_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"), index=True)
    reason: Mapped[FlagReason]
    note: Mapped[str | None]
    created_at: Mapped[datetime]
