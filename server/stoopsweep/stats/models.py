"""Rollups of active contributions. A scope is a campaign or an area; a missing row means zero."""

from datetime import date
from decimal import Decimal
from typing import Annotated
from uuid import UUID

from sqlalchemy import ForeignKey, Index, Numeric, Text
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base

ScopeId = Annotated[UUID, mapped_column(primary_key=True)]
# A value of `periods.get_period_key`.
PeriodKey = Annotated[str, mapped_column(Text(collation="C"), primary_key=True)]


class AmountsMixin:
    bags: Mapped[int]
    pounds: Mapped[Decimal] = mapped_column(Numeric(12, 1))
    contribution_count: Mapped[int]


class ScopeTotal(AmountsMixin, Base):
    __tablename__ = "scope_totals"

    scope_id: Mapped[ScopeId]
    participant_count: Mapped[int]


class ScopeWeek(AmountsMixin, Base):
    __tablename__ = "scope_weeks"

    scope_id: Mapped[ScopeId]
    # The Monday of the ISO week.
    week_start: Mapped[date] = mapped_column(primary_key=True)


class ScopeParticipant(Base):
    """A user counts in `ScopeTotal.participant_count` while `contribution_count` is positive."""

    __tablename__ = "scope_participants"

    scope_id: Mapped[ScopeId]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    contribution_count: Mapped[int]


class UserScore(AmountsMixin, Base):
    """What a user earned in a campaign or a borough. A deleted account has no rows."""

    __tablename__ = "user_scores"
    __table_args__ = (Index(None, "scope_id", "period_key", "points", "user_id"),)

    scope_id: Mapped[ScopeId]
    period_key: Mapped[PeriodKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True, index=True)
    points: Mapped[int]


class UserScoreCount(Base):
    """The number of `UserScore` rows with each score. A rank sums these rows instead of counting users."""

    __tablename__ = "user_score_counts"

    scope_id: Mapped[ScopeId]
    period_key: Mapped[PeriodKey]
    # Positive: a score of zero has no rank.
    points: Mapped[int] = mapped_column(primary_key=True)
    score_count: Mapped[int]


class GroupScore(AmountsMixin, Base):
    """What a group earned in a campaign or a borough. The campaign's all-time row is the group's total."""

    __tablename__ = "group_scores"
    __table_args__ = (Index(None, "scope_id", "period_key", "points", "group_id"),)

    scope_id: Mapped[ScopeId]
    period_key: Mapped[PeriodKey]
    group_id: Mapped[UUID] = mapped_column(ForeignKey("groups.id"), primary_key=True)
    points: Mapped[int]
