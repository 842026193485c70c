"""A user's progress on a campaign's milestone ladders."""

from collections.abc import Sequence
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.context import Context
from stoopsweep.milestones.models import Milestone, MilestoneCelebration, MilestoneMetric
from stoopsweep.milestones.schemas import MilestoneLadder, MilestoneRead
from stoopsweep.stats.models import UserScore
from stoopsweep.stats.periods import ALL_TIME_KEY
from stoopsweep.users.service import lock_author


async def list_milestones(session: AsyncSession, *, campaign_id: UUID) -> Sequence[Milestone]:
    milestones = await session.scalars(
        select(Milestone).where(Milestone.campaign_id == campaign_id).order_by(Milestone.threshold)
    )
    return milestones.all()


async def list_ladders(context: Context, *, user_id: UUID, campaign_id: UUID) -> list[MilestoneLadder]:
    """Return one ladder for each metric that has milestones."""
    milestones = await list_milestones(context.session, campaign_id=campaign_id)
    score = await context.session.get(UserScore, (campaign_id, ALL_TIME_KEY, user_id))
    celebrations = await context.session.scalars(
        select(MilestoneCelebration).filter_by(user_id=user_id, campaign_id=campaign_id)
    )
    celebrated_thresholds = {celebration.metric: celebration.threshold for celebration in celebrations}
    ladders = [
        _build_ladder(
            metric,
            [milestone for milestone in milestones if milestone.metric is metric],
            total=_get_total(score, metric),
            celebrated_threshold=celebrated_thresholds.get(metric, 0),
        )
        for metric in MilestoneMetric
    ]
    return [ladder for ladder in ladders if ladder.milestones]


async def claim_celebrations(context: Context, *, user_id: UUID, campaign_id: UUID) -> list[MilestoneRead]:
    """Mark every reached milestone as celebrated, and return the highest newly marked one of each ladder."""
    await lock_author(context, user_id=user_id)
    claimed_milestones = []
    for ladder in await list_ladders(context, user_id=user_id, campaign_id=campaign_id):
        if due_milestones := [milestone for milestone in ladder.milestones if milestone.is_celebration_due]:
            claimed_milestones.append(due_milestones[-1])
    for milestone in claimed_milestones:
        await context.session.merge(
            MilestoneCelebration(
                user_id=user_id,
                campaign_id=campaign_id,
                metric=milestone.metric,
                threshold=milestone.threshold,
            )
        )
    return claimed_milestones


async def delete_user_celebrations(context: Context, *, user_id: UUID) -> None:
    await context.session.execute(delete(MilestoneCelebration).where(MilestoneCelebration.user_id == user_id))


def _get_total(score: UserScore | None, metric: MilestoneMetric) -> Decimal:
    if score is None:
        return Decimal(0)
    match metric:
        case MilestoneMetric.BAGS:
            return Decimal(score.bags)
        case MilestoneMetric.POUNDS:
            return score.pounds
        case MilestoneMetric.POINTS:
            return Decimal(score.points)


def _build_ladder(
    metric: MilestoneMetric, milestones: Sequence[Milestone], *, total: Decimal, celebrated_threshold: int
) -> MilestoneLadder:
    return MilestoneLadder(
        metric=metric,
        total=total,
        milestones=[
            MilestoneRead(
                id=milestone.id,
                campaign_id=milestone.campaign_id,
                metric=metric,
                threshold=milestone.threshold,
                label=milestone.label,
                level=level,
                is_reached=milestone.threshold <= total,
                is_celebration_due=celebrated_threshold < milestone.threshold <= total,
            )
            for level, milestone in enumerate(milestones, start=1)
        ],
    )
