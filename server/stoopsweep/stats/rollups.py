"""The only writer of the rollup tables.

Every transaction locks the author's row first, and then the tables in the order of
`apply_contribution_delta`, each in key order. Concurrent writers therefore cannot deadlock.
"""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncSession

from stoopsweep.core.context import Context
from stoopsweep.geo.models import Location
from stoopsweep.points.models import LedgerEntry
from stoopsweep.stats.increments import RowIncrements
from stoopsweep.stats.map_cells import apply_map_cell_delta
from stoopsweep.stats.models import (
    GroupScore,
    ScopeParticipant,
    ScopeTotal,
    ScopeWeek,
    UserScore,
    UserScoreCount,
)
from stoopsweep.stats.periods import Period, get_period_key, get_week_start
from stoopsweep.users.models import User


@dataclass(frozen=True)
class ContributionSnapshot:
    """The values of an active contribution that totals depend on."""

    group_id: UUID | None
    location: Location
    logged_date: date
    bags: int
    pounds: Decimal
    points: int
    bonus_points: int


@dataclass(frozen=True)
class ContributionChange:
    """A snapshot is None where the contribution does not exist, or is hidden or deleted."""

    contribution_id: UUID
    campaign_id: UUID
    old: ContributionSnapshot | None
    new: ContributionSnapshot | None

    def list_signed_snapshots(self) -> list[tuple[int, ContributionSnapshot]]:
        return [(sign, snapshot) for sign, snapshot in ((-1, self.old), (1, self.new)) if snapshot]


class _RollupDelta:
    """The net effect of one user's changes on each rollup table."""

    def __init__(self, user_id: UUID) -> None:
        self._user_id = user_id
        self.participants = RowIncrements(ScopeParticipant)
        self.user_scores = RowIncrements(UserScore)
        self.user_score_counts = RowIncrements(UserScoreCount)
        self.group_scores = RowIncrements(GroupScore)
        self.weeks = RowIncrements(ScopeWeek)
        self.totals = RowIncrements(ScopeTotal)
        self.bags = 0
        self.pounds = Decimal(0)

    def add_snapshot(self, snapshot: ContributionSnapshot, *, campaign_id: UUID, sign: int) -> None:
        bags, pounds, points = sign * snapshot.bags, sign * snapshot.pounds, sign * snapshot.points
        amounts: dict[str, int | Decimal] = {"bags": bags, "pounds": pounds, "contribution_count": sign}
        self.bags += bags
        self.pounds += pounds
        for scope_id in (campaign_id, *snapshot.location.area_ids):
            self.participants.add_amounts((scope_id, self._user_id), contribution_count=sign)
            self.weeks.add_amounts((scope_id, get_week_start(snapshot.logged_date)), **amounts)
            self.totals.add_amounts((scope_id,), **amounts)
        for scope_id in filter(None, (campaign_id, snapshot.location.borough_id)):
            for period in Period:
                key_prefix = (scope_id, get_period_key(period, snapshot.logged_date))
                self.user_scores.add_amounts((*key_prefix, self._user_id), points=points, **amounts)
                if snapshot.group_id is not None:
                    self.group_scores.add_amounts((*key_prefix, snapshot.group_id), points=points, **amounts)

    def move_user_score(self, scope_id: UUID, period_key: str, *, old_points: int, new_points: int) -> None:
        for points, sign in ((old_points, -1), (new_points, 1)):
            if points > 0:
                self.user_score_counts.add_amounts((scope_id, period_key, points), score_count=sign)


async def apply_contribution_delta(
    context: Context, *, user: User, changes: Sequence[ContributionChange]
) -> None:
    """Update every rollup for `changes` to the contributions of `user`, who must come from `lock_user`.

    Call it once per transaction and as late as possible: its last rows are shared by the whole
    campaign and stay locked until the commit. At most one of `changes` may add, move or remove a pin.
    """
    session = context.session
    delta = _RollupDelta(user.id)
    for change in changes:
        for sign, snapshot in change.list_signed_snapshots():
            delta.add_snapshot(snapshot, campaign_id=change.campaign_id, sign=sign)

    if user.deletion_requested_at is None:
        user.total_bags += delta.bags
        user.total_pounds += delta.pounds
        await _write_user_scores(session, delta)
    await _write_participants(session, delta)
    await delta.user_score_counts.write_rows(session)
    await delta.group_scores.write_rows(session)
    for change in changes:
        if any_snapshot := change.old or change.new:
            await apply_map_cell_delta(
                session,
                campaign_id=change.campaign_id,
                contribution_id=change.contribution_id,
                logged_date=any_snapshot.logged_date,
                old_position=_get_position(change.old),
                new_position=_get_position(change.new),
            )
    await delta.weeks.write_rows(session)
    await delta.totals.write_rows(session)


async def erase_user_totals(context: Context, *, user: User) -> None:
    """Remove the scores, ledger and balance of a deleted account. Area and group totals keep its amounts."""
    await context.session.execute(delete(LedgerEntry).where(LedgerEntry.user_id == user.id))
    deleted_scores = await context.session.execute(
        delete(UserScore)
        .where(UserScore.user_id == user.id)
        .returning(UserScore.scope_id, UserScore.period_key, UserScore.points)
    )
    delta = _RollupDelta(user.id)
    for scope_id, period_key, points in deleted_scores:
        delta.move_user_score(scope_id, period_key, old_points=points, new_points=0)
    await delta.user_score_counts.write_rows(context.session)
    user.points = 0
    user.total_bags = 0
    user.total_pounds = Decimal(0)


async def _write_user_scores(session: AsyncSession, delta: _RollupDelta) -> None:
    for row in await delta.user_scores.write_and_fetch_rows(session):
        increment = delta.user_scores.get_amount((row.scope_id, row.period_key, row.user_id), "points")
        delta.move_user_score(
            row.scope_id, row.period_key, old_points=row.points - increment, new_points=row.points
        )


async def _write_participants(session: AsyncSession, delta: _RollupDelta) -> None:
    """Write the user's count in each scope, and add the user to or remove them from its participants."""
    for row in await delta.participants.write_and_fetch_rows(session):
        increment = delta.participants.get_amount((row.scope_id, row.user_id), "contribution_count")
        is_participant = row.contribution_count > 0
        was_participant = row.contribution_count - increment > 0
        delta.totals.add_amounts((row.scope_id,), participant_count=is_participant - was_participant)


def _get_position(snapshot: ContributionSnapshot | None) -> tuple[float, float] | None:
    return None if snapshot is None else (snapshot.location.lat, snapshot.location.lng)
