"""Competition ranking (1, 2, 2, 4) over the score rollups."""

from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from uuid import UUID

from sqlalchemy import (
    BindParameter,
    ColumnElement,
    Integer,
    Row,
    Select,
    and_,
    bindparam,
    cast,
    func,
    select,
)
from sqlalchemy.orm import QueryableAttribute

from stoopsweep.core.context import Context
from stoopsweep.groups.access import HIDDEN_GROUP_IDS
from stoopsweep.leaderboards.schemas import RankGap, Standing
from stoopsweep.stats.models import GroupScore, UserScore, UserScoreCount

ScoreModel = type[UserScore] | type[GroupScore]


@dataclass(frozen=True)
class Leaderboard:
    model: ScoreModel
    # The id of a campaign or a borough.
    scope_id: UUID
    period_key: str

    def get_id_column(self) -> QueryableAttribute[UUID]:
        return UserScore.user_id if self.model is UserScore else GroupScore.group_id

    def build_filter(self) -> ColumnElement[bool]:
        """Return the condition for this leaderboard's ranked scores."""
        return _build_score_filter(self.model, self.scope_id, self.period_key)


async def count_ranked_competitors(context: Context, *, leaderboard: Leaderboard) -> int:
    return await _count_higher_scores(context, leaderboard, points=0)


async def fetch_standing(context: Context, *, leaderboard: Leaderboard, competitor_id: UUID) -> Standing:
    points = await context.session.scalar(
        select(leaderboard.model.points).where(
            leaderboard.build_filter(), leaderboard.get_id_column() == competitor_id
        )
    )
    if points is None:
        return Standing(points=0, rank=None, gap=None)
    next_score = await _find_next_score(context, leaderboard, points=points)
    if next_score is None:
        return Standing(points=points, rank=1, gap=None)
    rank = next_score.higher_count + 1
    gap = RankGap(rank=rank - next_score.score_count, points=next_score.points - points)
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
    higher_count = await _count_higher_scores(context, leaderboard, points=top_points)
    higher_or_tied_count = await _count_higher_scores(context, leaderboard, points=top_points - 1)
    return [
        *_compute_ranks(page_points[:top_row_count], preceding_count=higher_count),
        *_compute_ranks(page_points[top_row_count:], preceding_count=higher_or_tied_count),
    ]


async def _count_higher_scores(context: Context, leaderboard: Leaderboard, *, points: int) -> int:
    next_score = await _find_next_score(context, leaderboard, points=points)
    return next_score.higher_count if next_score else 0


async def _find_next_score(
    context: Context, leaderboard: Leaderboard, *, points: int
) -> Row[int, int, int] | None:
    """Return the lowest score above `points`, its `score_count`, and the `higher_count` of all above."""
    parameters = {"scope_id": leaderboard.scope_id, "period_key": leaderboard.period_key, "points": points}
    return (await context.session.execute(_get_next_score_statement(leaderboard.model), parameters)).first()


@cache
def _get_next_score_statement(model: ScoreModel) -> Select[int, int, int]:
    if model is UserScore:
        higher_scores = select(UserScoreCount.points, UserScoreCount.score_count).where(
            _build_higher_score_filter(UserScoreCount), UserScoreCount.score_count > 0
        )
    else:
        higher_scores = (
            select(GroupScore.points, func.count().label("score_count"))
            .where(_build_higher_score_filter(GroupScore))
            .group_by(GroupScore.points)
        )
    higher_count = select(cast(func.sum(higher_scores.subquery().c.score_count), Integer))
    scores = higher_scores.subquery()
    return (
        select(scores.c.points, scores.c.score_count, higher_count.label("higher_count"))
        .order_by(scores.c.points)
        .limit(1)
    )


def _build_higher_score_filter(model: ScoreModel | type[UserScoreCount]) -> ColumnElement[bool]:
    is_ranked = _build_score_filter(model, bindparam("scope_id"), bindparam("period_key"))
    return and_(is_ranked, model.points > bindparam("points"))


def _build_score_filter(
    model: ScoreModel | type[UserScoreCount],
    scope_id: UUID | BindParameter[UUID],
    period_key: str | BindParameter[str],
) -> ColumnElement[bool]:
    conditions = [model.scope_id == scope_id, model.period_key == period_key, model.points > 0]
    if model is GroupScore:
        conditions.append(GroupScore.group_id.not_in(HIDDEN_GROUP_IDS))
    return and_(*conditions)


def _compute_ranks(descending_points: Sequence[int], *, preceding_count: int) -> list[int]:
    return [preceding_count + descending_points.index(points) + 1 for points in descending_points]
