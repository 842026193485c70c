from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class GroupType(StrEnum):
    BLOCK = auto()
    SCHOOL = auto()
    ORG = auto()
    OTHER = auto()


class MembershipRole(StrEnum):
    MEMBER = auto()
    ORGANIZER = auto()


class Group(Base):
    __tablename__ = "groups"

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    name: Mapped[str]
    type: Mapped[GroupType]
    description: Mapped[str] = mapped_column(default="")
    home_area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"))
    requires_approval: Mapped[bool]
    member_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    hidden_at: Mapped[datetime | None]


class Membership(Base):
    """A current member of a group."""

    __tablename__ = "memberships"

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    role: Mapped[MembershipRole]
    joined_at: Mapped[datetime]
