from datetime import datetime
from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, FetchedValue, ForeignKey, ForeignKeyConstraint, Index, column, text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey
from stoopsweep.core.search_keys import build_search_key_column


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
    __table_args__ = (
        CheckConstraint("member_count >= 0", name="member_count_not_negative"),
        Index(None, "campaign_id", "member_count", "id"),
        Index("ix_groups_hidden", "id", postgresql_where=text("hidden_at IS NOT NULL")),
        Index("ix_groups_approval_required", "id", postgresql_where=text("requires_approval")),
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    creator_id: Mapped[UUID | None] = mapped_column(ForeignKey("users.id"))
    name: Mapped[str]
    search_key: Mapped[str] = build_search_key_column(column("name"))
    type: Mapped[GroupType]
    description: Mapped[str] = mapped_column(default="")
    home_area_id: Mapped[UUID] = mapped_column(ForeignKey("areas.id"), index=True)
    requires_approval: Mapped[bool]
    member_count: Mapped[int] = mapped_column(default=0)
    created_at: Mapped[datetime]
    hidden_at: Mapped[datetime | None]

    @property
    def is_closed(self) -> bool:
        """A group without members keeps its page and totals, but cannot be found or joined."""
        return self.member_count == 0


class Membership(Base):
    """A current member of a group."""

    __tablename__ = "memberships"
    __table_args__ = (
        ForeignKeyConstraint(
            ["user_id", "user_search_key"], ["users.id", "users.search_key"], onupdate="CASCADE"
        ),
        Index(None, "group_id", "role", "joined_at", "user_id", postgresql_include=["user_search_key"]),
        Index(None, "group_id", "user_search_key", "user_id"),
    )

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(primary_key=True, index=True)
    # A copy of `User.search_key`, so that sorting and searching by name read only an index.
    # The trigger `copy_user_search_key` sets it on insert, and the foreign key follows a rename.
    user_search_key: Mapped[str] = mapped_column(server_default=FetchedValue())
    role: Mapped[MembershipRole]
    joined_at: Mapped[datetime]


class JoinRequest(Base):
    """A pending request. Answering or withdrawing it deletes the row."""

    __tablename__ = "join_requests"
    __table_args__ = (Index(None, "group_id", "requested_at", "user_id"),)

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    requested_at: Mapped[datetime]


class MemberRemoval(Base):
    """A user whom an organizer removed, and who needs approval to return even to an open group."""

    __tablename__ = "member_removals"

    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
