"""Milestone operations of the operator CLI."""

from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.errors import ConflictError, InvalidInputError, NotFoundError
from stoopsweep.core.schemas import collapse_whitespace
from stoopsweep.milestones.models import Milestone, MilestoneMetric

MAX_LABEL_LENGTH = 40
MAX_THRESHOLD = 10_000_000
MAX_LADDER_LENGTH = 20

DEFAULT_LADDERS = {
    MilestoneMetric.BAGS: {
        5: "Stoop Sweeper",
        20: "Sidewalk Star",
        50: "Block Captain",
        100: "Avenue Ace",
        250: "Litter Buster",
        500: "Borough Champ",
    },
    MilestoneMetric.POUNDS: {
        25: "Warmed Up",
        100: "Steady Hauler",
        250: "Curb Crusher",
        500: "Heavy Lifter",
        1000: "Half-Ton Hero",
        2000: "One-Ton Wonder",
    },
    MilestoneMetric.POINTS: {
        100: "Good Neighbor",
        500: "Rising Star",
        1000: "Role Model",
        2500: "Local Legend",
        5000: "City Icon",
        10_000: "Hall of Famer",
    },
}


async def write_default_milestones(session: AsyncSession, *, campaign_id: UUID) -> None:
    """Replace the campaign's ladders with `DEFAULT_LADDERS`."""
    await session.execute(delete(Milestone).where(Milestone.campaign_id == campaign_id))
    session.add_all(
        Milestone(campaign_id=campaign_id, metric=metric, threshold=threshold, label=label)
        for metric, ladder in DEFAULT_LADDERS.items()
        for threshold, label in ladder.items()
    )


async def save_milestone(
    session: AsyncSession, *, campaign_id: UUID, metric: MilestoneMetric, threshold: int, label: str
) -> None:
    """Add a milestone, or rename the one at `threshold`."""
    label = collapse_whitespace(label)
    if not 1 <= len(label) <= MAX_LABEL_LENGTH:
        raise InvalidInputError(f"label must have 1 to {MAX_LABEL_LENGTH} characters", field="label")
    if not 1 <= threshold <= MAX_THRESHOLD:
        raise InvalidInputError(f"threshold must be between 1 and {MAX_THRESHOLD:,}", field="threshold")
    ladder = await _fetch_milestones_by_threshold(session, campaign_id, metric)
    if threshold in ladder:
        ladder[threshold].label = label
    elif len(ladder) >= MAX_LADDER_LENGTH:
        raise ConflictError(f"The {metric} ladder already has the maximum of {MAX_LADDER_LENGTH} milestones")
    else:
        session.add(Milestone(campaign_id=campaign_id, metric=metric, threshold=threshold, label=label))


async def delete_milestone(
    session: AsyncSession, *, campaign_id: UUID, metric: MilestoneMetric, threshold: int
) -> None:
    ladder = await _fetch_milestones_by_threshold(session, campaign_id, metric)
    if threshold not in ladder:
        raise NotFoundError(f"No {metric} milestone has threshold {threshold} (thresholds: {sorted(ladder)})")
    await session.delete(ladder[threshold])


async def _fetch_milestones_by_threshold(
    session: AsyncSession, campaign_id: UUID, metric: MilestoneMetric
) -> dict[int, Milestone]:
    milestones = await session.scalars(select(Milestone).filter_by(campaign_id=campaign_id, metric=metric))
    return {milestone.threshold: milestone for milestone in milestones}
