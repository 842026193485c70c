"""Competition ranking (1, 2, 2, 4) over the score rollups. Every count is an index range scan."""

from collections.abc import Sequence
from dataclasses import dataclass
from uuid import UUID

from sqlalchemy import ColumnElement, and_, func, select, true
from sqlalchemy.orm import QueryableAttribute

from stoopsweep.core.context import Context
from stoopsweep.groups.models import Group
from stoopsweep.leaderboards.schemas import RankGap, Standing
from stoopsweep.stats.models import GroupScore, UserScore

HIDDEN_GROUP_IDS = select(Group.id).where(Group.hidden_at.is_not(None)).correlate(None)


@dataclass(frozen=True)
class Leaderboard:
    model: type[UserScore] | type[GroupScore]
    # The id of a campaign or a borough.
    scope_id: UUID
    period_key: str

    def get_id_column(self) -> QueryableAttribute[UUID]:
        return UserScore.user_id if self.model is UserScore else GroupScore.group_id

    def build_filter(self, *, above_points: int = 0) -> ColumnElement[bool]:
        """Return the condition for this leaderboard's scores that exceed `above_points`."""
        conditions = [
            self.model.scope_id == self.scope_id,
            self.model.period_key == self.period_key,
            self.model.points > above_points,
        ]
        if self.model is GroupScore:
            conditions.append(GroupScore.group_id.not_in(HIDDEN_GROUP_IDS))
        return and_(*conditions)


async def _count_scores(context: Context, leaderboard: Leaderboard, condition: ColumnElement[bool]) -> int:
    statement = select(func.count()).where(leaderboard.build_filter(), condition)
    return (await context.session.execute(statement)).scalar_one()


async def count_ranked_competitors(context: Context, *, leaderboard: Leaderboard, standing: Standing) -> int:
    """Return the leaderboard's size without recounting the scores that are higher than `standing`."""
    if standing.rank is None:
        return await _count_scores(context, leaderboard, true())
    return (
        standing.rank
        - 1
        + await _count_scores(context, leaderboard, leaderboard.model.points <= standing.points)
    )


async def fetch_standing(context: Context, *, leaderboard: Leaderboard, competitor_id: UUID) -> Standing:
    points = await context.session.scalar(
        select(leaderboard.model.points).where(
            leaderboard.build_filter(), leaderboard.get_id_column() == competitor_id
        )
    )
    if points is None:
        return Standing(points=0, rank=None, gap=None)
    is_higher = leaderboard.build_filter(above_points=points)
    result = await context.session.execute(
        select(
            leaderboard.model.points,
            func.count().label("tie_count"),
            select(func.count()).where(is_higher).correlate(None).label("higher_count"),
        )
        .where(is_higher)
        .group_by(leaderboard.model.points)
        .order_by(leaderboard.model.points)
        .limit(1)
    )
    next_score = result.first()
    if next_score is None:
        return Standing(points=points, rank=1, gap=None)
    rank = next_score.higher_count + 1
    gap = RankGap(rank=rank - next_score.tie_count, points=next_score.points - points)
    return Standing(points=points, rank=rank, gap=gap)


async def fetch_page_ranks(
    context: Context, *, leaderboard: Leaderboard, page_points: Sequence[int], is_first_page: bool
) -> list[int]:
    """Return the rank of each value in `page_points`, a descending slice of the leaderboard."""
    if is_first_page or not page_points:
        return _compute_ranks(page_points, preceding_count=0)
    # The tie at the top of this page may have started on an earlier page.
    top_points = page_points[0]
    top_row_count = page_points.count(top_points)
    higher_count = await _count_scores(context, leaderboard, leaderboard.model.points > top_points)
    tie_count = await _count_scores(context, leaderboard, leaderboard.model.points == top_points)
    return [
        *_compute_ranks(page_points[:top_row_count], preceding_count=higher_count),
        *_compute_ranks(page_points[top_row_count:], preceding_count=higher_count + tie_count),
    ]


def _compute_ranks(descending_points: Sequence[int], *, preceding_count: int) -> list[int]:
    return [preceding_count + descending_points.index(points) + 1 for points in descending_points]
