from enum import StrEnum, auto
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from stoopsweep.core.database import Base, UuidPrimaryKey


class MilestoneMetric(StrEnum):
    BAGS = auto()
    POUNDS = auto()
    POINTS = auto()


class Milestone(Base):
    __tablename__ = "milestones"
    __table_args__ = (
        CheckConstraint("threshold > 0", name="threshold_positive"),
        UniqueConstraint("campaign_id", "metric", "threshold"),
    )

    id: Mapped[UuidPrimaryKey]
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"))
    metric: Mapped[MilestoneMetric]
    threshold: Mapped[int]
    label: Mapped[str]


class MilestoneCelebration(Base):
    """The highest threshold of one ladder that was celebrated for a user. It never decreases."""

    __tablename__ = "milestone_celebrations"

    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    campaign_id: Mapped[UUID] = mapped_column(ForeignKey("campaigns.id"), primary_key=True)
    metric: Mapped[MilestoneMetric] = mapped_column(primary_key=True)
    threshold: Mapped[int]
